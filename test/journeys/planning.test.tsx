import { openPhone, seed, serverRecords } from '../native/journey';
import { entry, seedWeek, SYNC_MS } from './steps';

async function openWeek(options = {}) {
  await seedWeek();
  const phone = await openPhone(options);
  await phone.tap('Week');
  return phone;
}

test("a pulse's draft waits on Week, and discarding it unpicks all", async () => {
  const phone = await openWeek();
  await phone.tap('Pulse');
  await phone.tap('Energy 2');
  await phone.tap('Progress on Get fit 7');
  await phone.fill('Note', 'Never mind');
  await phone.restart();
  await phone.tap('Week');
  expect(phone).toShow('Has a draft');

  await phone.tap('Pulse');
  const picked = () => phone.screen.queryAllByRole('radio', { checked: true });
  expect(picked()).toHaveLength(2);
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  expect(picked()).toHaveLength(0);
  expect(phone.find('Note').props.value).toBe('');
  await phone.tap('Back');
  expect(phone).not.toShow('Has a draft');
});

test('closing a cycle warns of the drafts in it, which can still be read in that week', async () => {
  const phone = await openWeek({ at: '2027-01-10T15:00' });
  await phone.tap('Pulse');
  await phone.fill('Note', 'Tired');
  await phone.tap('Back');
  await phone.tap('Reflect');
  await phone.fill('What went well?', 'Swimming');
  await phone.tap('Submit');
  expect(phone).toShow(/Your pulse draft can then never be submitted/);
  await phone.tap('Keep writing');
  await phone.tap('Back');

  await phone.leave();
  jest.setSystemTime(new Date('2027-01-11T09:00'));
  await phone.open();
  await phone.tap('Skip reflection');
  expect(phone).toShow(/Your pulse draft and reflection draft can then never be submitted/);
  await phone.tap('Skip and close');
  expect(phone).not.toShow(/draft/i);
  await phone.tap('Previous week');
  await phone.tap('Pulse');
  expect(phone).toShow('Tired');
});

test('a blank reflection asks before it closes the week', async () => {
  const phone = await openWeek({ at: '2027-01-10T15:00' });
  await phone.tap('Reflect');
  await phone.fill('What went well?', ' \u200b');
  await phone.tap('Submit');
  await phone.tap('Keep writing', SYNC_MS);
  expect(await serverRecords('Cycle')).toMatchObject([{ status: 'open' }]);
  await phone.tap('Submit');
  await phone.tap('Submit and close');
  expect(phone).toShow('This cycle is closed and read-only.');
});

test('a rating can be taken away, and no complaint outlives a good Submit', async () => {
  const phone = await openWeek();
  await phone.tap('Pulse');
  await phone.tap('Progress on Get fit 7');
  await phone.tap('Energy 2');
  await phone.tap('Energy 2');
  await phone.tap('Submit');
  expect(phone).toShow('Pick your energy, from 1 to 5');
  await phone.tap('Energy 4');
  await phone.tap('Submit');
  expect(phone.names().filter((name) => /energy/i.test(name))).toEqual(['Energy 4 of 5']);
  await phone.wait(SYNC_MS);
  expect(Object.values((await serverRecords('Pulse'))[0].progress)).toEqual([7]);

  await phone.tap('Edit pulse');
  await phone.tap('Progress on Get fit 7');
  await phone.tap('Submit', SYNC_MS);
  expect(Object.values((await serverRecords('Pulse'))[0].progress)).toEqual([]);
});

test("one tap starts a week with the last one's goals, under what was to change", async () => {
  const phone = await openWeek({ at: '2027-01-10T15:00' });
  await phone.tap('Reflect');
  await phone.fill('What will you change next week?', 'Stretch first');
  await phone.tap('Submit');
  await phone.tap("Start with last week's goals");
  for (const name of ['Stretch first', 'Run, Mon 11', '0 of 4 tasks done']) {
    expect(phone).toShow(name);
  }
  await phone.tap('Undo');
  expect(phone).toShow('No goals yet');
  expect(phone).toShow("Start with last week's goals");

  await phone.tap('Previous week');
  expect(phone).toShow('This week');
  await phone.tap('Go to 11–17 January');
  expect(phone).toShow('No goals yet');
});

test('a week with entries but no cycle can be reached, and shows its hours', async () => {
  await seed([entry(9, 'Skiing', { date: '2026-12-30' })]);
  const phone = await openWeek();
  await phone.tap('Previous week');
  expect(phone).toShow(/^1 hour logged/);
  expect(phone).not.toShow(/^Start /);
  await phone.tap('Go to 4–10 January');
  expect(phone).toShow('3 of 4 tasks done');
});

test('a week that was browsed is forgotten by the next day', async () => {
  const phone = await openWeek({ at: '2027-01-12T09:00' });
  await phone.tap('Skip reflection');
  await phone.tap('Skip and close');
  await phone.tap('Previous week');
  expect(phone).toShow('4–10 January');
  await phone.leave();
  jest.setSystemTime(new Date('2027-01-14T09:00'));
  await phone.open();
  expect(phone).toShow('11–17 January');
});

test('Week is read and written with no network', async () => {
  const phone = await openWeek();
  await phone.setConnected(false);
  await phone.restart();
  await phone.tap('Week');
  await phone.tap('Stretch, Thu 7');
  expect(phone).toShow('4 of 4 tasks done');
});
