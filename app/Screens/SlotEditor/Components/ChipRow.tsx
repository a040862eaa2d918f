import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from '../styles';

interface ChipRowProps {
  /** When this changes, the row returns to its first chip. */
  subject?: string;
  children: ReactNode;
}

export function ChipRow({ subject, children }: ChipRowProps) {
  const styles = useStyles();
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) row.current?.scrollTo({ x: 0, animated: false });
  }, [subject]);

  return (
    <ScrollView
      ref={row}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.x !== 0)}
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}
