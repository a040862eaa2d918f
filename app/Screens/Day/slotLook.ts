import { slotAt, type DaySlots } from '@Core/day';
import type { SlotPosition } from '@Core/slots';
import { areAlike } from '@Core/spans';
import type { DayView } from '@Services/entries/readDay';

/** Whether a slot is in one block with the hour before. */
export function joinsAbove(slots: DaySlots | undefined, { hour, slot }: SlotPosition): boolean {
  const entryAt = (at: number) => slotAt(slots, { hour: at, slot }).entry;
  return areAlike(entryAt(hour - 1), entryAt(hour));
}

export type SlotLook = ReturnType<typeof lookOf>;

/** All that a cell draws. It is flat, so that a cell repaints only if a value differs. */
export function lookOf(day: DayView | undefined, { hour, slot }: SlotPosition) {
  const { entry, otherTexts, rejected } = slotAt(day?.slots, { hour, slot });
  const continues = joinsAbove(day?.slots, { hour, slot });
  const above = continues ? slotAt(day?.slots, { hour: hour - 1, slot }).entry : null;
  const isRoutine = Boolean(entry?.fromRoutineId);
  return {
    text: entry?.text,
    segmentId: entry?.segmentId,
    isRoutine,
    isRejected: rejected,
    isInConflict: otherTexts.length > 0,
    /** Undefined if no task is linked. */
    isTaskDone: day?.tasks.find(({ id }) => id === entry?.taskId)?.done,
    joinsAbove: continues,
    joinsBelow: joinsAbove(day?.slots, { hour: hour + 1, slot }),
    /** The block already shows this hour's routine and task marks. */
    isMarkedAbove:
      above !== null &&
      above.taskId === entry?.taskId &&
      Boolean(above.fromRoutineId) === isRoutine,
  };
}
