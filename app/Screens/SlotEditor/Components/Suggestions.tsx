import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { shieldTap } from '@Components/TapShield';
import { EDITOR } from '@Constants/Wording/editor';
import { entryBefore, slotAt } from '@Core/day';
import type { Offer } from '@Core/editor/types';
import { otherSlot } from '@Core/slots';
import type { Span } from '@Core/spans';
import { narrowPhrases, rankPhrases } from '@Core/suggestions';
import { foldText } from '@Core/text';
import { useDay } from '@Hooks/useDay';
import { useDiary } from '@Hooks/useDiary';
import { useSegment } from '@Hooks/useSegment';
import { phraseStoreOf } from '@Stores/phraseStore';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

const MOST_SUGGESTIONS = 5;

interface SuggestionsProps {
  span: Span;
  typed: string;
  onTake: (offer: Offer) => void;
}

interface SuggestionChipProps extends Pick<SuggestionsProps, 'onTake'> {
  text: string;
  segmentId: string | null;
  /** Set on the ditto chip: the hour that it repeats. */
  sameAs?: number;
}

const SuggestionChip = memo(function SuggestionChip(props: SuggestionChipProps) {
  const { onTake, text, segmentId, sameAs } = props;
  const styles = useStyles();
  const colour = useSegment(segmentId)?.colour;
  const ditto = sameAs === undefined ? undefined : EDITOR.sameAs(hourLabel(sameAs));
  return (
    <Chip
      label={ditto ?? text}
      aria-label={ditto ?? EDITOR.suggestion(text)}
      icon={ditto ? 'copy-outline' : undefined}
      colour={colour}
      style={styles.chip}
      onPress={() => {
        shieldTap();
        onTake({ text, segmentId });
      }}
    />
  );
});

export function Suggestions({ span: address, typed, onTake }: SuggestionsProps) {
  const { date, hour, slot } = address;
  const uses = useStore(phraseStoreOf(useDiary()).state, (state) => state.uses);
  const ranked = useMemo(() => rankPhrases(uses, address), [uses, address]);
  const shown = useDay(({ days }) => slotAt(days[date]?.slots, address));
  const before = useDay(({ days }) => entryBefore(days[date]?.slots ?? {}, address));
  const beside = useDay(({ days }) => slotAt(days[date]?.slots, { hour, slot: otherSlot(slot) }));

  // What this hour already holds is no suggestion.
  const candidates = useMemo(() => {
    const held = [shown.entry, beside.entry].map((entry) => entry && foldText(entry.text));
    return ranked.filter(({ phrase }) => !held.includes(phrase));
  }, [ranked, shown.entry, beside.entry]);

  // Keyed by place, so that a keystroke relabels the chips and mounts none.
  const chips = narrowPhrases(candidates, typed, MOST_SUGGESTIONS).map((one, place) => (
    <SuggestionChip key={place} onTake={onTake} text={one.text} segmentId={one.segmentId} />
  ));
  if (before) {
    const { text: repeated, segmentId } = before;
    chips.splice(
      typed === '' ? 0 : chips.length,
      0,
      <SuggestionChip
        key="ditto"
        onTake={onTake}
        text={repeated}
        segmentId={segmentId}
        sameAs={hour - 1}
      />,
    );
  }

  return (
    <>
      {chips}
      {ranked.length === 0 && !before && (
        <AppText variant="caption" ink="muted">
          {EDITOR.noSuggestionsYet}
        </AppText>
      )}
    </>
  );
}
