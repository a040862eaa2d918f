import { AUTOMATIC_STAMP } from '@Core/stamps';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, itemOf, oneOfEach } from '../../test/pushItems';
import { PAGE } from '../database/recordPages';
import { examineBackup, knowsDeletions, restore } from './restore';

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const erase = async (phone) => (await phone.call('POST', '/me/deletion-request')).body;
const setStatus = (server, { email }, status) =>
  server.platform('PUT', `/platform/accounts/${email}/subscription`, { plan: 'Annual', status });
const textsOf = async (phone, seen) => (await phone.records(seen)).map(({ text }) => text).sort();

// With both engines, each restores the other's backups.
const pairs = ENGINES.map((from, index) => [from, ENGINES.at(index - 1)]);

describe.each(ENGINES)('a restore over a live %s database', (engine) => {
  const server = serverOn(engine);
  let phone, backup;
  beforeEach(async () => {
    await server.reset();
    phone = await signedIn(server);
    await phone.push([entryItem(phone.userId, { text: 'Before' })]);
    await setStatus(server, phone, 'active');
    backup = await server.backup();
  });

  test('keeps every edit, account, cancellation and sign-out made since the backup', async () => {
    const leaver = await signedIn(server, phone.email);
    backup = await server.backup();
    await leaver.call('POST', '/auth/signout', { refreshToken: leaver.refreshToken });
    await phone.push([
      entryItem(phone.userId, {
        text: 'Corrected',
        replaces: ['Before'],
        updatedAt: '2027-01-05T09:00:00.000Z',
      }),
      entryItem(phone.userId, { text: 'After', hour: 10 }),
    ]);
    await setStatus(server, phone, 'cancelled');
    const newcomer = await signedIn(server);
    await newcomer.push([entryItem(newcomer.userId)]);
    await setStatus(server, newcomer, 'trialing');
    const records = await phone.records();

    expect(await knowsDeletions(server.database, await examineBackup(backup))).toBe(true);
    expect(await restore(server.database, backup)).toEqual({
      accounts: 1,
      records: 0,
      deletions: 0,
    });
    expect(await phone.records()).toEqual(records);
    expect(await phone.get('/subscription')).toMatchObject({ status: 'cancelled' });
    expect(await textsOf(newcomer)).toEqual(['Gym']);
    expect(await newcomer.get('/subscription')).toMatchObject({ status: 'trialing' });
    expect((await leaver.pull()).status).toBe(401);
  });

  test('brings back what was lost under a new epoch, and phones stay signed in', async () => {
    const after = entryItem(phone.userId, { hour: 10, text: 'After' });
    const { syncEpoch } = (await phone.push([after])).body;

    expect(await server.restore(backup)).toEqual({ accounts: 1, records: 1, deletions: 0 });
    expect(await textsOf(phone)).toEqual(['Before']);
    expect(await phone.get('/subscription')).toMatchObject({ status: 'active' });
    expect((await phone.refresh()).status).toBe(200);
    // The same item again, since the record of having applied it was lost too.
    expect((await phone.push([after])).body.syncEpoch).not.toBe(syncEpoch);
    expect(await textsOf(phone)).toEqual(['After', 'Before']);
  });

  test('leaves out a diary deleted since, and keeps what the user wrote after that', async () => {
    const seen = await erase(phone);
    const again = await signedIn(server, phone.email);
    await again.push([entryItem(phone.userId, { text: 'Fresh start', hour: 10 })], seen);
    const newer = await server.backup();

    expect(await restore(server.database, backup)).toMatchObject({ deletions: 1 });
    expect(await textsOf(again, seen)).toEqual(['Fresh start']);
    expect(await server.restore(newer)).toMatchObject({ deletions: 0 });
    expect(await textsOf(again, seen)).toEqual(['Fresh start']);
  });

  test('lets users push meanwhile, and heeds a deletion that comes part-way', async () => {
    await phone.push(entryItems(phone.userId, PAGE.rows, 100));
    backup = await server.backup();
    const other = await signedIn(server);
    let seen;
    async function* interrupted() {
      yield* backup.slice(0, -2);
      await other.push([entryItem(other.userId)]);
      seen = await erase(phone);
      yield* backup.slice(-2);
    }

    await server.restore(interrupted());
    expect(await textsOf(await signedIn(server, phone.email), seen)).toEqual([]);
    expect(await textsOf(other)).toEqual(['Gym']);
  });

  test.each([
    ['is cut short', () => backup.slice(0, -1)],
    ['is cut short', () => []],
    ['is damaged', () => backup.map((line, index) => (index === 2 ? line.slice(9) : line))],
    [
      'not a backup that this release can read',
      () => [backup[0].replace(':2', ':3'), ...backup.slice(1)],
    ],
  ])('first finds out if the file %s', async (message, spoil) => {
    await expect(examineBackup(spoil())).rejects.toThrow(message);
  });
});

const refreshOn = (server, { refreshToken }) =>
  server.call('', 'POST', '/auth/session/refresh', { refreshToken });

