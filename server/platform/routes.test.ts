import { randomUUID } from 'node:crypto';
import { NO_SUBSCRIPTION, STARTER_SEGMENTS } from '@Core/platformData';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { itemOf, oneOfEach } from '../../test/pushItems';

const NOW = '2027-01-06T12:00:00.000Z';
const segment = { id: 'rest', name: 'Rest', colour: '#112233', score: 4, scoredAt: '2027-01-01' };
const snapshot = { year: 2026, summary: 'Steady', segmentScores: { rest: 3 }, updatedAt: NOW };
const BODIES = {
  '/segments': (fields) => ({ segments: [{ ...segment, ...fields }] }),
  '/annual-snapshot': (fields) => ({ snapshot: { ...snapshot, ...fields } }),
  '/subscription': (fields) => ({
    plan: 'Annual',
    status: 'active',
    renewsAt: '2028-01-01',
    ...fields,
  }),
};

describe.each(ENGINES)("the platform's routes on %s", (engine) => {
  const server = serverOn(engine, { now: () => new Date(NOW) });
  let phone;
  const put = (path, body) =>
    server.platform('PUT', `/platform/accounts/${phone.email}${path}`, body);
  beforeEach(async () => {
    phone = await signedIn(server);
  });

  test.each([
    ['/segments', '/wheel/segments', { segments: STARTER_SEGMENTS }, { segments: [segment] }],
    ['/annual-snapshot', '/wheel/annual-snapshot', { snapshot: null }, { snapshot }],
    [
      '/subscription',
      '/subscription',
      NO_SUBSCRIPTION,
      { plan: 'Annual', status: 'active', renewsAt: '2028-01-01' },
    ],
  ])('what is put to %s reaches the app', async (path, appPath, unset, value) => {
    expect(await phone.get(appPath)).toEqual(unset);
    await put(path, unset);
    expect(await put(path, value)).toMatchObject({ status: 200, body: value });
    expect(await phone.get(appPath)).toEqual(value);
  });

  test('an address in any case is one account, which keeps its name', async () => {
    await put('', { displayName: ' Client One ' });
    const path = `/platform/accounts/${encodeURIComponent(` ${phone.email.toUpperCase()}`)}`;
    const account = { id: phone.userId, email: phone.email, displayName: 'Client One' };
    expect((await server.platform('PUT', path, {})).body).toEqual(account);
    expect(await phone.get('/me')).toMatchObject(account);
  });

  test.each([
    [[{ ...segment, score: 11 }], 'segments.0.score'],
    [[{ ...segment, colour: 'green' }], 'Use the form #RRGGBB'],
    [
      [{ ...segment, scoredAt: undefined, scored_at: '2027-01-01' }],
      'segments.0: Unknown field "scored_at" sent without "scoredAt"',
    ],
    [Array(20_000).fill(0), 'segments: There may be at most 100 segments'],
    [
      [
        { ...segment, id: 7 },
        { ...segment, id: '7' },
      ],
      'Two segments have the same id',
    ],
    [[segment, segment], 'Two segments have the same id'],
  ])('bad segments %# are refused by name and change nothing', async (segments, message) => {
    const { status, body } = await put('/segments', { segments });
    expect([status, body.message]).toEqual([400, expect.stringContaining(message)]);
    expect(await phone.get('/wheel/segments')).toEqual({ segments: STARTER_SEGMENTS });
  });

  test.each([
    ['/subscription', { status: 'canceled' }, { status: 'cancelled' }],
    ['/subscription', { status: ' Active' }, { status: 'active' }],
    ['/subscription', { status: 'Past due' }, { status: 'past_due' }],
    ['/subscription', { plan: null }, { plan: '' }],
    ['/subscription', { renewsAt: undefined }, { renewsAt: null }],
    ['/subscription', { customer: 12 }, {}],
    ['/segments', { colour: '#7d9' }, { colour: '#77dd99' }],
    ['/segments', { id: 7, score: '8' }, { id: '7', score: 8 }],
    ['/annual-snapshot', { summary: null }, { summary: '' }],
    ['/annual-snapshot', { updatedAt: '2027-01-06T12:00:00+0000' }, {}],
    ['/annual-snapshot', { updatedAt: '2027-01-06T17:30:00+05:30' }, {}],
    ['/annual-snapshot', { updatedAt: '2027-01-06 07:00:00-05' }, {}],
  ])('%s reads %j as %j', async (path, sent, read) => {
    const { status, body } = await put(path, BODIES[path](sent));
    expect([status, body]).toEqual([200, BODIES[path](read)]);
  });

  test('a null name clears the name', async () => {
    await put('', { displayName: 'Client' });
    expect((await put('', { displayName: null })).body.displayName).toBe('');
  });

  test.each([
    [
      '/subscription',
      { plan: 'Annual', status: 'active', renews_at: '2028-01-01' },
      '"renews_at" sent without "renewsAt"',
    ],
    ['', { display_name: 'Client' }, '"display_name" sent without "displayName"'],
  ])('%s refuses the misnamed field in %j', async (path, sent, message) => {
    const { status, body } = await put(path, sent);
    expect([status, body.message]).toEqual([400, expect.stringContaining(message)]);
  });

  test('a body must be UTF-8, with or without a byte-order mark', async () => {
    const json = JSON.stringify({ plan: 'Année', status: 'active' });
    const send = (body) =>
      server.fetch(`/platform/accounts/${phone.email}/subscription`, {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${server.config.platformKey}`,
          'content-type': 'application/json',
        },
        body,
      });
    const refused = await send(Buffer.from(json, 'latin1'));
    expect([refused.status, await refused.text()]).toEqual([400, expect.stringContaining('UTF-8')]);
    expect(await phone.get('/subscription')).toEqual(NO_SUBSCRIPTION);
    await send(`\ufeff${json}`);
    expect(await phone.get('/subscription')).toMatchObject({ plan: 'Année' });
  });

  test("it lists one day's tasks as the client sees them", async () => {
    const { Cycle, Goal, Action, DailyTask } = oneOfEach(phone.userId);
    const tasks = ['Lap 10', 'Lap 2', 'Lap 1'].map((title) =>
      itemOf('DailyTask', { ...DailyTask.payload, id: randomUUID(), title }),
    );
    await phone.push([Cycle, Goal, Action, ...tasks]);
    const { body } = await server.platform('GET', `/platform/accounts/${phone.email}/goals`);
    const titles = body.cycles[0].goals[0].actions[0].tasks.map(({ title }) => title);
    expect(titles).toEqual(['Lap 1', 'Lap 2', 'Lap 10']);
  });

  test('it reads goals and nothing else, and nothing under a deleted record', async () => {
    const items = oneOfEach(phone.userId);
    const { Cycle, Goal, Action, DailyTask } = items;
    const read = async () =>
      (await server.platform('GET', `/platform/accounts/${phone.email}/goals`)).body;
    const week = (actions) => ({
      cycles: [{ ...Cycle.payload, goals: [{ ...Goal.payload, actions }] }],
    });

    await phone.push(Object.values(items));
    expect(await read()).toEqual(week([{ ...Action.payload, tasks: [DailyTask.payload] }]));
    await phone.push([itemOf('Action', { ...Action.payload, deleted: true, updatedAt: NOW })]);
    expect(await read()).toEqual(week([]));
    expect((await server.platform('GET', '/sync/pull')).status).toBe(401);
    expect(
      (await server.platform('GET', '/platform/accounts/nobody@example.com/goals')).status,
    ).toBe(404);
  });

  test('it lists deletion requests from a time on', async () => {
    await phone.call('POST', '/me/deletion-request');
    const list = async (query) =>
      (await server.platform('GET', `/platform/deletion-requests${query}`)).body;
    const all = { deletionRequests: [{ email: phone.email, deletionRequestedAt: NOW }] };
    expect([await list(''), await list(`?since=${NOW}`)]).toEqual([all, all]);
    expect(await list('?since=2027-01-07T00:00:00Z')).toEqual({ deletionRequests: [] });
  });

  test('only the service key opens them', async () => {
    for (const token of ['', 'wrong', phone.accessToken]) {
      expect((await server.call(token, 'GET', '/platform/deletion-requests')).status).toBe(401);
      expect((await server.call(token, 'PUT', '/platform/accounts/a@example.com')).status).toBe(
        401,
      );
    }
  });
});

describe('with no service key', () => {
  const server = serverOn('sqlite', { platformKey: undefined });

  test('the routes do not exist', async () => {
    expect((await server.platform('GET', '/platform/deletion-requests')).status).toBe(404);
  });
});
