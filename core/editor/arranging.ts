import type { CalendarDate } from '../calendar';
import { isFree } from '../day';
import { overwrite, type SlotChange } from '../slotChanges';
import {
  FIRST_HOUR,
  HOURS,
  isSameAddress,
  LAST_HOUR,
  otherSlot,
  SLOTS,
  type SlotAddress,
} from '../slots';
import { addressesOf, type Span } from '../spans';
import { record } from './history';
import { fillFree } from './saving';
import type { Deed, EditorState, GridEvent, KnownDays, Outcome, Report } from './types';
import { slotOf, unchanged } from './visits';

type Plan = { deed: Deed; changes: SlotChange[] } | Report | null;

const without = (addresses: SlotAddress[], others: SlotAddress[]) =>
  addresses.filter((address) => !others.some((other) => isSameAddress(address, other)));

/** Shifts a span whole, no further than the day's ends. What is in its way takes the hours it left. */
function move(state: EditorState, days: KnownDays, from: Span, to: SlotAddress): Plan {
  const hour = Math.max(FIRST_HOUR, Math.min(to.hour, LAST_HOUR + 1 - from.hours));
  const span = { date: to.date, slot: to.slot, hour, hours: from.hours };
  const entryAt = (address: SlotAddress) => slotOf(state, days, address).entry;
  const [leaving, arriving] = [addressesOf(from), addressesOf(span)];
  const text = leaving.map(entryAt).find(Boolean)?.text;
  if (text === undefined || isSameAddress(from, span)) return null;

  const inTheWay = without(arriving, leaving);
  const sources = [...leaving, ...inTheWay];
  const targets = [...arriving, ...without(leaving, arriving)];
  if (sources.some((address) => slotOf(state, days, address).draft))
    return { type: 'draftInTheWay' };

  const changes = targets.flatMap((address, place) => {
    const source = sources[place];
    const [slot, moved] = [slotOf(state, days, address), source && entryAt(source)];
    if (!moved && !slot.entry) return [];
    const entry = {
      // A moved fill is the user's own entry.
      ...overwrite(slot, moved ? { ...moved, fromRoutineId: null } : null),
      formerTaskDate: days[address.date]?.tasks.find(({ id }) => id === slot.entry?.taskId)?.date,
      movedFrom: moved ? source : undefined,
      movedTo: slot.entry
        ? targets[sources.findIndex((one) => isSameAddress(one, address))]
        : undefined,
    };
    return [{ address, entry }];
  });
  // Slots are emptied last, so that the text is somewhere between any two pushes.
  changes.sort((a, b) => Number(!a.entry.content) - Number(!b.entry.content));
  return { deed: { kind: inTheWay.some(entryAt) ? 'swapped' : 'moved', span, text }, changes };
}

/** Places a task in the slot, or else in that hour's other one. */
function placeTask(
  state: EditorState,
  days: KnownDays,
  taskId: string,
  { date, hour, slot }: SlotAddress,
): Plan {
  const task = Object.values(days)
    .flatMap((day) => day?.unplacedTasks ?? [])
    .find(({ id }) => id === taskId);
  if (!task) return { type: 'taskGone' };
  const address = [slot, otherSlot(slot)]
    .map((side) => ({ date, hour, slot: side }))
    .find((one) => isFree(slotOf(state, days, one)));
  if (!address) return { type: 'hourFull', hour };
  const content = { text: task.title, segmentId: task.segmentId, taskId, fromRoutineId: null };
  return {
    deed: { kind: 'placed', span: { ...address, hours: 1 }, text: task.title },
    changes: [{ address, entry: overwrite(slotOf(state, days, address), content) }],
  };
}

function copyDay(
  state: EditorState,
  days: KnownDays,
  from: CalendarDate,
  date: CalendarDate,
): Plan {
  const addresses = HOURS.flatMap((hour) => SLOTS.map((slot) => ({ date, hour, slot })));
  const changes = fillFree(
    state,
    days,
    addresses,
    (to) => slotOf(state, days, { ...to, date: from }).entry,
  );
  const [first] = changes;
  if (!first) return { type: 'nothingToCopy' };
  return {
    deed: { kind: 'copied', span: { ...first.address, hours: 1 }, text: '', count: changes.length },
    changes,
  };
}

/** What the user does on the grid itself. */
export function arrange(state: EditorState, event: GridEvent, days: KnownDays): Outcome {
  const plan =
    event.type === 'move'
      ? move(state, days, event.from, event.to)
      : event.type === 'placeTask'
        ? placeTask(state, days, event.taskId, event.to)
        : copyDay(state, days, event.from, event.to);
  if (!plan || !('changes' in plan)) return { ...unchanged(state), report: plan ?? undefined };
  return {
    ...record(state, days, plan.deed, plan.changes),
    report: { type: 'did', deed: plan.deed },
  };
}
