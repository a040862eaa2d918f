import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useEditorStore } from '@Hooks/useEditor';
import type { EditorView } from '@Stores/editorStore';

/** Props that return a scroll view to its start whenever an event puts something new there. */
export function useScrollBack(isDue: (now: EditorView, before: EditorView) => boolean) {
  const { view } = useEditorStore();
  const ref = useRef<ScrollView>(null);
  const isScrolled = useRef(false);

  useEffect(
    () =>
      view.subscribe((now, before) => {
        if (isScrolled.current && isDue(now, before))
          ref.current?.scrollTo({ x: 0, y: 0, animated: false });
      }),
    [isDue, view],
  );

  const props: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset } }) {
      isScrolled.current = contentOffset.x !== 0 || contentOffset.y !== 0;
    },
  };
  return { ref, ...props };
}
