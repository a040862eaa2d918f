import { SYNC_LIMITS } from '@Core/limits';
import { BATCH_ITEMS } from '@Services/sync/push';
import { accountPerTest, loseAnswer, pastSlot, refusal } from './phones';

const account = accountPerTest();
const DAY = 24 * 60 * 60 * 1000;

test('one phone edits a slot and another, having seen the edit, clears it: empty everywhere', async () => {
  const [one, two] = [await account.phone(), await account.phone()];
  two.skew = -365 * DAY;
  await one.save(9, 'Gym');
  await one.save(9, 'Swim');
  await one.sync();
  await two.sync();
  await two.save(9, '');
  await two.sync();
  await one.sync();
  expect([await one.texts(), await two.texts(), await account.serverTexts()]).toEqual([[], [], []]);
});

test('two phones that write one slot offline both end with both texts', async () => {
  const [one, two] = [await account.phone(), await account.phone()];
  two.skew = 1000;
  await one.save(9, 'Gym');
  await two.save(9, 'Swim');
  for (const phone of [two, one, two]) await phone.sync();
  expect(await one.entry(9)).toMatchObject({ text: 'Swim', otherTexts: ['Gym'] });
  expect(await two.entry(9)).toEqual(await one.entry(9));
});

test("Monday's entry is uploaded on Friday: a phone that pulled on Thursday still gets it", async () => {
  const [away, home] = [await account.phone(), await account.phone()];
  await away.save(9, 'Monday');
  away.process.kill();
  await account.clock.advance(3 * DAY);
  await home.save(10, 'Thursday');
  await home.sync();
  home.process.kill();
  await account.clock.advance(DAY);
  for (const phone of [away, home]) await phone.restart().then(() => phone.sync());
  expect(await home.texts()).toEqual(['Monday', 'Thursday']);
});

test('09:00 is edited while its earlier version is being pushed: the edit stays pending, then arrives', async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  phone.intercept('/sync/push', () => refusal(503));
  phone.intercept('/sync/push', (pass) => phone.save(9, 'Gym and sauna').then(pass));
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Gym']);
  expect([phone.badge, await phone.texts()]).toEqual(['1 pending', ['Gym and sauna']]);
  await phone.sync();
  expect([phone.badge, await account.serverTexts()]).toEqual(['synced', ['Gym and sauna']]);
});

test("an edit between a pull's request and its answer is not overwritten", async () => {
  const [one, two] = [await account.phone(), await account.phone()];
  await two.save(9, 'Swim');
  await two.sync();
  one.skew = 1000;
  one.intercept('/sync/pull', (pass) => pass().finally(() => one.save(9, 'Gym')));
  await one.sync();
  expect(await one.texts()).toEqual(['Gym']);
  await one.sync();
  expect(await one.entry(9)).toMatchObject({ text: 'Gym', otherTexts: ['Swim'] });
});

test('a push whose answer was lost is sent again, and brings back nothing cleared since', async () => {
  const [one, two] = [await account.phone(), await account.phone()];
  await one.save(9, 'Gym');
  one.intercept('/sync/push', loseAnswer);
  await one.sync();
  await two.sync();
  await two.save(9, '');
  await two.sync();
  await one.sync();
  expect([one.badge, await one.texts()]).toEqual(['synced', []]);
});

test.each([
  ['HTML', () => new Response('<html>Log in to the Wi-Fi</html>')],
  ['other JSON', () => Response.json({ ok: true })],
  ['results for nothing', () => Response.json({ syncEpoch: 'other', results: [] })],
])('a Wi-Fi login page answers 200 with %s: nothing is marked as synced', async (_, page) => {
  const phone = await account.phone();
  phone.intercept('/sync/pull', page);
  await phone.sync();
  expect([phone.badge, phone.status.lastSyncedAt]).toEqual(['offline', null]);
  await phone.save(9, 'Gym');
  phone.intercept('/sync/push', page);
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 1, rejected: 0, problem: 'offline' });
});

test('a month offline: the outbox drains in batches', async () => {
  const phone = await account.phone();
  for (let n = 0; n < 30 * 36; n++) await phone.save(pastSlot(n), `Entry ${n}`);
  const counts = new Set();
  phone.engine.status.subscribe(({ pending }) => counts.add(pending));
  await phone.sync();
  const sizes = phone.sent('/sync/push').map(({ items }) => items.length);
  expect(sizes).toEqual([...Array(5).fill(BATCH_ITEMS), 80]);
  expect([...counts]).toEqual([1080, 880, 680, 480, 280, 80, 0]);
  expect(await account.serverTexts()).toHaveLength(1080);
});

test('a new phone shows progress on its first sync and can be typed in meanwhile', async () => {
  const total = SYNC_LIMITS.pullRows + 500;
  await account.seedEntries(total);
  const phone = await account.phone();
  let midway;
  phone.intercept('/sync/pull', async (pass) => {
    // The second page is asked for before the first has been stored.
    await new Promise((stored) => {
      phone.account.sync.status.subscribe(({ download }) => download?.done && stored());
    });
    midway = [phone.badge, phone.status.download];
    await phone.save(pastSlot(total - 1), 'Typed meanwhile');
    return pass();
  });
  phone.intercept('/sync/pull', (pass) => pass(), 2);
  await phone.sync();
  expect(midway).toEqual(['syncing', { done: SYNC_LIMITS.pullRows, total }]);
  await phone.sync();
  expect(phone.badge).toBe('conflict');
  expect(await phone.texts()).toHaveLength(total + 1);
});

test('a new phone has this week after one request, and misses no edit made just after it', async () => {
  await account.seedEntries(30 * 36);
  const [old, fresh] = [await account.phone(), await account.phone()];
  await old.sync();
  let early;
  fresh.intercept('/sync/pull', async (pass) => {
    early = await Promise.all([0, 29 * 36].map((n) => fresh.entry(pastSlot(n))));
    await old.save(pastSlot(0), 'Reworded');
    await old.sync();
    return pass();
  });
  fresh.intercept('/sync/pull', (pass) => pass());
  await fresh.sync();
  expect(early.map((entry) => entry?.text)).toEqual(['Old 0', undefined]);
  expect(await fresh.entry(pastSlot(0))).toMatchObject({ text: 'Reworded' });
});

test('a first sync that is killed goes on from its last page', async () => {
  await account.seedEntries(SYNC_LIMITS.pullRows + 1);
  const phone = await account.phone();
  phone.intercept('/sync/pull', (pass) => pass().finally(() => phone.process.kill()));
  phone.intercept('/sync/pull', (pass) => pass(), 2);
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(phone.sent('/sync/pull')).toHaveLength(4);
  expect(await phone.texts()).toHaveLength(SYNC_LIMITS.pullRows + 1);
});

test("a phone's own rows coming back repaint nothing", async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  const topics = new Set();
  phone.diary.subscribe((changes) => changes.forEach((_, topic) => topics.add(topic)));
  await phone.sync();
  expect([...topics]).toEqual(['Values']);
});
