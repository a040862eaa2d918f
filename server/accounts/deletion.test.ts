import { erasedResponseSchema } from '@Core/wire';
import { ENGINES, everyTable, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, oneOfEach } from '../../test/pushItems';
import { signInFlow } from '../../test/signInFlow';

const NOW = '2027-01-06T12:00:00.000Z';
const erase = async (phone) => (await phone.call('POST', '/me/deletion-request')).body;

describe.each(ENGINES)('deletion on %s', (engine) => {
  const server = serverOn(engine, { now: () => new Date(NOW) });
  async function recordsOf({ email }) {
    const phone = await signedIn(server, email);
    const { deletionRequestedAt } = await phone.get('/me');
    return phone.records({ deletionRequestedAt });
  }

  test("leaves none of the user's text in any table or log", async () => {
    const phone = await signedIn(server);
    const account = `/platform/accounts/${phone.email}`;
    const snapshot = { year: 2026, summary: 'Private', segmentScores: {}, updatedAt: NOW };
    await server.platform('PUT', account, { displayName: 'Private' });
    await server.platform('PUT', `${account}/annual-snapshot`, { snapshot });
    await server.platform('PUT', `${account}/subscription`, { plan: 'Annual', status: 'active' });
    await phone.push([
      ...Object.values(oneOfEach(phone.userId, 'Private')),
      entryItem(phone.userId, { text: 'Private that lost a conflict' }),
      entryItem(phone.userId, { text: 'Private that was rejected', hour: 99 }),
    ]);
    expect(await everyTable(server.database)).toContain('Private that lost');

    expect(await erase(phone)).toEqual({ deletionRequestedAt: NOW });
    expect((await everyTable(server.database)) + server.logs).not.toContain('Private');
    expect(await (await signedIn(server, phone.email)).get('/subscription')).toMatchObject({
      plan: 'Annual',
    });
  });

  test('signs out every phone, and a new sign-in has the same id and an empty diary', async () => {
    const first = await signedIn(server);
    const second = await signedIn(server, first.email);
    await first.push([entryItem(first.userId)]);
    await erase(first);
    expect([(await first.refresh()).status, (await second.refresh()).status]).toEqual([401, 401]);

    const again = await server.signIn(first.email);
    const me = (await server.call(again.accessToken, 'GET', '/me')).body;
    expect(me).toMatchObject({ id: first.userId, deletionRequestedAt: NOW });
    expect(await recordsOf(first)).toEqual([]);
  });

  test('a phone that has not heard of it is told, and nothing is applied', async () => {
    const phone = await signedIn(server);
    const earlier = await erase(phone);
    const latest = await erase(await signedIn(server, phone.email));
    expect(latest.deletionRequestedAt > earlier.deletionRequestedAt).toBe(true);

    const items = [entryItem(phone.userId)];
    for (const seen of [{}, earlier]) {
      for (const { status, body } of [await phone.push(items, seen), await phone.pull(seen)]) {
        expect(status).toBe(409);
        expect(erasedResponseSchema.parse(body)).toMatchObject({ ...latest, serverNow: NOW });
      }
    }
    expect(await recordsOf(phone)).toEqual([]);
  });

  test('a phone that has heard of it can neither read nor write until it signs in', async () => {
    const phone = await signedIn(server);
    const seen = await erase(phone);
    const answers = [
      await phone.push([entryItem(phone.userId)], seen),
      await phone.pull(seen),
      await phone.call('GET', `/sync/records/${phone.userId}`),
      await phone.call('GET', '/me'),
      await phone.call('GET', '/subscription'),
      await phone.call('POST', '/me/deletion-request'),
    ];
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(401));
    expect(await recordsOf(phone)).toEqual([]);
  });

  test('a sign-in whose code was not yet exchanged ends too', async () => {
    const phone = await signedIn(server);
    const flow = signInFlow(server.url, server.fetch);
    await flow.open();
    await flow.sendCode(phone.email);
    const page = await flow.enterCode(phone.email, server.lastCode(phone.email));
    await erase(phone);
    expect((await flow.exchange(page.headers.get('location'))).status).toBe(400);
  });

  test('pushes that race with it leave nothing behind', async () => {
    const phone = await signedIn(server);
    const pushes = entryItems(phone.userId, 20).map((item) => () => phone.push([item]));
    const steps = [...pushes.slice(0, 10), () => erase(phone), ...pushes.slice(10)];
    await Promise.all(steps.map((step) => step()));
    expect(await recordsOf(phone)).toEqual([]);
  });
});
