import { StyleSheet } from 'react-native';
import { PALETTES } from '@Constants/Theme';
import { STARTER_SEGMENTS } from '@Core/platformData';
import { EMAIL, openPhone, seed, server, serverRecords } from '../native/journey';
import { entry, seedWeek, slotName, SYNC_MS, writeEntry } from './steps';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

async function addBreakfastRoutine(phone) {
  await phone.tap('Account');
  await phone.tap(/^Routines/);
  await phone.tap('Add routine');
  await phone.type('Breakfast');
  for (const name of [...WEEKDAYS, 'Saturday', 'Sunday']) {
    const isWrong = phone.screen.queryByRole('checkbox', {
      name,
      checked: !WEEKDAYS.includes(name),
    });
    if (isWrong) await phone.tap(name);
  }
  await phone.tap('07:00');
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tap('Day');
}

async function pickDate(phone, name) {
  await phone.tap(/Choose a date/);
  await phone.tap(new RegExp(`^${name} 2027`));
}

test('check 1: grid layout', async () => {
  const phone = await openPhone();
  const hours = Array.from({ length: 18 }, (_, row) => `${String(row + 5).padStart(2, '0')}:00`);
  expect(phone.names().filter((name) => /^\d\d:00 slot/.test(name))).toEqual(
    hours.flatMap((hour) => [`${hour} slot A, empty`, `${hour} slot B, empty`]),
  );
});

test('check 2: save and colour', async () => {
  const phone = await openPhone();
  await writeEntry(phone, 9, 'Gym', { segment: 'Health' });
  expect(phone.find('09:00 slot A, Gym, Health')).toHaveStyle({ backgroundColor: '#7FD1A0' });
  expect(phone.system.haptics).toContain('light');
  await phone.restart();
  expect(phone.find('09:00 slot A, Gym, Health')).toHaveStyle({ backgroundColor: '#7FD1A0' });
});

test('check 3: second slot', async () => {
  const phone = await openPhone();
  await writeEntry(phone, 9, 'Gym');
  await writeEntry(phone, 9, 'Podcast', { slot: 'B' });
  const second = phone.find('09:00 slot B, Podcast');
  let row = phone.find('09:00 slot A, Gym');
  while (row.type !== 'View' || row.findAll((node) => node === second).length === 0)
    row = row.parent;
  expect(row).toHaveStyle({ flexDirection: 'row' });
});

test('check 4: routine fill', async () => {
  const phone = await openPhone();
  await addBreakfastRoutine(phone);
  await pickDate(phone, 'Monday 11 January');
  expect(phone.slot(7)).toBe('Breakfast, routine');
  await phone.tap(/^Saturday 16 January/);
  expect(phone.slot(7)).toBe('empty');
});

test('check 5: no overwrite', async () => {
  await seed([entry(7, 'Run', { date: '2027-01-11' })]);
  const phone = await openPhone();
  await addBreakfastRoutine(phone);
  await pickDate(phone, 'Tuesday 12 January');
  expect(phone.slot(7)).toBe('Breakfast, routine');
  await phone.tap('Previous day');
  expect(phone.slot(7)).toBe('Run');
});

test('check 6: task to slot', async () => {
  const phone = await openPhone();
  await phone.tap('Week');
  await phone.tap("Start this week's cycle");
  for (const [add, title] of [
    [/^Add goal/, 'Fit'],
    [/^Add action/, 'Mend the knee'],
    [/^Add task/, 'Book physio'],
  ]) {
    await phone.tap(add);
    await phone.replaceText(title);
    await phone.tap('Save');
  }
  await phone.tap('Day');
  await phone.drag('Book physio', slotName(14));
  expect(phone.slot(14)).toMatch(/^Book physio/);
  expect(phone).not.toShow("Today's tasks");

  await phone.wait(SYNC_MS);
  const [task] = await serverRecords('DailyTask');
  expect(task.done).toBe(false);
  expect(await serverRecords('DiaryEntry')).toMatchObject([{ hour: 14, taskId: task.id }]);
});

