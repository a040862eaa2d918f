import { BLANK_SLOT } from './day';
import { countBySegment, hoursToCatchUp } from './daySummary';

const typed = (text, more = {}) => ({
  ...BLANK_SLOT,
  entry: { text, fromRoutineId: null, ...more },
});
const fill = typed('Breakfast', { fromRoutineId: 'routine' });
const draft = { ...BLANK_SLOT, draft: { values: { text: 'Half' }, replaces: [] } };

test.each([
  ['after the last logged hour', { '6A': typed('Run'), '9B': typed('Call') }, 13, [10, 11, 12]],
  ['around a routine', { '9A': typed('Gym'), '11A': fill }, 13, [10, 12]],
  ['despite plans', { '10A': typed('Gym'), '13A': typed('Plan') }, 13, [11, 12]],
  ['from the first routine', { '7A': fill }, 10, [8, 9]],
  ['from the first row', {}, 7, [5, 6]],
  ['up to the last row', { '20A': typed('Film') }, 23, [21, 22]],
  ['nothing before the day starts', {}, 3, []],
])('catching up counts %s', (_, slots, now, hours) => {
  expect(hoursToCatchUp(slots, now)).toEqual(hours);
});

test('a vanished segment counts with none', () => {
  const slots = {
    '9A': typed('a', { segmentId: 'gone' }),
    '10A': typed('b', { segmentId: null }),
    '11A': typed('c', { segmentId: 'fun' }),
    '12A': draft,
  };
  expect(countBySegment(slots, [{ id: 'health' }, { id: 'fun' }])).toEqual([
    { segment: { id: 'fun' }, count: 1 },
    { segment: undefined, count: 2 },
  ]);
});
