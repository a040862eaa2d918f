import { EdgeScroll } from './EdgeScroll';

/** How far the grid scrolls in a second, with the finger at `pointAt(frame)`. */
function scrolled(startY, push, pointAt) {
  const edge = new EdgeScroll(startY);
  const steps = Array.from({ length: 60 }, (_, frame) =>
    edge.step(pointAt(frame), push, frame * 16),
  );
  return steps.reduce((sum, step) => sum + step, 0);
}

test('a finger that comes to an edge and stays scrolls that way', () => {
  expect(scrolled(400, 1, () => ({ x: 100, y: 780 }))).toBeGreaterThan(300);
  expect(scrolled(400, -1, () => ({ x: 100, y: 160 }))).toBeLessThan(-300);
});

test.each([
  ['began at the edge', 775, 1, (frame) => ({ x: 100, y: 775 + (frame % 6) })],
  ['came down into the top row', 130, -1, () => ({ x: 100, y: 170 })],
  ['travels along the edge', 400, 1, (frame) => ({ x: 100 + 3 * frame, y: 780 })],
])('one that %s scrolls nothing', (_, startY, push, pointAt) => {
  expect(scrolled(startY, push, pointAt)).toBe(0);
});
