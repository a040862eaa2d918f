import { REFUSALS } from '@Constants/Wording/planning';
import type { Entity, RecordTypes } from '@Core/entities';
import type { Cycle } from '@Core/records';
import { NotAllowedError } from '@Utils/failures';
import type { Reader } from '../database/Diary';
import { getRecord } from '../database/records';

export function refuse(reason: keyof typeof REFUSALS): never {
  throw new NotAllowedError(REFUSALS[reason]);
}

export async function requireLive<E extends Entity>(reader: Reader, entity: E, id: string) {
  const record = await getRecord(reader, entity, id);
  return record && !record.deleted ? record : refuse('gone');
}

export async function requireOpenCycle(reader: Reader, cycleId: string): Promise<Cycle> {
  const cycle = await requireLive(reader, 'Cycle', cycleId);
  return cycle.status === 'open' ? cycle : refuse('closed');
}

type Child = { cycleId: string } | { goalId: string } | { actionId: string };

/** The cycle over a goal, action or task, provided that it is open and all between is live. */
export async function requireOpenCycleOver(reader: Reader, child: Child): Promise<Cycle> {
  if ('cycleId' in child) return requireOpenCycle(reader, child.cycleId);
  const parent: RecordTypes['Goal' | 'Action'] =
    'goalId' in child
      ? await requireLive(reader, 'Goal', child.goalId)
      : await requireLive(reader, 'Action', child.actionId);
  return requireOpenCycleOver(reader, parent);
}
