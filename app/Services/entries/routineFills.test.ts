import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { shiftDate } from '@Core/calendar';
import { slotAt } from '@Core/day';
import { inverseOf, overwrite } from '@Core/slotChanges';
import { AUTOMATIC_STAMP } from '@Core/stamps';
import { nodeConnection, openNodeDiary } from '../../../test/nodeDiary';
import { listLive } from '../database/records';
import { deleteRoutine, listRoutines, saveRoutine } from '../routines/routines';
import { changeSlots } from './changeSlots';
import { readDay } from './readDay';
import { storeFills } from './routineFills';
import { searchEntries } from './searchEntries';

/** Days are counted from January 2027, whose 4th and 11th are Mondays. */
const dateOf = (day: number) => shiftDate('2027-01-01', day - 1);

let diary, now;
const setClock = (day: number, time = '12:30') => (now = new Date(`${dateOf(day)}T${time}`));

beforeEach(async () => {
  setClock(4);
  diary = await openNodeDiary({ now: () => now });
});

const add = async (fields = {}) =>
  (await saveRoutine(diary, { text: 'Breakfast', ...fields }))[0].id;
const read = (day) => diary.read((reader) => readDay(reader, dateOf(day)));
const open = (day) => storeFills(diary, dateOf(day));
const stored = () => diary.read((reader) => listLive(reader, 'DiaryEntry'));

/** A star marks a routine's fill. */
async function shown(day) {
  return Object.entries((await read(day)).slots)
    .filter(([, { entry }]) => entry)
    .sort(([a], [b]) => parseInt(a) - parseInt(b))
    .map(([key, { entry }]) => `${key} ${entry.text}${entry.fromRoutineId ? '*' : ''}`)
    .join(', ');
}

/** Writes a text, null, or the entry of another hour into each hour. Returns the Undo. */
async function write(day, byHour) {
  const { slots } = await read(day);
  const at = (hour) => slotAt(slots, { hour, slot: 'A' });
  const changes = Object.entries(byHour).map(([hour, text]) => {
    const typed = text && { text, segmentId: null, taskId: null, fromRoutineId: null };
    const entry = overwrite(at(hour), typeof text === 'number' ? at(text).entry : typed);
    return { address: { date: dateOf(day), hour: Number(hour), slot: 'A' }, entry };
  });
  await changeSlots(diary, changes);
  const inverse = changes.map((change) => inverseOf(at(change.address.hour), change));
  return () => changeSlots(diary, inverse);
}

test('an opened date stores its fill once, stamped so that any edit beats it', async () => {
  await open(4);
  const id = await add();
  await open(4);
  await open(4);
  expect(await stored()).toMatchObject([{ fromRoutineId: id, updatedAt: AUTOMATIC_STAMP }]);
  expect((await read(4)).awaitsFills).toBe(false);
});

test('nothing fills before the day it was made, off its weekdays, or while paused', async () => {
  setClock(5, '23:30');
  await add();
  await add({ hour: 8, active: false });
  expect([await shown(4), await shown(5), await shown(9)]).toEqual(['', '7A Breakfast*', '']);
});

test('of two routines in one slot the earlier wins, and clearing it calls up no other', async () => {
  await add({ text: 'Earlier', weekdays: [1] });
  await add({ text: 'Later' });
  expect([await shown(4), await shown(5)]).toEqual(['7A Earlier*', '7A Later*']);
  await write(4, { 7: null });
  expect(await shown(4)).toBe('');
});

test.each([
  [{ text: 'Brunch' }, '7A Brunch*'],
  [{ hour: 9, slot: 'B' }, '9B Breakfast*'],
  [{ weekdays: [6] }, ''],
  [{ active: false }, ''],
  ['deletion', ''],
])('%j spares a week that nobody opened', async (change, ahead) => {
  const id = await add();
  setClock(11);
  await (change === 'deletion' ? deleteRoutine(diary, id) : saveRoutine(diary, change, id));
  for (const day of [4, 6, 8, 11]) expect(await shown(day)).toBe('7A Breakfast*');
  expect([await shown(9), await shown(12)]).toEqual(['', ahead]);
});

