import type { Segment } from '@Core/platformData';
import { useSegments } from './useSegments';

/** Undefined for no segment, and for one that has vanished from the platform. */
export function useSegment(id: string | null | undefined): Segment | undefined {
  return useSegments().find((segment) => segment.id === id);
}
