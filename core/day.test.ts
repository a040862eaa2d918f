import {
  BLANK_SLOT,
  countBySegment,
  entryBefore,
  hoursToCatchUp,
  nextEmptyHour,
  slotToOpen,
} from './day';
import { nearestRow } from './slots';

const typed = (text, more = {}) => ({
  ...BLANK_SLOT,
  entry: { text, fromRoutineId: null, ...more },
});
const fill = typed('Breakfast', { fromRoutineId: 'routine' });
const draft = { ...BLANK_SLOT, draft: { values: { text: 'Half' }, replaces: [] } };

test('an hour opens its first free slot, and a draft is not free', () => {
  expect(slotToOpen({}, 9).slot).toBe('A');
  expect(slotToOpen({ '9A': draft }, 9).slot).toBe('B');
  expect(slotToOpen({ '9A': typed('Gym'), '9B': typed('Podcast') }, 9).slot).toBe('A');
});

test('the next empty hour has nothing in either slot', () => {
  expect(nextEmptyHour({ '10B': typed('Call'), '11A': draft, '12A': fill }, 9)).toBe(13);
  expect(nextEmptyHour({ '22A': typed('Sleep') }, 21)).toBeUndefined();
});

test('a ditto repeats the same slot of the hour before, or else the other', () => {
  const slots = { '9A': typed('Gym'), '9B': typed('Podcast'), '10B': typed('Call') };
  expect(entryBefore(slots, { hour: 10, slot: 'B' }).text).toBe('Podcast');
  expect(entryBefore(slots, { hour: 11, slot: 'A' }).text).toBe('Call');
  expect(entryBefore(slots, { hour: 5, slot: 'A' })).toBeNull();
});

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

test('outside the diary’s hours the nearest row stands in', () => {
  expect([0, 4, 5, 13, 22, 23].map(nearestRow)).toEqual([5, 5, 5, 13, 22, 22]);
});
