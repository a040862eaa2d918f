import { useCallback, useEffect } from 'react';
import { STARTER_SEGMENTS } from '@Core/platformData';
import { useAccount } from '@Hooks/useAccount';
import { useEditorStore } from '@Hooks/useEditor';
import { phraseStoreOf } from '@Stores/phraseStore';

export type Recall = (text: string) => string | null;

/** The segment that a phrase was last saved with, if that segment still exists. */
export function useRecall(): Recall {
  const { diary, platform } = useAccount();
  const phrases = phraseStoreOf(diary);
  const { view, send } = useEditorStore();
  const recall = useCallback<Recall>(
    (text) => {
      const segmentId = phrases.recall(text);
      const segments = platform.data.getState().segments?.value ?? STARTER_SEGMENTS;
      return segments.some(({ id }) => id === segmentId) ? segmentId : null;
    },
    [phrases, platform],
  );

  // A phrase can come from the database after it has been typed.
  useEffect(
    () =>
      phrases.state.subscribe(() => {
        const edit = view.getState().editor.visit?.edit;
        const recalled = edit?.isTyped && edit.segmentId === null && recall(edit.text);
        if (recalled) void send({ type: 'type', text: edit.text, recalled });
      }),
    [phrases, recall, send, view],
  );
  return recall;
}
