import { randomUUID } from 'node:crypto';
import { ENTITY_NAMES } from '@Core/entities';
import { SYNC_LIMITS } from '@Core/limits';
import { pushResponseSchema } from '@Core/wire';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, itemOf, oneOfEach } from '../../test/pushItems';

const at = (minute) => `2027-01-04T10:0${minute}:00.000Z`;
const statuses = ({ body }) => body.results.map(({ status }) => status);

describe.each(ENGINES)('push on %s', (engine) => {
  const server = serverOn(engine);
  let phone;
  const entry = (fields) => entryItem(phone.userId, fields);
  beforeEach(async () => {
    phone = await signedIn(server);
  });

  test('every entity comes back as it was sent', async () => {
    const items = ENTITY_NAMES.map((entity) => oneOfEach(phone.userId)[entity]);
    const { body } = await phone.push(items);
    expect(pushResponseSchema.parse(body).results).toEqual(
      items.map(({ id }) => ({ id, status: 'accepted' })),
    );
    const changes = items.map(({ entity, payload }) => ({ entity, record: payload }));
    expect((await phone.pull()).body.changes).toEqual(changes);
    for (const change of changes) {
      expect(await phone.get(`/sync/records/${change.record.id}`)).toEqual({ change });
    }
    expect(await phone.get(`/sync/records/${randomUUID()}`)).toEqual({ change: null });
    expect(await phone.get('/me')).toMatchObject({ paperTone: 'dark', pulseReminder: true });
  });

  test('the newer edit wins, and the text that lost is kept', async () => {
    await phone.push([entry({ text: 'Swim', updatedAt: at(2) })]);
    await phone.push([entry({ text: 'Gym', updatedAt: at(1) })]);
    expect(await phone.records()).toMatchObject([{ text: 'Swim', otherTexts: ['Gym'] }]);
  });

  test.each([
    ['an empty map', () => ({})],
    ['null', () => null],
    ['null for its goal', (goal) => ({ [goal]: null })],
  ])('a pulse loses its rating to %s', async (_, progressFor) => {
    const { Pulse } = oneOfEach(phone.userId);
    const progress = progressFor(Object.keys(Pulse.payload.progress)[0]);
    await phone.push([Pulse, itemOf('Pulse', { ...Pulse.payload, progress, updatedAt: at(1) })]);
    expect((await phone.records())[0].progress).toEqual({});
  });

  test('edits of one record in one batch apply in order', async () => {
    await phone.push([
      entry({ text: 'Gym', updatedAt: at(1) }),
      entry({ text: 'Swim', updatedAt: at(2), replaces: ['Gym'] }),
      entry({ text: '', deleted: true, updatedAt: at(3), replaces: ['Swim'] }),
    ]);
    const [record] = await phone.records();
    expect(record).toMatchObject({ deleted: true, otherTexts: [] });
    expect(record).not.toHaveProperty('replaces');
  });

  test('a repeated item is accepted, applied once, and moves its row', async () => {
    const first = entry({ text: 'Gym', updatedAt: at(1) });
    await phone.push([first, entry({ text: 'Swim', updatedAt: at(2), replaces: ['Gym'] })]);
    const { since } = (await phone.pull()).body;
    expect(statuses(await phone.push([first, first]))).toEqual(['accepted', 'accepted']);
    expect(await phone.records({ since })).toMatchObject([{ text: 'Swim', otherTexts: [] }]);
  });

  test('a far-future stamp stays, and a stamp with an offset is read as its moment', async () => {
    await phone.push([
      entry({ updatedAt: '2099-01-01T00:00:00.000Z' }),
      entry({ hour: 10, updatedAt: '2027-01-04T12:00:00+02:00' }),
    ]);
    const stamps = (await phone.records()).map(({ updatedAt }) => updatedAt);
    expect(stamps).toEqual(['2099-01-01T00:00:00.000Z', at(0)]);
  });

  test.each([
    'a\0b',
    '\ud83d',
    '"}],"x":"\\',
    "'; drop table record; --",
    '走る',
    '😀'.repeat(280),
  ])('odd text %# is stored exactly', async (text) => {
    await phone.push([entry({ text })]);
    expect(await phone.records()).toMatchObject([{ text }]);
  });

  test.each([
    ['long text', () => entry({ text: 'x'.repeat(281) }), 'text: Too long: remove 1 character'],
    ['blank text', () => entry({ text: '  ' }), 'text: An entry needs text'],
    ['an hour off the grid', () => entry({ hour: 23 }), 'hour'],
    ['an impossible date', () => entry({ date: '2027-02-30' }), 'date'],
    ['an impossible stamp', () => entry({ updatedAt: '2027-13-45T00:00:00Z' }), 'updatedAt'],
    ['a made-up id', () => entry({ id: randomUUID() }), 'not the id of this DiaryEntry'],
    ['another recordId', () => ({ ...entry(), recordId: randomUUID() }), 'recordId'],
    ['a delete of a live record', () => ({ ...entry(), op: 'delete' }), 'op must be'],
    ['an unknown entity', () => ({ ...entry(), entity: 'constructor' }), 'entity'],
    ['bad replaces', () => entry({ replaces: 'Gym' }), 'payload.replaces'],
    ['no item at all', () => null, 'expected object'],
  ])('%s is rejected alone, with a reason', async (_, bad, reason) => {
    const response = await phone.push([entry({ hour: 5 }), bad(), entry({ hour: 6 })]);
    expect(statuses(response)).toEqual(['accepted', 'rejected', 'accepted']);
    expect(response.body.results[1].reason).toContain(reason);
    expect(await phone.records()).toMatchObject([{ hour: 5 }, { hour: 6 }]);
  });

  test('a record is never replaced by one of another entity', async () => {
    const { Goal, Action, DiaryEntry } = oneOfEach(phone.userId);
    const actionAs = ({ recordId }) =>
      itemOf('Action', { ...Action.payload, id: recordId, updatedAt: at(9) });
    await phone.push([Goal, DiaryEntry]);
    expect(statuses(await phone.push([actionAs(Goal)]))).toEqual(['rejected']);
    await phone.push([actionAs(DiaryEntry)]);
    expect(await phone.records()).toEqual(
      expect.arrayContaining([Goal.payload, DiaryEntry.payload]),
    );
  });

  test('a full batch is taken, and a longer or heavier one gets 413 and changes nothing', async () => {
    const items = entryItems(phone.userId, SYNC_LIMITS.pushItems + 1);
    const heavy = [entry(), entry({ text: 'x'.repeat(SYNC_LIMITS.pushBytes) })];
    for (const batch of [items, heavy]) {
      expect(await phone.push(batch)).toMatchObject({ status: 413, body: { error: 'too_large' } });
    }
    expect(await phone.records()).toEqual([]);
    await phone.push(items.slice(1));
    expect(await phone.records()).toHaveLength(SYNC_LIMITS.pushItems);
  });

  test('an empty batch gives the epoch', async () => {
    const { syncEpoch } = await phone.get('/me');
    expect((await phone.push([])).body).toEqual({ syncEpoch, results: [] });
  });
});
