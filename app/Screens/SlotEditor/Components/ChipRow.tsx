import { useEffect, useRef, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useEditorStore } from '@Hooks/useEditor';
import { useStyles } from '../styles';

/** A line that scrolls sideways. Unless it `collapses`, it keeps its room while it is empty. */
export function ChipRow({ collapses, children }: PropsWithChildren<{ collapses: boolean }>) {
  const styles = useStyles();
  const { view } = useEditorStore();
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(false);

  // Whatever an event brings is at the start.
  useEffect(
    () =>
      view.subscribe(() => scrolled.current && row.current?.scrollTo({ x: 0, animated: false })),
    [view],
  );

  return (
    <ScrollView
      ref={row}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.x !== 0)}
      style={styles.chipRow}
      contentContainerStyle={[styles.chips, !collapses && styles.roomForChips]}
    >
      {children}
    </ScrollView>
  );
}
