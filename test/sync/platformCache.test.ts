import { STARTER_SEGMENTS } from '@Core/platformData';
import { PlatformCache } from '@Services/platform/PlatformCache';
import { fixedSubscription } from '@Services/platform/SubscriptionSource';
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
  await phone.account.platform.refresh();
  expect(dataOf(phone)).toMatchObject({
    segments: { value: STARTER_SEGMENTS, fetchedAt },
    snapshot: { value: null, fetchedAt },
    subscription: { value: { status: 'none' }, fetchedAt },
    refreshFailed: true,
  });
});

test('unchanged segments keep their identity, and one failed part spoils no other', async () => {
  const phone = await account.phone();
  await phone.account.platform.refresh();
  const before = dataOf(phone);
  await account.clock.advance(60_000);
  phone.intercept('/subscription', () => refusal(503));
  await phone.account.platform.refresh();
  const after = dataOf(phone);
  expect(after.segments.value).toBe(before.segments.value);
  expect(after.segments.fetchedAt > before.segments.fetchedAt).toBe(true);
  expect(after).toMatchObject({ subscription: before.subscription, refreshFailed: true });
});

test('the plan comes from the subscription source', async () => {
  const plan = { plan: 'Annual', status: 'active', renewsAt: '2027-06-01' };
  const offline = { call: () => Promise.reject(new Error('Offline')) };
  const cache = new PlatformCache((await account.phone()).diary, offline, fixedSubscription(plan));
  await cache.refresh();
  expect(cache.data.getState().subscription.value).toEqual(plan);
});
