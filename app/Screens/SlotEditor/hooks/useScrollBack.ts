import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useEditorStore } from '@Hooks/useEditor';
import type { EditorView } from '@Stores/editorStore';

/** Props that return a scroll view to its start whenever the selected part of the editor changes. */
export function useScrollBack(select: (view: EditorView) => unknown) {
  const { view } = useEditorStore();
  const ref = useRef<ScrollView>(null);
  const isScrolled = useRef(false);

  useEffect(
    () =>
      view.subscribe((now, before) => {
        if (isScrolled.current && select(now) !== select(before))
          ref.current?.scrollTo({ x: 0, y: 0, animated: false });
      }),
    [select, view],
  );

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    isScrolled.current = contentOffset.x !== 0 || contentOffset.y !== 0;
  };
  return { ref, onScroll, scrollEventThrottle: 16, keyboardShouldPersistTaps: 'always' as const };
}
