import { REFUSALS } from '@Constants/Wording/planning';
import { tasksOf } from '@Core/plan';
import { plannedWeek } from '../../../test/plannedWeek';
import { findDayTasks, listDayTasks } from './dayTasks';
import { readPlanItem } from './forms';
import { addPlanItem, changePlanItem, deletePlanItem, restorePlanItems } from './planItems';
import { setTaskDone } from './tasks';

const WEDNESDAY = '2027-01-06';
const dayTasks = (diary) => diary.read((reader) => listDayTasks(reader, WEDNESDAY));
const titles = (items) => items.map(({ title }) => title);

test('goals and actions stay in the order added, and tasks go by date, in Week and Day', async () => {
  const { diary, cycle, goal, action, view } = await plannedWeek();
  const second = await addPlanItem(diary, 'Goal', cycle.id, {
    title: 'Earn',
    segmentId: null,
    target: '£5',
  });
  const sell = await addPlanItem(diary, 'Action', second.id, { title: 'Sell' });
  await addPlanItem(diary, 'DailyTask', sell.id, { title: 'Call', date: WEDNESDAY });
  const eat = await addPlanItem(diary, 'Action', goal.id, { title: 'Eat well' });
  await addPlanItem(diary, 'DailyTask', eat.id, { title: 'Cook', date: WEDNESDAY });
  await addPlanItem(diary, 'DailyTask', action.id, { title: 'Warm up', date: '2027-01-04' });

  const { goals } = (await view()).plan;
  expect(titles(goals)).toEqual(['Get fit', 'Earn']);
  expect(titles(tasksOf(goals))).toEqual(['Warm up', 'Run 5 km', 'Cook', 'Call']);
  expect(titles(await dayTasks(diary))).toEqual(['Run 5 km', 'Cook', 'Call']);
});

test("a day's task carries its goal's segment, and is read-only once closed", async () => {
  const { diary, cycle, task, pull } = await plannedWeek();
  const expected = { id: task.id, title: 'Run 5 km', date: WEDNESDAY, segmentId: 'health' };
  expect(await dayTasks(diary)).toEqual([{ ...expected, done: false, readOnly: false }]);
  await setTaskDone(diary, task.id, true);
  await pull('Cycle', { ...cycle, status: 'closed' });
  expect(await diary.read((reader) => findDayTasks(reader, [task.id, cycle.id]))).toEqual([
    { ...expected, done: true, readOnly: true },
  ]);
});

test.each(['2027-01-03', '2027-01-11'])('a task cannot be dated %s', async (date) => {
  const { diary, action, task } = await plannedWeek();
  await expect(addPlanItem(diary, 'DailyTask', action.id, { title: 'x', date })).rejects.toThrow(
    REFUSALS.outsideWeek,
  );
  await expect(changePlanItem(diary, 'DailyTask', task.id, { date })).rejects.toThrow(
    REFUSALS.outsideWeek,
  );
});

test('a title is required, and holds 120 characters', async () => {
  const { diary, goal } = await plannedWeek();
  await expect(addPlanItem(diary, 'Action', goal.id, { title: '  ' })).rejects.toThrow(
    'Give it a title',
  );
  await expect(changePlanItem(diary, 'Goal', goal.id, { title: '🏃'.repeat(121) })).rejects.toThrow(
    'Too long',
  );
  const title = '🏃'.repeat(120);
  expect(await changePlanItem(diary, 'Goal', goal.id, { title: ` ${title} ` })).toMatchObject({
    title,
  });
});

test.each([
  ['Goal', 'goal'],
  ['Action', 'action'],
  ['DailyTask', 'task'],
])('deleting a %s hides its task until it is restored', async (entity, name) => {
  const week = await plannedWeek();
  const { diary, task, view } = week;
  const deleted = await deletePlanItem(diary, entity, week[name].id);
  expect(tasksOf((await view()).plan.goals)).toEqual([]);
  expect((await view()).orphans).toEqual([]);
  expect(await dayTasks(diary)).toEqual([]);
  await expect(setTaskDone(diary, task.id, true)).rejects.toThrow(REFUSALS.gone);
  const place = {
    entity: 'DailyTask',
    id: task.id,
    parentId: task.actionId,
    weekStart: '2027-01-04',
  };
  expect((await diary.read((on) => readPlanItem(on, place))).obstacle).toBe(REFUSALS.gone);
  await restorePlanItems(diary, deleted);
  expect(await dayTasks(diary)).toMatchObject([{ id: task.id, done: false }]);
});

test("undoing a goal's deletion leaves deleted what was deleted before", async () => {
  const { diary, goal, task, view } = await plannedWeek();
  await deletePlanItem(diary, 'DailyTask', task.id);
  await restorePlanItems(diary, await deletePlanItem(diary, 'Goal', goal.id));
  expect((await view()).plan.goals).toMatchObject([{ actions: [{ title: 'Run', tasks: [] }] }]);
});

test('a tick or an edit keeps what was pulled meanwhile', async () => {
  const { diary, goal, task, pull } = await plannedWeek();
  await pull('DailyTask', { ...task, title: 'Run 10 km' });
  expect(await setTaskDone(diary, task.id, true)).toMatchObject({ title: 'Run 10 km', done: true });
  await pull('Goal', { ...goal, target: '20 km' });
  expect(await changePlanItem(diary, 'Goal', goal.id, { title: 'Race' })).toMatchObject({
    target: '20 km',
  });
});

test('a save that changes nothing writes nothing', async () => {
  const { diary, goal, task, queued } = await plannedWeek();
  const before = await queued();
  await changePlanItem(diary, 'Goal', goal.id, {});
  await setTaskDone(diary, task.id, false);
  expect(await queued()).toEqual(before);
});

test('a closed cycle refuses every change to its plan', async () => {
  const { diary, cycle, goal, action, task, pull, queued } = await plannedWeek();
  const dropped = await addPlanItem(diary, 'Action', goal.id, { title: 'Swim' });
  const deleted = await deletePlanItem(diary, 'Action', dropped.id);
  await pull('Cycle', { ...cycle, status: 'closed' });
  const before = await queued();
  for (const change of [
    () => addPlanItem(diary, 'Goal', cycle.id, { title: 'x', segmentId: null, target: null }),
    () => addPlanItem(diary, 'Action', goal.id, { title: 'x' }),
    () => addPlanItem(diary, 'DailyTask', action.id, { title: 'x', date: WEDNESDAY }),
    () => changePlanItem(diary, 'Goal', goal.id, { title: 'x' }),
    () => changePlanItem(diary, 'Action', action.id, { title: 'x' }),
    () => changePlanItem(diary, 'DailyTask', task.id, { title: 'x' }),
    () => setTaskDone(diary, task.id, true),
    () => deletePlanItem(diary, 'Goal', goal.id),
    () => restorePlanItems(diary, deleted),
  ]) {
    await expect(change()).rejects.toThrow(REFUSALS.closed);
  }
  expect(await queued()).toEqual(before);
});
