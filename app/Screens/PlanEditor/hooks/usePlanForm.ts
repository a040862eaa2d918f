import * as z from 'zod/mini';
import { PLAN } from '@Constants/Wording/planning';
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
  { entity, parentId }: PlanItemPlace,
  { item, saved, draft }: PlanItemView,
) {
  const diary = useDiary();
  const form = useDraftedForm<PlanItemFields>({
    schema: SCHEMAS[entity],
    saved,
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
