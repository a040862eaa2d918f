import type { CalendarDate } from '../calendar';
import { NO_CONTENT, type EntryContent } from '../entryContent';
import { overwrite, type SlotChange } from '../slotChanges';
import { HOURS, isSameAddress, otherSlot, SLOTS, type SlotAddress } from '../slots';
import { addressesOf, blockAt, isSameSpan, type Span } from '../spans';
import { record } from './history';
import type { EditorState, GridEvent, KnownDays, Outcome, Refusal, Step, Target } from './types';
import { slotOf, slotsOn, unchanged } from './visits';

type Plan = Omit<Step, 'inverse'>;

/** One entry on its way to a slot. A task's comes from nowhere. */
interface Trip {
  content: EntryContent;
  from?: SlotAddress;
  to: SlotAddress;
}

const leaving = (trips: Trip[], address: SlotAddress) =>
  trips.find(({ from }) => from && isSameAddress(from, address));

function changesOf(days: KnownDays, all: Trip[]): SlotChange[] {
  const trips = all.filter(({ from, to }) => !from || !isSameAddress(from, to));
  const vacated = trips.flatMap(({ from }) =>
    from && !trips.some(({ to }) => isSameAddress(to, from)) ? [from] : [],
  );
  const write = (address: SlotAddress, trip?: Trip): SlotChange => {
    const slot = slotOf(days, address);
    const entry = {
      // A moved fill is the user's own entry.
      ...overwrite(slot, trip ? { ...trip.content, fromRoutineId: null } : null),
      movedFrom: trip?.from,
      movedTo: leaving(trips, address)?.to,
      formerTaskDate: days[address.date]?.tasks.find(({ id }) => id === slot.entry?.taskId)?.date,
    };
    return { address, entry };
  };
  // Slots are emptied last, so that the text is somewhere between any two pushes.
  return [...trips.map((trip) => write(trip.to, trip)), ...vacated.map((from) => write(from))];
}

/** Each entry takes the slot that it lands on, or the free one beside it. If one cannot, none does. */
function land(days: KnownDays, action: Plan['action'], aimed: Trip[]): Plan | Refusal | null {
  const isFree = (address: SlotAddress) => !slotOf(days, address).entry || leaving(aimed, address);
  const trips: Trip[] = [];
  const beside = new Set<string>();
  for (const trip of aimed) {
    const { hour, slot } = trip.to;
    if (!HOURS.includes(hour)) return { type: 'pastLastHour' };
    const to = [trip.to, { ...trip.to, slot: otherSlot(slot) }].find(isFree);
    if (!to) return { type: 'hourFull', hour };
    const inTheWay = to !== trip.to && slotOf(days, trip.to).entry;
    if (inTheWay) beside.add(inTheWay.text);
    trips.push({ ...trip, to });
  }
  const at = trips[0]?.to;
  return at ? { action, at, changes: changesOf(days, trips), beside: [...beside] } : null;
}

/** The span's entries, with the first of them aimed at `to`. Its empty hours carry nothing. */
function tripsOf(days: KnownDays, span: Span, to: SlotAddress): Trip[] {
  const filled = addressesOf(span).flatMap((from) => {
    const content = slotOf(days, from).entry;
    return content ? [{ content, from }] : [];
  });
  const shift = to.hour - (filled[0]?.from.hour ?? span.hour);
  return filled.map((trip) => ({ ...trip, to: { ...to, hour: trip.from.hour + shift } }));
}

function move(days: KnownDays, from: Span, target: Target): Plan | Refusal | null {
  const to = { ...target, slot: target.slot ?? from.slot };
  const trips = tripsOf(days, from, to);
  const under = { ...to, hours: from.hours };
  const isBlock = (span: Span) =>
    slotOf(days, span).entry && isSameSpan(blockAt(slotsOn(days, span), span), span);
  if (!target.slot || to.date !== from.date || !isBlock(from) || !isBlock(under)) {
    return land(days, 'move', trips);
  }
  const back = tripsOf(days, under, { date: from.date, hour: from.hour, slot: from.slot });
  return { action: 'swap', at: to, changes: changesOf(days, [...trips, ...back]) };
}

function placeTask(days: KnownDays, taskId: string, to: Target): Plan | Refusal | null {
  const task = Object.values(days)
    .flatMap((day) => day?.unplacedTasks ?? [])
    .find(({ id }) => id === taskId);
  if (!task) return { type: 'taskGone' };
  const content = { ...NO_CONTENT, text: task.title, segmentId: task.segmentId, taskId };
  return land(days, 'place', [{ content, to: { ...to, slot: to.slot ?? 'A' } }]);
}

/** Fills a day's empty slots from another day, without task links. */
function copyDay(days: KnownDays, from: CalendarDate, date: CalendarDate): Plan | Refusal {
  const trips = HOURS.flatMap((hour) => SLOTS.map((slot) => ({ date, hour, slot }))).flatMap(
    (to) => {
      const { entry } = slotOf(days, { ...to, date: from });
      return entry && !slotOf(days, to).entry ? [{ content: { ...entry, taskId: null }, to }] : [];
    },
  );
  const at = trips[0]?.to;
  return at ? { action: 'copy', at, changes: changesOf(days, trips) } : { type: 'nothingToCopy' };
}

function planOf(event: GridEvent, days: KnownDays): Plan | Refusal | null {
  switch (event.type) {
    case 'move':
      return move(days, event.from, event.to);
    case 'placeTask':
      return placeTask(days, event.taskId, event.to);
    case 'copyDay':
      return copyDay(days, event.from, event.to);
  }
}

/** Where what is moved or placed would end up, for showing that before it happens. */
export function slotsFilledBy(event: GridEvent, days: KnownDays): SlotAddress[] {
  const plan = planOf(event, days);
  if (!plan || !('changes' in plan)) return [];
  const filled = plan.changes.flatMap(({ address, entry }) => (entry.content ? [address] : []));
  return plan.action === 'swap' ? filled.slice(0, filled.length / 2) : filled;
}

/** What the user does on the grid itself. */
export function arrange(state: EditorState, event: GridEvent, days: KnownDays): Outcome {
  const plan = planOf(event, days);
  if (plan && 'changes' in plan) return record(state, days, plan);
  return { ...unchanged(state), report: plan ?? undefined };
}
