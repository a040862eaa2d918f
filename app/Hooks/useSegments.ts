import { STARTER_SEGMENTS, type Segment } from '@Core/platformData';
import { usePlatformStore } from '@Stores/platformStore';

/** The account's segments. The array keeps its identity until they change. */
export function useSegments(): Segment[] {
  return usePlatformStore((data) => data.segments?.value ?? STARTER_SEGMENTS);
}
