import { shiftDate } from '@Core/calendar';
import { overwrite } from '@Core/slotChanges';
import { openNodeDiary } from '../../../test/nodeDiary';
import { saveRoutine } from '../routines/routines';
import { changeSlots } from './changeSlots';
import { readDay } from './readDay';
import { searchEntries } from './searchEntries';

const write = (text, date = '2027-01-06', hour = 9, slot = 'A') => ({
  address: { date, hour, slot },
  entry: {
    content: text ? { text, segmentId: null, taskId: null, fromRoutineId: null } : null,
    replaces: [],
  },
});

const NOW = { today: '2027-01-06', hour: 13 };
const searchIn =
  (diary) =>
  (typed, days = 10) =>
    diary.read((reader) => searchEntries(reader, typed, NOW, days));

async function diaryWith(...changes) {
  const diary = await openNodeDiary();
  await changeSlots(diary, changes);
  return searchIn(diary);
}

const listed = (found) =>
  found.map(({ date, hour, slot, hours }) => `${date} ${hour}${slot} ${hours}`);

test.each([
  ['AFE', 'Café with Zoë', true],
  [' zoe  café ', 'Café with Zoë', true],
  ['zoe tea', 'Café with Zoë', false],
  ['ΟΔΟΣ', 'οδός', true],
  ['会議', '朝の会議室', true],
  ["mum's", 'Mum’s birthday', true],
  ['mums', 'Mum’s birthday', true],
  ['michal', 'Obiad z Michałem', true],
  ['%', 'Gym', false],
  ['g_m', 'Gym', false],
  ['"50%\'', 'Gave "50%\'s" worth', true],
  ['\u0301', 'Gym', false],
])('%j in %j: %s', async (typed, text, isFound) => {
  const search = await diaryWith(write(text));
  expect((await search(typed)).logged).toHaveLength(Number(isFound));
});

test('a block is one result, the newest comes first, and plans are apart, soonest first', async () => {
  const search = await diaryWith(
    ...[9, 10, 11, 14, 15].map((hour) => write('Work', '2027-01-05', hour)),
    write('Homework', '2027-01-05', 10, 'B'),
    write(null, '2027-01-05', 15),
    ...[13, 14, 16].map((hour) => write('Work', '2027-01-06', hour)),
    write('Work', '2027-03-01'),
  );
  const { logged, planned, hasEarlier } = await search('work');
  expect(listed(logged)).toEqual([
    '2027-01-06 13A 2',
    '2027-01-05 14A 1',
    '2027-01-05 10B 1',
    '2027-01-05 9A 3',
  ]);
  expect(listed(planned)).toEqual(['2027-01-06 16A 1', '2027-03-01 9A 1']);
  expect(hasEarlier).toBe(false);
});

test('the last swim is found on a day that nobody opened, however many were skipped since', async () => {
  const diary = await openNodeDiary({ now: () => new Date(2026, 0, 5) });
  await saveRoutine(diary, { text: 'Swim', weekdays: [4] });
  const search = searchIn(diary);
  expect(listed((await search('swim', 1)).logged)).toEqual(['2026-12-31 7A 1']);

  for (let weeks = 0; weeks < 50; weeks++) {
    const address = { date: shiftDate('2026-12-31', -7 * weeks), hour: 7, slot: 'A' };
    const { slots } = await diary.read((reader) => readDay(reader, address.date));
    await changeSlots(diary, [{ address, entry: overwrite(slots['7A'], null) }]);
  }
  const { logged, hasEarlier } = await search('swim', 2);
  expect([listed(logged), hasEarlier]).toEqual([['2026-01-15 7A 1', '2026-01-08 7A 1'], false]);
});

test('a long diary gives whole dates, and is searched to its start', async () => {
  const days = Array.from({ length: 210 }, (_, ago) => shiftDate('2027-01-06', -ago));
  const search = await diaryWith(
    write('Wedding', '2017-06-03'),
    ...days.flatMap((date) => Array.from({ length: 10 }, (_, row) => write('Work', date, 8 + row))),
  );
  expect(await search('w', 2)).toMatchObject({
    logged: [{ hours: 10 }, { hours: 10 }],
    hasEarlier: true,
  });
  expect((await search('wed')).logged).toMatchObject([{ date: '2017-06-03' }]);
  expect((await search('w', 400)).logged).toHaveLength(211);
});
