import { sql } from 'kysely';
import pg from 'pg';
import { askPostgres, ENGINES, newPostgresUrl, newStorage, signedIn } from '../../test/engines';
import { postgresRelay } from '../../test/postgresRelay';
import { entryItem, entryItems } from '../../test/pushItems';
import { signInFlow } from '../../test/signInFlow';
import { startStandIn } from '../../test/standIn';
import { lockDiary } from '../sync/diaries';
import { openDatabase } from './openDatabase';
import { isBusy } from './outages';
import { openPostgres } from './postgres';

const open = [];
afterEach(() => Promise.all(open.splice(0).map((part) => part.close())));

async function start(database) {
  const server = await startStandIn({ database });
  open.push(server);
  const health = async () => (await server.call('', 'GET', '/health')).status;
  return { server, health, phone: await signedIn(server) };
}

const pushOne = async (phone) => (await phone.push([entryItem(phone.userId)])).status;

/** Plays another process that stops in the middle of a push. Returns a function that wakes it. */
async function freezeMidPush(database, { userId }) {
  open.push(database);
  let ended;
  const wake = await new Promise((locked) => {
    ended = database.write(async (queries) => {
      await lockDiary(queries, userId, new Date());
      await new Promise(locked);
    });
  });
  return () => (wake(), ended);
}

describe('SQLite', () => {
  test('with no room, it names the cause and is unhealthy until there is room again', async () => {
    const { server, phone, health } = await start(openDatabase(await newStorage('sqlite')));
    const limitPages = (count) =>
      sql.raw(`pragma max_page_count = ${count}`).execute(server.database.queries);
    const items = entryItems(phone.userId, 100);

    await limitPages(1);
    const answers = await Promise.all(items.map((item) => phone.push([item])));
    // Which entries still fit in the pages in use depends on their ids.
    const refused = answers.filter(({ status }) => status !== 200);
    const reasons = refused.map(({ status, body }) => `${status} ${body.error}`);
    expect(new Set(reasons)).toEqual(new Set(['503 cannot_store']));
    expect(server.logs.filter((line) => !line.includes('disk is full'))).toEqual([]);
    expect(await phone.records()).toHaveLength(items.length - refused.length);
    expect([await health(), await health()]).toEqual([503, 503]);

    await limitPages(1e6);
    expect([await health(), (await phone.push(items)).status]).toEqual([200, 200]);
  });

  test('while another process writes, reads are answered and pushes wait', async () => {
    const storage = await newStorage('sqlite');
    const { phone, health } = await start(openDatabase(storage));
    const wake = await freezeMidPush(openDatabase(storage), phone);

    expect(await phone.push([])).toMatchObject({ status: 503, body: { error: 'busy' } });
    const waiting = pushOne(phone);
    expect([await health(), (await phone.pull()).status]).toEqual([200, 200]);
    await wake();
    expect(await waiting).toBe(200);
  });
});

(ENGINES.includes('postgres') ? describe : describe.skip)('PostgreSQL', () => {
  const connect = (url) => openPostgres(url, () => undefined);

  test('an instance frozen mid-push holds up only that user, and not for long', async () => {
    const url = await newPostgresUrl();
    const { server, phone, health } = await start(connect(url));
    const other = await signedIn(server);
    const wake = await freezeMidPush(connect(url), phone);
    const waitingForLocks = async () =>
      (
        await askPostgres(`select from pg_stat_activity
        where wait_event_type = 'Lock' and datname = '${new URL(url).pathname.slice(1)}'`)
      ).rowCount;

    const retries = Promise.all(Array.from({ length: 40 }, () => pushOne(phone)));
    while ((await waitingForLocks()) === 0);
    expect([await pushOne(other), await health()]).toEqual([200, 200]);
    expect(await waitingForLocks()).toBeLessThanOrEqual(1);
    expect(new Set([200, ...(await retries)])).toEqual(new Set([200, 503]));

    expect(await pushOne(phone)).toBe(200);
    await expect(wake()).rejects.toThrow();
  });

  test('connections that drop as they are set up or used answer 503, and none is lost to the pool', async () => {
    const relay = await postgresRelay(await newPostgresUrl());
    const { server, phone } = await start(connect(relay.url));
    open.push(relay);

    for (const statement of ['set lock_timeout', 'insert into "record"', 'commit']) {
      relay.dropOn(statement);
      relay.dropAll();
      for (let attempt = 0; attempt < 15; attempt++) expect(await pushOne(phone)).toBe(503);
    }
    relay.dropOn();
    expect(await pushOne(phone)).toBe(200);

    const flow = signInFlow(server.url, server.fetch);
    await flow.open();
    await flow.sendCode(phone.email);
    relay.dropOn('"verification"');
    expect((await flow.enterCode(phone.email, server.lastCode(phone.email))).status).toBe(503);
  });

  test('a wait too long for a free connection counts as busy', async () => {
    const connectionString = await newPostgresUrl();
    const pool = new pg.Pool({ connectionString, max: 1, connectionTimeoutMillis: 1000 });
    const only = await pool.connect();
    expect(await pool.connect().catch(isBusy)).toBe(true);
    only.release();
    await pool.end();
  });

  test('when it takes no writes, the server is unhealthy until it does again', async () => {
    const url = await newPostgresUrl();
    const { server, phone, health } = await start(connect(url));
    const name = new URL(url).pathname.slice(1);
    async function setReadOnly(value) {
      await askPostgres(`alter database ${name} set default_transaction_read_only = ${value}`);
      await askPostgres(
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
      );
    }

    await setReadOnly(true);
    expect([await pushOne(phone), await health()]).toEqual([503, 503]);
    expect(server.logs[0]).toContain('read-only');
    await setReadOnly(false);
    expect([await health(), await pushOne(phone)]).toEqual([200, 200]);
  });
});
