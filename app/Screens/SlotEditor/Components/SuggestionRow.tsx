import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { shieldTap } from '@Components/TapShield';
import { EDITOR } from '@Constants/Wording/editor';
import { entryBefore, slotAt } from '@Core/day';
import { otherSlot } from '@Core/slots';
import { narrowPhrases } from '@Core/suggestions';
import { foldText } from '@Core/text';
import { useDay } from '@Hooks/useDay';
import { useSegment } from '@Hooks/useSegment';
import { hourLabel } from '@Utils/dateLabels';
import { useEditorValue, useOpenedSlot, type EditorPart } from '../hooks/useEditorValues';
import { useStyles } from '../styles';
import { ChipRow } from './ChipRow';

const MOST_SUGGESTIONS = 5;

interface SuggestionChipProps extends EditorPart {
  text: string;
  segmentId: string | null;
  /** Set on the ditto chip: the hour that it repeats. */
  sameAs?: number;
}

const SuggestionChip = memo(function SuggestionChip(props: SuggestionChipProps) {
  const { session, text, segmentId, sameAs } = props;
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
      onPress={(event) => {
        shieldTap(event);
        session.takeSuggestion({ text, segmentId });
      }}
    />
  );
});

export function SuggestionRow({ session }: EditorPart) {
  const { address, shown } = useOpenedSlot(session);
  const { date, hour, slot } = address;
  const ranked = useStore(session.form.state, (state) => state.ranked);
  const text = useEditorValue(session, 'text');
  const before = useDay(({ days }) => entryBefore(days[date]?.slots ?? {}, address));
  const beside = useDay(({ days }) => slotAt(days[date]?.slots, { hour, slot: otherSlot(slot) }));

  // An entry's own text is not a search, and what this hour already holds is no suggestion.
  const typed = text === shown.entry?.text ? '' : text.trim();
  const candidates = useMemo(() => {
    const held = [shown.entry, beside.entry].map((entry) => entry && foldText(entry.text));
    return ranked.filter(({ phrase }) => !held.includes(phrase));
  }, [ranked, shown.entry, beside.entry]);

  // Keyed by place, so that a keystroke relabels the chips and mounts none.
  const chips = narrowPhrases(candidates, typed, MOST_SUGGESTIONS).map((one, place) => (
    <SuggestionChip key={place} session={session} text={one.text} segmentId={one.segmentId} />
  ));
  if (before) {
    const { text: repeated, segmentId } = before;
    chips.splice(
      typed === '' ? 0 : chips.length,
      0,
      <SuggestionChip
        key="ditto"
        session={session}
        text={repeated}
        segmentId={segmentId}
        sameAs={hour - 1}
      />,
    );
  }

  return (
    <ChipRow subject={`${hour}${slot}${typed}`}>
      {chips}
      {ranked.length === 0 && !before && (
        <AppText variant="caption" ink="muted">
          {EDITOR.noSuggestionsYet}
        </AppText>
      )}
    </ChipRow>
  );
}
