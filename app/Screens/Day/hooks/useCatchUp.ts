import { useDeferredValue, useMemo } from 'react';
import { shieldTap } from '@Components/TapShield';
import { DAY } from '@Constants/Wording/day';
import { shiftDate, type CalendarDate } from '@Core/calendar';
import { firstGapOn, wakingDate, type LoggedDay } from '@Core/catchUp';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { useEditor } from '@Hooks/useEditor';
import { storedValue } from '@Services/database/storedValues';
import { readLoggedDays } from '@Services/entries/overview';
import { useClockStore } from '@Stores/clockStore';
import { hourLabel } from '@Utils/dateLabels';
import { showWriteFailure } from '@Utils/toasts';

const dismissedOn = storedValue<CalendarDate>('catchUpDismissedOn');

function useFirstGap(date: CalendarDate, history: LoggedDay[] | undefined) {
  const today = useClockStore((clock) => clock.today);
  const hour = useClockStore((clock) => clock.hour);
  const slots = useDeferredValue(useDay(({ days }) => days[date]?.slots));
  return useMemo(
    () => slots && history && firstGapOn(date, slots, history, { today, hour }),
    [date, slots, history, today, hour],
  );
}

/** Leads to today's first gap, or failing that yesterday's. Null when there is none. */
export function useCatchUp() {
  const days = useDayStore();
  const send = useEditor();
  const today = useClockStore((clock) => clock.today);
  const waking = useClockStore(wakingDate);
  const shown = useDay((state) => state.date);
  const yesterday = useMemo(() => shiftDate(today, -1), [today]);
  const { data, refetch } = useDiaryQuery(['catchUp', today], ['DiaryEntry'], async (reader) => ({
    history: await readLoggedDays(reader, today),
    dismissedOn: await dismissedOn.get(reader),
  }));

  const todays = useFirstGap(today, data?.history);
  // Someone who began the diary today has missed nothing.
  const yesterdays = useFirstGap(yesterday, data?.history.length ? data.history : undefined);
  const date = shown === today && todays ? today : yesterday;
  const hour = date === today ? todays : yesterdays;
  const isShown = data?.dismissedOn !== waking && (shown === today || shown === yesterday);

  return useMemo(() => {
    if (!hour || !isShown) return null;
    return {
      where: date === shown ? DAY.catchUpFrom(hourLabel(hour)) : DAY.catchUpYesterday,
      open() {
        void days.show(date);
        send({ type: 'open', at: { date, hour, slot: 'A' } });
      },
      dismiss() {
        shieldTap();
        days.diary
          .writeQuietly((writer) => dismissedOn.set(writer, waking))
          .then(() => refetch(), showWriteFailure);
      },
    };
  }, [date, days, hour, isShown, refetch, send, shown, waking]);
}
