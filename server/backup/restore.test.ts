import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, oneOfEach } from '../../test/pushItems';

const pairs = ENGINES.flatMap((from) => ENGINES.map((to) => [from, to]));

describe.each(ENGINES)('a restore over a live %s database', (engine) => {
  const server = serverOn(engine);
  let phone, backup;
  beforeEach(async () => {
    await server.reset();
    phone = await signedIn(server);
    await phone.push([entryItem(phone.userId, { text: 'Before' })]);
    backup = await server.backup();
  });

  test('goes back to the backup under a new epoch, and phones stay signed in', async () => {
    const later = entryItem(phone.userId, { hour: 10, text: 'After' });
    const { syncEpoch } = (await phone.push([later])).body;
    const newcomer = await signedIn(server);
    await newcomer.push([entryItem(newcomer.userId)]);
    const newcomerEpoch = (await newcomer.get('/me')).syncEpoch;

    expect(await server.restore(backup)).toEqual({ accounts: 1, records: 1, deletions: 0 });
    expect(await phone.records()).toMatchObject([{ text: 'Before' }]);
    expect((await newcomer.pull()).body).toMatchObject({
      changes: [],
      syncEpoch: expect.not.stringMatching(newcomerEpoch),
    });
    expect((await phone.refresh()).status).toBe(200);
    // The same item again, since the restore forgot that it had been applied.
    expect((await phone.push([later])).body.syncEpoch).not.toBe(syncEpoch);
    expect(await phone.records()).toMatchObject([{ text: 'Before' }, { text: 'After' }]);
  });

  test('repeats a deletion made since, but not one that the backup already follows', async () => {
    const seen = (await phone.call('POST', '/me/deletion-request')).body;
    await phone.push([entryItem(phone.userId, { text: 'Fresh start' })], seen);
    const newer = await server.backup();

    expect(await server.restore(backup)).toMatchObject({ deletions: 1 });
    expect(await phone.records(seen)).toEqual([]);
    expect((await phone.pull()).status).toBe(409);
    expect(await server.restore(newer)).toMatchObject({ deletions: 0 });
    expect(await phone.records(seen)).toMatchObject([{ text: 'Fresh start' }]);
  });

  test.each([
    ['is cut short', () => backup.slice(0, -1)],
    ['is cut short', () => []],
    ['is damaged', () => backup.map((line, index) => (index === 2 ? line.slice(9) : line))],
    [
      'not a backup that this release can read',
      () => [backup[0].replace(':1', ':2'), ...backup.slice(1)],
    ],
  ])('changes nothing if the file %s', async (message, spoil) => {
    await phone.push([entryItem(phone.userId, { hour: 10 })]);
    const before = (await phone.pull()).body;
    await expect(server.restore(spoil())).rejects.toThrow(message);
    expect((await phone.pull()).body).toEqual(before);
  });
});

describe.each(pairs)('a %s backup in a new %s database', (from, to) => {
  const [lost, fresh] = [serverOn(from), serverOn(to)];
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
    expect(backup.join()).not.toMatch(/token|privateKey/i);
  });

  test("repeats the deletions on the operator's list", async () => {
    const phone = await signedIn(lost);
    await phone.push([entryItem(phone.userId)]);
    const backup = await lost.backup();
    const seen = (await phone.call('POST', '/me/deletion-request')).body;
    const { body } = await lost.platform('GET', '/platform/deletion-requests');

    await fresh.restore(backup, body.deletionRequests);
    const again = await signedIn(fresh, phone.email);
    expect(await again.get('/me')).toMatchObject(seen);
    expect(await again.records(seen)).toEqual([]);
  });

  test('gives an account that the backup lacks its old id, so its phone can upload', async () => {
    const backup = await lost.backup();
    const { userId } = await lost.signIn('newcomer@example.com');
    await fresh.restore(backup);
    expect((await fresh.signIn('newcomer@example.com')).userId).toBe(userId);
  });
});
