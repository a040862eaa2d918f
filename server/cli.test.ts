import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { ENGINES, everyTable, newStorage } from '../test/engines';
import { postgresRelay } from '../test/postgresRelay';
import { entryItems, inBatches } from '../test/pushItems';
import { releasedFile, releasedStorage } from '../test/released/server/files';
import { bundleServer } from '../test/serverProcess';
import { setUpAccount } from './accounts/accounts';
import { migrate } from './database/migrations';
import { withDatabase } from './database/openDatabase';

const EMAIL = 'client@example.com';
const bundle = bundleServer();
const running = [];

afterEach(() => Promise.all(running.splice(0).map((server) => server.stop('SIGKILL'))));
afterAll(bundle.remove);

const newSettings = async (engine) => (await newStorage(engine)).settings;

async function settingsWith(rows) {
  const storage = await newStorage('sqlite');
  await withDatabase(storage, 'write', (database) =>
    migrate(database).then(() => database.write(rows)),
  );
  return storage.settings;
}

async function serve(settings) {
  const server = await bundle.serve(settings);
  running.push(server);
  return server;
}

const headersOf = ({ accessToken }) => ({
  authorization: `Bearer ${accessToken}`,
  'content-type': 'application/json',
});

async function call(server, session, path, items) {
  const push = items && { method: 'POST', body: JSON.stringify({ items }) };
  const response = await fetch(server.url + path, { headers: headersOf(session), ...push });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.json();
}

/** Adds the ids of the records after `seen.since` to `seen.ids`. */
async function pullInto(server, session, seen = { ids: new Set() }) {
  const page = await call(server, session, `/sync/pull${seen.since ? `?since=${seen.since}` : ''}`);
  for (const { record } of page.changes) seen.ids.add(record.id);
  seen.since = page.since;
  return page.remaining > 0 ? pullInto(server, session, seen) : seen.ids;
}

const idsOf = (items) => new Set(items.map(({ recordId }) => recordId));

describe.each(ENGINES)('the command on %s', (engine) => {
  test('killed mid-push, it has every accepted item and no half batch after a restart', async () => {
    const storage = await newSettings(engine);
    const first = await serve(storage);
    const session = await first.signIn(EMAIL);
    const batches = inBatches(entryItems(session.userId, 4000), 20);
    const [waiting, accepted] = [[...batches], []];
    async function pushUntilKilled() {
      for (let batch; (batch = waiting.shift());) {
        await call(first, session, '/sync/push', batch);
        if (accepted.push(batch) === 30) void first.stop('SIGKILL');
      }
    }
    await Promise.allSettled([1, 2, 3, 4, 5, 6].map(pushUntilKilled));
    expect(accepted.length).toBeGreaterThanOrEqual(30);
    expect(waiting).not.toEqual([]);

    const stored = await pullInto(await serve(storage), session);
    const storedOf = (batch) => batch.filter(({ recordId }) => stored.has(recordId)).length;
    expect(new Set(accepted.map(storedOf))).toEqual(new Set([20]));
    expect(new Set(batches.map(storedOf))).toEqual(new Set([0, 20]));
  });

  test('told to stop, it finishes the push under way and exits cleanly', async () => {
    const server = await serve(await newSettings(engine));
    const session = await server.signIn(EMAIL);
    const headers = { ...headersOf(session), expect: '100-continue' };
    const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
    await once(push, 'continue');

    const exited = server.stop();
    while (await fetch(`${server.url}/health`).catch(() => false));
    push.end(JSON.stringify({ items: entryItems(session.userId, 5) }));
    const [response] = await once(push, 'response');
    expect([response.resume().statusCode, await exited]).toEqual([200, 0]);
  });
});

test('sample, backup and restore work beside the running server', async () => {
  const storage = await newSettings('sqlite');
  const server = await serve(storage);
  const run = (...args) => bundle.run(args, { ...storage, PORT: new URL(server.url).port });
  const file = join(storage.DATA_DIR, 'backup.gz');
  const session = await server.signIn(EMAIL);
  const [kept, later] = inBatches(entryItems(session.userId, 6), 3);

  expect(await run('sample', 'Client@example.com')).toMatchObject({ status: 0 });
  await call(server, session, '/sync/push', kept);
  expect(await run('backup', file)).toMatchObject({ status: 0 });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await run('backup', file)).toEqual({
    status: 1,
    output: expect.stringContaining('already exists'),
  });
  await call(server, session, '/sync/push', later);

  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -12));
  expect(await run('restore', `${file}.cut`)).toEqual({
    status: 1,
    output: expect.stringContaining('Cannot read'),
  });
  expect(await pullInto(server, session)).toEqual(idsOf([...kept, ...later]));
  const { output } = await run('restore', file);
  expect(output).toContain('Accounts: 1, records: 0');
  expect(await pullInto(server, session)).toEqual(idsOf([...kept, ...later]));
  expect(await call(server, session, '/subscription')).toMatchObject({ status: 'active' });
  expect((await call(server, session, '/wheel/segments')).segments[0].score).toBe(7);
  expect(await run('restore', file, '--safety-copy', `${file}.missing/copy.gz`)).toEqual({
    status: 1,
    output: expect.stringContaining('Nothing was restored'),
  });

  const safetyCopy = /as it was to (.+)/.exec(output)[1];
  const empty = await newSettings('sqlite');
  expect((await bundle.run(['restore', safetyCopy, '--no-deletions'], empty)).output).toContain(
    'records: 6',
  );

  const deletionRequests = [{ email: EMAIL, deletionRequestedAt: '2027-01-06T12:00:00Z' }];
  writeFileSync(`${file}.json`, JSON.stringify({ deletionRequests }));
  expect((await run('restore', file, '--deletions', `${file}.json`)).output).toContain(
    'repeated: 1',
  );
  expect(server.output()).not.toContain('Focused work');
});

