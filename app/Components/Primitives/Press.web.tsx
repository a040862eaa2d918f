import { StyleSheet } from 'react-native-web';
import type { PressProps } from './Press';
import { styledElement } from './styledElement';

/**
 * The browser's own button, which `index.html` dims while it is pressed. `Pressable` does that by
 * rendering again on every hover, focus and press, and costs more to mount.
 */
export function Press(props: PressProps) {
  const { onPress, disabled, style, accessibilityHint, accessibilityState, ...rest } = props;
  const own = {
    type: 'button',
    disabled,
    'aria-disabled': disabled || undefined,
    onClick: onPress,
  };
  return styledElement('button', { ...rest, ...own }, [
    styles.button$raw,
    disabled && styles.disabled,
    style,
  ]);
}

const styles = StyleSheet.create({
  button$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    padding: 0,
    border: '0 solid',
    backgroundColor: 'transparent',
    // Dimming would otherwise give it a layer of its own, and lay the screen out again.
    isolation: 'isolate',
    cursor: 'pointer',
    touchAction: 'manipulation',
  },
  // A disabled button would swallow the press that `KEEPS_FOCUS` must see.
  disabled: { pointerEvents: 'none' },
});
