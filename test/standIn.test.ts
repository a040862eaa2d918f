import { startStandIn } from './standIn';

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ listen: true, now: () => new Date('2030-05-01T10:00:00Z') });
});
afterAll(() => standIn.close());

describe.each(['in process', 'over the socket'])('%s', (way) => {
  const send = (path, init) =>
    (way === 'in process' ? standIn.fetch : fetch)(standIn.url + path, init);

  test('the switch gives offline, 401 and online', async () => {
    const { accessToken, userId } = await standIn.signIn('client@example.com');
    const me = () => send('/me', { headers: { authorization: `Bearer ${accessToken}` } });

    standIn.setMode('offline');
    await expect(me()).rejects.toMatchObject({ name: 'TypeError' });
    standIn.setMode('unauthorized');
    expect((await me()).status).toBe(401);
    expect((await send('/auth/session/refresh', { method: 'POST' })).status).toBe(401);
    standIn.setMode('online');
    expect(await (await me()).json()).toMatchObject({ id: userId, email: 'client@example.com' });
  });
});

test('a quick session is a real one, on the injected clock', async () => {
  const { refreshToken } = await standIn.quickSignIn();
  const { body } = await standIn.call('', 'POST', '/auth/session/refresh', { refreshToken });
  const deletion = await standIn.call(body.accessToken, 'POST', '/me/deletion-request');
  expect(deletion.body).toEqual({ deletionRequestedAt: '2030-05-01T10:00:00.000Z' });
});

test('a restore changes the epoch, and a reset removes the account', async () => {
  const { accessToken } = await standIn.quickSignIn();
  const me = () => standIn.call(accessToken, 'GET', '/me');
  const before = (await me()).body.syncEpoch;
  await standIn.restore(await standIn.backup());
  expect(await me()).toMatchObject({
    status: 200,
    body: { syncEpoch: expect.not.stringMatching(before) },
  });
  await standIn.reset();
  expect((await me()).status).toBe(401);
});
