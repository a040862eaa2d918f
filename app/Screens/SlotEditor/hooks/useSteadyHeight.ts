import { createContext, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useEditorView } from '@Hooks/useEditor';

/** The room for the field and its options together, once it has been measured. */
export const BodyHeight = createContext<number | undefined>(undefined);

/**
 * The sheet stands on the keyboard, so a change of height would move the strip and Undo from under
 * the finger. It fits what it opens on and what is typed, and keeps its height on going elsewhere.
 */
export function useSteadyHeight() {
  const [height, setHeight] = useState<number>();
  const isHeld = useEditorView(
    ({ editor: { visit }, notice, problem }) =>
      visit !== null &&
      !problem &&
      (notice !== null || (visit.id !== visit.firstId && !visit.isTyped)),
  );
  return {
    height,
    style: isHeld ? { height } : undefined,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setHeight(layout.height || undefined),
  };
}
