import { clashesOf, routinesByPrecedence, routinesByTime } from './routines';

const routine = (id, day, fields = {}) => ({
  id,
  createdAt: `2027-01-0${day}T08:00:00.000Z`,
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  slot: 'A',
  active: true,
  deleted: false,
  ...fields,
});
const ids = (routines) => routines.map(({ id }) => id);

test('the earlier routine ranks first, then the lower id', () => {
  const routines = [routine('a', 3), routine('c', 1), routine('b', 1)];
  expect(ids(routinesByPrecedence(routines))).toEqual(['b', 'c', 'a']);
  expect(ids(routines)).toEqual(['a', 'c', 'b']);
});

test('paused and deleted routines fill nothing', () => {
  const routines = [routine('a', 1, { active: false }), routine('b', 1, { deleted: true })];
  expect(routinesByPrecedence(routines)).toEqual([]);
});

test('the list runs through the day, and keeps paused routines', () => {
  const routines = [
    routine('late', 1, { hour: 21 }),
    routine('second', 1, { slot: 'B', active: false }),
    routine('gone', 1, { deleted: true }),
    routine('first', 2),
  ];
  expect(ids(routinesByTime(routines))).toEqual(['first', 'second', 'late']);
});

test('a clash names the shared days and the winner, from either side', () => {
  const breakfast = routine('z', 1);
  const run = routine('a', 2, { weekdays: [5, 6] });
  const both = [breakfast, run];
  expect(clashesOf(run, both)).toEqual([{ other: breakfast, weekdays: [5], otherWins: true }]);
  expect(clashesOf(breakfast, both)).toEqual([{ other: run, weekdays: [5], otherWins: false }]);
});

test.each([{ hour: 8 }, { slot: 'B' }, { weekdays: [6, 7] }, { active: false }])(
  'no clash either way with %j',
  (difference) => {
    const both = [routine('a', 1), routine('b', 2, difference)];
    expect(both.flatMap((one) => clashesOf(one, both))).toEqual([]);
  },
);
