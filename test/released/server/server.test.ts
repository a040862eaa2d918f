import { readFileSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import { examineBackup, knowsDeletions, restore } from '../../../server/backup/restore';
import { compactAfterDeletions } from '../../../server/database/compaction';
import { finishDeletions } from '../../../server/database/erasedRecords';
import { migrate } from '../../../server/database/migrations';
import { openDatabase, sqliteFileIn, withDatabase } from '../../../server/database/openDatabase';
import { PAGE } from '../../../server/database/recordPages';
import { ENGINES, newStorage, serverOn, signedIn } from '../../engines';
import { entryItem } from '../../pushItems';
import { startStandIn } from '../../standIn';
import { RELEASED_SECRET, releasedBackup, releasedFile, releasedStorage, RELEASES } from './files';

const clientOf = (release) => JSON.parse(readFileSync(releasedFile(release, 'client.json')));

async function start(storage) {
  const database = openDatabase(storage);
  const server = await startStandIn({ database, authSecret: RELEASED_SECRET });
  await finishDeletions(database);
  return server;
}

async function expectEverything(server, release) {
  const client = clientOf(release);
  const phone = await signedIn(server, 'client@example.com');
  expect((await phone.pull()).body.changes).toEqual(client.changes);
  expect(await phone.get('/me')).toMatchObject({ displayName: 'Client', paperTone: 'dark' });
  for (const [path, answer] of Object.entries(client.answers)) {
    expect(await phone.get(path)).toEqual(answer);
  }

  const asPlatform = async (path) => (await server.platform('GET', `/platform/${path}`)).body;
  const recordsOf = async (email, seen?) => (await signedIn(server, email)).records(seen);
  expect(await asPlatform('accounts/invited@example.com/goals')).toEqual({ cycles: [] });
  expect(await recordsOf('other@example.com')).toMatchObject([{ text: 'Another diary' }]);
  expect(await recordsOf('large@example.com')).toHaveLength(release === '0.2.0' ? 20 : 0);
  const [{ email, ...seen }] = (await asPlatform('deletion-requests')).deletionRequests;
  expect([email, await recordsOf(email, seen)]).toEqual(['deleted@example.com', []]);
}

const pairs = RELEASES.flatMap((release) => ENGINES.map((engine) => [release, engine]));

describe.each(pairs)('the database of %s on %s', (release, engine) => {
  let server, storage;
  beforeAll(async () => {
    storage = await releasedStorage(release, engine);
    server = await start(storage);
  });
  afterAll(() => server.close());

  test('opens with every account, record and deletion', () => expectEverything(server, release));

  test('keeps a phone signed in, with its epoch and its cursor', async () => {
    const { refreshToken, syncEpoch, since } = clientOf(release)[engine];
    const { body } = await server.call('', 'POST', '/auth/session/refresh', { refreshToken });
    const phone = await signedIn(server, 'client@example.com');
    await phone.push([entryItem(phone.userId, { hour: 11, text: 'New' })]);
    const pulled = await server.call(body.accessToken, 'GET', `/sync/pull?since=${since}`);
    expect(pulled.body).toMatchObject({ syncEpoch, changes: [{ record: { text: 'New' } }] });
  });

  test('knows whether the released backup is its own', async () => {
    const accounts = await examineBackup(releasedBackup(release));
    expect(await knowsDeletions(server.database, accounts)).toBe(engine === 'sqlite');
  });

  if (engine !== 'sqlite') return;
  test('has the same tables and indexes as a new one', async () => {
    const schemaOf = async (database) => {
      await migrate(database);
      return sql`select name, sql from sqlite_master order by name`.execute(database.queries);
    };
    const fresh = await withDatabase(await newStorage(engine), 'write', schemaOf);
    expect(await schemaOf(server.database)).toEqual(fresh);
  });

  test('keeps no copy, from before the upgrade, of a deleted diary', async () => {
    await (await signedIn(server, 'client@example.com')).call('POST', '/me/deletion-request');
    await compactAfterDeletions(server.database);
    const file = readFileSync(sqliteFileIn(storage.dataDir));
    const words = ['Année', 'A steady year', 'Deleted words', 'Another diary'];
    expect(words.filter((word) => file.includes(word))).toEqual(['Another diary']);
  });
});

describe.each(pairs)('the backup of %s on %s', (release, engine) => {
  const server = serverOn(engine);

  test('restores whole, and without the deleted diary', async () => {
    await restore(server.database, releasedBackup(release));
    await expectEverything(server, release);
  });
});

test.each([
  ['0.1.0', 'only its new, empty tables', () => 100_000],
  ['0.2.0', 'at most a quarter, and a page of rows', (bytes) => bytes / 4 + PAGE.bytes],
])('upgrading the SQLite file of %s adds %s', async (release, _, allowance) => {
  const storage = await releasedStorage(release, 'sqlite');
  const size = () => statSync(sqliteFileIn(storage.dataDir)).size;
  const before = size();
  await withDatabase(storage, 'write', migrate);
  expect(size() - before).toBeLessThan(allowance(before));
});

test('an upgrade of the SQLite file of 0.2.0 carries on, whichever transaction is cut short', async () => {
  for (let allowed = 0, wasCut = true; wasCut; allowed++) {
    const storage = await releasedStorage('0.2.0', 'sqlite');
    let writes = 0;
    const cutShort = (work) => async (queries) => {
      const result = await work(queries);
      if (writes++ === allowed) throw new Error('Killed');
      return result;
    };
    const outcome = await withDatabase(storage, 'write', (database) =>
      migrate({ ...database, write: (work) => database.write(cutShort(work)) }),
    ).catch(({ message }) => message);
    wasCut = writes > allowed;
    expect(outcome).toBe(wasCut ? 'Killed' : undefined);

    const server = await start(storage);
    await expectEverything(server, '0.2.0').finally(server.close);
  }
});

test.each(ENGINES)(
  'no checksum of a cleared text outlasts an upgrade or a restore on %s',
  async (engine) => {
    const lines = String(readFileSync('test/released/phone/0.2.0/synced.jsonl')).split('\n');
    const body = lines.find((line) => line.includes('"hour":5,') && line.includes('checksum'));
    const plant = ({ queries }) =>
      queries.updateTable('record').set({ body }).where('entity', '=', 'DiaryEntry').execute();
    const storage = await releasedStorage('0.1.0', engine);
    await withDatabase(storage, 'write', plant);
    const server = await start(storage);
    const notes = async () =>
      (await (await signedIn(server, 'other@example.com')).records())[0].sync;
    const { fates, ...kept } = JSON.parse(body).sync;
    const expected = { ...kept, replaced: [{ at: fates[0].writtenAt }] };
    expect(await notes()).toEqual(expected);

    await plant(server.database);
    await server.restore(await server.backup());
    expect(await notes()).toEqual(expected);
    await server.close();
  },
);