describe.each([
  ['stored', open],
  ['not stored', async () => {}],
])('with today’s fills %s', (_, look) => {
  test.each([
    ['06:59', { text: 'Brunch' }, '7A Brunch*'],
    ['07:00', { text: 'Brunch' }, '7A Breakfast*'],
    ['06:59', { hour: 15 }, '15A Breakfast*'],
    ['07:00', { hour: 15 }, '7A Breakfast*'],
    ['06:59', { active: false }, ''],
    ['23:59', { active: false }, '7A Breakfast*'],
  ])('at %s, %j leaves "%s"', async (time, change, expected) => {
    const id = await add();
    setClock(5, time);
    await look(5);
    await saveRoutine(diary, change, id);
    expect(await shown(5)).toBe(expected);
    await open(5);
    expect(await shown(5)).toBe(expected);
    expect(await stored()).toHaveLength(expected ? 1 : 0);
  });

  test('a slip can be corrected for the whole day on which the routine was made', async () => {
    const id = await add({ text: 'Brekfast', weekdays: [2] });
    await look(4);
    await saveRoutine(diary, { weekdays: [1] }, id);
    await look(4);
    await saveRoutine(diary, { text: 'Breakfast', hour: 8 }, id);
    expect(await shown(4)).toBe('8A Breakfast*');
    await deleteRoutine(diary, id);
    expect(await shown(4)).toBe('');
  });

  test('resumed before its hour, it fills today but not the days of the pause', async () => {
    const id = await add({ active: false });
    setClock(7, '06:10');
    await look(7);
    await saveRoutine(diary, { active: true }, id);
    expect([await shown(6), await shown(7)]).toEqual(['', '7A Breakfast*']);
  });

  describe.each([
    ['cleared', { 7: null }, ''],
    ['edited', { 7: 'Brunch' }, '7A Brunch'],
    ['dragged', { 7: null, 10: 7 }, '10A Breakfast'],
  ])('a fill that was %s', (_, writes, expected) => {
    let id, undo;
    beforeEach(async () => {
      id = await add();
      setClock(5, '05:10');
      await look(5);
      undo = await write(5, writes);
    });

    test('is the user’s, whatever becomes of the routine', async () => {
      await saveRoutine(diary, { hour: 8 }, id);
      expect(await shown(5)).toBe(expected);
      await deleteRoutine(diary, id);
      expect(await shown(5)).toBe(expected);
    });

    test('is the routine’s again after Undo', async () => {
      await undo();
      expect(await shown(5)).toBe('7A Breakfast*');
      await saveRoutine(diary, { hour: 10 }, id);
      expect(await shown(5)).toBe('10A Breakfast*');
      await deleteRoutine(diary, id);
      expect(await shown(5)).toBe('');
    });
  });
});

test('a future fill that was cleared and undone is not stored, and ends with its routine', async () => {
  const id = await add();
  const undo = await write(11, { 7: null });
  await undo();
  expect([await shown(11), await stored()]).toEqual(['7A Breakfast*', []]);
  await deleteRoutine(diary, id);
  expect(await shown(11)).toBe('');
});

test('a slot that once held an ordinary entry is filled, and the fill is no conflict', async () => {
  await write(4, { 7: 'Run' });
  const undo = await write(4, { 7: null });
  await add();
  await open(4);
  expect(await stored()).toMatchObject([{ text: 'Breakfast' }]);
  await undo();
  expect(await stored()).toMatchObject([{ text: 'Run', fromRoutineId: null, otherTexts: [] }]);
});

test('clearing the entry that a routine was made from leaves the slot empty', async () => {
  await write(4, { 7: 'breakfast' });
  await add();
  await write(4, { 7: null });
  expect(await shown(4)).toBe('');
});

test('typing where a stored fill no longer shows takes nothing from its routine', async () => {
  const id = await add();
  await open(4);
  await saveRoutine(diary, { hour: 8 }, id);
  await write(4, { 7: 'Run' });
  expect(await shown(4)).toBe('7A Run, 8A Breakfast*');
});

