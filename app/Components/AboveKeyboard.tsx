import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardPadding } from './Keyboard';

/** Fills the screen down to the keyboard, or to the home bar when the keyboard is down. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardPadding behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, { paddingBottom: bottom }]}>{children}</View>
    </KeyboardPadding>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
