import { cycleId } from '@Core/ids';
import { listRecords } from '@Services/database/records';
import { savePulse } from '@Services/planning/checkIns';
import { startCycle } from '@Services/planning/cycles';
import { addPlanItem, changePlanItem, deletePlanItem } from '@Services/planning/planItems';
import { changeSettings, readSettings } from '@Services/settings/settings';
import { pullRecords, seedRecords } from '../serverRecords';
import { accountPerTest, syncInTurn } from './phones';

const account = accountPerTest();
const DAY = 24 * 60 * 60 * 1000;

let a, b;
beforeEach(async () => {
  [a, b] = [await account.phone(), await account.phone()];
  b.skew = 60_000;
});

const held = (phone, entity) => phone.diary.read((reader) => listRecords(reader, entity));

async function plan(...titles) {
  const cycle = await startCycle(a.diary);
  const goal = await addPlanItem(a.diary, 'Goal', cycle.id, { title: 'Get fit' });
  const action = await addPlanItem(a.diary, 'Action', goal.id, { title: 'Run' });
  const tasks = await Promise.all(
    titles.map((title) =>
      addPlanItem(a.diary, 'DailyTask', action.id, { title, date: '2027-01-06' }),
    ),
  );
  await syncInTurn(a, b);
  return { cycle, goal, action, tasks: tasks.map(({ id }) => id) };
}

describe.each(['earlier', 'later'])('when the %s edit is pushed first', (first) => {
  const syncBoth = () => (first === 'earlier' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));

  test('a tick, a delete and a rename each survive a change to another field', async () => {
    const { tasks } = await plan('One', 'Two', 'Three');
    const change = (phone, n, changes) =>
      changePlanItem(phone.diary, 'DailyTask', tasks[n], changes);
    await change(a, 0, { done: true });
    await deletePlanItem(a.diary, 'DailyTask', tasks[1]);
    await change(a, 2, { title: 'Third' });
    await change(b, 0, { title: 'First' });
    await change(b, 1, { done: true });
    await change(b, 2, { done: true });
    await syncBoth();
    for (const phone of [a, b]) {
      const all = await held(phone, 'DailyTask');
      expect(tasks.map((id) => all.find((task) => task.id === id))).toMatchObject([
        { title: 'First', done: true, deleted: false },
        { deleted: true },
        { title: 'Third', done: true, deleted: false },
      ]);
    }
  });

  test('each setting keeps its own change, even before a first download', async () => {
    await changeSettings(a.diary, { paperTone: 'dark' });
    await changeSettings(b.diary, { pulseReminder: true });
    await syncBoth();
    for (const { diary } of [a, b]) {
      expect(await diary.read(readSettings)).toEqual({ paperTone: 'dark', pulseReminder: true });
    }
  });

  test('a pulse keeps its ratings and note, and is late only if its first submission was', async () => {
    const { cycle, goal, action } = await plan();
    await savePulse(a.diary, cycle.id, { energy: 4, note: 'Fine', progress: { [goal.id]: 7 } }, []);
    b.skew = DAY;
    const late = await savePulse(
      b.diary,
      cycle.id,
      { energy: 2, progress: { [action.id]: 3 } },
      [],
    );
    expect(late.late).toBe(true);
    await syncBoth();
    const progress = { [goal.id]: 7, [action.id]: 3 };
    for (const phone of [a, b]) {
      expect(await held(phone, 'Pulse')).toMatchObject([
        { energy: 2, note: 'Fine', progress, late: false, otherTexts: [] },
      ]);
    }
  });
});

describe('with a later release', () => {
  const goal = (fields) => ({
    entity: 'Goal',
    id: '00000000-0000-4000-8000-000000000001',
    cycleId: cycleId(a.diary.userId, '2027-01-04'),
    title: 'Get fit',
    order: 0,
    ...fields,
  });

  /** Adds a row to the phone's next pull, as a newer server would. */
  const alsoPulls = (phone, change) =>
    phone.intercept('/sync/pull', async (pass) => {
      const page = await (await pass()).json();
      return Response.json({ ...page, changes: [change, ...page.changes] });
    });

  test('its field survives a pull, an edit, a push, and a push that leaves it out', async () => {
    const { server, email } = account;
    const reminders = [{ at: '09:00' }];
    await startCycle(a.diary);
    const [{ id }] = await seedRecords(server, email, [goal({ reminders })]);
    await a.sync();
    await changePlanItem(a.diary, 'Goal', id, { title: 'Get fitter' });
    await a.sync();
    expect(a.sent('/sync/push').at(-1).items).toMatchObject([{ payload: { reminders } }]);
    await seedRecords(server, email, [goal({ title: 'Rest', updatedAt: '2027-02-01T00:00:00Z' })]);
    expect(await pullRecords(server, email, 'Goal')).toMatchObject([{ title: 'Rest', reminders }]);
  });

  test('a value that only it allows survives an edit of another field', async () => {
    await changeSettings(a.diary, { paperTone: 'dark' });
    await a.sync();
    const [settings] = await held(a, 'Settings');
    alsoPulls(a, { entity: 'Settings', record: { ...settings, paperTone: 'sepia' } });
    await a.sync();
    await changeSettings(a.diary, { pulseReminder: true });
    expect(await a.outbox()).toMatchObject([
      { payload: { paperTone: 'sepia', pulseReminder: true } },
    ]);
    expect(await a.diary.read(readSettings)).toEqual({ paperTone: 'cream', pulseReminder: true });
  });

  test('its entity is kept without stopping the pull, and an older server says why it cannot', async () => {
    const record = {
      id: goal().id,
      updatedAt: '2027-01-06T09:00:00.000Z',
      deleted: false,
      mood: 4,
    };
    const backup = await account.server.backup();
    await b.save(9, 'Gym');
    alsoPulls(a, { entity: 'Mood', record });
    await syncInTurn(b, a);
    expect([a.badge, await a.texts(), await held(a, 'Mood')]).toEqual([
      'synced',
      ['Gym'],
      [record],
    ]);

    await account.server.restore(backup);
    await a.sync();
    expect(await a.outbox()).toMatchObject([
      { payload: record, rejection: expect.stringContaining('upgraded') },
    ]);
    expect(await account.serverTexts()).toEqual(['Gym']);
  });

  test('what was pulled before its entity was known shows after the upgrade', async () => {
    const { cycle, goal: saved } = await plan();
    await b.diary.write(({ sql }) =>
      sql.run("UPDATE records SET scope = '?' WHERE entity = 'Goal'"),
    );
    await b.restart();
    account.server.setMode('offline');
    await b.sync();
    expect(await b.diary.read((reader) => listRecords(reader, 'Goal', [cycle.id]))).toEqual([
      saved,
    ]);
  });
});
