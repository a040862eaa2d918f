import { calendarDateOf } from '@Core/calendar';
import { textsOnScreen } from '@Core/merge';
import { tasksOf } from '@Core/plan';
import { packAnswers } from '@Core/reflectionText';
import { savePulse, submitReflection } from '@Services/planning/checkIns';
import { skipReflection, startCycle } from '@Services/planning/cycles';
import { addPlanItem, changePlanItem, deletePlanItem } from '@Services/planning/planItems';
import { setTaskDone } from '@Services/planning/tasks';
import { readWeekView } from '@Services/planning/weekView';
import { deleteRoutine, listRoutines, saveRoutine } from '@Services/routines/routines';
import { changeSettings } from '@Services/settings/settings';
import { Refusal } from '@Utils/failures';
import { POSITIONS } from './entrySteps';
import type { User, World } from './World';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Acts on the cycle that Week shows, starting it if need be. A rule may refuse the act. */
const inWeek = (act) => async (world: World, user: User, pick: number) => {
  const { diary } = user.phone;
  const shownPlan = async () =>
    (await diary.read((reader) => readWeekView(reader, calendarDateOf(diary.now())))).plan;
  try {
    if (!(await shownPlan())) await startCycle(diary);
    const plan = await shownPlan();
    const upToDate = await world.isUpToDate(user);
    const noted = await act({ world, user, diary, plan, pick });
    if (upToDate) noted?.note?.(world.ledger);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
};

export const PLANNING_STEPS = {
  async saveRoutine(world: World, { phone: { diary } }: User, pick: number) {
    const old = (await diary.read(listRoutines))[pick % 4];
    const fields = { ...POSITIONS[pick % 3], weekdays: EVERY_DAY, segmentId: null, ...old };
    await saveRoutine(diary, { ...fields, text: world.newText('Routine'), active: true }, old?.id);
  },

  async deleteRoutine(_: World, { phone: { diary } }: User) {
    const [routine] = await diary.read(listRoutines);
    if (routine) await deleteRoutine(diary, routine.id);
  },

  changeTone: (_: World, { phone }: User, pick: number) =>
    changeSettings(phone.diary, { paperTone: pick % 2 ? 'dark' : 'white' }),

  planTask: inWeek(async ({ world, diary, plan }) => {
    const title = world.newText('Task');
    const goal = await addPlanItem(diary, 'Goal', plan.cycle.id, {
      title,
      segmentId: 'health',
      target: null,
    });
    const action = await addPlanItem(diary, 'Action', goal.id, { title });
    const task = await addPlanItem(diary, 'DailyTask', action.id, {
      title,
      date: calendarDateOf(diary.now()),
    });
    return { note: (ledger) => [goal, action, task].forEach(({ id }) => ledger.edited.add(id)) };
  }),

  changePlan: inWeek(async ({ world, diary, plan: { goals }, pick }) => {
    const [task] = tasksOf(goals);
    if (!task) return;
    if (pick % 4 === 0) await deletePlanItem(diary, 'Goal', goals[0].id);
    else if (pick % 4 === 1)
      await changePlanItem(diary, 'Goal', goals[0].id, { title: world.newText() });
    else await setTaskDone(diary, task.id, !task.done);
  }),

  savePulse: inWeek(async ({ world, user, diary, plan: { cycle, pulse } }) => {
    const text = world.newText();
    const changes = { energy: 3, note: text };
    const { id } = await savePulse(diary, cycle.id, changes, textsOnScreen('Pulse', pulse));
    return {
      note(ledger) {
        ledger.sawDestroyed(user, id, pulse ? [pulse.note, ...pulse.otherTexts] : []);
        ledger.wrote(user, id, text);
      },
    };
  }),

  reflect: inWeek(async ({ world, user, diary, plan: { cycle } }) => {
    const answers = { wentWell: world.newText(), didnt: '', change: '' };
    const { id } = await submitReflection(diary, cycle.id, answers, []);
    return {
      note(ledger) {
        ledger.wrote(user, id, packAnswers(answers));
        ledger.closedCycles.add(cycle.id);
      },
    };
  }),

  skipReflection: inWeek(async ({ diary, plan: { cycle } }) => {
    await skipReflection(diary, cycle.id);
    return { note: (ledger) => ledger.closedCycles.add(cycle.id) };
  }),
};