describe.each([
  ['stored', open],
  ['not stored', async () => {}],
])('Work from 09:00 to 12:00, with its fills %s', (_, look) => {
  let id;
  const work = (...hours) => hours.map((hour) => `${hour}A Work*`).join(', ');
  beforeEach(async () => {
    id = await add({ text: 'Work', hour: 9, hours: 3 });
    setClock(5, '05:10');
    await look(5);
  });

  test.each([
    ['08:59', { hour: 11 }, work(11, 12, 13)],
    ['09:20', { hour: 11 }, work(9, 11, 12, 13)],
    ['11:20', { hour: 10 }, work(9, 10, 11, 12)],
    ['09:20', { hours: 2 }, work(9, 10)],
  ])('at %s, %j leaves "%s"', async (time, change, expected) => {
    setClock(5, time);
    await saveRoutine(diary, change, id);
    await look(5);
    expect([await shown(4), await shown(5)]).toEqual([work(9, 10, 11), expected]);
  });

  test.each([
    [{ 9: null }, { hour: 11 }, work(11, 12, 13)],
    [{ 10: 'Call' }, { hour: 11 }, `10A Call, ${work(11, 12, 13)}`],
    [{ 11: null }, { hour: 11 }, work(12, 13)],
    [{ 9: null, 10: null }, { hours: 4 }, work(11, 12)],
    [{ 10: null }, { slot: 'B' }, '9B Work*, 10B Work*, 11B Work*'],
  ])('after the user wrote %j, %j fills all but those slots', async (writes, change, expected) => {
    await write(5, writes);
    await saveRoutine(diary, change, id);
    await look(5);
    expect(await shown(5)).toBe(expected);
  });

  test.each([
    ['cleared', [{ 9: null, 10: null, 11: null }], ''],
    ['cleared bit by bit', [{ 11: null }, { 9: null }, { 10: null }], ''],
    ['replaced', [{ 9: 'Off', 10: 'Off', 11: null }, { 10: null }], '9A Off'],
    ['moved', [{ 9: null, 10: null, 11: null, 5: 9, 6: 10, 7: 11 }], '5A Work, 6A Work, 7A Work'],
  ])('once all %s, it stays off that date until Undo', async (_, steps, expected) => {
    const undos = [];
    for (const writes of steps) undos.unshift(await write(5, writes));
    for (const change of [{ hours: 4 }, { hour: 13 }, { slot: 'B', hours: 2 }]) {
      await saveRoutine(diary, change, id);
      await look(5);
      expect(await shown(5)).toBe(expected);
    }
    for (const undo of undos) await undo();
    for (const day of [5, 6]) expect(await shown(day)).toBe('13B Work*, 14B Work*');
  });

  test('a slot cleared of it is filled only by a routine made afterwards', async () => {
    await add({ text: 'Before', hour: 11 });
    await write(5, { 9: null, 10: null, 11: null });
    await add({ text: 'After', hour: 11 });
    await look(5);
    const undo = await write(5, { 11: null });
    await undo();
    await saveRoutine(diary, { hours: 4 }, id);
    expect(await shown(5)).toBe('11A After*');
  });

  test('it does not grow into a slot that the user cleared of something else', async () => {
    await write(5, { 12: 'Lunch' });
    await write(5, { 12: null });
    await saveRoutine(diary, { hours: 5 }, id);
    expect(await shown(5)).toBe(work(9, 10, 11, 13));
  });
});

test('clearing an entry calls up no routine from beneath it', async () => {
  for (const day of [5, 6]) await write(day, { 10: 'Dentist' });
  const id = await add({ text: 'Work', hour: 9, hours: 3 });
  await write(5, { 9: null, 10: null, 11: null });
  await write(6, { 10: null });
  await saveRoutine(diary, { hours: 4 }, id);
  expect([await shown(5), await shown(6)]).toEqual(['', '9A Work*, 11A Work*, 12A Work*']);
});

test.each([[[7]], [[7, 8]]])(
  'hours %j that were made one by one stay off a date, however they grow',
  async (hours) => {
    let id;
    for (const hour of hours) id = await add({ hour });
    await write(5, Object.fromEntries(hours.map((hour) => [hour, null])));
    await saveRoutine(diary, { hours: 3 }, id);
    expect(await shown(5)).toBe('');
  },
);

describe('a database of the first release', () => {
  beforeEach(async () => {
    setClock(11);
    const file = new Database(':memory:').exec(readFileSync('test/released/routines.sql', 'utf8'));
    diary = await openNodeDiary({ sql: nodeConnection(file), now: () => now });
  });

  test('keeps its stored fills, and guesses nothing before a routine’s last edit', async () => {
    expect(await shown(5)).toBe('7A Breakfast*, 18A Gym*, 21A Reading*');
    expect(await shown(6)).toBe('');
    expect(await shown(11)).toBe('7A Porridge*, 19A Swim*');
  });

  test('keeps the dates that the user took over, and frees a slot that was only emptied', async () => {
    const { id } = (await diary.read(listRoutines)).find(({ text }) => text === 'Porridge');
    await saveRoutine(diary, { hour: 10 }, id);
    const undo = await write(14, { 8: null });
    await undo();
    await write(13, { 7: 'Waffles' });
    expect(await Promise.all([11, 12, 13, 14, 15].map(shown))).toEqual([
      '7A Porridge*, 19A Swim*',
      '19A Swim*',
      '7A Waffles, 19A Swim*',
      '8A Breakfast*, 19A Swim*',
      '10A Porridge*, 19A Swim*',
    ]);
  });
});

// It has Breakfast at 07:00 and Work from 09:00 to 12:00. On the 5th, the first hour of each was
// cleared from the 6th, and Breakfast was then moved to 08:00.
describe('a database of release 0.2.0', () => {
  beforeEach(async () => {
    const file = gunzipSync(readFileSync('test/released/routinesAndPhrases.sqlite.gz'));
    diary = await openNodeDiary({ sql: nodeConnection(new Database(file)) });
  });

  test('shows its days as it did', async () => {
    expect(await shown(6)).toBe('10A Work*, 11A Work*');
    expect(await shown(7)).toBe('8A Breakfast*, 9A Work*, 10A Work*, 11A Work*');
  });

  test.each([
    ["mum's", 'Mum’s birthday'],
    ['michal', 'Obiad z Michałem'],
  ])('finds %j in %j', async (typed, text) => {
    const time = { today: dateOf(6), hour: 9 };
    const { logged } = await diary.read((reader) => searchEntries(reader, typed, time, 10));
    expect(logged).toMatchObject([{ text }]);
  });
});
