import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { SYNC_LIMITS } from '@Core/limits';
import { ENGINES, newStorage } from '../test/engines';
import { entryItem, entryItems, itemOf, oneOfEach } from '../test/pushItems';
import { bundleServer } from '../test/serverProcess';
import { withDatabase } from './database/openDatabase';
import { keyOf } from './sync/recordKeys';

const bundle = bundleServer();
afterAll(bundle.remove);

const withSmallHeap = ({ settings }) => ({ ...settings, NODE_OPTIONS: '--max-old-space-size=128' });
const numbers = (length) => Array(length).fill(0);

describe.each(ENGINES)('with a 128 MB heap on %s', (engine) => {
  let storage, server, userId, accessToken;
  beforeAll(async () => {
    storage = await newStorage(engine);
    server = await bundle.serve(withSmallHeap(storage));
    ({ userId, accessToken } = await server.signIn('client@example.com'));
  });
  afterAll(() => server.stop());

  async function call(path, body?) {
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    const response = await fetch(server.url + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
    });
    return response.json();
  }
  const push = (items) => call('/sync/push', JSON.stringify({ items }));

  test('35 entries of 4 MB, as release 0.1.0 took, are pulled, backed up and restored', async () => {
    const otherTexts = ['x'.repeat(4_000_000)];
    await withDatabase(storage, 'write', async ({ queries }) => {
      for (const [index, { entity, payload }] of entryItems(userId, 35, 100).entries()) {
        const key = keyOf({ entity, record: payload });
        const body = JSON.stringify({ ...payload, otherTexts });
        const row = {
          userId,
          key,
          entity,
          serverTime: index + 1,
          body,
          appliedItems: randomUUID(),
        };
        await queries.insertInto('record').values(row).execute();
      }
    });

    const { changes, remaining } = await call('/sync/pull');
    expect([changes.length, remaining]).toEqual([1, 34]);
    const file = join(storage.dataDir, 'backup.gz');
    expect(await bundle.run(['backup', file], withSmallHeap(storage))).toMatchObject({ status: 0 });
    const empty = withSmallHeap(await newStorage(engine));
    expect(await bundle.run(['restore', file, '--no-deletions'], empty)).toEqual({
      status: 0,
      output: expect.stringContaining('records: 35'),
    });
  });

  // The rest are refused before they reach the database.
  if (engine !== 'sqlite') return;

  test.each([
    ['numbers', numbers(1_900_000)],
    ['objects', Array(1_300_000).fill({})],
  ])('pushes that list over a million %s are refused, eight at once', async (_, otherTexts) => {
    const body = JSON.stringify({ items: [entryItem(userId, { otherTexts })] });
    const answers = await Promise.all(numbers(8).map(() => call('/sync/push', body)));
    for (const answer of answers) expect(JSON.stringify(answer)).toContain('at most');
    expect(await call('/health')).toEqual({ status: 'ok' });
  });

  test.each([
    ['DiaryEntry', 'otherTexts', () => numbers(200_000)],
    ['DiaryEntry', 'replaces', () => numbers(200_000)],
    ['DiaryEntry', 'sync', () => ({ replaced: numbers(200_000) })],
    ['Routine', 'weekdays', () => numbers(200_000)],
    ['Pulse', 'progress', () => ({ ...numbers(200_000) })],
    ['Goal', 'nested', () => numbers(2000).reduce((inner) => [inner])],
  ])("a %s's huge %s is rejected alone", async (entity, field, value) => {
    const huge = itemOf(entity, { ...oneOfEach(userId)[entity].payload, [field]: value() });
    expect((await push([huge, entryItem(userId)])).results).toMatchObject([
      { reason: expect.stringContaining(`at most ${SYNC_LIMITS.recordValues} values`) },
      { status: 'accepted' },
    ]);
  });

  test('a push whose lists are too long between them is refused', async () => {
    const items = numbers(500).map(() => entryItem(userId, { otherTexts: numbers(400) }));
    expect((await push(items)).message).toContain(`at most ${SYNC_LIMITS.pushValues} values`);
  });
});
