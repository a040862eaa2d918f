import type { TextProps } from 'react-native';
import { StyleSheet, unstable_createElement as element } from 'react-native-web';
import { stylePer } from '@Utils/cachedStyles';

/** One `span`. `Text` also tracks touches, layout and nesting, which ours never need. */
export function Letters(props: TextProps) {
  const { numberOfLines, style, selectable, allowFontScaling, maxFontSizeMultiplier, ...rest } =
    props;
  const clamp = numberOfLines === 1 ? styles.oneLine : numberOfLines && linesStyle(numberOfLines);
  return element('span', { ...rest, dir: 'auto', style: [styles.text, clamp, style] });
}

const styles = StyleSheet.create({
  text: {
    margin: 0,
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
});

const linesStyle = stylePer((lines: number) => ({
  display: '-webkit-box',
  maxWidth: '100%',
  overflow: 'clip',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: lines,
}));
