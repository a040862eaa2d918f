import { useCallback } from 'react';
import type { Reader } from '@Services/database/Diary';
import type { CheckIn } from '@Services/planning/checkInDrafts';
import { readCheckIn } from '@Services/planning/checkIns';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { useDiaryQuery } from './useDiaryQuery';

/** A cycle's plan with the draft of its pulse or reflection, kept up to date. */
export function useCheckIn<Changes>({ entity, cycleId }: CheckIn) {
  const query = useCallback(
    (reader: Reader) => readCheckIn<Changes>(reader, entity, cycleId),
    [entity, cycleId],
  );
  return useDiaryQuery(query, PLANNING_TOPICS);
}
