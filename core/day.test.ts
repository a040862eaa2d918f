import { BLANK_SLOT, nextFreeSlot, slotToOpen } from './day';
import { nearestRow, slotKey } from './slots';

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

test.each([
  [
    'past entries, drafts and fills',
    { '10A': typed('Call'), '11A': draft, '12A': fill },
    'A',
    '13A',
  ],
  ['into an hour with only B filled', { '10B': typed('Call') }, 'A', '10A'],
  ['from B to its own empty A', {}, 'B', '9A'],
  ['on in B', { '9A': typed('Bus'), '10B': typed('Call') }, 'B', '11B'],
])('logging goes %s', (_, slots, slot, next) => {
  expect(slotKey(nextFreeSlot(slots, { hour: 9, slot }))).toBe(next);
});

test('logging ends with the day', () => {
  expect(nextFreeSlot({ '22A': typed('Sleep') }, { hour: 21, slot: 'A' })).toBeUndefined();
});

test('outside the diary’s hours the nearest row stands in', () => {
  expect([0, 4, 5, 13, 22, 23].map(nearestRow)).toEqual([5, 5, 5, 13, 22, 22]);
});
