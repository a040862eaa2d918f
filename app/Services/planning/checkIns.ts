import { calendarDateOf, localTimeOf } from '@Core/calendar';
import { acceptsPulse, acceptsReflection, completionPct, pulseStage } from '@Core/cycles';
import { pulseId, reflectionId } from '@Core/ids';
import { tasksOf } from '@Core/plan';
import type { Pulse, Reflection } from '@Core/records';
import type { ReflectionAnswers } from '@Core/reflectionText';
import { editRecord } from '../database/edits';
import type { Writable } from '../database/formDrafts';
import { listLive } from '../database/records';
import { readCyclePlan } from './cyclePlan';
import { closeCycle } from './cycles';
import { refuse, requireOpenCycle } from './guards';

export interface PulseFields extends Pick<Pulse, 'note'> {
  /** Null until one is picked. */
  energy: number | null;
  /** Null takes a goal's rating away. */
  progress: Record<string, number | null>;
}

/** Lays `changes` over the stored pulse, goal by goal. A first pulse must have an energy. */
export function savePulse(
  diary: Writable,
  cycleId: string,
  changes: Partial<PulseFields>,
  replaces: readonly string[],
): Promise<Pulse> {
  return diary.write(async (writer) => {
    const cycle = await requireOpenCycle(writer, cycleId);
    const [stored] = await listLive(writer, 'Pulse', [cycleId]);
    const stage = pulseStage(cycle, stored !== undefined, calendarDateOf(writer.now()));
    if (!acceptsPulse(stage)) refuse(stage);

    if (stored?.otherTexts.length === 0 && Object.keys(changes).length === 0) return stored;
    const ratings = Object.entries({ ...stored?.progress, ...changes.progress });
    const pulse = {
      id: pulseId(cycleId),
      cycleId,
      progress: Object.fromEntries(
        ratings.flatMap(([id, rating]) => (rating === null ? [] : [[id, rating]])),
      ),
      energy: changes.energy ?? stored?.energy ?? refuse('noEnergy'),
      note: changes.note ?? stored?.note ?? '',
      late: stored?.late ?? stage === 'late',
      createdAt: stored?.createdAt ?? writer.now().toISOString(),
      deleted: false,
    };
    return editRecord(writer, 'Pulse', pulse, replaces);
  });
}

/** Stores the answers with the completion as it stands, and closes the cycle. */
export function submitReflection(
  diary: Writable,
  cycleId: string,
  answers: ReflectionAnswers,
  replaces: readonly string[],
): Promise<Reflection> {
  return diary.write(async (writer) => {
    const cycle = await requireOpenCycle(writer, cycleId);
    if (!acceptsReflection(cycle, localTimeOf(writer.now()))) refuse('reflectionEarly');
    const { goals } = await readCyclePlan(writer, cycle);
    const fields = {
      ...answers,
      id: reflectionId(cycleId),
      cycleId,
      completionPct: completionPct(tasksOf(goals)),
      createdAt: writer.now().toISOString(),
      deleted: false,
    };
    const reflection = await editRecord(writer, 'Reflection', fields, replaces);
    await closeCycle(writer, cycle);
    return reflection;
  });
}
