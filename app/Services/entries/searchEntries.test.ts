import { shiftDate } from '@Core/calendar';
import { openNodeDiary } from '../../../test/nodeDiary';
import { changeSlots } from './changeSlots';
import { searchEntries } from './searchEntries';

const write = (text, date = '2027-01-06', hour = 9, slot = 'A') => ({
  address: { date, hour, slot },
  entry: {
    content: text ? { text, segmentId: null, taskId: null, fromRoutineId: null } : null,
    replaces: [],
  },
});

async function diaryWith(...changes) {
  const diary = await openNodeDiary();
  await changeSlots(diary, changes);
  return (typed, hours = 60) => diary.read((reader) => searchEntries(reader, typed, hours));
}

test.each([
  ['AFE', 'Café with Zoë', true],
  [' zoe  café ', 'Café with Zoë', true],
  ['zoe tea', 'Café with Zoë', false],
  ['ΟΔΟΣ', 'οδός', true],
  ['会議', '朝の会議室', true],
  ['%', 'Gym', false],
  ['g_m', 'Gym', false],
  ['"50%\'', 'Gave "50%\'s" worth', true],
  ['\u0301', 'Gym', false],
])('%j in %j: %s', async (typed, text, isFound) => {
  const search = await diaryWith(write(text));
  expect((await search(typed)).found).toHaveLength(Number(isFound));
});

test('a run is one result, the newest comes first, and a cleared entry is gone', async () => {
  const search = await diaryWith(
    ...[9, 10, 11, 14, 15].map((hour) => write('Work', '2027-01-05', hour)),
    write('Homework', '2027-01-05', 10, 'B'),
    write('Work', '2027-01-06'),
    write(null, '2027-01-05', 15),
  );
  const { found, hasMore } = await search('work');
  expect(found.map(({ date, hour, slot, hours }) => `${date} ${hour}${slot} ${hours}`)).toEqual([
    '2027-01-06 9A 1',
    '2027-01-05 14A 1',
    '2027-01-05 10B 1',
    '2027-01-05 9A 3',
  ]);
  expect(hasMore).toBe(false);
});

test('a long diary gives whole dates, and is searched to its start', async () => {
  const days = Array.from({ length: 210 }, (_, ago) => shiftDate('2027-01-06', -ago));
  const search = await diaryWith(
    write('Wedding', '2017-06-03'),
    ...days.flatMap((date) => Array.from({ length: 10 }, (_, row) => write('Work', date, 8 + row))),
  );
  expect(await search('w', 15)).toMatchObject({
    found: [{ hours: 10 }, { hours: 10 }],
    hasMore: true,
  });
  expect((await search('wed')).found).toMatchObject([{ date: '2017-06-03' }]);
  expect((await search('w', 4000)).found).toHaveLength(211);
});
