import { DAY } from '@Constants/Wording/day';
import type { CalendarDate } from '@Core/calendar';
import type { Span } from '@Core/spans';
import { useDayStore, useShowNow } from '@Hooks/useDay';
import { useDismiss } from '@Hooks/useDismiss';
import { useEditor } from '@Hooks/useEditor';
import { tickClock } from '@Stores/clockStore';
import { pointOut } from '@Stores/gridStore';
import { showToast } from '@Utils/toasts';

/** A pick closes the picker and goes to that date, or copies from it if there is a `copyTo`. */
export function usePicking(copyTo: CalendarDate | undefined) {
  const days = useDayStore();
  const send = useEditor();
  const showNow = useShowNow();
  const dismiss = useDismiss();

  async function pickDate(date: CalendarDate) {
    dismiss();
    if (copyTo) send({ type: 'copyDay', from: date, to: copyTo });
    else await days.show(date);
  }

  async function pickEntry(span: Span) {
    await pickDate(span.date);
    if (copyTo) return;
    pointOut(span);
    showToast(DAY.backToResults);
  }

  function pickToday() {
    if (copyTo) return pickDate(tickClock().today);
    dismiss();
    return showNow();
  }

  return { dismiss, pickDate, pickToday, pickEntry };
}
