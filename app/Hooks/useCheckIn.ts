import type { CheckIn } from '@Services/planning/checkInDrafts';
import { readCheckIn } from '@Services/planning/checkIns';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { useDiaryQuery } from './useDiaryQuery';

/** A cycle's plan with the draft of its pulse or reflection, kept up to date. */
export function useCheckIn<Changes>({ entity, cycleId }: CheckIn) {
  return useDiaryQuery([entity, cycleId], PLANNING_TOPICS, (reader) =>
    readCheckIn<Changes>(reader, entity, cycleId),
  );
}
