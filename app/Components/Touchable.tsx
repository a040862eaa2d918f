import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children'>;

/** A browser's Space bar presses a radio or a checkbox, which `Pressable` does only for buttons. */
function spacePresses({ onPress, disabled }: TouchableProps) {
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Anything that can be tapped: a button by default, big enough for a thumb, dim while pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && spacePresses(rest))}
      {...rest}
    />
  );
}

const useStyles = themedStyles(() => ({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