test('check 7: pulse availability', async () => {
  await seedWeek();
  const phone = await openPhone();
  await phone.tap('Week');
  expect(phone.control('Pulse')).toBeEnabled();
  await phone.tap('Pulse');
  await phone.tap('Energy 4');
  await phone.tap('Submit');
  expect(phone).toShow('Edit pulse');
  await phone.wait(SYNC_MS);
  expect(await serverRecords('Pulse')).toMatchObject([{ energy: 4 }]);
});

test('check 8: reflection', async () => {
  await seedWeek();
  const phone = await openPhone({ at: '2027-01-10T15:00' });
  await phone.tap('Week');
  await phone.tap('Reflect');
  await phone.fill(/went well/, 'Three sessions');
  await phone.tap('Submit');
  expect(phone).toShow(/read-only/);
  expect(phone).toShow(/75%/);
  expect(phone).not.toShow(/^Add /);
  expect(phone.screen.getByRole('checkbox', { name: /Stretch/ })).toBeDisabled();
  await phone.wait(SYNC_MS);
  expect(await serverRecords('Reflection')).toMatchObject([{ completionPct: 75 }]);
  expect(await serverRecords('Cycle')).toMatchObject([{ status: 'closed' }]);
});

test('check 9: offline sync', async () => {
  const phone = await openPhone();
  await phone.setConnected(false);
  expect(phone).toShow('Sync: offline');
  await writeEntry(phone, 9, 'Gym');
  await writeEntry(phone, 11, 'Work');
  await phone.wait(SYNC_MS);
  expect(phone).toShow('Sync: 2 pending');
  expect(await serverRecords('DiaryEntry')).toEqual([]);

  await phone.setConnected(true);
  expect(phone).toShow('Sync: synced');
  const texts = (await serverRecords('DiaryEntry')).map(({ text }) => text);
  expect(texts.sort()).toEqual(['Gym', 'Work']);
});

test('check 10: offline wheel', async () => {
  const segments = STARTER_SEGMENTS.map((one) => ({ ...one, score: 7, scoredAt: '2027-01-02' }));
  await server.platform('PUT', `/platform/accounts/${EMAIL}/segments`, { segments });
  const phone = await openPhone();
  await phone.tap('Wheel');
  expect(phone).not.toShow(/as of/i);
  await phone.setConnected(false);
  await phone.restart();
  await phone.tap('Wheel');
  expect(phone).toShow(/^Health.*7/);
  expect(phone).toShow(/as of .*13:20/i);
});

test('check 11: paper tone', async () => {
  const phone = await openPhone();
  async function expectDark() {
    for (const tab of ['Week', 'Wheel', 'Account', 'Day']) await phone.tap(tab);
    const grounds = phone.screen.root
      .findAll(({ type }) => type === 'View')
      .map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor);
    expect(grounds).toContain(PALETTES.dark.page);
    expect(grounds).not.toContain(PALETTES.cream.field);
    // The one that is left is the sample in the tone picker.
    expect(grounds.filter((colour) => colour === PALETTES.cream.page)).toHaveLength(1);
  }
  await phone.tap('Account');
  await phone.tap('Dark');
  await expectDark();
  await phone.restart();
  await expectDark();
});

test('check 12: data deletion', async () => {
  await seed([entry(9, 'Gym')]);
  const phone = await openPhone();
  expect(phone.slot(9)).toBe('Gym');
  await phone.tap('Account');
  await phone.tap('Request data deletion');
  await phone.tap(/^Delete/);
  expect(phone).toShow('Continue with email');
  expect(phone.disk.diaryFiles()).toEqual([]);
  expect(phone.disk.keychain.has('session')).toBe(false);

  const { accessToken } = await server.quickSignIn(EMAIL);
  const { body: me } = await server.call(accessToken, 'GET', '/me');
  expect(me.deletionRequestedAt).toEqual(expect.any(String));
  expect(await serverRecords('DiaryEntry')).toEqual([]);
});
