import { acceptsReflection, completionPct, cycleStanding, isOverdue, pulseStage } from './cycles';

const open = (weekStart = '2027-01-04') => ({ weekStart, status: 'open' });
const closed = (weekStart = '2027-01-04') => ({ weekStart, status: 'closed' });

test.each([
  ['2027-01-03', 'early'],
  ['2027-01-05', 'early'],
  ['2027-01-06', 'due'],
  ['2027-01-07', 'late'],
  ['2027-01-10', 'late'],
  ['2027-01-11', 'missed'],
  ['2027-01-13', 'missed'],
])('on %s a first pulse is %s, and a submitted one editable until closed', (today, stage) => {
  expect(pulseStage(open(), false, today)).toBe(stage);
  expect(pulseStage(open(), true, today)).toBe('editable');
  expect(pulseStage(closed(), true, today)).toBe('closed');
});

test.each([
  ['2027-01-03', 15, false, false],
  ['2027-01-09', 23, false, false],
  ['2027-01-10', 11, false, false],
  ['2027-01-10', 12, true, false],
  ['2027-01-11', 0, true, true],
  ['2027-03-02', 9, true, true],
])('on %s at hour %i, may reflect: %s, may skip: %s', (today, hour, reflect, skip) => {
  expect(acceptsReflection(open(), { today, hour })).toBe(reflect);
  expect(isOverdue(open(), today)).toBe(skip);
  expect(acceptsReflection(closed(), { today, hour })).toBe(false);
  expect(isOverdue(closed(), today)).toBe(false);
});

test.each([
  [0, 0, 0],
  [3, 4, 75],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [23, 40, 58],
])('%i of %i tasks is %i%%', (done, length, expected) => {
  expect(completionPct(Array.from({ length }, (_, i) => ({ done: i < done })))).toBe(expected);
});

test.each([
  ['no cycle', [], '2027-01-07', '2027-01-04', '2027-01-04'],
  ['no cycle on a Sunday', [], '2027-01-10', '2027-01-04', '2027-01-04'],
  ['an open cycle', [open()], '2027-01-10', '2027-01-04', undefined],
  ['closed on its Sunday', [closed()], '2027-01-10', '2027-01-04', '2027-01-11'],
  ['closed, with the clock put back', [closed()], '2027-01-09', '2027-01-04', undefined],
  ["tomorrow's started", [closed(), open('2027-01-11')], '2027-01-10', '2027-01-11', undefined],
  ['an earlier one open', [open()], '2027-01-20', '2027-01-04', undefined],
  ['an earlier one closed', [closed()], '2027-01-20', '2027-01-18', '2027-01-18'],
  ['two open', [open('2027-01-11'), open()], '2027-01-12', '2027-01-04', undefined],
  ['a later one open', [open('2027-02-01')], '2027-01-05', '2027-01-04', '2027-01-04'],
])('standing with %s', (_, cycles, today, currentWeek, startableWeek) => {
  expect(cycleStanding(cycles, today)).toEqual({ currentWeek, startableWeek });
});
