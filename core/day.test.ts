import { BLANK_SLOT, entryBefore, nextEmptyHour, slotToOpen } from './day';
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

test('outside the diary’s hours the nearest row stands in', () => {
  expect([0, 4, 5, 13, 22, 23].map(nearestRow)).toEqual([5, 5, 5, 13, 22, 22]);
});
