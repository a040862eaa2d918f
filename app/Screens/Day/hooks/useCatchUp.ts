import { useDeferredValue, useMemo } from 'react';
import { shieldTap } from '@Components/TapShield';
import { DAY } from '@Constants/Wording/day';
import { shiftDate, type CalendarDate } from '@Core/calendar';
import { gapsOn, wakingDate, type LoggedDay } from '@Core/catchUp';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { useEditor } from '@Hooks/useEditor';
import { storedValue } from '@Services/database/storedValues';
import { readLoggedDays } from '@Services/entries/overview';
import { useClockStore } from '@Stores/clockStore';
import { showWriteFailure } from '@Utils/toasts';

const dismissedOn = storedValue<CalendarDate>('catchUpDismissedOn');

function useGaps(date: CalendarDate, history: LoggedDay[] | undefined) {
  const today = useClockStore((clock) => clock.today);
  const hour = useClockStore((clock) => clock.hour);
  const slots = useDeferredValue(useDay(({ days }) => days[date]?.slots));
  return useMemo(
    () => (slots && history ? gapsOn(date, slots, history, { today, hour }) : []),
    [date, slots, history, today, hour],
  );
}

/** The offer to fill today's gaps, or failing that yesterday's. Null when there is none to make. */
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

  const todays = useGaps(today, data?.history);
  // Someone who began the diary today has missed nothing.
  const yesterdays = useGaps(yesterday, data?.history.length ? data.history : undefined);
  const date = shown === today && todays.length > 0 ? today : yesterday;
  const gaps = date === today ? todays : yesterdays;
  const [first] = gaps;
  const isOffered = data?.dismissedOn !== waking && (shown === today || shown === yesterday);

  return useMemo(() => {
    if (!first || !isOffered) return null;
    return {
      label: (date === shown ? DAY.toCatchUp : DAY.toCatchUpYesterday)(gaps.length),
      open() {
        void days.show(date);
        send({ type: 'open', at: { date, ...first } });
      },
      dismiss() {
        shieldTap();
        days.diary
          .write((writer) => dismissedOn.set(writer, waking))
          .then(() => refetch(), showWriteFailure);
      },
    };
  }, [date, days, first, gaps, isOffered, refetch, send, shown, waking]);
}
