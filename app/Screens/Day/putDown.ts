import type { GridEvent, Target } from '@Core/editor/types';
import type { DayStore } from '@Stores/dayStore';
import { editorStoreOf } from '@Stores/editorStore';
import { letGo, useGridStore, type Held } from '@Stores/gridStore';

export function puttingDown({ task, from }: Held, to: Target): GridEvent {
  return task
    ? { type: 'placeTask', taskId: task.id, dated: task.date, to }
    : { type: 'move', from, to };
}

/** Puts down what is held. Where it has no room, it stays in hand for a tap elsewhere. */
export async function putDown(days: DayStore, held: Held, to: Target): Promise<void> {
  const report = await editorStoreOf(days.diary).send(puttingDown(held, to));
  if (report?.type === 'hourFull' || report?.type === 'pastLastHour')
    useGridStore.setState({ held });
  else letGo();
}
