import { randomUUID } from 'node:crypto';
import { SYNC_LIMITS } from '@Core/limits';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, inBatches, itemOf } from '../../test/pushItems';

const { recordBytes, recordTexts, diaryBytes, pullBytes, pushMergedBytes } = SYNC_LIMITS;
const reasons = ({ body }) => body.results.map(({ reason }) => reason);

describe.each(ENGINES)('limits on %s', (engine) => {
  const server = serverOn(engine);
  let phone;
  const at = (second) => new Date(Date.UTC(2027, 0, 4, 9, 0, second)).toISOString();
  const entry = (fields) => entryItem(phone.userId, fields);
  beforeEach(async () => void (phone = await signedIn(server)));

  test('the largest records are paged by size, and a push merges only so many', async () => {
    const small = entryItems(phone.userId, pushMergedBytes / recordBytes + 5);
    const padding = 'x'.repeat(recordBytes - 1000);
    const large = small.map(({ payload }) => itemOf('DiaryEntry', { ...payload, padding }));
    for (const batch of inBatches(large, 5))
      expect(reasons(await phone.push(batch)).join('')).toBe('');

    const ids = [];
    for (let page = { since: '1970-01-01T00:00:00Z', remaining: 1 }; page.remaining > 0;) {
      const { body, headers } = await phone.pull({ since: page.since });
      expect(Number(headers['content-length'])).toBeLessThan(1.01 * pullBytes);
      ids.push(...body.changes.map(({ record }) => record.id));
      expect(ids.length + body.remaining).toBe(large.length);
      page = body;
    }
    expect(ids).toEqual(large.map(({ recordId }) => recordId));
    expect((await phone.push(small)).status).toBe(413);
    expect((await phone.push(small.slice(0, small.length / 2))).status).toBe(200);
  });

  test('a slot full of texts drops none, and takes the next once they have been seen', async () => {
    const texts = Array.from({ length: recordTexts }, (_, n) => `Text ${n}`);
    await phone.push(texts.map((text, n) => entry({ text, updatedAt: at(n) })));
    const next = entry({ text: 'One more', updatedAt: at(200) });
    expect(reasons(await phone.push([next]))).toEqual([
      expect.stringContaining('Too many versions'),
    ]);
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
    const diary = server.database.queries.updateTable('diary').where('userId', '=', phone.userId);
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
