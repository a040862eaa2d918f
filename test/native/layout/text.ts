import { FONT_FAMILY } from '@Constants/Theme';

const { openFont } = globalThis.layoutTools;

const FONTS = {
  [FONT_FAMILY]: openFont('@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf'),
  ionicons: openFont(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  ),
};

/** A line may break after spaces, a hyphen or a dash. */
const WORDS = /\n|[^\n \-–]+[-–]* *|[-– ]+/g;

const shapedWords = new Map();

/** A word's outlines, and its width at size 1. One that the font lacks, such as an emoji, is a square. */
export function shape(text, family) {
  const key = `${family} ${text}`;
  if (!shapedWords.has(key)) {
    const font = FONTS[family];
    if (!font) throw new Error(`"${text}" is not in a bundled font`);
    const { glyphs, positions } = font.layout(text);
    const advances = glyphs.map(({ id }, at) =>
      id ? positions[at].xAdvance / font.unitsPerEm : 1,
    );
    const width = advances.reduce((sum, advance) => sum + advance, 0);
    shapedWords.set(key, {
      outlines: glyphs.map(({ path }) => path.toSVG()),
      advances,
      width,
      unitsPerEm: font.unitsPerEm,
    });
  }
  return shapedWords.get(key);
}

const widthOf = (text, { family, size }) => shape(text, family).width * size;

/** How a text or a field is set, at the phone's text size. */
export function typeOf(style, { allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontFamily: family, fontSize = 14, lineHeight, color } = style;
  const { ascent, descent, unitsPerEm } = FONTS[family] ?? FONTS[FONT_FAMILY];
  const size = fontSize * scale;
  const height = lineHeight ? lineHeight * scale : (size * (ascent - descent)) / unitsPerEm;
  const baseline = (height + (size * (ascent + descent)) / unitsPerEm) / 2;
  return { family, size, height, baseline, colour: color };
}

/** Breaks `[{ text, type }]` into lines. A word that is wider than a line is split, as phones do. */
export function breakLines(spans, room) {
  const lines = [];
  let x = 0;
  function newLine(type) {
    lines.push({ words: [], width: 0, height: type.height, splitsWord: false });
    x = 0;
  }
  function place(text, type) {
    const inked = widthOf(text.trimEnd(), type);
    if (x > 0 && x + inked > room) newLine(type);
    const line = lines.at(-1);
    line.words.push({ text, type, x });
    if (inked > 0) line.width = x + inked;
    line.height = Math.max(line.height, type.height);
    x += widthOf(text, type);
  }

  newLine(spans[0].type);
  for (const { text, type } of spans) {
    for (const word of text.match(WORDS) ?? []) {
      if (word === '\n') newLine(type);
      else if (widthOf(word.trimEnd(), type) <= room) place(word, type);
      else {
        if (x > 0) newLine(type);
        lines.at(-1).splitsWord = true;
        for (const letter of word) place(letter, type);
      }
    }
  }
  return lines;
}

export const heightOf = (lines) => lines.reduce((sum, { height }) => sum + height, 0);