describe.each(pairs)('a %s backup in a new %s database', (from, to) => {
  const [lost, fresh] = [serverOn(from), serverOn(to)];
  beforeEach(() => lost.reset());
  const deletionList = async () =>
    (await lost.platform('GET', '/platform/deletion-requests')).body.deletionRequests;
  const everything = async (phone) => [
    await phone.records(),
    await phone.get('/subscription'),
    { ...(await phone.get('/me')), syncEpoch: '' },
  ];

  test('has every record, name and plan, and no credential', async () => {
    const phone = await signedIn(lost);
    const account = `/platform/accounts/${phone.email}`;
    await lost.platform('PUT', account, { displayName: 'Client' });
    await lost.platform('PUT', `${account}/subscription`, { plan: 'Annual', status: 'active' });
    await phone.push(Object.values(oneOfEach(phone.userId, 'Line\nbreak\u2028and \0')));
    await phone.push(entryItems(phone.userId, 500, 100));
    const backup = await lost.backup();

    await fresh.restore(backup);
    expect(await everything(await signedIn(fresh, phone.email))).toEqual(await everything(phone));
    expect(backup.join()).not.toMatch(new RegExp(`privateKey|${phone.refreshToken}`));
    expect((await refreshOn(fresh, phone)).status).toBe(401);
  });

  test("repeats the deletions on the operator's list, and tells each phone from before them", async () => {
    const [idle, active] = [
      await signedIn(lost, 'a@example.com'),
      await lost.signIn('a@example.com'),
    ];
    await idle.push([entryItem(idle.userId)]);
    const backup = await lost.backup();
    const refreshed = (await refreshOn(lost, (await refreshOn(lost, active)).body)).body;
    const signedInSince = await lost.signIn(idle.email);
    const seen = await erase(idle);
    const startedAgain = await signedIn(lost, idle.email);

    await fresh.restore(backup, await deletionList());
    const again = await signedIn(fresh, idle.email);
    expect(await again.get('/me')).toMatchObject(seen);
    expect(await again.records(seen)).toEqual([]);
    for (const phone of [idle, refreshed, signedInSince]) {
      expect((await refreshOn(fresh, phone)).body).toMatchObject({
        reason: 'account_erased',
        ...seen,
      });
    }
    for (const other of [startedAgain, { refreshToken: `${idle.userId}.0.guess` }]) {
      expect((await refreshOn(fresh, other)).body).toEqual({
        error: 'session_ended',
        message: expect.any(String),
      });
    }
  });

  test.each([
    ['the list', async (backup) => restore(fresh.database, backup, await deletionList())],
    ['a later backup', async () => restore(fresh.database, await lost.backup())],
  ])(
    'takes back all that it restored, whatever the stamps, when %s shows a deletion',
    async (_, learn) => {
      const phone = await signedIn(lost);
      const byFastClock = () =>
        entryItem(phone.userId, { hour: 12, updatedAt: '2090-01-01T00:00:00.000Z' });
      await phone.push(entryItems(phone.userId, PAGE.rows, 100));
      await phone.push([...Object.values(oneOfEach(phone.userId)), byFastClock()]);
      const backup = await lost.backup();
      const seen = await erase(phone);

      await restore(fresh.database, backup);
      const untold = await signedIn(fresh, phone.email);
      await untold.push([
        byFastClock(),
        entryItem(phone.userId, { text: 'New', updatedAt: inDays(1), hour: 10 }),
      ]);
      await learn(backup);
      expect(await textsOf(await signedIn(fresh, phone.email), seen)).toEqual(['New']);
    },
  );

  test('is merged with what users sent there first, and still asks for the deletions', async () => {
    const phone = await signedIn(lost);
    await phone.push([
      entryItem(phone.userId, { text: 'Backed up', updatedAt: '2027-01-05T09:00:00.000Z' }),
    ]);
    await setStatus(lost, phone, 'active');
    const backup = await lost.backup();
    const early = await signedIn(fresh, phone.email);
    await early.push([entryItem(phone.userId, { text: 'From another phone' })]);
    await setStatus(fresh, phone, 'cancelled');

    expect(await knowsDeletions(fresh.database, await examineBackup(backup))).toBe(false);
    await restore(fresh.database, backup);
    expect(await early.records()).toMatchObject([
      { text: 'Backed up', otherTexts: ['From another phone'] },
    ]);
    expect(await early.get('/subscription')).toMatchObject({ status: 'cancelled' });
    expect(await restore(fresh.database, backup)).toMatchObject({ records: 0 });
  });

  test('repeats a deletion on old writing that arrived there first, and spares the new', async () => {
    const phone = await signedIn(lost);
    const seen = await erase(phone);
    const early = await signedIn(fresh, phone.email);
    const { Cycle, Goal } = oneOfEach(phone.userId);
    await early.push([
      itemOf('Cycle', { ...Cycle.payload, updatedAt: AUTOMATIC_STAMP }),
      itemOf('Goal', { ...Goal.payload, updatedAt: inDays(1) }),
      entryItem(phone.userId, { text: 'Old', updatedAt: inDays(-1) }),
      entryItem(phone.userId, { text: 'New', updatedAt: inDays(1), hour: 10 }),
    ]);

    await restore(fresh.database, await lost.backup());
    expect(await (await signedIn(fresh, phone.email)).records(seen)).toMatchObject([
      { id: Cycle.recordId },
      { id: Goal.recordId },
      { text: 'New' },
    ]);
  });

  test('gives an account that the backup lacks its old id, so its phone can upload', async () => {
    const backup = await lost.backup();
    const { userId } = await lost.signIn('newcomer@example.com');
    await fresh.restore(backup);
    expect((await fresh.signIn('newcomer@example.com')).userId).toBe(userId);
  });
});
