import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Props that return a scroll view to its start whenever `shown` changes. */
export function useScrollBack(shown: unknown) {
  const ref = useRef<ScrollView>(null);
  const isScrolled = useRef(false);

  useEffect(() => {
    if (isScrolled.current) ref.current?.scrollTo({ x: 0, y: 0, animated: false });
  }, [shown]);

  const props: ScrollViewProps = {
    keyboardShouldPersistTaps: 'always',
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset } }) {
      isScrolled.current = contentOffset.x !== 0 || contentOffset.y !== 0;
    },
  };
  return { ref, ...props };
}
