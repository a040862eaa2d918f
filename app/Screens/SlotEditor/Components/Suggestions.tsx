import isEqual from 'fast-deep-equal';
import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { Dot } from '@Components/Dot';
import { Icon } from '@Components/Icon';
import { CHIPS } from '@Constants/Wording/editor';
import type { ShownDay } from '@Core/chips/candidates';
import { chipsFor } from '@Core/chips/chipsFor';
import type { Habits } from '@Core/chips/Habits';
import type { Suggestion } from '@Core/editor/types';
import type { Span } from '@Core/spans';
import { tidyText } from '@Core/text';
import { useDiary } from '@Hooks/useAccount';
import { useDay } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { phraseStoreOf } from '@Stores/phraseStore';
import { hourLabel } from '@Utils/dateLabels';
import { useSheet } from '../hooks/useSheet';
import { useStyles } from '../styles';

interface ChipPlace {
  visitId: number;
  span: Span;
  /** The colour that the user has picked, which a chip keeps. */
  picked?: string | null;
}

const SuggestionChip = memo(function SuggestionChip(props: ChipPlace & { chip: Suggestion }) {
  const { chip, visitId, span, picked = chip.segmentId } = props;
  const send = useEditor();
  const own = { text: chip.text, segmentId: picked };
  // A pair reads as the grid does, slot A first.
  const [first, second] =
    chip.beside && span.slot === 'B' ? [chip.beside, own] : [own, chip.beside];
  const secondColour = useSegment(second?.segmentId)?.colour;
  const until = chip.hours ? CHIPS.until(hourLabel(span.hour + chip.hours)) : '';
  const words = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' ');

  return (
    <Chip
      label={words(first.text, second ? CHIPS.and : until)}
      aria-label={CHIPS.name(words(first.text, second && CHIPS.and, second?.text, until))}
      accessibilityHint={chip.taskId ? CHIPS.linksTask : undefined}
      colour={useSegment(first.segmentId)?.colour}
      onPress={() => send({ type: 'useChip', visitId, chip })}
    >
      {secondColour && <Dot colour={secondColour} />}
      {second && (
        <AppText variant="caption" numberOfLines={1}>
          {words(second.text, until)}
        </AppText>
      )}
      {chip.taskId && <Icon name="link-outline" size={14} />}
      <Icon name="return-down-back" size={12} colour={useTheme().muted} />
    </Chip>
  );
}, isEqual);

interface ChipsProps extends ChipPlace {
  typed: string;
  phrases: { habits: Habits };
  day?: ShownDay;
}

const Chips = memo(function Chips({ typed, phrases, day, ...place }: ChipsProps) {
  const { span } = place;
  const chipsMatching = useMemo(
    () => day && chipsFor(phrases.habits, day, span),
    [phrases, day, span],
  );
  const chips = useMemo(() => chipsMatching?.(typed) ?? [], [chipsMatching, typed]);

  if (chips.length === 0 && typed === '' && phrases.habits.phrases.size === 0) {
    return (
      <AppText variant="small" ink="muted">
        {CHIPS.noneYet}
      </AppText>
    );
  }
  // Keyed by what they write, so that a press begun on one chip never ends on another.
  return chips.map((chip) => <SuggestionChip key={JSON.stringify(chip)} chip={chip} {...place} />);
});

/** Chips are ranked after the keystroke or the new slot has been painted, and take no tap till then. */
export const Suggestions = memo(function Suggestions() {
  const styles = useStyles();
  const phrases = useStore(phraseStoreOf(useDiary()).state);
  const date = useSheet(({ at }) => at.date);
  const day = useDay(({ days }) => days[date]);
  const wanted = useSheet(
    useShallow(({ id, edit }) => ({
      phrases,
      day,
      visitId: id,
      span: edit.span,
      typed: tidyText(edit.text),
      picked: edit.isPicked ? edit.segmentId : undefined,
    })),
  );
  const shown = useDeferredValue(wanted);
  return (
    <View style={[styles.suggestions, shown.span !== wanted.span && styles.untouchable]}>
      <Chips {...shown} />
    </View>
  );
});
