import * as z from 'zod/mini';
import { PLAN } from '@Constants/Wording/planning';
import { mondayOf } from '@Core/calendar';
import type { PlanItemPlace } from '@Core/plan';
import { actionSchema, dailyTaskSchema, goalSchema } from '@Core/records';
import { useDiary } from '@Hooks/useAccount';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import type { PlanItemFields, PlanItemView } from '@Services/planning/forms';
import {
  addPlanItem,
  changePlanItem,
  deletePlanItem,
  restorePlanItem,
} from '@Services/planning/planItems';
import { useClockStore } from '@Stores/clockStore';
import { abridge } from '@Utils/abridge';
import { showToast, showWriteFailure } from '@Utils/toasts';

const SCHEMAS = {
  Goal: z
    .pick(goalSchema, { title: true, segmentId: true, target: true })
    .check(z.overwrite((goal) => ({ ...goal, target: goal.target || null }))),
  Action: z.pick(actionSchema, { title: true }),
  DailyTask: z.pick(dailyTaskSchema, { title: true, date: true }),
};

export function usePlanForm(
  { entity, parentId, weekStart }: PlanItemPlace,
  { item, draft }: PlanItemView,
) {
  const diary = useDiary();
  const date = useClockStore(({ today }) => (mondayOf(today) === weekStart ? today : weekStart));
  const form = useDraftedForm<PlanItemFields>({
    schema: SCHEMAS[entity],
    saved: item ?? { title: '', segmentId: null, target: null, date },
    draft,
    save: (to, { values, changes }) =>
      item
        ? changePlanItem(to, entity, item.id, changes)
        : addPlanItem(to, entity, parentId, values),
  });

  const remove = ({ id, title }: { id: string; title: string }) =>
    form.finish(async (from) => {
      await deletePlanItem(from, entity, id);
      showToast(PLAN.deleted(abridge(title, 40)), () =>
        restorePlanItem(diary, entity, id).catch(showWriteFailure),
      );
    });
  return { ...form, remove: item && (() => remove(item)) };
}
