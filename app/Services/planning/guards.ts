import { REFUSALS } from '@Constants/Wording/planning';
import type { Entity } from '@Core/entities';
import { parentIdOf, PARENTS, type PlanEntity } from '@Core/plan';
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

/** The cycle over a goal, action or task, provided that it is open and all between is live. */
export async function requireOpenCycleOver(
  reader: Reader,
  entity: PlanEntity,
  parentId: string,
): Promise<Cycle> {
  if (entity === 'Goal') return requireOpenCycle(reader, parentId);
  const above = PARENTS[entity].entity;
  const parent = await requireLive(reader, above, parentId);
  return requireOpenCycleOver(reader, above, parentIdOf(parent));
}
