import { slotAt, type DaySlots } from '@Core/day';
import type { SlotAddress, SlotPosition } from '@Core/slots';
import { areAlike, type Span } from '@Core/spans';
import type { DayView } from '@Services/entries/readDay';

/** Whether a slot is drawn in one block with the hour before. A draft stands alone. */
export function joinsAbove(slots: DaySlots | undefined, { hour, slot }: SlotPosition): boolean {
  const [above, own] = [slotAt(slots, { hour: hour - 1, slot }), slotAt(slots, { hour, slot })];
  return !above.draft && !own.draft && areAlike(above.entry, own.entry);
}

/** The hours that are drawn as one block with this slot. */
export function blockAt(slots: DaySlots, { date, hour, slot }: SlotAddress): Span {
  let [first, end] = [hour, hour + 1];
  while (joinsAbove(slots, { hour: first, slot })) first -= 1;
  while (joinsAbove(slots, { hour: end, slot })) end += 1;
  return { date, hour: first, slot, hours: end - first };
}

export type SlotLook = ReturnType<typeof lookOf>;

/** All that a cell draws. It is flat, so that a cell repaints only if a value differs. */
export function lookOf(day: DayView | undefined, { hour, slot }: SlotPosition) {
  const { entry, draft, otherTexts, rejected } = slotAt(day?.slots, { hour, slot });
  const shown = draft?.values ?? entry;
  const continues = joinsAbove(day?.slots, { hour, slot });
  const above = continues ? slotAt(day?.slots, { hour: hour - 1, slot }).entry : null;
  const isRoutine = !draft && Boolean(entry?.fromRoutineId);
  return {
    text: shown?.text.trim(),
    textUnderDraft: draft && entry?.text !== draft.values.text ? entry?.text : undefined,
    segmentId: shown?.segmentId,
    isDraft: Boolean(draft),
    isRoutine,
    isRejected: rejected,
    isInConflict: otherTexts.length > 0,
    /** Undefined if no task is linked. */
    isTaskDone: day?.tasks.find(({ id }) => id === shown?.taskId)?.done,
    joinsAbove: continues,
    joinsBelow: joinsAbove(day?.slots, { hour: hour + 1, slot }),
    /** The block already shows this hour's routine and task marks. */
    isMarkedAbove:
      above !== null &&
      above.taskId === entry?.taskId &&
      Boolean(above.fromRoutineId) === isRoutine,
  };
}
