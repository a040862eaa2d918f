import { calendarDateOf } from '@Core/calendar';
import { tasksOf } from '@Core/plan';
import { removeCopies, startWithLastGoals } from '@Services/planning/copyPlan';
import { skipReflection, startCycle } from '@Services/planning/cycles';
import {
  addPlanItem,
  changePlanItem,
  deletePlanItem,
  restorePlanItems,
} from '@Services/planning/planItems';
import { setTaskDone } from '@Services/planning/tasks';
import { readWeekView } from '@Services/planning/weekView';
import { accountPerTest, syncInTurn } from './phones';

const account = accountPerTest();
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const GOAL = { title: 'Get fit', segmentId: 'health', target: '15 km' };

const week = ({ diary }, chosen) =>
  diary.read((on) => readWeekView(on, calendarDateOf(diary.now()), chosen));
const goalsOn = async (phone, chosen) => (await week(phone, chosen)).plan.goals;

let a, b, cycle, goal, action;
const addTask = ({ diary }, title) =>
  addPlanItem(diary, 'DailyTask', action.id, { title, date: '2027-01-06' });

beforeEach(async () => {
  [a, b] = [await account.phone(), await account.phone()];
  cycle = await startCycle(a.diary);
  goal = await addPlanItem(a.diary, 'Goal', cycle.id, GOAL);
  action = await addPlanItem(a.diary, 'Action', goal.id, { title: 'Train' });
  await setTaskDone(a.diary, (await addTask(a, 'Run')).id, true);
  await syncInTurn(a, b);
});

describe("starting with the last cycle's goals, two weeks later", () => {
  const copy = (task) => [{ ...GOAL, actions: [{ title: 'Train', tasks: [task] }] }];
  const FRESH = copy({ title: 'Run', date: '2027-01-20', done: false });

  beforeEach(async () => {
    await deletePlanItem(a.diary, 'DailyTask', (await addTask(a, 'Dropped')).id);
    a.skew = b.skew = 2 * WEEK_MS;
    await skipReflection(a.diary, cycle.id);
    await syncInTurn(a, b);
  });

  test('keeps the weekdays, ticks nothing, and can be undone and done again', async () => {
    const goalIds = await startWithLastGoals(a.diary);
    expect(await goalsOn(a)).toMatchObject(FRESH);
    await removeCopies(a.diary, goalIds);
    expect(await week(a)).toMatchObject({ plan: { goals: [] }, orphans: [] });
    await startWithLastGoals(a.diary);
    await syncInTurn(a, b);
    expect(await goalsOn(b)).toMatchObject(FRESH);
    expect(await goalsOn(b, cycle.weekStart)).toMatchObject(copy({ done: true }));
  });

  test.each(['first', 'last'])(
    'on two phones gives one copy, which keeps the edits of the phone that syncs %s',
    async (turn) => {
      await startWithLastGoals(a.diary);
      const [{ id }] = tasksOf(await goalsOn(a));
      await changePlanItem(a.diary, 'DailyTask', id, { title: 'Run far', done: true });
      b.skew += 60_000;
      await startWithLastGoals(b.diary);
      await (turn === 'first' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
      for (const phone of [a, b]) {
        expect(await goalsOn(phone)).toMatchObject(copy({ title: 'Run far', done: true }));
      }
    },
  );
});

describe.each(['Goal', 'Action'])('a task added while another phone deleted its %s', (entity) => {
  let orphans;
  beforeEach(async () => {
    await addTask(a, 'Buy shoes');
    b.skew = 60_000;
    await deletePlanItem(b.diary, entity, (entity === 'Goal' ? goal : action).id);
    await syncInTurn(b, a, b);
    [orphans] = (await week(a)).orphans;
  });

  test('is shown on both, and can be brought back without the tasks that were deleted', async () => {
    expect(orphans.titles).toEqual(['Buy shoes']);
    expect((await week(b)).orphans).toEqual([orphans]);
    await restorePlanItems(a.diary, orphans.above);
    await syncInTurn(a, b);
    expect(tasksOf(await goalsOn(b))).toMatchObject([{ title: 'Buy shoes' }]);
    expect((await week(b)).orphans).toEqual([]);
  });

  test('can be deleted too', async () => {
    await deletePlanItem(a.diary, entity, orphans.parent.id);
    await syncInTurn(a, b);
    expect((await week(b)).orphans).toEqual([]);
  });
});
