import { StyleSheet, unstable_createElement as element } from 'react-native-web';
import type { PressProps } from './Press';

/**
 * The browser's own button, which `index.html` dims while it is pressed. `Pressable` does that by
 * rendering again on every hover, focus and press, and costs more to mount.
 */
export function Press(props: PressProps) {
  const { onPress, disabled, style, accessibilityHint, accessibilityState, ...rest } = props;
  return element('button', {
    ...rest,
    'aria-disabled': disabled,
    onClick: onPress,
    style: [styles.button, disabled && styles.disabled, style],
  });
}

const styles = StyleSheet.create({
  button: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
    // Dimming would otherwise give it a layer of its own, and lay the screen out again.
    isolation: 'isolate',
    cursor: 'pointer',
    touchAction: 'manipulation',
  },
  // A disabled button would swallow the press that `KEEPS_FOCUS` must see.
  disabled: { pointerEvents: 'none' },
});
