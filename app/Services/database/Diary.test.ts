import Database from 'better-sqlite3';
import { entryId } from '@Core/ids';
import { nodeConnection, openNodeDiary } from '../../../test/nodeDiary';
import { editRecord, seedRecord } from './edits';
import { NewerDatabaseError } from './migrations';
import { listRecords } from './records';

const entry = (text, hour = 9) => {
  const address = { date: '2027-01-06', hour, slot: 'A' };
  return { ...address, id: entryId('user', address), userId: 'user', text, deleted: false };
};
const save = (diary, fields, replaces) =>
  diary.write((writer) => editRecord(writer, 'DiaryEntry', fields, replaces));
const entries = (diary) => diary.read((reader) => listRecords(reader, 'DiaryEntry'));
const outbox = async (diary) =>
  (await diary.read(({ sql }) => sql.all('SELECT payload FROM outbox ORDER BY position'))).map(
    (row) => JSON.parse(row.payload),
  );

test('a record and its outbox item commit together or not at all', async () => {
  const diary = await openNodeDiary();
  await save(diary, entry('Gym'));
  await diary.read(({ sql }) =>
    sql.exec("CREATE TRIGGER refuse BEFORE INSERT ON outbox BEGIN SELECT RAISE(FAIL, 'no'); END"),
  );
  await expect(save(diary, entry('Run', 10))).rejects.toMatchObject({ message: 'no' });
  expect(await entries(diary)).toMatchObject([{ text: 'Gym' }]);
  expect(await outbox(diary)).toMatchObject([{ text: 'Gym' }]);
});

test('a full disk fails the write, and the next write works once there is room', async () => {
  const database = new Database(':memory:');
  const diary = await openNodeDiary({ sql: nodeConnection(database) });
  database.pragma('max_page_count = 1');
  const fillDay = () =>
    diary.write(async (writer) => {
      for (let hour = 5; hour <= 22; hour++) {
        await editRecord(writer, 'DiaryEntry', entry('x'.repeat(280), hour));
      }
    });
  await expect(fillDay()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  database.pragma('max_page_count = 100000');
  await fillDay();
  expect(await entries(diary)).toHaveLength(18);
});

test('overlapping writes run in the order asked, each stamped after the last', async () => {
  const diary = await openNodeDiary();
  await Promise.all([save(diary, entry('One')), save(diary, entry('Two'), ['One', 'Two'])]);
  const [first, second] = await outbox(diary);
  expect(Date.parse(second.updatedAt) - Date.parse(first.updatedAt)).toBe(1);
  expect(second).toMatchObject({ replaces: ['One'], otherTexts: [] });
  expect(await entries(diary)).toMatchObject([{ text: 'Two', otherTexts: [] }]);
});

test('a local save keeps text that it did not see', async () => {
  const diary = await openNodeDiary();
  await save(diary, entry('Pulled meanwhile'));
  expect(await save(diary, entry('Gym'), [])).toMatchObject({ otherTexts: ['Pulled meanwhile'] });
});

test('a seed never replaces a record', async () => {
  const diary = await openNodeDiary();
  await save(diary, entry('Run'));
  await diary.write((writer) => seedRecord(writer, 'DiaryEntry', entry('Breakfast')));
  expect(await entries(diary)).toMatchObject([{ text: 'Run' }]);
  expect(await outbox(diary)).toHaveLength(1);
});

test.each(['مرحبا', '👩‍👩‍👧 "x" \\ \'; --', 'a\u0000b', 'half \ud83d pair', 'two\nlines'])(
  'stores %j as typed',
  async (text) => {
    const diary = await openNodeDiary();
    await save(diary, entry(text));
    expect(await entries(diary)).toMatchObject([{ text }]);
  },
);

test('subscribers hear of committed writes only', async () => {
  const diary = await openNodeDiary();
  const heard = [];
  diary.subscribe((changes) => heard.push([...changes.get('DiaryEntry')]));
  await expect(save(diary, entry('x'.repeat(281)))).rejects.toBeDefined();
  await save(diary, entry('Gym'));
  expect(heard).toEqual([['2027-01-06']]);
});

test('a database from a newer release is refused and left whole', async () => {
  const database = new Database(':memory:');
  await save(await openNodeDiary({ sql: nodeConnection(database) }), entry('Gym'));
  database.pragma('user_version = 99');
  await expect(openNodeDiary({ sql: nodeConnection(database) })).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(database.prepare('SELECT count(*) FROM records').pluck().get()).toBe(1);
});
