import { createContext, memo, use, useDeferredValue, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { slotAt, type DaySlots, type SlotState } from '@Core/day';
import { HOURS, SLOTS } from '@Core/slots';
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

/** Only the marks read the day's slots, so that a change of day repaints no button. */
const Slots = createContext<DaySlots | undefined>(undefined);

const SlotMarks = memo(function SlotMarks({ hour }: { hour: number }) {
  const slots = use(Slots);
  return SLOTS.map((slot) => <SlotMark key={slot} slot={slotAt(slots, { hour, slot })} />);
});

interface HourProps {
  hour: number;
  isInSpan: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** A tap ends the span here. */
  isEnd: boolean;
  disabled: boolean;
}

const Hour = memo(function Hour(props: HourProps) {
  const { hour, isInSpan, isFirst, isLast, isEnd, disabled } = props;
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
        <SlotMarks hour={hour} />
      </View>
    </Touchable>
  );
});

function Hours() {
  const span = useVisit((visit) => visit.span);
  const choosingEnd = useVisit((visit) => visit.choosingEnd);
  const last = span.hour + span.hours - 1;
  return HOURS.map((hour) => (
    <Hour
      key={hour}
      hour={hour}
      isInSpan={hour >= span.hour && hour <= last}
      isFirst={hour === span.hour}
      isLast={hour === last}
      isEnd={choosingEnd}
      disabled={choosingEnd && hour < span.hour}
    />
  ));
}

/** While the sheet waits unseen, the strip follows the date on show, which it will most likely get. */
function WithSlots({ children }: PropsWithChildren) {
  const date = useEditorView(({ editor }) => editor.visit?.at.date);
  const slots = useDeferredValue(useDay((state) => state.days[date ?? state.date]?.slots));
  return <Slots value={slots}>{children}</Slots>;
}

const ALL_HOURS = (
  <WithSlots>
    <Hours />
  </WithSlots>
);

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
