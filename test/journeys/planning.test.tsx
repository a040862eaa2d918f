import { openPhone, serverRecords } from '../native/journey';
import { seedWeek, SYNC_MS } from './steps';

async function openWeek(options = {}) {
  await seedWeek();
  const phone = await openPhone(options);
  await phone.tap('Week');
  return phone;
}

test.each([
  ['Add goal', 'Goal'],
  ['Add action to Get fit', 'Action'],
  ['Add task to Train', 'DailyTask'],
  ['Edit task Run, Mon 4', 'DailyTask'],
])('what is typed after "%s" outlives the app, until it is saved', async (opener, entity) => {
  const phone = await openWeek();
  await phone.tap(opener);
  await phone.fill('Title', 'Half a thought');
  await phone.restart();
  await phone.tap('Week');
  await phone.tap('Open');
  expect(phone.find('Title').props.value).toBe('Half a thought');

  await phone.tap('Save', SYNC_MS);
  expect(phone).not.toShow(/draft/i);
  const titles = (await serverRecords(entity)).map(({ title }) => title);
  expect(titles.filter((title) => title === 'Half a thought')).toHaveLength(1);
});

test('on a full disk a form keeps its text, and asks before it is left', async () => {
  const phone = await openWeek();
  await phone.tap('Add goal');
  phone.disk.isFull = true;
  await phone.type('Read');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  expect(phone).toShow('Not saved: this phone could not store it. Free some space and try again.');
  phone.disk.isFull = false;
  await phone.tap('Save');
  expect(phone).toShow('Edit goal Read');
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

test('a week that was browsed is forgotten by the next day', async () => {
  const phone = await openWeek({ at: '2027-01-12T09:00' });
  await phone.tap('Skip reflection');
  await phone.tap('Skip and close');
  await phone.tap('Previous cycle');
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
