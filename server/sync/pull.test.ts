import { SYNC_LIMITS } from '@Core/limits';
import { pullResponseSchema } from '@Core/wire';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, inBatches, oneOfEach } from '../../test/pushItems';

describe.each(ENGINES)('pull on %s', (engine) => {
  let clock = '2027-01-07T12:00:00.000Z';
  const server = serverOn(engine, { now: () => new Date(clock) });

  test("the cursor is the server's time, so an old entry uploaded late still arrives", async () => {
    const phone = await signedIn(server);
    await phone.push([entryItem(phone.userId, { updatedAt: '2027-01-07T11:00:00.000Z' })]);
    const { since } = pullResponseSchema.parse((await phone.pull()).body);
    expect(since).toBe(clock);
    expect((await phone.pull({ since })).body).toMatchObject({ since, remaining: 0, changes: [] });

    await phone.push([entryItem(phone.userId, { hour: 10, text: 'From Monday' })]);
    expect(await phone.records({ since })).toMatchObject([{ text: 'From Monday' }]);
  });

  test("no row is missed when the server's clock goes back", async () => {
    const phone = await signedIn(server);
    await phone.push([entryItem(phone.userId)]);
    const { since } = (await phone.pull()).body;
    clock = '2026-01-01T00:00:00.000Z';
    await phone.push([entryItem(phone.userId, { hour: 10 })]);
    expect(await phone.records({ since })).toMatchObject([{ hour: 10 }]);
  });

  test('pages hold every row once, and count what remains even while the diary grows', async () => {
    const phone = await signedIn(server);
    const page = SYNC_LIMITS.pullRows;
    const items = entryItems(phone.userId, 3 * page + 10);
    for (const batch of inBatches(items.slice(0, -3), SYNC_LIMITS.pushItems))
      await phone.push(batch);

    const pages = [(await phone.pull()).body];
    const pullNext = async () => pages.push((await phone.pull({ since: pages.at(-1).since })).body);
    await pullNext();
    await phone.push(items.slice(-3));
    await pullNext();
    await pullNext();

    expect(pages.map(({ remaining }) => remaining)).toEqual([2 * page + 7, page + 7, 10, 0]);
    const ids = pages.flatMap(({ changes }) => changes.map(({ record }) => record.id));
    expect(ids).toEqual(items.map(({ recordId }) => recordId));
  });

  test('text in any script comes back as it was sent', async () => {
    const phone = await signedIn(server);
    const texts = ['It’s café time ☕', '読書 📚', 'قراءة', 'a "quote", a \\ and a \u0000'];
    await phone.push(
      texts.map((text, index) => entryItem(phone.userId, { hour: 9 + index, text })),
    );
    expect(await phone.records()).toMatchObject(texts.map((text) => ({ text })));
  });

  test('`around` brings three weeks, routines, settings and an open cycle, and keeps the cursor', async () => {
    const phone = await signedIn(server);
    const query = { around: '2027-03-10' };
    expect(await phone.records(query)).toEqual([]);
    const { DiaryEntry: old, ...planned } = oneOfEach(phone.userId);
    const [before, first, last, after] = ['02-28', '03-01', '03-21', '03-22'].map((day) =>
      entryItem(phone.userId, { date: `2027-${day}` }),
    );
    const wanted = [...Object.values(planned), first, last];
    await phone.push([old, before, after, ...wanted]);
    expect((await phone.pull(query)).body).toMatchObject({
      since: '1970-01-01T00:00:00.000Z',
      remaining: wanted.length + 3,
      changes: wanted.map(({ payload }) => ({ record: payload })),
    });
  });

  test('a cursor that is not a time is refused by name', async () => {
    const { status, body } = await (await signedIn(server)).pull({ since: 'yesterday' });
    expect([status, body.message]).toEqual([400, expect.stringContaining('since')]);
  });
});
