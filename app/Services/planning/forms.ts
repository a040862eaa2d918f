import type { CalendarDate } from '@Core/calendar';
import { pulseId, reflectionId } from '@Core/ids';
import type { CheckIn, PlanItemPlace } from '@Core/plan';
import type { Reader } from '../database/Diary';
import { listDrafts } from '../database/drafts';
import { readFormDraft } from '../database/formDrafts';
import { getRecord } from '../database/records';
import { readCyclePlan } from './cyclePlan';
import { requireLive } from './guards';

// One scope for all cycles lets Week point to a draft whichever week it shows.
const scope = 'check-ins';

const PARENTS = { Action: 'Goal', DailyTask: 'Action' } as const;

/** The fields of a goal, an action and a task together. */
export interface PlanItemFields {
  title: string;
  segmentId?: string | null;
  target?: string | null;
  date?: CalendarDate;
}

export type PlanItemView = Awaited<ReturnType<typeof readPlanItem>>;
export type CheckInView<Values> = Awaited<ReturnType<typeof readCheckIn<Values>>>;

/** What the form of a goal, action or task opens with. */
export async function readPlanItem(reader: Reader, about: PlanItemPlace) {
  const { entity, id, parentId } = about;
  return {
    item: id ? await getRecord(reader, entity, id) : undefined,
    parent: entity === 'Goal' ? undefined : await getRecord(reader, PARENTS[entity], parentId),
    draft: await readFormDraft<PlanItemFields>(reader, {
      id: id ?? `under ${parentId}`,
      scope,
      about,
    }),
  };
}

/** What the Pulse and Reflection screens show. */
export async function readCheckIn<Values>(reader: Reader, about: CheckIn) {
  const plan = await readCyclePlan(reader, await requireLive(reader, 'Cycle', about.cycleId));
  const id = (about.entity === 'Pulse' ? pulseId : reflectionId)(about.cycleId);
  return { ...plan, draft: await readFormDraft<Values>(reader, { id, scope, about }) };
}

/** The planning forms that hold a draft, in any cycle. */
export async function listDraftedForms(reader: Reader) {
  const drafts = await listDrafts<(CheckIn | PlanItemPlace) & { changes: object }>(reader, scope);
  return drafts.map(({ values: { changes, ...form } }) => form);
}
