import * as z from 'zod/mini';
import { PLAN } from '@Constants/Wording/planning';
import type { PlanItemPlace } from '@Core/plan';
import { actionSchema, dailyTaskSchema, goalSchema } from '@Core/records';
import { useDiary } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import type { PlanItemFields, PlanItemView } from '@Services/planning/forms';
import {
  addPlanItem,
  changePlanItem,
  deletePlanItem,
  listUnder,
  restorePlanItems,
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
  { entity, parentId, weekStart }: PlanItemPlace,
  { item, saved, draft }: PlanItemView,
) {
  const diary = useDiary();
  const confirm = useConfirm();
  const form = useDraftedForm<PlanItemFields>({
    schema: SCHEMAS[entity],
    saved,
    draft,
    save: (to, { values, changes }) =>
      item
        ? changePlanItem(to, entity, item.id, changes)
        : addPlanItem(to, entity, parentId, values),
  });

  async function remove(id: string, title: string) {
    const { actions, tasks } = await diary.read((reader) => listUnder(reader, weekStart, id));
    const done = tasks.filter((task) => task.done);
    const contents = PLAN.contents(actions.length, tasks.length, done.length);
    if (contents && !(await confirm(PLAN.deleteQuestion(title, contents)))) return;
    await form.finish(async (from) => {
      const deleted = await deletePlanItem(from, entity, id);
      showToast(PLAN.deleted(title, contents), () =>
        restorePlanItems(diary, deleted).catch(showWriteFailure),
      );
    });
  }
  return {
    ...form,
    remove: item && (() => remove(item.id, abridge(item.title, 40)).catch(showWriteFailure)),
  };
}
