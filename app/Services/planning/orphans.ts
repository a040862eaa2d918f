import { keysOf, type PlanItemKey } from '@Core/plan';
import type { Cycle } from '@Core/records';
import type { Reader } from '../database/Diary';
import { listRecords } from '../database/records';
import { listUnder } from './planItems';

/** What one phone added under a goal or an action while another deleted it. */
export interface Orphans {
  parent: PlanItemKey & { title: string };
  titles: string[];
  /** What must come back for them to show, parents first. */
  above: PlanItemKey[];
}

export async function readOrphans(reader: Reader, cycle: Cycle): Promise<Orphans[]> {
  const goals = await listRecords(reader, 'Goal', [cycle.id]);
  const liveGoalIds = goals.flatMap(({ id, deleted }) => (deleted ? [] : id));
  const parents = { Goal: goals, Action: await listRecords(reader, 'Action', liveGoalIds) };

  const found: Orphans[] = [];
  for (const entity of ['Goal', 'Action'] as const) {
    for (const { id, title } of parents[entity].filter(({ deleted }) => deleted)) {
      const { actions, tasks } = await listUnder(reader, cycle.weekStart, id);
      const titles = [...actions, ...tasks].map((item) => item.title);
      const theirActions = tasks.map(({ actionId }) => ({ id: actionId }));
      const above = [{ entity, id }, ...keysOf('Action', theirActions)];
      if (titles.length > 0) found.push({ parent: { entity, id, title }, titles, above });
    }
  }
  return found;
}
