import { layOutWheel, wedgePath } from './wheelGeometry';

const corners = (path) =>
  [...path.matchAll(/(-?\d+\.\d\d) (-?\d+\.\d\d)/g)].map(([, x, y]) => [+x + 0, +y + 0]);

test('wedges run clockwise from the top, out to their radius', () => {
  expect(corners(wedgePath(70, 0, 2))).toEqual([
    [0, -70],
    [70, 0],
    [0, 70],
  ]);
  expect(corners(wedgePath(70, 1, 2))).toEqual([
    [0, 70],
    [-70, 0],
    [0, -70],
  ]);
});

test('a single segment is a whole disc, with no spoke', () => {
  const path = wedgePath(50, 0, 1);
  expect(corners(path)).toEqual([
    [0, -50],
    [0, 50],
    [0, -50],
  ]);
  expect(path).not.toContain('L');
});

test('a name whose inner line would touch its neighbour gives way to its number', () => {
  const { labels } = layOutWheel(['Spirituality and contribution', ...Array(9).fill('Fun')], 280);
  expect(labels.slice(0, 2).map(({ text }) => text)).toEqual(['1', 'Fun']);
});
