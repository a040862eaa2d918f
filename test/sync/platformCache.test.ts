import { STARTER_SEGMENTS } from '@Core/platformData';
import { PlatformCache } from '@Services/platform/PlatformCache';
import { followPlatform, platformQuery, queriesOf, refreshPlatform } from '@Stores/queries';
import { accountPerTest, refusal } from './phones';

const account = accountPerTest();
const dataOf = (phone) => phone.account.platform.data.getState();

test('what was fetched is there after a restart offline, with its time', async () => {
  const phone = await account.phone();
  await phone.account.platform.refresh();
  const fetchedAt = account.clock.now().toISOString();
  await account.clock.advance(60_000);
  account.server.setMode('offline');
  await phone.restart();
  await expect(phone.account.platform.refresh()).rejects.toThrow();
  expect(dataOf(phone)).toMatchObject({
    segments: { value: STARTER_SEGMENTS, fetchedAt },
    snapshot: { value: null, fetchedAt },
    subscription: { value: { status: 'none' }, fetchedAt },
  });
});

test('unchanged segments keep their identity, and one failed part spoils no other', async () => {
  const phone = await account.phone();
  await phone.account.platform.refresh();
  const before = dataOf(phone);
  await account.clock.advance(60_000);
  phone.intercept('/subscription', () => refusal(503));
  await expect(phone.account.platform.refresh()).rejects.toThrow();
  const after = dataOf(phone);
  expect(after.segments.value).toBe(before.segments.value);
  expect(after.segments.fetchedAt > before.segments.fetchedAt).toBe(true);
  expect(after.segments.hasFailed).toBeUndefined();
  expect(after.subscription).toEqual({ ...before.subscription, hasFailed: true });
});

test('the plan comes from the subscription source', async () => {
  const plan = { plan: 'Annual', status: 'active', renewsAt: '2027-06-01' };
  const offline = { call: () => Promise.reject(new Error('Offline')) };
  const cache = new PlatformCache((await account.phone()).diary, offline, {
    read: async () => plan,
  });
  await expect(cache.refresh()).rejects.toThrow('Offline');
  expect(cache.data.getState().subscription.value).toEqual(plan);
});

test('a refresh that failed is tried again when sync recovers, and not at every sync', async () => {
  const phone = await account.phone();
  const state = () => queriesOf(phone.diary).getQueryState(platformQuery(phone.account).queryKey);
  account.server.setMode('offline');
  followPlatform(phone.account);
  await refreshPlatform(phone.account);
  expect(state().status).toBe('error');

  account.server.setMode('online');
  await phone.account.sync.syncNow();
  expect(state().fetchStatus).toBe('fetching');
  await refreshPlatform(phone.account);
  await phone.account.sync.syncNow();
  expect(state()).toMatchObject({ status: 'success', fetchStatus: 'idle', dataUpdateCount: 1 });
});
