import { useCallback, useEffect } from 'react';
import { useDiary } from '@Hooks/useAccount';
import { useEditorStore } from '@Hooks/useEditor';
import { useSegments } from '@Hooks/usePlatform';
import { phraseStoreOf } from '@Stores/phraseStore';

export type Recall = (text: string) => string | null;

/** The segment that a phrase was last saved with, if that segment still exists. */
export function useRecall(): Recall {
  const phrases = phraseStoreOf(useDiary());
  const { view, send } = useEditorStore();
  const segments = useSegments();
  const recall = useCallback<Recall>(
    (text) => {
      const segmentId = phrases.recall(text);
      return segments.some(({ id }) => id === segmentId) ? segmentId : null;
    },
    [phrases, segments],
  );

  // A phrase can come from the database after it has been typed.
  useEffect(
    () =>
      phrases.state.subscribe(() => {
        const { visit } = view.getState().editor;
        const recalled = visit?.touched && recall(visit.values.text);
        if (recalled) void send({ type: 'recall', recalled });
      }),
    [phrases, recall, send, view],
  );
  return recall;
}
