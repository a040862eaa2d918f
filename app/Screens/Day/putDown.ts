import type { SlotPosition } from '@Core/slots';
import type { DayStore } from '@Stores/dayStore';
import { editorStoreOf } from '@Stores/editorStore';
import { letGo, type Held } from '@Stores/gridStore';

/** Puts what is held into a slot of the date on show. If that is refused, the user still holds it. */
export async function putDown(
  days: DayStore,
  held: Held,
  { hour, slot }: SlotPosition,
): Promise<void> {
  const to = { date: days.state.getState().date, hour, slot };
  const report = await editorStoreOf(days.diary).send(
    held.task
      ? { type: 'placeTask', taskId: held.task.id, dated: held.task.date, to }
      : { type: 'move', from: held.from, to },
  );
  if (report?.type !== 'hourFull' && report?.type !== 'draftInTheWay') letGo();
}
