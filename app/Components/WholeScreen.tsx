import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@Constants/Theme';

/** A screen outside the navigator. It stays clear of the system bars, and scrolls if it must. */
export function WholeScreen({ children }: PropsWithChildren) {
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { paddingTop: top + SPACE.l, paddingBottom: bottom + SPACE.xl };
  return <ScrollView contentContainerStyle={[styles.content, clearance]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.l, paddingHorizontal: SPACE.l },
});
