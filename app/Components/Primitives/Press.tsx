import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

type Described = Extract<keyof ViewProps, `aria-${string}`>;

export interface PressProps extends Pick<
  ViewProps,
  Described | 'role' | 'accessibilityHint' | 'accessibilityState' | 'children'
> {
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A view that answers a tap, and dims while it is pressed. */
export function Press({ style, ...rest }: PressProps) {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
