import { openSync } from 'fontkit';
import { SPACE, TYPE } from '@Constants/Theme';
import { BLANK_SLOT } from '@Core/day';
import { columnsFor, MARK_SIZE, SLOT_PADDING, widthOfA } from './slotWidths';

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
  expect(shareOfA('Breakfast', '', columns)).toBeGreaterThan(0.7);
  expect((1 - shareOfA('Physiotherapy', '', columns)) * columns.slots).toBeCloseTo(44);
});

test('a word too long for any row leaves its neighbour whole', () => {
  const link = `https://example.com/${'a'.repeat(60)}`;
  expect(shareOfA(link, 'Podcast')).toBeCloseTo(1 - shareOfA('Podcast', link));
  expect(shareOfA('Podcast', link)).toBeCloseTo(0.26, 1);
  expect(shareOfA(link, link)).toBe(0.5);
});

test.each([320, 360, 390])('no word breaks beside a long entry, %i wide', (width) => {
  const font = openSync(
    'node_modules/@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf',
  );
  const columns = columnsFor(width, 1);
  const words = ['Gym', 'Podcast', 'Homework', 'MAMMOGRAM', 'Woodworking', 'Physiotherapy'];
  const broken = words.filter((text) => {
    const marked = { ...BLANK_SLOT, entry: { text }, otherTexts: ['Walk'] };
    const slots = { '9A': { ...BLANK_SLOT, entry: { text: NOTE } }, '9B': marked };
    const cell = columns.slots - widthOfA(slots, 9, columns);
    const room = cell - 2 * SLOT_PADDING - MARK_SIZE - SPACE.xs;
    return (font.layout(text).advanceWidth / font.unitsPerEm) * TYPE.caption.fontSize > room;
  });
  expect(broken).toEqual([]);
});
