import { byPrecedence, clashesOf, routineBlocks } from './routines';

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
  expect(ids(routines.sort(byPrecedence))).toEqual(['b', 'c', 'a']);
});

test('the list runs through the day, and keeps paused routines', () => {
  const routines = [
    routine('late', 1, { hour: 21 }),
    routine('second', 1, { slot: 'B', active: false }),
    routine('first', 2),
  ];
  expect(routineBlocks(routines).map(ids)).toEqual([['first'], ['second'], ['late']]);
});

test('adjacent routines that are alike make one block, whatever else shares their hours', () => {
  const routines = [
    routine('c', 1, { hour: 9, weekdays: [5, 4, 3, 2, 1] }),
    routine('other', 1, { hour: 8, weekdays: [6] }),
    routine('b', 3, { hour: 8 }),
    routine('a', 2),
  ];
  expect(routineBlocks(routines).map(ids)).toEqual([['a', 'b', 'c'], ['other']]);
});

test.each([
  { hour: 9 },
  { text: 'Run' },
  { slot: 'B' },
  { segmentId: 'fun' },
  { weekdays: [1] },
  { active: false },
])('%j ends a block', (difference) => {
  const routines = [routine('a', 1), routine('b', 1, { hour: 8, ...difference })];
  expect(routineBlocks(routines)).toHaveLength(2);
});

test('a clash names the shared days and the winner, from either side', () => {
  const breakfast = routine('Breakfast', 1, { text: 'Breakfast' });
  const swim = routine('Swim', 2, { text: 'Swim', weekdays: [5, 6] });
  const when = { hour: 7, hours: 1, weekdays: [5] };
  expect([swim, breakfast].map((one) => clashesOf([one], [breakfast, swim]))).toEqual([
    [{ ...when, otherText: 'Breakfast', otherWins: true }],
    [{ ...when, otherText: 'Swim', otherWins: false }],
  ]);
});

test('a block’s clashes say which hours go to which routine, and claim none that a third wins', () => {
  const block = (text, day, hours, fields) =>
    hours.map((hour) => routine(text + hour, day, { text, hour, ...fields }));
  const others = [
    ...block('Newer', 3, [9, 10]),
    ...block('Older', 1, [10, 11], { weekdays: [1, 2, 3] }),
  ];
  expect(clashesOf(block('Work', 2, [9, 10, 11]), others)).toEqual([
    { hour: 9, hours: 1, weekdays: [1, 2, 3, 4, 5], otherText: 'Newer', otherWins: false },
    { hour: 10, hours: 2, weekdays: [1, 2, 3], otherText: 'Older', otherWins: true },
    { hour: 10, hours: 1, weekdays: [4, 5], otherText: 'Newer', otherWins: false },
  ]);
});

test.each([{ hour: 8 }, { slot: 'B' }, { weekdays: [6, 7] }, { active: false }])(
  'no clash either way with %j',
  (difference) => {
    const both = [routine('a', 1), routine('b', 2, difference)];
    expect(both.flatMap((one) => clashesOf([one], both))).toEqual([]);
  },
);
