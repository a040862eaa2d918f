import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children'>;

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
      {...rest}
    />
  );
}

const useStyles = themedStyles(() => ({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
