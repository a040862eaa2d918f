import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SYNC_LIMITS } from '@Core/limits';
import { ENGINES, newDatabase, newPostgresUrl, signedIn } from '../../test/engines';
import { entryItem, entryItems, inBatches, itemOf, oneOfEach } from '../../test/pushItems';
import { bundleServer } from '../../test/serverProcess';
import { startStandIn } from '../../test/standIn';

const { recordBytes, recordTexts, recordValues, diaryBytes, pullBytes } = SYNC_LIMITS;
const reasons = ({ body }) => body.results.map(({ reason }) => reason);

describe.each(ENGINES)('a server with a 256 MB heap, on %s', (engine) => {
  let command, folder, server, accessToken, userId;
  async function call(path, items?) {
    const response = await fetch(server.url + path, {
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      ...(items && { method: 'POST', body: JSON.stringify({ items }) }),
    });
    const text = await response.text();
    return { status: response.status, body: JSON.parse(text), length: text.length };
  }
  const push = (items) => call('/sync/push', items);

  beforeAll(async () => {
    command = bundleServer();
    folder = mkdtempSync(join(tmpdir(), 'sizes-'));
    server = await command.serve({
      NODE_OPTIONS: '--max-old-space-size=256',
      DATA_DIR: folder,
      DATABASE_URL: engine === 'postgres' ? await newPostgresUrl() : undefined,
    });
    ({ accessToken } = await server.signIn('client@example.com'));
    userId = (await call('/me')).body.id;
  });
  afterAll(async () => {
    await server.stop();
    command.remove();
    rmSync(folder, { recursive: true });
  });

  const numbers = (length) => Array(length).fill(0);
  test.each([
    ['DiaryEntry', 'otherTexts', () => numbers(200_000)],
    ['DiaryEntry', 'replaces', () => numbers(200_000)],
    ['DiaryEntry', 'sync', () => ({ fates: numbers(200_000) })],
    ['Routine', 'weekdays', () => numbers(200_000)],
    ['Pulse', 'progress', () => ({ ...numbers(200_000) })],
    ['Goal', 'nested', () => numbers(2000).reduce((inner) => [inner])],
  ])("rejects a %s's huge %s alone", async (entity, field, value) => {
    const huge = itemOf(entity, { ...oneOfEach(userId)[entity].payload, [field]: value() });
    expect(reasons(await push([huge, entryItem(userId, { hour: 5 })]))).toEqual([
      expect.stringContaining(`at most ${recordValues} values`),
      undefined,
    ]);
  });

  test('refuses a push whose lists are too long between them', async () => {
    const items = numbers(500).map(() => entryItem(userId, { otherTexts: numbers(3500) }));
    expect(await push(items)).toMatchObject({ status: 413, body: { error: 'too_large' } });
  });

  test('pages the largest records by size, and merges only so many in one push', async () => {
    const small = entryItems(userId, 125);
    const padding = 'x'.repeat(recordBytes - 1000);
    const large = small.map(({ payload }) => itemOf('DiaryEntry', { ...payload, padding }));
    for (const batch of inBatches(large, 6)) expect(reasons(await push(batch)).join('')).toBe('');

    const ids = [];
    for (let page = { since: '1970-01-01T00:00:00Z', remaining: 1 }; page.remaining > 0;) {
      const { body, length } = await call(`/sync/pull?since=${page.since}`);
      expect(length).toBeLessThan(1.01 * pullBytes);
      ids.push(...body.changes.map(({ record }) => record.id));
      expect(ids.length + body.remaining).toBe(large.length);
      page = body;
    }
    expect(ids).toEqual(large.map(({ recordId }) => recordId));
    expect((await push(small)).status).toBe(413);
    expect((await push(small.slice(0, 25))).status).toBe(200);
  });
});

describe.each(ENGINES)('limits on %s', (engine) => {
  let database, server, phone;
  const at = (second) => new Date(Date.UTC(2027, 0, 4, 9, 0, second)).toISOString();
  const entry = (fields) => entryItem(phone.userId, fields);
  beforeAll(async () => {
    database = await newDatabase(engine);
    server = await startStandIn({ database });
  });
  beforeEach(async () => void (phone = await signedIn(server)));
  afterAll(() => server.close());

  test('a slot full of texts drops none, and takes the next once they have been seen', async () => {
    const texts = Array.from({ length: recordTexts }, (_, n) => `Text ${n}`);
    await phone.push(texts.map((text, n) => entry({ text, updatedAt: at(n) })));
    const next = entry({ text: 'One more', updatedAt: at(200) });
    expect(reasons(await phone.push([next]))).toEqual([expect.stringContaining('Too many texts')]);
    expect(await phone.records()).toMatchObject([
      { text: texts.at(-1), otherTexts: texts.slice(0, -1) },
    ]);

    await phone.push([entry({ text: 'Chosen', updatedAt: at(300), replaces: texts }), next]);
    expect(await phone.records()).toMatchObject([{ text: 'Chosen', otherTexts: ['One more'] }]);
  });

  test('a slot can be saved any number of times', async () => {
    const saves = Array.from({ length: 500 }, (_, n) => entry({ updatedAt: at(n) }));
    expect(reasons(await phone.push(saves)).join('')).toBe('');
  });

  test('a record cannot grow past its limit by a field at a time', async () => {
    const half = () => entry({ [randomUUID()]: 'x'.repeat(recordBytes / 2) });
    expect(reasons(await phone.push([half(), half()]))).toEqual([
      undefined,
      expect.stringContaining(`${recordBytes} bytes`),
    ]);
  });

  test('a full diary takes no new record, and can still be cleared and read', async () => {
    const diary = database.queries.updateTable('diary').where('userId', '=', phone.userId);
    const sizeAfter = async (items) => {
      await phone.push(items);
      return (await diary.set({ erasedUpTo: null }).returningAll().executeTakeFirst()).storedBytes;
    };
    const kept = await sizeAfter([entry({ text: '読書' }), entry({ updatedAt: at(1) })]);
    await diary.set({ storedBytes: null }).execute();
    expect(await sizeAfter([])).toBe(kept);

    await diary.set({ storedBytes: diaryBytes }).execute();
    const clear = entry({ text: '', deleted: true, updatedAt: at(2), replaces: ['Gym'] });
    expect(reasons(await phone.push([entry({ hour: 10 }), clear]))).toEqual([
      expect.stringContaining('no room'),
      undefined,
    ]);
    expect(await phone.records()).toMatchObject([{ deleted: true }]);
  });
});
