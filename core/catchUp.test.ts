import { firstGapOn, slotToLog, wakingDate } from './catchUp';
import { BLANK_SLOT } from './day';
import { slotKey } from './slots';

const [TUESDAY, WEDNESDAY, SATURDAY] = ['2027-01-05', '2027-01-06', '2027-01-09'];

/** "9A 10B" has entries at 09:00 in A and at 10:00 in B. */
const day = (keys) =>
  Object.fromEntries(keys.split(' ').map((key) => [key, { ...BLANK_SLOT, entry: {} }]));
const december = (dates, first, last) =>
  dates.map((date) => ({ date: `2026-12-${date}`, first, last }));
const OFFICE = [...december([21, 22, 23], 7, 20), ...december([24], 5, 22)];
const LATE = december([21, 22, 23], 12, 22);

const gap = (date, keys, history, today, hour) =>
  firstGapOn(date, day(keys), history, { today, hour });

test.each([
  ['after the last entry, though a plan follows', '8A 14A', [], 15, 9],
  ['at 09:00 when a plan is all there is', '14A', [], 15, 9],
  ['at the usual start, not the earliest', '9A', OFFICE, 11, 7],
  ['after an entry before the usual start', '5A', OFFICE, 8, 6],
  ['nowhere before a late riser is up', '', LATE, 12, undefined],
  ['at no hour with either slot filled', '9A 10B', [], 12, 11],
  ['at the last row', '12A 13A 14A 15A 16A 17A 18A 19A 20A 21A', LATE, 23, 22],
])('catching up on today starts %s', (_, keys, history, hour, expected) => {
  expect(gap(WEDNESDAY, keys, history, WEDNESDAY, hour)).toBe(expected);
});

test('a weekend starts when weekends do', () => {
  const history = [...OFFICE, ...december([19, 20, 26], 10, 22)];
  expect(gap(SATURDAY, '', history, SATURDAY, 11)).toBe(10);
});

test('yesterday ends when days usually do', () => {
  const keys = '7A 8A 9A 10A 11A 12A 13A 14A 15A 16A 17A 18A 19A';
  expect(gap(TUESDAY, keys, OFFICE, WEDNESDAY, 8)).toBe(20);
  expect(gap(TUESDAY, `${keys} 20A`, OFFICE, WEDNESDAY, 8)).toBeUndefined();
});

test('the day turns at 05:00', () => {
  const dates = [0, 4, 5, 23].map((hour) => wakingDate({ today: WEDNESDAY, hour }));
  expect(dates).toEqual([TUESDAY, TUESDAY, WEDNESDAY, WEDNESDAY]);
});

test.each([
  [13, '13A', '13B'],
  [23, '', '22A'],
  [0, '', '18A'],
  [0, '7A', '18A'],
  [0, '9A 15A', '16A'],
  [0, '9A 18A 19A 22A', '20A'],
  [4, '18A 19A 20A 21A 22A', '22B'],
])('at %i o’clock with "%s", "+" leads to %s', (hour, keys, expected) => {
  expect(slotKey(slotToLog(day(keys), hour))).toBe(expected);
});
