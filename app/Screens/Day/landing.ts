import type { CalendarDate } from '@Core/calendar';
import { isFree, slotAt, type DaySlots } from '@Core/day';
import { FIRST_HOUR, isSameAddress, LAST_HOUR, otherSlot, type Slot } from '@Core/slots';
import { addressesOf, type Span } from '@Core/spans';
import type { Held } from '@Stores/gridStore';
import type { Spot } from './GridSurface';

/**
 * Where what is held would go if its first hour were put at this spot. An hour's label stands for
 * whichever slot has room, and a task looks for room wherever it is put.
 */
export function landingOf({ from }: Held, date: CalendarDate, slots: DaySlots, spot: Spot): Span {
  const hours = from?.hours ?? 1;
  const hour = Math.max(FIRST_HOUR, Math.min(spot.hour, LAST_HOUR + 1 - hours));
  const wanted = spot.slot ?? from?.slot ?? 'A';
  const vacated = from ? addressesOf(from) : [];
  const hasRoom = (slot: Slot) =>
    addressesOf({ date, hour, slot, hours }).every(
      (at) => isFree(slotAt(slots, at)) || vacated.some((left) => isSameAddress(left, at)),
    );
  const looksForRoom = !from || !spot.slot;
  const goesBeside = looksForRoom && !hasRoom(wanted) && hasRoom(otherSlot(wanted));
  return { date, hour, slot: goesBeside ? otherSlot(wanted) : wanted, hours };
}
