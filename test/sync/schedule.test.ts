import { entryId } from '@Core/ids';
import { seedRecord } from '@Services/database/edits';
import { flushPromises } from '../phone/ManualClock';
import { accountPerTest, refusal, wait } from './phones';

const account = accountPerTest();

/** The seconds between one request to the path and the next, over the time given. */
async function gapsBetween(phone, path: string, answer, ms: number) {
  const times = [];
  phone.intercept(path, (pass) => (times.push(account.clock.now()), answer(pass)), Infinity);
  await phone.sync();
  await wait(phone, ms);
  return times.slice(1).map((time, index) => (time - times[index]) / 1000);
}

test('a save is sent without being asked, and three edits of one slot count as one', async () => {
  const phone = await account.phone();
  for (const text of ['G', 'Gy', 'Gym']) await phone.save(9, text);
  expect(phone.badge).toBe('1 pending');
  await wait(phone, 1000);
  expect([phone.badge, await account.serverTexts()]).toEqual(['synced', ['Gym']]);
});

test('the badge is pending by the time a save is announced', async () => {
  const phone = await account.phone();
  await phone.sync();
  const badges = [];
  phone.diary.subscribe(() => badges.push(phone.badge));
  await phone.save(9, 'Gym');
  expect(badges).toEqual(['1 pending']);
});

test('a routine fill is sent, but is not counted as pending', async () => {
  const phone = await account.phone();
  const { userId } = phone.diary;
  const address = { date: '2027-01-06', hour: 7, slot: 'A' };
  const fill = { ...address, id: entryId(userId, address), userId, deleted: false };
  await phone.diary.write((on) => seedRecord(on, 'DiaryEntry', { ...fill, text: 'Breakfast' }));
  expect(await phone.account.unsavedWork()).toEqual({ pending: 0, drafts: 0 });
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Breakfast']);
});

test('a failed push waits 5 s, 30 s, 2 min and then 10 min', async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  const gaps = await gapsBetween(phone, '/sync/push', () => refusal(503), 1400_000);
  expect(gaps).toEqual([5, 30, 120, 600, 600]);
  expect(phone.status).toMatchObject({ pending: 1, problem: 'server' });
  expect(new Date(phone.status.nextTryAt) > account.clock.now()).toBe(true);
});

test('a 429 waits for as long as the server asks', async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  const limited = () => refusal(429, { 'Retry-After': '45' });
  expect(await gapsBetween(phone, '/sync/push', limited, 220_000)).toEqual([45, 45, 120]);
});

test('it pulls every 30 s in front, even while failing, and not in the background', async () => {
  const phone = await account.phone();
  await phone.sync();
  expect(await gapsBetween(phone, '/sync/pull', (pass) => pass(), 60_000)).toEqual([30, 30]);
  expect(await gapsBetween(phone, '/sync/pull', () => refusal(503), 95_000)).toEqual([
    5, 30, 30, 30,
  ]);
  phone.intercept('/sync/pull', (pass) => pass(), Infinity);
  phone.engine.foregroundChanged(false);
  await wait(phone, 60_000);
  phone.requests = [];
  await wait(phone, 3600_000);
  expect(phone.requests).toEqual([]);
});

test.each([
  ['reconnecting', (engine) => engine.connectionChanged(true)],
  ['returning to the app', (engine) => engine.foregroundChanged(true)],
  ['Sync now', (engine) => void engine.syncNow()],
])('%s skips the backoff, and a save does not', async (_, trigger) => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  account.server.setMode('offline');
  await wait(phone, 40_000);
  account.server.setMode('online');
  await phone.save(10, 'Swim');
  await wait(phone, 1000);
  expect(phone.badge).toBe('2 pending');
  const finished = new Promise((done) =>
    phone.engine.status.subscribe(({ running }) => running || done()),
  );
  trigger(phone.engine);
  await finished;
  expect(phone.badge).toBe('synced');
});

test('a request that hangs is given up after 30 s and tried again', async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  phone.intercept('/sync/push', () => new Promise(() => undefined));
  const hanging = phone.sync();
  await flushPromises();
  await account.clock.advance(30_000);
  await hanging;
  await wait(phone, 5000);
  expect(await account.serverTexts()).toEqual(['Gym']);
});

test('only one sync runs at a time, and many requests for one become one more', async () => {
  const phone = await account.phone();
  await phone.sync();
  phone.requests = [];
  let again;
  phone.intercept('/sync/pull', async (pass) => {
    again = Promise.all([phone.sync(), phone.sync(), phone.sync()]);
    await flushPromises();
    expect(phone.requests).toHaveLength(1);
    return pass();
  });
  await phone.sync();
  await again;
  expect([phone.requests.length, phone.badge]).toEqual([2, 'synced']);
});
