import { calendarDateOf } from '@Core/calendar';
import { settingsId } from '@Core/ids';
import { textsOnScreen } from '@Core/merge';
import { tasksOf } from '@Core/plan';
import { PAPER_TONES } from '@Core/preferences';
import { packAnswers } from '@Core/reflectionText';
import { savePulse, submitReflection } from '@Services/planning/checkIns';
import { skipReflection, startCycle } from '@Services/planning/cycles';
import { addPlanItem, changePlanItem, deletePlanItem } from '@Services/planning/planItems';
import { readWeekView } from '@Services/planning/weekView';
import { deleteRoutine, listRoutines, saveRoutine } from '@Services/routines/routines';
import { changeSettings } from '@Services/settings/settings';
import { NotAllowedError } from '@Utils/failures';
import { seedRecords } from '../serverRecords';
import { POSITIONS } from './entrySteps';
import { fieldsOf, RATED_GOALS } from './FieldLog';
import { EMAIL, type User, type World } from './World';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Acts on the cycle that Week shows, starting it if need be. A rule may refuse the act. */
const inWeek = (act) => async (world: World, user: User, pick: number) => {
  const { diary } = user.phone;
  const shownPlan = async () =>
    (await diary.read((reader) => readWeekView(reader, calendarDateOf(diary.now())))).plan;
  try {
    if (!(await shownPlan())) await startCycle(diary);
    const plan = await shownPlan();
    const upToDate = world.isUpToDate(user);
    const noted = await act({ world, user, diary, plan, pick });
    if (upToDate) noted?.note?.(world.ledger);
  } catch (error) {
    if (!(error instanceof NotAllowedError)) throw error;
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

  async changeSetting(world: World, user: User, pick: number) {
    const { diary } = user.phone;
    const change =
      pick % 2 ? { paperTone: PAPER_TONES[pick % 3] } : { pulseReminder: pick % 4 > 0 };
    await changeSettings(diary, change);
    const saved = user.stored(settingsId(diary.userId));
    if (world.isUpToDate(user)) world.ledger.fields.note(user, saved, Object.keys(change));
  },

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

  changePlan: inWeek(async ({ world, user, diary, plan: { goals }, pick }) => {
    const [task] = tasksOf(goals);
    if (!task) return;
    const [entity, { id }, changes] = [
      ['Goal', goals[0], { title: world.newText() }],
      ['Goal', goals[0], { segmentId: world.newText('colour') }],
      ['DailyTask', task, { title: world.newText('Task') }],
      ['DailyTask', task, { done: !task.done }],
    ][pick % 4];
    const deletes = pick % 7 === 0;
    await (deletes
      ? deletePlanItem(diary, entity, id)
      : changePlanItem(diary, entity, id, changes));
    const changed = deletes ? ['deleted'] : Object.keys(changes);
    const under = deletes && entity === 'Goal' ? tasksOf([goals[0]]) : [];
    const saved = [{ id }, ...under].map((one) => user.stored(one.id));
    return { note: ({ fields }) => saved.forEach((one) => fields.note(user, one, changed)) };
  }),

  /** A later release adds a goal with a field that these phones do not know, and one may rename it. */
  planInLaterRelease: inWeek(async ({ world, user, plan: { cycle }, pick }) => {
    const goal = {
      id: world.newId(),
      cycleId: cycle.id,
      title: world.newText('Task'),
      order: 0,
      priority: 'high',
    };
    const [saved] = await seedRecords(world.server, EMAIL, [{ entity: 'Goal', ...goal }]);
    // No phone holds it yet, so a restore would lose it.
    world.backup = null;
    world.ledger.fields.note({}, saved, ['priority']);
    if (pick % 2) return;
    await user.syncCalmly();
    const title = world.newText();
    const renamed = await changePlanItem(user.phone.diary, 'Goal', goal.id, { title });
    world.ledger.fields.note(user, renamed, ['title']);
  }),

  savePulse: inWeek(async ({ world, user, diary, plan: { cycle, pulse }, pick }) => {
    const note = pick % 2 ? world.newText() : undefined;
    const energy = !pulse || pick % 3 === 0 ? 1 + (pick % 5) : undefined;
    const progress = { [RATED_GOALS[pick % 3]]: pick % 11 || null };
    const seen = textsOnScreen('Pulse', pulse);
    const saved = await savePulse(diary, cycle.id, { note, energy, progress }, seen);
    if (saved.updatedAt === pulse?.updatedAt) return;
    const [was, now] = [fieldsOf(pulse ?? { note: '' }), fieldsOf(saved)];
    const changed = ['note', 'energy', ...RATED_GOALS].filter((name) => was[name] !== now[name]);
    return {
      note(ledger) {
        ledger.sawDestroyed(
          user,
          saved.id,
          seen.filter((text) => text !== saved.note),
        );
        if (note || (saved.note && user.release === '0.1.0'))
          ledger.wrote(user, saved.id, saved.note);
        ledger.fields.note(user, saved, changed);
        if (!pulse) ledger.firstPulses.push(saved);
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
