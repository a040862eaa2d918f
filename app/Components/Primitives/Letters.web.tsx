import type { TextProps } from 'react-native';
import { StyleSheet } from 'react-native-web';
import { stylePer } from '@Utils/cachedStyles';
import { styledElement } from './styledElement';

/** One `span` or heading. `Text` also tracks touches, layout and nesting, which ours never need. */
export function Letters(props: TextProps & { 'aria-level'?: number }) {
  const { numberOfLines, style, selectable, allowFontScaling, maxFontSizeMultiplier, ...rest } =
    props;
  const clamp = numberOfLines === 1 ? styles.oneLine : numberOfLines && linesStyle(numberOfLines);
  const tag = rest.role === 'heading' ? `h${rest['aria-level'] ?? 1}` : 'span';
  return styledElement(tag, { ...rest, dir: 'auto' }, [styles.text$raw, clamp, style]);
}

const styles = StyleSheet.create({
  text$raw: {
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
