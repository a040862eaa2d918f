import { entryId } from '@Core/ids';
import { IS_ANDROID, openPhone, seed, server, serverRecords } from '../native/journey';
import { entry, seedWeek, slotName, SYNC_MS, writeEntry } from './steps';

const SHORTCUT = { id: 'log-this-hour' };

const ABSENCES = [
  ['in the background', (phone) => phone.leave()],
  ['killed', (phone) => phone.kill()],
  ...(IS_ANDROID ? [['running with no activity', (phone) => phone.endActivity()]] : []),
];

test('typing goes on where it stopped after a visit to another app', async () => {
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.type('Call ');
  await phone.leave(60_000);
  await phone.open();
  await phone.type('Sam');
  await phone.tap('Save');
  expect(phone.slot(9)).toBe('Call Sam');
});

test('an entry keeps its last key when the app is killed while it is typed', async () => {
  const phone = await openPhone();
  await phone.tap(slotName(9));
  await phone.type('Call Sam');
  await phone.restart();
  expect(phone).toShow('09:00–10:00');
  expect(phone.keyboard.focused.text).toBe('Call Sam');
});

test('the drafts that an earlier release left on the grid reopen in turn, once', async () => {
  const [{ userId }] = await seed([entry(9, 'Gym')]);
  const phone = await openPhone();
  for (const [date, text, replaces] of [
    ['2027-01-06', 'Gym class', ['Gym']],
    ['2027-01-02', 'Market', []],
  ]) {
    const values = {
      text,
      segmentId: null,
      taskId: null,
      segmentFrom: 'entry',
      hour: 9,
      slot: 'A',
    };
    const insert = 'INSERT INTO drafts (record_id, scope, data) VALUES (?, ?, ?) RETURNING 1';
    phone.disk.query(
      insert,
      entryId(userId, { date, ...values }),
      date,
      JSON.stringify({ values, replaces }),
    );
  }
  await phone.restart();
  for (const text of ['Market', 'Gym class']) {
    expect(phone.keyboard.focused.text).toBe(text);
    await phone.tap('Save');
  }
  await phone.restart();
  expect(phone).not.toShow('Slot editor');
  expect(phone.slot(9)).toBe('Gym class');
});

if (IS_ANDROID) {
  test('a change of text size, which restarts the activity, leaves the editor usable', async () => {
    const phone = await openPhone();
    await phone.tap(slotName(9));
    await phone.type('Call');
    await phone.endActivity();
    await phone.open();
    await phone.type(' Sam');
    await phone.tap('Save');
    expect(phone.slot(9)).toBe('Call Sam');
    expect(phone).not.toShow('Slot editor');
  });
}

test('a reflection keeps its last key when the app is killed while it is typed', async () => {
  await seedWeek();
  const phone = await openPhone({ at: '2027-01-10T15:00' });
  const openAnswer = async () => {
    for (const name of ['Week', 'Reflect', /went well/]) await phone.tap(name);
  };
  await openAnswer();
  await phone.type('Slept');
  await phone.restart();
  await openAnswer();
  expect(phone.keyboard.focused.text).toBe('Slept');
});

test('an entry saved offline outlives a kill, and both sides meet on reconnection', async () => {
  const phone = await openPhone();
  await phone.setConnected(false);
  await writeEntry(phone, 9, 'Gym');
  await seed([entry(11, 'From the tablet')]);
  await phone.restart();
  expect(phone).toShow('Sync: 1 pending');
  await phone.setConnected(true);
  expect([phone.slot(9), phone.slot(11)]).toEqual(['Gym', 'From the tablet']);
  expect(await serverRecords('DiaryEntry')).toHaveLength(2);
});

test('a server that comes back is found with no word from the system', async () => {
  const phone = await openPhone();
  server.setMode('offline');
  await writeEntry(phone, 9, 'Gym');
  await phone.wait(SYNC_MS);
  expect(phone).toShow('Sync: 1 pending');
  server.setMode('online');
  await phone.wait(40_000);
  expect(phone).toShow('Sync: synced');
});

describe.each(ABSENCES)('with the app %s overnight', (_state, goAway) => {
  async function nextMorning(launch) {
    const phone = await openPhone();
    await goAway(phone);
    jest.setSystemTime(new Date('2027-01-07T08:05'));
    await phone.open(launch);
    return phone;
  }

  test('it opens on the new day', async () => {
    expect(await nextMorning()).toShow(/^Thu 7 January/);
  });

  test('"Log this hour" on its icon opens that hour, once', async () => {
    const phone = await nextMorning({ shortcut: SHORTCUT });
    expect(phone.system.shortcuts).toMatchObject([{ ...SHORTCUT, title: 'Log this hour' }]);
    expect(phone).toShow('08:00–09:00');
    await phone.type('Run');
    await phone.tap('Save');
    await phone.wait(SYNC_MS);
    expect(await serverRecords('DiaryEntry')).toMatchObject([{ date: '2027-01-07', hour: 8 }]);

    await goAway(phone);
    await phone.open();
    expect(phone).not.toShow('Slot editor');
  });
});
