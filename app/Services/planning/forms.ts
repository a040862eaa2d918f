import { calendarDateOf, mondayOf, type CalendarDate } from '@Core/calendar';
import { pulseId, reflectionId } from '@Core/ids';
import { PARENTS, type CheckIn, type PlanItemPlace } from '@Core/plan';
import { NotAllowedError } from '@Utils/failures';
import type { Reader } from '../database/Diary';
import { readFormDraft } from '../database/formDrafts';
import { getRecord } from '../database/records';
import { readCyclePlan } from './cyclePlan';
import { requireLive, requireOpenCycleOver } from './guards';

/** The scope of every planning form's draft. */
const scope = 'check-ins';

/** The fields of a goal, an action and a task together. */
export interface PlanItemFields {
  title: string;
  segmentId?: string | null;
  target?: string | null;
  date?: CalendarDate;
}

export type PlanItemView = Awaited<ReturnType<typeof readPlanItem>>;
export type CheckInView<Values> = Awaited<ReturnType<typeof readCheckIn<Values>>>;

/** Why nothing can be saved in this place any more, if that is so. */
async function obstacleAt(reader: Reader, { entity, id, parentId }: PlanItemPlace) {
  try {
    if (id) await requireLive(reader, entity, id);
    await requireOpenCycleOver(reader, entity, parentId);
    return undefined;
  } catch (error) {
    if (error instanceof NotAllowedError) return error.message;
    throw error;
  }
}

/** What the form of a goal, action or task opens with. */
export async function readPlanItem(reader: Reader, place: PlanItemPlace) {
  const { entity, id, parentId, weekStart } = place;
  const today = calendarDateOf(reader.now());
  const date = place.date ?? (mondayOf(today) === weekStart ? today : weekStart);
  const item = id ? await getRecord(reader, entity, id) : undefined;
  const saved: PlanItemFields = item ?? { title: '', segmentId: null, target: null, date };
  return {
    item,
    saved,
    parent:
      entity === 'Goal' ? undefined : await getRecord(reader, PARENTS[entity].entity, parentId),
    obstacle: await obstacleAt(reader, place),
    draft: await readFormDraft<PlanItemFields>(reader, {
      id: id ?? `under ${parentId}`,
      scope,
      about: { ...place, date },
    }),
  };
}

/** What the Pulse and Reflection screens show. */
export async function readCheckIn<Values>(reader: Reader, about: CheckIn) {
  const plan = await readCyclePlan(reader, await requireLive(reader, 'Cycle', about.cycleId));
  const id = (about.entity === 'Pulse' ? pulseId : reflectionId)(about.cycleId);
  return { ...plan, draft: await readFormDraft<Values>(reader, { id, scope, about }) };
}
