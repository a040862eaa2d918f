import Database from 'better-sqlite3';
import { REFUSALS } from '@Constants/Wording/planning';
import { cycleId } from '@Core/ids';
import { AUTOMATIC_STAMP } from '@Core/stamps';
import { nodeConnection } from '../../../test/nodeDiary';
import { plannedWeek } from '../../../test/plannedWeek';
import { submitReflection } from './checkIns';
import { skipReflection, startCycle } from './cycles';
import { findDayTasks, listDayTasks } from './dayTasks';

const ANSWERS = { wentWell: 'Ran', didnt: '', change: '' };

test('a cycle starts once, on its Monday, with a stamp that any close beats', async () => {
  const { diary, cycle, setTime, queued } = await plannedWeek();
  expect(cycle).toMatchObject({
    weekStart: '2027-01-04',
    status: 'open',
    updatedAt: AUTOMATIC_STAMP,
  });
  setTime('2027-01-10T23:00');
  expect(await startCycle(diary)).toEqual(cycle);
  expect((await queued()).filter(({ entity }) => entity === 'Cycle')).toHaveLength(1);
});

test('a passed week stays open and blocks the next, until its reflection is skipped', async () => {
  const { diary, cycle, setTime, view } = await plannedWeek();
  setTime('2027-01-10T23:59');
  await expect(skipReflection(diary, cycle.id)).rejects.toThrow(REFUSALS.skipEarly);
  setTime('2027-01-21T09:00');
  await expect(startCycle(diary)).rejects.toThrow(REFUSALS.unfinished);
  expect((await view()).plan.cycle).toEqual(cycle);

  await skipReflection(diary, cycle.id);
  expect(await startCycle(diary)).toMatchObject({ weekStart: '2027-01-18' });
  expect((await view('2027-01-04')).plan).toMatchObject({
    cycle: { status: 'closed' },
    reflection: undefined,
  });
});

test("once closed on its Sunday, the next cycle is tomorrow's, and it never reopens", async () => {
  const { diary, cycle, setTime, view } = await plannedWeek();
  setTime('2027-01-10T12:00');
  await submitReflection(diary, cycle.id, ANSWERS, []);
  setTime('2027-01-09T12:00');
  await expect(startCycle(diary)).rejects.toThrow(REFUSALS.closed);
  setTime('2027-01-10T12:05');
  const [first, second] = await Promise.all([startCycle(diary), startCycle(diary)]);
  expect(first).toMatchObject({ weekStart: '2027-01-11' });
  expect(second).toEqual(first);
  expect(await view()).toMatchObject({ weekStart: '2027-01-11' });
});

test('weeks opened on two phones are both kept, and the earlier comes first', async () => {
  const { diary, cycle, setTime, view, pull } = await plannedWeek();
  setTime('2027-01-12T09:00');
  await pull('Cycle', { ...cycle, id: cycleId('user', '2027-01-11'), weekStart: '2027-01-11' });
  expect(await view()).toMatchObject({ weekStart: '2027-01-04' });
  await skipReflection(diary, cycle.id);
  expect((await view()).plan.cycle).toMatchObject({ weekStart: '2027-01-11', status: 'open' });
});

test("Week's and Day's reads look records up, and never walk an entity", async () => {
  const database = new Database(':memory:');
  const sql = nodeConnection(database);
  const { diary, task, view } = await plannedWeek({ sql });
  const steps = [];
  const { all } = sql;
  sql.all = (query, ...values) => {
    steps.push(...database.prepare(`EXPLAIN QUERY PLAN ${query}`).all(...values));
    return all(query, ...values);
  };
  await view();
  await diary.read((reader) => listDayTasks(reader, task.date));
  await diary.read((reader) => findDayTasks(reader, [task.id]));

  const onRecords = steps.map(({ detail }) => detail).filter((step) => / records\b/.test(step));
  expect(onRecords.length).toBeGreaterThan(10);
  expect(onRecords.filter((step) => !/open_cycles|\(id=|AND scope[=<>]/.test(step))).toEqual([]);
});
