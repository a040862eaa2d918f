import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDiary } from '@Hooks/useAccount';
import { useDayStore } from '@Hooks/useDay';
import { storeFills } from '@Services/entries/routineFills';
import { useClockStore } from '@Stores/clockStore';
import type { DayState } from '@Stores/dayStore';
import { letGo, useGridStore } from '@Stores/gridStore';
import { phraseStoreOf } from '@Stores/phraseStore';
import { hideToast, showWriteFailure } from '@Utils/toasts';

/** Ends a drag when the date changes, and drops a task that has left the strip. "Move" goes on. */
function releaseIfGone({ date, days }: DayState, before: DayState): void {
  const { held, dragging, outlined } = useGridStore.getState();
  const isDragOver = date !== before.date && (dragging || (outlined && !held));
  const isTaskGone = held?.task && !days[date]?.unplacedTasks.some(({ id }) => id === held.task.id);
  if (isDragOver || (isTaskGone && !dragging)) letGo();
}

/** Stores the routine fills of the date on show, and lets go of what can no longer be placed. */
export function useDayUpkeep(): void {
  const diary = useDiary();
  const days = useDayStore();

  // A date counts as opened only while it is in front of the user.
  useFocusEffect(
    useCallback(() => {
      let tried: unknown;
      const fill = () => {
        const { date, days: held } = days.state.getState();
        const day = held[date];
        if (!day?.awaitsFills || day === tried || date > useClockStore.getState().today) return;
        tried = day;
        storeFills(diary, date).catch(showWriteFailure);
      };
      fill();
      return days.state.subscribe(fill);
    }, [days, diary]),
  );

  useEffect(() => {
    const stops = [days.state.subscribe(releaseIfGone), letGo, hideToast];
    return () => stops.forEach((stop) => stop());
  }, [days]);

  // The chips' phrases are read once Day is up, so that the first tap need not wait for them.
  useEffect(() => void phraseStoreOf(diary), [diary]);
}
