import { memo, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { slotAt, type SlotState } from '@Core/day';
import { HOURS } from '@Core/slots';
import { useDay } from '@Hooks/useDay';
import { useEditorStore, useEditorView } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { fillStyle } from '@Utils/cachedStyles';
import { hourLabel } from '@Utils/dateLabels';
import { useStripScroll } from '../hooks/useStripScroll';
import { useVisit } from '../hooks/useVisit';
import { PINNED_LINE, useStyles } from '../styles';

const SlotMark = memo(function SlotMark({ slot: { entry, draft } }: { slot: SlotState }) {
  const styles = useStyles();
  const palette = useTheme();
  const colour = useSegment(entry?.segmentId)?.colour ?? (entry ? palette.neutral : palette.rule);
  return <View style={[styles.slotMark, fillStyle(colour), draft && styles.draftMark]} />;
});

interface HourProps {
  hour: number;
  slotA: SlotState;
  slotB: SlotState;
  isInSpan: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** A tap ends the span here. */
  isEnd: boolean;
  disabled: boolean;
}

const Hour = memo(function Hour(props: HourProps) {
  const { hour, slotA, slotB, isInSpan, isFirst, isLast, isEnd, disabled } = props;
  const styles = useStyles();
  const { view, send } = useEditorStore();

  const press = () => {
    const slot = view.getState().editor.visit?.at.slot ?? 'A';
    void send(
      isEnd ? { type: 'endSpan', lastHour: hour } : { type: 'goTo', position: { hour, slot } },
    );
  };
  return (
    <Touchable
      aria-label={isEnd ? EDITOR.untilHour(hourLabel(hour + 1)) : EDITOR.goTo(hourLabel(hour))}
      accessibilityState={{ selected: isInSpan }}
      disabled={disabled}
      style={[
        styles.hour,
        isInSpan && styles.hourInSpan,
        isFirst && styles.firstHour,
        isLast && styles.lastHour,
      ]}
      onPress={press}
    >
      <AppText variant="caption" ink={isInSpan ? 'accentText' : 'muted'} {...PINNED_LINE}>
        {hourLabel(hour).slice(0, 2)}
      </AppText>
      <View style={styles.slotMarks}>
        <SlotMark slot={slotA} />
        <SlotMark slot={slotB} />
      </View>
    </Touchable>
  );
});

function Hours() {
  const span = useVisit((visit) => visit.span);
  const choosingEnd = useVisit((visit) => visit.choosingEnd);
  // While the sheet waits unseen, the strip follows the date on show, which it will most likely get.
  const date = useEditorView(({ editor }) => editor.visit?.at.date);
  const slots = useDeferredValue(useDay((state) => state.days[date ?? state.date]?.slots));
  const last = span.hour + span.hours - 1;
  return HOURS.map((hour) => (
    <Hour
      key={hour}
      hour={hour}
      slotA={slotAt(slots, { hour, slot: 'A' })}
      slotB={slotAt(slots, { hour, slot: 'B' })}
      isInSpan={hour >= span.hour && hour <= last}
      isFirst={hour === span.hour}
      isLast={hour === last}
      isEnd={choosingEnd}
      disabled={choosingEnd && hour < span.hour}
    />
  ));
}

const ALL_HOURS = <Hours />;

/** The day's hours, each with its two slots. A tap goes to one, or ends the span there. */
export function HourStrip() {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.hours}
      {...useStripScroll()}
    >
      {ALL_HOURS}
    </ScrollView>
  );
}
