import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@Hooks/useTheme';
import { KeyboardPadding } from './Keyboard';

/** Fills the screen down to the keyboard, or to the home bar when the keyboard is down. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardPadding behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, { paddingBottom: bottom }]}>{children}</View>
    </KeyboardPadding>
  );
}

const useStyles = themedStyles(() => ({ fill: { flex: 1 } }));
