import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { askPostgres, ENGINES, newPostgresUrl } from '../test/engines';
import { entryItems, inBatches } from '../test/pushItems';
import { bundleServer } from '../test/serverProcess';

const EMAIL = 'client@example.com';
const SLOW = 120_000;
const bundle = bundleServer();
const folder = mkdtempSync(join(tmpdir(), 'cli-'));
const running = [];

afterEach(() => Promise.all(running.splice(0).map((server) => server.stop('SIGKILL'))));
afterAll(() => {
  bundle.remove();
  rmSync(folder, { recursive: true });
});

async function newStorage(engine) {
  const DATA_DIR = mkdtempSync(join(folder, 'data-'));
  return { DATA_DIR, DATABASE_URL: engine === 'postgres' ? await newPostgresUrl() : undefined };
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
  test(
    'killed mid-push, it has every accepted item and no half batch after a restart',
    async () => {
      const storage = await newStorage(engine);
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
    },
    SLOW,
  );

  test(
    'told to stop, it finishes the push under way and exits cleanly',
    async () => {
      const server = await serve(await newStorage(engine));
      const session = await server.signIn(EMAIL);
      const headers = { ...headersOf(session), expect: '100-continue' };
      const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
      await once(push, 'continue');

      const exited = server.stop();
      while (await fetch(`${server.url}/health`).catch(() => false));
      push.end(JSON.stringify({ items: entryItems(session.userId, 5) }));
      const [response] = await once(push, 'response');
      expect([response.resume().statusCode, await exited]).toEqual([200, 0]);
    },
    SLOW,
  );

  test(
    'sample, backup and restore work beside the running server',
    async () => {
      const storage = await newStorage(engine);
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
      expect(await run('restore', file, '--safety-copy', join(folder, 'missing/copy.gz'))).toEqual({
        status: 1,
        output: expect.stringContaining('Nothing was restored'),
      });

      const safetyCopy = /as it was to (.+)/.exec(output)[1];
      const empty = await newStorage(engine);
      expect(await bundle.run(['restore', safetyCopy], empty)).toEqual({
        status: 1,
        output: expect.stringContaining('--no-deletions'),
      });
      expect((await bundle.run(['restore', safetyCopy, '--no-deletions'], empty)).output).toContain(
        'records: 6',
      );

      const deletionRequests = [{ email: EMAIL, deletionRequestedAt: '2027-01-06T12:00:00Z' }];
      writeFileSync(`${file}.json`, JSON.stringify({ deletionRequests }));
      expect((await run('restore', file, '--deletions', `${file}.json`)).output).toContain(
        'repeated: 1',
      );
      expect(server.output()).not.toContain('Focused work');
    },
    SLOW,
  );
});

(ENGINES.includes('postgres') ? describe : describe.skip)('two instances on one PostgreSQL', () => {
  test(
    'start together, share sessions, and a pull misses no row of concurrent writers',
    async () => {
      const settings = {
        ...(await newStorage('postgres')),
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
    },
    SLOW,
  );

  test(
    'with a database that has stopped answering, an instance is unhealthy and can still be stopped',
    async () => {
      const storage = await newStorage('postgres');
      const url = new URL(storage.DATABASE_URL);
      const { hostname, port } = url;
      const sockets = [];
      const relay = createServer((socket) => {
        const onward = connect(port, hostname);
        socket.pipe(onward).pipe(socket);
        sockets.push(socket, onward);
      });
      await once(relay.listen(0, '127.0.0.1'), 'listening');
      url.host = `127.0.0.1:${relay.address().port}`;
      const server = await serve({ ...storage, DATABASE_URL: url.href });

      for (const socket of sockets) socket.unpipe();
      expect((await fetch(`${server.url}/health`)).status).toBe(503);
      expect(await server.stop()).toBe(0);
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
    SLOW,
  );

  test(
    'an instance outlives the loss of its database connections',
    async () => {
      const storage = await newStorage('postgres');
      const server = await serve(storage);
      const name = new URL(storage.DATABASE_URL).pathname.slice(1);
      await askPostgres(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      );
      while (!(await fetch(`${server.url}/health`)).ok);
      expect(await server.signIn(EMAIL)).toHaveProperty('accessToken');
    },
    SLOW,
  );
});

test.each([
  [['--help'], {}, 0, 'hourly-diary restore <file>'],
  [['serve', 'now'], {}, 1, 'Usage:'],
  [[], { HOST: '0.0.0.0' }, 1, 'PUBLIC_URL must be the https address'],
  [['sample', 'nobody'], {}, 1, 'is not an email address'],
  [['backup', join(folder, 'none.gz')], {}, 1, 'holds no database'],
  [['restore', join(folder, 'none.gz')], { DATA_DIR: join(folder, 'new') }, 1, 'Cannot read'],
])('%j with %j exits %i and explains', async (args, settings, status, message) => {
  const result = await bundle.run(args, { DATA_DIR: folder, ...settings });
  expect(result).toEqual({ status, output: expect.stringContaining(message) });
  expect(result.output).not.toContain('    at ');
});
