import { useCallback } from 'react';
import { phraseOf } from '@Core/text';
import { useDiary } from '@Hooks/useDiary';
import { useSegments } from '@Hooks/useSegments';
import { phraseStoreOf } from '@Stores/phraseStore';

export type Recall = (text: string) => string | null;

/** The segment that a phrase was last saved with, if that segment still exists. */
export function useRecall(): Recall {
  const phrases = phraseStoreOf(useDiary());
  const segments = useSegments();
  return useCallback(
    (text) => {
      const phrase = phraseOf(text);
      const last = phrases.uses.find((use) => phraseOf(use.text) === phrase);
      return segments.find(({ id }) => id === last?.segmentId)?.id ?? null;
    },
    [phrases, segments],
  );
}
