import { useMemo } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@Components/AppText';
import { CHIPS } from '@Constants/Wording/chips';
import { chipsFor } from '@Core/chips/chipsFor';
import { tidyText } from '@Core/text';
import { useDiary } from '@Hooks/useAccount';
import { useDay } from '@Hooks/useDay';
import { phraseStoreOf } from '@Stores/phraseStore';
import { useVisit } from '../hooks/useVisit';
import { EndingChip, SuggestionChip } from './SuggestionChips';

export function Suggestions() {
  const span = useVisit((visit) => visit.span);
  // An entry's own text is not a search.
  const typed = useVisit(({ values: { text }, saved }) =>
    text === saved?.text ? '' : tidyText(text),
  );
  const phrases = useStore(phraseStoreOf(useDiary()).state);
  const day = useDay(({ days }) => days[span.date]);
  const chipsMatching = useMemo(
    () => day && chipsFor(phrases.habits, day, span),
    [phrases, day, span],
  );
  const { chips: [first, ...others] = [], endings = [] } = chipsMatching?.(typed) ?? {};

  if (!first && typed === '' && phrases.habits.phrases.size === 0) {
    return (
      <AppText variant="caption" ink="muted">
        {CHIPS.noneYet}
      </AppText>
    );
  }
  // Keyed by place, so that a keystroke relabels the chips and mounts few.
  return (
    <>
      {first && <SuggestionChip chip={first} at={span} hasEndings={endings.length > 0} />}
      {endings.map((ending, place) => (
        <EndingChip
          key={place}
          ending={ending}
          of={first}
          at={span}
          after={endings[place - 1]}
          isLast={place === endings.length - 1}
        />
      ))}
      {others.map((chip, place) => (
        <SuggestionChip key={place} chip={chip} at={span} />
      ))}
    </>
  );
}
