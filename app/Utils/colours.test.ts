import fc from 'fast-check';
import { PALETTES } from '@Constants/Theme';
import { inkOn } from './colours';

// The standard's own formula, apart from the library that the app uses.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((part) => {
    const value = parseInt(part, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test('text reaches a contrast of 4.5 on any colour', () => {
  const colour = fc
    .noBias(fc.nat(0xffffff))
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colour, (fill) => {
      expect(contrast(fill, inkOn(fill))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 20_000 },
  );
});

test.each(Object.keys(PALETTES))('on %s, an entry with no segment shows on any row', (tone) => {
  const { uncoloured, page, accentWash } = PALETTES[tone];
  for (const ground of [page, accentWash])
    expect(contrast(uncoloured, ground)).toBeGreaterThan(1.2);
});

test.each(Object.keys(PALETTES))('on %s, every ink reaches 4.5 on each of its grounds', (tone) => {
  const palette = PALETTES[tone];
  const weak = [
    ['page field accentWash', 'ink muted accentText danger'],
    ['uncoloured', 'ink'],
    ['accent', 'onAccent'],
    ['bar', 'onBar onBarMuted onBarAccent'],
  ].flatMap(([grounds, inks]) =>
    grounds.split(' ').flatMap((ground) =>
      inks
        .split(' ')
        .filter((ink) => contrast(palette[ink], palette[ground]) < 4.5)
        .map((ink) => `${ink} on ${ground}`),
    ),
  );
  expect(weak).toEqual([]);
});
