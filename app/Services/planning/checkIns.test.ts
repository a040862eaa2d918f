import { REFUSALS } from '@Constants/Wording/planning';
import { packAnswers } from '@Core/reflectionText';
import { discardFormDraft, endingDraft, keepFormDraft } from '@Services/database/formDrafts';
import { plannedWeek } from '../../../test/plannedWeek';
import { savePulse, submitReflection } from './checkIns';
import { readCheckIn } from './forms';
import { addPlanItem, deletePlanItem } from './planItems';
import { setTaskDone } from './tasks';

const ANSWERS = { wentWell: 'Ran', didnt: 'Slept', change: 'Rest' };

async function weekAt(localTime) {
  const week = await plannedWeek();
  const { diary, cycle } = week;
  week.setTime(localTime);
  const checkIn = (entity) => ({ entity, cycleId: cycle.id, weekStart: cycle.weekStart });
  const draftOf = async (entity) =>
    (await diary.read((reader) => readCheckIn(reader, checkIn(entity)))).draft;
  const from = async (entity) => endingDraft(diary, await draftOf(entity));
  return {
    ...week,
    draftOf,
    checkIn,
    pulse: async (changes, replaces = []) =>
      savePulse(await from('Pulse'), cycle.id, changes, replaces),
    reflect: async (answers = ANSWERS) =>
      submitReflection(await from('Reflection'), cycle.id, answers, []),
    type: async (entity, changes, replaces = []) =>
      keepFormDraft(diary, await draftOf(entity), changes, replaces),
    draft: async (entity) => (await draftOf(entity)).stored,
  };
}

describe('pulse', () => {
  test.each([
    ['2027-01-05T23:59', REFUSALS.early],
    ['2027-01-11T00:00', REFUSALS.missed],
  ])('a first one is refused at %s', async (time, refusal) => {
    await expect((await weekAt(time)).pulse({ energy: 4 })).rejects.toThrow(refusal);
  });

  test.each([
    ['2027-01-06T00:00', false],
    ['2027-01-07T00:00', true],
    ['2027-01-10T23:59', true],
  ])('first submitted at %s, late is %s through edits until it closes', async (time, late) => {
    const { pulse, reflect, setTime } = await weekAt(time);
    const { id, createdAt } = await pulse({ energy: 4 });
    setTime('2027-01-15T09:00');
    expect(await pulse({ energy: 2 })).toMatchObject({ id, createdAt, late, energy: 2 });
    await reflect();
    await expect(pulse({ energy: 1 })).rejects.toThrow(REFUSALS.closed);
  });

  test('values out of range are refused, and the draft stays', async () => {
    const { pulse, goal, type, draft, view } = await weekAt('2027-01-06T12:00');
    await type('Pulse', { note: 'Tired' });
    for (const changes of [
      {},
      { energy: 6 },
      { energy: 3, progress: { [goal.id]: 11 } },
      { energy: 3, note: 'x'.repeat(501) },
    ]) {
      await expect(pulse(changes)).rejects.toThrow();
    }
    expect((await view()).plan.pulse).toBeUndefined();
    expect((await draft('Pulse')).values.changes).toEqual({ note: 'Tired' });
  });

  test('an edit keeps the fields pulled meanwhile', async () => {
    const { pulse, pull, goal, action } = await weekAt('2027-01-06T12:00');
    const first = await pulse({ energy: 4, note: 'Mine' });
    await pull('Pulse', { ...first, note: 'Theirs', progress: { [action.id]: 3 } });
    expect(await pulse({ progress: { [goal.id]: 7 } }, ['Mine'])).toMatchObject({
      note: 'Theirs',
      progress: { [action.id]: 3, [goal.id]: 7 },
      otherTexts: [],
    });
  });

  test('a draft replaces only what it began with; the rest is kept until seen', async () => {
    const { pulse, pull, type, draft } = await weekAt('2027-01-06T12:00');
    const first = await pulse({ energy: 4, note: 'First' });
    await type('Pulse', { note: 'Mine' }, ['First']);
    await pull('Pulse', { ...first, note: 'Theirs' });
    const { values, replaces } = await draft('Pulse');
    expect(await pulse(values.changes, replaces)).toMatchObject({
      note: 'Mine',
      otherTexts: ['Theirs'],
    });
    expect(await draft('Pulse')).toBeUndefined();
    expect(await pulse({}, ['Mine', 'Theirs'])).toMatchObject({ note: 'Mine', otherTexts: [] });
  });
});

describe('reflection', () => {
  test('it opens on Sunday at 12:00, counts the tasks in view, and closes the cycle', async () => {
    const { diary, goal, action, task, reflect, setTime, view, pull } =
      await weekAt('2027-01-10T11:59');
    const add = (parent) =>
      addPlanItem(diary, 'DailyTask', parent.id, { title: 'Task', date: '2027-01-10' });
    for (const { id } of [await add(action), await add(action), await add(action)]) {
      await setTaskDone(diary, id, true);
    }
    const dropped = await addPlanItem(diary, 'Action', goal.id, { title: 'Swim' });
    await add(dropped);
    await deletePlanItem(diary, 'Action', dropped.id);

    await expect(reflect()).rejects.toThrow(REFUSALS.reflectionEarly);
    setTime('2027-01-10T12:00');
    await reflect();
    await expect(reflect()).rejects.toThrow(REFUSALS.closed);
    await pull('DailyTask', { ...task, done: true });
    expect((await view()).plan).toMatchObject({
      cycle: { status: 'closed' },
      reflection: { ...ANSWERS, completionPct: 75 },
    });
  });

  test('an answer over 1,000 characters leaves the cycle open', async () => {
    const { reflect, view } = await weekAt('2027-01-10T12:00');
    await expect(reflect({ ...ANSWERS, didnt: 'x'.repeat(1001) })).rejects.toThrow('Too long');
    expect((await view()).plan.cycle.status).toBe('open');
  });

  test('answers pulled ahead of their close are kept as one other text', async () => {
    const theirs = await (await weekAt('2027-01-10T12:00')).reflect();
    const { reflect, pull } = await weekAt('2027-01-10T13:00');
    await pull('Reflection', theirs);
    expect(await reflect({ ...ANSWERS, change: 'Mine' })).toMatchObject({
      otherTexts: [packAnswers(ANSWERS)],
    });
  });
});

test('a draft whose cycle closed elsewhere is marked in that week until discarded', async () => {
  const { diary, cycle, draftOf, type, reflect, pull, setTime, view } =
    await weekAt('2027-01-10T12:00');
  await type('Reflection', ANSWERS);
  await pull('Cycle', { ...cycle, status: 'closed' });
  await expect(reflect()).rejects.toThrow(REFUSALS.closed);
  setTime('2027-02-01T09:00');
  const drafted = async () => (await view('2027-01-04')).plan.drafted;
  expect(await drafted()).toEqual({ pulse: false, reflection: true });
  await discardFormDraft(diary, await draftOf('Reflection'));
  expect(await drafted()).toEqual({ pulse: false, reflection: false });
});

test('a draft that no longer changes anything is dropped', async () => {
  const { type, draft } = await weekAt('2027-01-06T12:00');
  await type('Pulse', { note: 'a' });
  await type('Pulse', {});
  expect(await draft('Pulse')).toBeUndefined();
});