(ENGINES.includes('postgres') ? describe : describe.skip)('two instances on one PostgreSQL', () => {
  test('start together, share sessions, and a pull misses no row of concurrent writers', async () => {
    const settings = {
      ...(await newSettings('postgres')),
      AUTH_SECRET: 's'.repeat(32),
      PLATFORM_KEY: 'k'.repeat(32),
    };
    const servers = await Promise.all([serve(settings), serve(settings)]);
    const session = await servers[0].signIn(EMAIL);
    const items = entryItems(session.userId, 1200);
    const seen = { ids: new Set() };

    let writing = true;
    const writers = Promise.all(
      inBatches(items, 150).map(async (share, writer) => {
        for (const batch of inBatches(share, 1 + writer)) {
          await call(servers[writer % 2], session, '/sync/push', batch);
        }
      }),
    ).finally(() => (writing = false));
    for (let turn = 0; writing; turn++) await pullInto(servers[turn % 2], session, seen);
    await writers;
    expect(await pullInto(servers[1], session, seen)).toEqual(idsOf(items));
  });

  test('an instance outlives lost connections, and can be stopped while its database is silent', async () => {
    const storage = await newSettings('postgres');
    const relay = await postgresRelay(storage.DATABASE_URL);
    const server = await serve({ ...storage, DATABASE_URL: relay.url });

    relay.dropAll();
    while (!(await fetch(`${server.url}/health`)).ok);
    relay.goSilent();
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    expect(await server.stop()).toBe(0);
    relay.close();
  });
});

test.each(ENGINES.map((engine, index) => [engine, ['0.1.0', '0.2.0'][index]]))(
  'no command but a start that succeeds changes the %s database of %s',
  async (engine, release) => {
    const storage = await releasedStorage(release, engine);
    const contents = () => withDatabase(storage, 'read', everyTable);
    const before = await contents();
    for (const [args, message] of [
      [['backup', join(storage.dataDir, 'backup.gz')], 'from an earlier release'],
      [
        ['restore', releasedFile(release, 'backup.jsonl.gz'), '--no-deletions'],
        'from an earlier release',
      ],
      [[], 'Set AUTH_SECRET'],
    ]) {
      expect(await bundle.run(args, storage.settings)).toEqual({
        status: 1,
        output: expect.stringContaining(message),
      });
    }
    expect((await contents()) === before).toBe(true);
  },
);

test('the server compacts its database once a deletion has waited long enough', async () => {
  const server = await serve(
    await settingsWith((queries) =>
      queries.insertInto('pendingCompaction').values({ erasedAt: 0 }).execute(),
    ),
  );
  while (!/Compacted|failed/.test(server.output())) await pause(50);
  expect(server.output()).toContain('Compacted the database');
});

test('an interrupted backup removes its partial file, and that of one that was killed', async () => {
  const settings = await settingsWith(async (queries) => {
    for (let count = 0; count < 3000; count++) await setUpAccount(queries, `${count}@example.com`);
  });
  const { dataDir: folder } = await newStorage('sqlite');
  async function filesAfter(signal) {
    const { child, exited } = bundle.launch(['backup', join(folder, 'backup.gz')], settings);
    while (!readdirSync(folder).some((name) => name.includes(child.pid))) await pause(2);
    child.kill(signal);
    await exited;
    return readdirSync(folder);
  }
  expect(await filesAfter('SIGKILL')).toEqual([expect.stringMatching(/\.partial$/)]);
  expect(await filesAfter('SIGINT')).toEqual([]);
});

test.each([
  [['--help'], {}, 0, 'hourly-diary restore <file>'],
  [['serve', 'now'], {}, 1, 'Usage:'],
  [[], { HOST: '0.0.0.0' }, 1, 'PUBLIC_URL must be the https address'],
  [['sample', 'nobody'], {}, 1, 'is not an email address'],
  [['backup', 'none.gz'], {}, 1, 'holds no database'],
  [['restore', 'package.json'], {}, 1, 'Cannot read'],
  [['restore', releasedFile('0.2.0', 'backup.jsonl.gz')], {}, 1, '--no-deletions'],
])('%j with %j exits %i, explains and creates nothing', async (args, settings, status, message) => {
  const { DATA_DIR } = await newSettings('sqlite');
  const result = await bundle.run(args, { DATA_DIR, ...settings });
  expect(result).toEqual({ status, output: expect.stringContaining(message) });
  expect(result.output).not.toContain('    at ');
  expect(readdirSync(DATA_DIR)).toEqual([]);
});
