import { offerUndo } from '@Components/Toast/undoOffer';
import { DAY } from '@Constants/Wording/day';
import { slotAt } from '@Core/day';
import { moveChanges, placeTaskChange, type SlotChange } from '@Core/slotChanges';
import { slotKey, type SlotPosition } from '@Core/slots';
import { lightTap } from '@Services/device/haptics';
import type { DayStore } from '@Stores/dayStore';
import { letGo, type Held } from '@Stores/gridStore';
import { hourLabel, slotLabel } from '@Utils/dateLabels';
import { showToast, showWriteFailure } from '@Utils/toasts';

function store(days: DayStore, changes: SlotChange[], message: string) {
  letGo();
  days.change(changes).then((undo) => {
    lightTap();
    offerUndo(days, message, undo);
  }, showWriteFailure);
}

/** Puts what is held into a slot. If that is refused it says why, and the user still holds it. */
export function putDown(days: DayStore, held: Held, to: SlotPosition): void {
  const { date } = days.state.getState();
  const slots = days.slotsOn(date);
  if (held.task) {
    const change = placeTaskChange(date, slots, to, held.task);
    if (!change) return showToast(DAY.hourFull(hourLabel(to.hour)));
    return store(days, [change], DAY.placed(slotLabel(change.address)));
  }
  if (slotKey(held.from) === slotKey(to) || !slotAt(slots, held.from).entry) return letGo();
  const changes = moveChanges(date, slots, held.from, to);
  if (!changes) return showToast(DAY.draftInTheWay);
  store(days, changes, (slotAt(slots, to).entry ? DAY.swapped : DAY.moved)(slotLabel(to)));
}
