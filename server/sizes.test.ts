import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ENGINES, newPostgresUrl } from '../test/engines';
import { entryItem, entryItems } from '../test/pushItems';
import { bundleServer } from '../test/serverProcess';
import { openDatabase } from './database/openDatabase';
import { keyOf } from './sync/recordKeys';

const bundle = bundleServer();
const folder = mkdtempSync(join(tmpdir(), 'sizes-'));
afterAll(() => {
  bundle.remove();
  rmSync(folder, { recursive: true });
});

describe.each(ENGINES)('with a 256 MB heap on %s', (engine) => {
  const newSettings = async () => ({
    NODE_OPTIONS: '--max-old-space-size=256',
    DATA_DIR: mkdtempSync(join(folder, 'data-')),
    DATABASE_URL: engine === 'postgres' ? await newPostgresUrl() : undefined,
  });
  let settings, server, session;
  beforeAll(async () => {
    settings = await newSettings();
    server = await bundle.serve(settings);
    session = await server.signIn('client@example.com');
  });
  afterAll(() => server.stop());

  async function call(path, body) {
    const headers = {
      authorization: `Bearer ${session.accessToken}`,
      'content-type': 'application/json',
    };
    return (
      await fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body })
    ).json();
  }

  test.each([
    ['numbers', Array(1_900_000).fill(1)],
    ['objects', Array(1_300_000).fill({})],
  ])('pushes that list over a million %s are refused, eight at once', async (_, otherTexts) => {
    const body = JSON.stringify({ items: [entryItem(session.userId, { otherTexts })] });
    const answers = await Promise.all(Array.from({ length: 8 }, () => call('/sync/push', body)));
    for (const answer of answers) expect(JSON.stringify(answer)).toContain('at most');
    expect(await call('/health')).toEqual({ status: 'ok' });
  });

  test('135 entries of 4 MB, as release 0.1.0 took, are pulled, backed up and restored', async () => {
    const { userId } = session;
    const { queries, close } = openDatabase({
      dataDir: settings.DATA_DIR,
      databaseUrl: settings.DATABASE_URL,
    });
    const otherTexts = ['x'.repeat(4_000_000)];
    for (const [index, { entity, payload }] of entryItems(userId, 135).entries()) {
      const key = keyOf({ entity, record: payload });
      const body = JSON.stringify({ ...payload, otherTexts });
      const row = { userId, key, entity, serverTime: index + 1, body, appliedItems: randomUUID() };
      await queries.insertInto('record').values(row).execute();
    }
    await close();

    const { changes, remaining } = await call('/sync/pull');
    expect([changes.length, remaining]).toEqual([1, 134]);
    const file = join(settings.DATA_DIR, 'backup.gz');
    expect(await bundle.run(['backup', file], settings)).toMatchObject({ status: 0 });
    expect(await bundle.run(['restore', file, '--no-deletions'], await newSettings())).toEqual({
      status: 0,
      output: expect.stringContaining('records: 135'),
    });
  }, 600_000);
});
