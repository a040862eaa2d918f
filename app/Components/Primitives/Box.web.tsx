import { StyleSheet } from 'react-native-web';
import type { BoxProps } from './Box';
import { styledElement } from './styledElement';

/** One `div`. `View` also tracks touches and layout, and makes the browser paint it as a layer. */
export function Box({ style, children }: BoxProps) {
  return styledElement('div', { children }, [styles.box$raw, style]);
}

// `$raw` makes one class of a whole style, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    border: '0 solid',
  },
});
