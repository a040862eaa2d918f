import { BLANK_SLOT, slotToOpen } from './day';
import { nearestRow } from './slots';

const filled = { ...BLANK_SLOT, entry: { text: 'Gym' } };

test('an hour opens its first free slot', () => {
  expect(slotToOpen({}, 9).slot).toBe('A');
  expect(slotToOpen({ '9A': filled }, 9).slot).toBe('B');
  expect(slotToOpen({ '9A': filled, '9B': filled }, 9).slot).toBe('A');
});

test('outside the diary’s hours the nearest row stands in', () => {
  expect([0, 4, 5, 13, 22, 23].map(nearestRow)).toEqual([5, 5, 5, 13, 22, 22]);
});
