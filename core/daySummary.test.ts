import { BLANK_SLOT } from './day';
import { hoursBySegment } from './daySummary';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];
const SEGMENTS = [{ id: 'health' }, { id: 'fun' }];
const of = (segmentId) => ({ ...BLANK_SLOT, entry: { text: 'a', segmentId } });

const totalsAt = (today, hour, days) =>
  hoursBySegment(days, SEGMENTS, { today, hour }).map(({ segment, logged, planned }) => [
    segment?.id,
    logged,
    planned,
  ]);

test('a vanished segment counts with none, and the largest comes first', () => {
  const days = { [MONDAY]: { '9A': of('gone'), '10A': of(null), '11B': of('fun') } };
  expect(totalsAt(TUESDAY, 0, days)).toEqual([
    [undefined, 2, 0],
    ['fun', 1, 0],
  ]);
});

test('two entries share their hour, and days add up', () => {
  const days = {
    [MONDAY]: { '9A': of('health'), '9B': of('fun') },
    [TUESDAY]: { '9A': of('fun'), '9B': of('fun') },
  };
  expect(totalsAt(WEDNESDAY, 0, days)).toEqual([
    ['fun', 1.5, 0],
    ['health', 0.5, 0],
  ]);
});

test.each([
  [MONDAY, 8, 0, 6],
  [MONDAY, 9, 1, 5],
  [TUESDAY, 0, 2, 4],
  [TUESDAY, 10, 4, 2],
  [WEDNESDAY, 23, 6, 0],
])('on %s at %i o’clock, %i hours are logged and %i planned', (today, hour, logged, planned) => {
  const slots = { '9A': of('fun'), '10A': of('fun') };
  const days = { [MONDAY]: slots, [TUESDAY]: slots, [WEDNESDAY]: slots };
  expect(totalsAt(today, hour, days)).toEqual([['fun', logged, planned]]);
});

test('what happened ranks above what is only planned', () => {
  const days = { [MONDAY]: { '7A': of('fun'), '9A': of('health'), '10A': of('health') } };
  expect(totalsAt(MONDAY, 7, days).map(([id]) => id)).toEqual(['fun', 'health']);
});
