import { storedSession, storeSession } from '@Services/account/Device';
import { forgetUnopened } from '@Services/account/OpenAccount';
import { flushPromises } from '../phone/ManualClock';
import { accountPerTest, loseAnswer, refusal, wait } from './phones';

const account = accountPerTest();
const REFRESH = '/auth/session/refresh';

/** Restarts the app with an access token that the server refuses. */
async function expireToken(phone, expiresAt = 0) {
  const session = await storedSession(phone.device());
  const tokens = { ...session.tokens, accessToken: 'expired', expiresAt };
  await storeSession(phone.device(), { ...session, tokens });
  await phone.restart();
}

test('a cold start offline with an expired token: the diary opens, the outbox is whole', async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  await phone.save(10, 'Swim');
  account.server.setMode('offline');
  await expireToken(phone);
  expect([phone.requests, phone.badge]).toEqual([[], '2 pending']);
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 2, problem: 'offline' });
  account.server.setMode('online');
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Gym', 'Swim']);
});

test('a refresh response is lost: the retry recovers', async () => {
  const phone = await account.phone();
  await expireToken(phone);
  phone.intercept(REFRESH, loseAnswer);
  await phone.sync();
  expect(phone.status.problem).toBe('offline');
  await phone.sync();
  expect(phone.badge).toBe('synced');
});

test('the app is killed with a rotated token not yet stored: the old one still works', async () => {
  const phone = await account.phone();
  await expireToken(phone);
  const before = phone.keychain;
  phone.intercept(REFRESH, (pass) => pass().finally(() => phone.process.kill()));
  await phone.sync();
  expect(phone.keychain).toBe(before);
  await phone.restart();
  await phone.sync();
  expect(phone.badge).toBe('synced');
  expect(phone.keychain).not.toBe(before);
});

test('simultaneous 401s share one refresh', async () => {
  const phone = await account.phone();
  await expireToken(phone, Number.MAX_SAFE_INTEGER);
  await Promise.all([phone.account.sync.syncNow(), phone.account.platform.refresh()]);
  expect(phone.sent(REFRESH)).toHaveLength(1);
  expect(phone.badge).toBe('synced');
});

test.each([
  ['a 503 from the refresh route', REFRESH, 503],
  ['a 401 with a token just refreshed', '/sync/pull', 401],
])('%s does not mean "sign in again"', async (_, path, status) => {
  const phone = await account.phone();
  await expireToken(phone);
  phone.intercept(path, () => refusal(status), 2);
  await phone.sync();
  expect(phone.status.problem).toBe('server');
});

test('an expired sign-in pauses sync and keeps everything until the user signs in', async () => {
  const phone = await account.phone();
  account.server.setMode('unauthorized');
  await phone.sync();
  phone.requests = [];
  await phone.save(9, 'Gym');
  phone.engine.connectionChanged(false);
  phone.engine.connectionChanged(true);
  await wait(phone, 60_000);
  expect(new Set(phone.requests.map(({ path }) => path))).toEqual(new Set([REFRESH]));
  expect(phone.status).toMatchObject({ pending: 1, problem: 'signInExpired' });
  account.server.setMode('online');
  await phone.signInAgain();
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Gym']);
});

test('a token left in the keychain after a reinstall, with no database: sign in, then everything comes back', async () => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  await phone.sync();
  phone.disk.clear();
  await phone.restart();
  expect([phone.account, phone.keychain, phone.disk.size]).toEqual([null, null, 0]);
  await phone.signIn(account.email);
  await phone.sync();
  expect(await phone.texts()).toEqual(['Gym']);
});

test("one account's outbox never shows or uploads under another", async () => {
  const phone = await account.phone();
  await phone.save(9, 'Private');
  await phone.account.close();
  await phone.signIn('other@example.com');
  await phone.sync();
  expect([await phone.texts(), await account.serverTexts('other@example.com')]).toEqual([[], []]);
  await phone.account.close();
  await phone.signIn(account.email);
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Private']);
});

test("signing out wipes the phone and ends that phone's session only", async () => {
  const [phone, other] = [await account.phone(), await account.phone()];
  const { refreshToken } = (await storedSession(phone.device())).tokens;
  const revoked = new Promise((done) =>
    phone.intercept('/auth/signout', (pass) => pass().finally(done)),
  );
  await phone.account.signOut();
  await revoked;
  expect([phone.keychain, phone.disk.size]).toEqual([null, 0]);
  expect((await account.server.call('', 'POST', REFRESH, { refreshToken })).status).toBe(401);
  await expireToken(other);
  await other.sync();
  expect(other.badge).toBe('synced');
});

test('a refresh that ends after sign-out does not sign the user back in', async () => {
  const phone = await account.phone();
  await expireToken(phone);
  phone.intercept(REFRESH, (pass) => pass().finally(() => phone.account.signOut()));
  await phone.sync();
  await flushPromises();
  expect(phone.keychain).toBeNull();
});

test("resetting a database that will not open leaves the previous account's alone", async () => {
  const phone = await account.phone();
  await phone.save(9, 'Unsent');
  await phone.account.close();
  await phone.signIn('damaged@example.com');
  await phone.diary.read(({ sql }) => sql.exec('DROP TABLE stored_values'));
  await phone.account.close();
  await phone.signIn(account.email);
  await phone.account.close();

  await expect(phone.signIn('damaged@example.com')).rejects.toBeDefined();
  await forgetUnopened(phone.device());
  expect([phone.keychain, phone.disk.size]).toEqual([null, 1]);
  await phone.signIn(account.email);
  expect(await phone.texts()).toEqual(['Unsent']);
});
