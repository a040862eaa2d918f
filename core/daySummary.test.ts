import { BLANK_SLOT } from './day';
import { hoursBySegment } from './daySummary';

const SEGMENTS = [{ id: 'health' }, { id: 'fun' }];
const of = (segmentId) => ({ ...BLANK_SLOT, entry: { text: 'a', segmentId } });

test('a vanished segment counts with none', () => {
  const slots = { '9A': of('gone'), '10A': of(null), '11B': of('fun') };
  expect(hoursBySegment([slots], SEGMENTS)).toEqual([
    { segment: { id: 'fun' }, hours: 1 },
    { segment: undefined, hours: 2 },
  ]);
});

test('two entries share their hour, and days add up', () => {
  const days = [
    { '9A': of('health'), '9B': of('fun') },
    { '9A': of('fun'), '9B': of('fun') },
  ];
  expect(hoursBySegment(days, SEGMENTS).map(({ hours }) => hours)).toEqual([0.5, 1.5]);
});
