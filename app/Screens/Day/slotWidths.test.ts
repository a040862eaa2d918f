import { BLANK_SLOT } from '@Core/day';
import { columnsFor, widthOfA } from './slotWidths';

const NOTE = 'A long report '.repeat(10);

function shareOfA(a, b, columns = columnsFor(390, 1)) {
  const holding = (text) => ({ ...BLANK_SLOT, entry: text ? { text } : null });
  return widthOfA({ '9A': holding(a), '9B': holding(b) }, 9, columns) / columns.slots;
}

test.each([
  ['Gym', '', 0.5],
  ['Client report, first full draft', '', 0.5],
  [NOTE, '', 0.8],
  ['', NOTE, 0.2],
  [NOTE, 'Team call', 0.7],
  [NOTE, NOTE, 0.5],
  ['朝の会議で来期の計画について長く話し合った', '', 0.8],
])('%j beside %j takes %f of the row', (a, b, share) => {
  expect(shareOfA(a, b)).toBeCloseTo(share, 1);
});

test('large text widens a slot for one long word, and leaves a target beside it', () => {
  const columns = columnsFor(320, 2);
  const share = shareOfA('Breakfast', '', columns);
  expect(share).toBeGreaterThan(0.75);
  expect((1 - share) * columns.slots).toBeGreaterThanOrEqual(44);
});
