// The files beside this one were written by release 0.1.0 (80a113d) through its API, with
// model-written text. client.json holds what it then answered, and that phone's refresh token.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { examineBackup, knowsDeletions, restore } from '../../../server/backup/restore';
import { openDatabase, sqliteFileIn } from '../../../server/database/openDatabase';
import { ENGINES, newPostgresUrl, serverOn, signedIn } from '../../engines';
import { entryItem } from '../../pushItems';
import { startStandIn } from '../../standIn';

const read = (name) => readFileSync(join('test/released/server', name));
const client = JSON.parse(read('client.json'));
const backup = gunzipSync(read('backup.jsonl.gz')).toString().trim().split('\n');
const dataDir = mkdtempSync(join(tmpdir(), 'released-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

async function releasedStorage(engine) {
  if (engine === 'sqlite') {
    writeFileSync(sqliteFileIn(dataDir), gunzipSync(read('diary.sqlite.gz')));
    return { dataDir };
  }
  const databaseUrl = await newPostgresUrl();
  const loader = new pg.Client(databaseUrl);
  await loader.connect();
  await loader.query(gunzipSync(read('postgres.sql.gz')).toString());
  await loader.end();
  return { dataDir, databaseUrl };
}

async function expectEverything(server) {
  const phone = await signedIn(server, 'client@example.com');
  expect((await phone.pull()).body.changes).toEqual(client.changes);
  expect(await phone.get('/me')).toMatchObject({ displayName: 'Client', paperTone: 'dark' });
  for (const [path, answer] of Object.entries(client.answers)) {
    expect(await phone.get(path)).toEqual(answer);
  }
  const other = await signedIn(server, 'other@example.com');
  expect(await other.records()).toMatchObject([{ text: 'Another diary' }]);
  const asPlatform = async (path) => (await server.platform('GET', `/platform/${path}`)).body;
  expect(await asPlatform('accounts/invited@example.com/goals')).toEqual({ cycles: [] });
  expect(await asPlatform('deletion-requests')).toMatchObject({
    deletionRequests: [{ email: 'deleted@example.com' }],
  });
}

describe.each(ENGINES)('the released %s database', (engine) => {
  let server;
  beforeAll(async () => {
    const database = openDatabase(await releasedStorage(engine));
    server = await startStandIn({ database, authSecret: 'test-secret-'.repeat(3) });
  });
  afterAll(() => server.close());

  test('opens with every account, record and deletion', () => expectEverything(server));

  test('keeps a phone signed in, with its epoch and its cursor', async () => {
    const { refreshToken, syncEpoch, since } = client[engine];
    const { body } = await server.call('', 'POST', '/auth/session/refresh', { refreshToken });
    const phone = await signedIn(server, 'client@example.com');
    await phone.push([entryItem(phone.userId, { hour: 11, text: 'New' })]);
    const pulled = await server.call(body.accessToken, 'GET', `/sync/pull?since=${since}`);
    expect(pulled.body).toMatchObject({ syncEpoch, changes: [{ record: { text: 'New' } }] });
  });

  test('knows whether the released backup is its own', async () => {
    expect(await knowsDeletions(server.database, await examineBackup(backup))).toBe(
      engine === 'sqlite',
    );
  });

  if (engine !== 'sqlite') return;
  test('keeps no copy, from before the upgrade, of a diary deleted after it', async () => {
    await (await signedIn(server, 'client@example.com')).call('POST', '/me/deletion-request');
    const file = readFileSync(sqliteFileIn(dataDir));
    const words = ['Année', 'A steady year', 'Another diary'];
    expect(words.filter((word) => file.includes(word))).toEqual(['Another diary']);
  });
});

describe.each(ENGINES)('the released backup', (engine) => {
  const server = serverOn(engine);

  test(`restores whole into ${engine}`, async () => {
    await restore(server.database, backup);
    await expectEverything(server);
  });
});
