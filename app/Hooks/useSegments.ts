import { STARTER_SEGMENTS, type Segment } from '@Core/platformData';

export function useSegments(): Segment[] {
  return STARTER_SEGMENTS;
}
