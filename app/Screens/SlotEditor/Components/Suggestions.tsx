import isEqual from 'fast-deep-equal';
import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { Dot } from '@Components/Dot';
import { Icon } from '@Components/Icon';
import { shieldTap } from '@Components/TapShield';
import { CHIPS } from '@Constants/Wording/chips';
import { chipsFor, type Suggestion } from '@Core/chips/chipsFor';
import type { Offer } from '@Core/editor/types';
import type { Span } from '@Core/spans';
import { useDiary } from '@Hooks/useAccount';
import { useDay } from '@Hooks/useDay';
import { useSegments } from '@Hooks/usePlatform';
import { phraseStoreOf } from '@Stores/phraseStore';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

/** In points at the usual text size. A run or a pair may take the whole row of a small phone. */
const WIDEST = { phrase: 190, habit: 288 };

interface SuggestionsProps {
  span: Span;
  typed: string;
  onTake: (offer: Offer) => void;
}

type SuggestionChipProps = Omit<SuggestionsProps, 'typed'> & { chip: Suggestion };

const SuggestionChip = memo(function SuggestionChip({ chip, span, onTake }: SuggestionChipProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const segments = useSegments();
  const colourOf = ({ segmentId }: Offer) => segments.find(({ id }) => id === segmentId)?.colour;
  const take = () => {
    shieldTap();
    onTake(chip);
  };
  if (chip.isDitto) {
    const label = CHIPS.sameAs(hourLabel(span.hour - 1));
    return <Chip label={label} icon="copy-outline" accessibilityHint={chip.text} onPress={take} />;
  }

  // A pair reads as the grid does, slot A first.
  const [first, second] =
    chip.beside && span.slot === 'B' ? [chip.beside, chip] : [chip, chip.beside];
  const secondColour = second && colourOf(second);
  const until = chip.hours ? CHIPS.until(hourLabel(span.hour + chip.hours)) : undefined;
  const name = [first.text, second && `${CHIPS.and} ${second.text}`, until]
    .filter(Boolean)
    .join(' ');
  return (
    <Chip
      label={first.text}
      aria-label={CHIPS.name(name)}
      accessibilityHint={chip.taskId ? CHIPS.linksTask : undefined}
      colour={colourOf(first)}
      style={{ maxWidth: fontScale * (second || until ? WIDEST.habit : WIDEST.phrase) }}
      onPress={take}
    >
      {chip.taskId && <Icon name="link-outline" size={14} />}
      {second && (
        <>
          <AppText variant="caption" style={styles.chipEnd}>
            {CHIPS.and}
          </AppText>
          {secondColour && <Dot colour={secondColour} />}
          <AppText variant="caption" numberOfLines={1} style={styles.chipWords}>
            {second.text}
          </AppText>
        </>
      )}
      {until && (
        <AppText variant="caption" style={styles.chipEnd}>
          {until}
        </AppText>
      )}
    </Chip>
  );
}, isEqual);

export function Suggestions({ span, typed, onTake }: SuggestionsProps) {
  const phrases = useStore(phraseStoreOf(useDiary()).state);
  const day = useDay(({ days }) => days[span.date]);
  const chipsMatching = useMemo(
    () => day && chipsFor(phrases.habits, day, span),
    [phrases, day, span],
  );
  const chips = chipsMatching?.(typed) ?? [];

  if (chips.length === 0 && phrases.habits.phrases.size === 0) {
    return (
      <AppText variant="caption" ink="muted">
        {CHIPS.noneYet}
      </AppText>
    );
  }
  // Keyed by place, so that a keystroke relabels the chips and mounts none.
  return chips.map((chip, place) => (
    <SuggestionChip key={place} chip={chip} span={span} onTake={onTake} />
  ));
}
