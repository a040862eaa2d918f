import { jest } from '@jest/globals';
import { tokensResponseSchema } from '@Core/wire';
import { ENGINES, serverOn } from '../../test/engines';
import { passTime } from '../../test/passTime';
import { startStandIn } from '../../test/standIn';
import { createApi } from '../createApi';
import { sweepExpired } from './deviceSessions';

const DAY = 24 * 60;

describe.each(ENGINES)('sessions on %s', (engine) => {
  const server = serverOn(engine);
  const refresh = ({ refreshToken }) =>
    server.call('', 'POST', '/auth/session/refresh', { refreshToken });
  const signOut = ({ refreshToken }) => server.call('', 'POST', '/auth/signout', { refreshToken });
  const meStatus = async ({ accessToken }) => (await server.call(accessToken, 'GET', '/me')).status;
  const erase = ({ accessToken }) => server.call(accessToken, 'POST', '/me/deletion-request');
  const signIn = () => server.signIn('client@example.com');
  afterEach(() => jest.useRealTimers());

  test('an access token lasts 15 minutes, and a refresh gives a new pair', async () => {
    const phone = await signIn();
    passTime(14);
    expect(await meStatus(phone)).toBe(200);
    passTime(2);
    expect(await meStatus(phone)).toBe(401);
    const next = tokensResponseSchema.parse((await refresh(phone)).body);
    expect(next.refreshToken).not.toBe(phone.refreshToken);
    expect([next.expiresIn, await meStatus(next)]).toEqual([900, 200]);
  });

  test('a lost answer can be asked for again a month later', async () => {
    const phone = await signIn();
    await refresh(phone);
    passTime(30 * DAY);
    await sweepExpired(server.database.queries);
    const { body } = await refresh(phone);
    expect(await meStatus(body)).toBe(200);
    expect((await refresh(body)).status).toBe(200);
  });

  test('a superseded token is refused, and that signs nobody out', async () => {
    const [phone, tablet] = [await signIn(), await signIn()];
    const latest = (await refresh((await refresh(phone)).body)).body;
    expect(await refresh(phone)).toMatchObject({ status: 401, body: { error: 'session_ended' } });
    expect([(await refresh(latest)).status, (await refresh(tablet)).status]).toEqual([200, 200]);
  });

  test('simultaneous refreshes all succeed', async () => {
    const phone = await signIn();
    const answers = await Promise.all([1, 2, 3, 4].map(() => refresh(phone)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect((await refresh(answers[1].body)).status).toBe(200);
  });

  test("signing out ends that phone's session only, however often it is sent", async () => {
    const [phone, tablet] = [await signIn(), await signIn()];
    const unheard = (await refresh(phone)).body;
    expect([(await signOut(phone)).status, (await signOut(phone)).status]).toEqual([204, 204]);
    expect([(await refresh(phone)).status, (await refresh(unheard)).status]).toEqual([401, 401]);
    expect((await refresh(tablet)).status).toBe(200);
  });

  test('refreshing one token twice gives one chain', async () => {
    const phone = await signIn();
    const [first, second] = [(await refresh(phone)).body, (await refresh(phone)).body];
    expect(second.refreshToken).toBe(first.refreshToken);
    await refresh((await refresh(first)).body);
    expect((await refresh(second)).status).toBe(401);
  });

  test('signing out stops the access tokens at once, even with a spent refresh token', async () => {
    const phone = await signIn();
    const latest = (await refresh((await refresh(phone)).body)).body;
    expect([await meStatus(phone), await meStatus(latest)]).toEqual([200, 200]);
    await signOut(phone);
    expect([await meStatus(phone), await meStatus(latest)]).toEqual([401, 401]);
    expect((await erase(latest)).status).toBe(401);
    expect((await refresh(latest)).body).toEqual({
      error: 'session_ended',
      message: expect.any(String),
    });
  });

  test('a sign-out holds on another instance that has seen the token', async () => {
    const { api } = await createApi(server.services);
    const phone = await signIn();
    const headers = { authorization: `Bearer ${phone.accessToken}` };
    const askOther = async () => (await api.inject({ url: '/me', headers })).statusCode;
    expect(await askOther()).toBe(200);
    await signOut(phone);
    expect(await askOther()).toBe(401);
    await api.close();
  });

  test.each([
    ['a sign-out', signOut],
    ['a deletion', erase],
  ])('a refresh that races with %s leaves no live session', async (_, end) => {
    // SQLite has one connection, so its requests can interleave in few ways.
    for (let round = 0; round < (engine === 'sqlite' ? 5 : 40); round++) {
      const phone = await server.quickSignIn();
      const answers = await Promise.all([refresh(phone), end(phone), refresh(phone)]);
      for (const tokens of [phone, ...answers.map(({ body }) => body)]) {
        if (!tokens?.accessToken) continue;
        expect([await meStatus(tokens), (await refresh(tokens)).status]).toEqual([401, 401]);
      }
    }
  });

  test('a session ends after 90 days unused, and still hears of a deletion years later', async () => {
    const phone = await signIn();
    passTime(91 * DAY);
    await sweepExpired(server.database.queries);
    expect((await refresh(phone)).body).toEqual({
      error: 'session_ended',
      message: expect.any(String),
    });
    const deletion = (await erase(await signIn())).body;
    passTime(900 * DAY);
    await sweepExpired(server.database.queries);
    expect(await refresh(phone)).toMatchObject({
      status: 401,
      body: { error: 'session_ended', reason: 'account_erased', ...deletion },
    });
  });

  test('spent tokens are swept away once they have expired', async () => {
    await refresh((await refresh(await signIn())).body);
    const { queries } = server.database;
    const spent = queries.selectFrom('refreshToken').select('digest').where('spent', '=', 1);
    expect(await spent.execute()).not.toEqual([]);
    passTime(91 * DAY);
    await sweepExpired(queries);
    expect(await spent.execute()).toEqual([]);
  });

  test('only our own access tokens open the API', async () => {
    const phone = await signIn();
    const elsewhere = await startStandIn();
    const foreign = await elsewhere.signIn('client@example.com').finally(elsewhere.close);
    const [, claims] = phone.accessToken.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
    for (const accessToken of [
      '',
      'a.b.c',
      unsigned,
      phone.refreshToken,
      foreign.accessToken,
      server.config.platformKey,
    ]) {
      expect(await meStatus({ accessToken })).toBe(401);
    }
  });
});

test('a database that is down is a 500, never a reason to sign in again', async () => {
  const server = await startStandIn();
  const { accessToken, refreshToken } = await server.quickSignIn();
  await server.database.close();
  expect((await server.call('', 'POST', '/auth/session/refresh', { refreshToken })).status).toBe(
    500,
  );
  expect((await server.call(accessToken, 'GET', '/me')).status).toBe(500);
  expect((await server.call('', 'GET', '/health')).status).toBe(500);
  expect(server.logs.join()).not.toContain(refreshToken);
  await server.close();
});
