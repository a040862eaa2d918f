import { createContext, use } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';
import { tilesHeight } from '@Components/SegmentPicker';
import { MAX_APP_WIDTH, SPACE, TARGET, TYPE } from '@Constants/Theme';

const MOST_TEXT_SCALE = 1.3;
/** The screen width that each of these needs for one line, at the usual text size. */
const WIDTH_FOR = { header: 260, tools: 300, toolIcons: 360, buttons: 360, largeHeading: 380 };

/**
 * The sheet's sizes. They follow from the screen alone, so the sheet opens at its final height and
 * keeps it. Only the field and the chips take the full text size: the rest must fit above the keyboard.
 */
export function sizesFor(window: ScaledSize) {
  const width = Math.min(window.width, MAX_APP_WIDTH);
  const mostScale = Math.max(1, Math.min(MOST_TEXT_SCALE, width / WIDTH_FOR.header));
  const scale = Math.max(1, Math.min(window.fontScale, mostScale));
  const fits = (part: keyof typeof WIDTH_FOR) => width >= WIDTH_FOR[part] * scale;
  const wrapsHeader = width < WIDTH_FOR.header;
  const toolRows = fits('tools') ? 1 : 2;

  return {
    /** For `maxFontSizeMultiplier`. */
    mostScale,
    oneLine: { numberOfLines: 1, maxFontSizeMultiplier: mostScale },
    heading: fits('largeHeading') ? ('heading' as const) : ('body' as const),
    wrapsHeader,
    toolRows,
    hasToolIcons: fits('toolIcons') || toolRows > 1,
    hasReturnIcon: fits('buttons'),
    heights: {
      header:
        (wrapsHeader ? TARGET : 0) +
        Math.max(TARGET, (TYPE.heading.lineHeight + TYPE.small.lineHeight) * scale),
      until: TARGET,
      label: TYPE.small.lineHeight * scale,
      note: TYPE.caption.lineHeight * scale,
      line: TYPE.heading.lineHeight * window.fontScale,
      chips:
        SPACE.xs * scale + Math.max(TARGET, TYPE.caption.lineHeight * window.fontScale + SPACE.m),
      tiles: tilesHeight(window.fontScale),
      tools: TARGET * toolRows,
      footer: fits('buttons') ? TARGET : 2 * TYPE.body.lineHeight * scale,
    },
  };
}

/** The sheet works them out once, so that its forty parts need not each watch the window. */
export const Sizes = createContext(sizesFor(Dimensions.get('window')));

export const useSizes = () => use(Sizes);
