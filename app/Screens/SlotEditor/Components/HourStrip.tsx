import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import type { CalendarDate } from '@Core/calendar';
import { slotAt } from '@Core/day';
import { HOURS, SLOTS, type SlotAddress } from '@Core/slots';
import { useDay } from '@Hooks/useDay';
import { useEditorStore } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/useSegment';
import { useTheme } from '@Hooks/useTheme';
import { fillStyle } from '@Utils/cachedStyles';
import { hourLabel } from '@Utils/dateLabels';
import { useStripScroll } from '../hooks/useStripScroll';
import { useVisit } from '../hooks/useVisit';
import { PINNED_LINE, useStyles } from '../styles';

const SlotMark = memo(function SlotMark(address: SlotAddress) {
  const styles = useStyles();
  const palette = useTheme();
  const { entry, draft } = useDay(({ days }) => slotAt(days[address.date]?.slots, address));
  const colour =
    useSegment(entry?.segmentId ?? null)?.colour ?? (entry ? palette.neutral : palette.rule);
  return <View style={[styles.slotMark, fillStyle(colour), draft && styles.draftMark]} />;
});

const Hour = memo(function Hour({ date, hour }: { date: CalendarDate; hour: number }) {
  const styles = useStyles();
  const { view, send } = useEditorStore();
  const { isInSpan, isFirst, isLast, isEnd, isTooEarly } = useVisit(
    useShallow(({ at, span, choosingEnd }) => ({
      isInSpan: hour >= span.hour && hour < span.hour + span.hours,
      isFirst: hour === span.hour,
      isLast: hour === span.hour + span.hours - 1,
      isEnd: choosingEnd,
      isTooEarly: choosingEnd && hour < at.hour,
    })),
  );

  const press = () => {
    const slot = view.getState().editor.visit?.at.slot ?? 'A';
    send(isEnd ? { type: 'endSpan', lastHour: hour } : { type: 'goTo', position: { hour, slot } });
  };
  return (
    <Touchable
      aria-label={isEnd ? EDITOR.untilHour(hourLabel(hour + 1)) : EDITOR.goTo(hourLabel(hour))}
      accessibilityState={{ selected: isInSpan }}
      disabled={isTooEarly && !isInSpan}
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
        {SLOTS.map((slot) => (
          <SlotMark key={slot} date={date} hour={hour} slot={slot} />
        ))}
      </View>
    </Touchable>
  );
});

/** The day's hours, each with its two slots. A tap goes to one, or ends the span there. */
export function HourStrip() {
  const styles = useStyles();
  const date = useVisit(({ at }) => at.date);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.hours}
      {...useStripScroll()}
    >
      {HOURS.map((hour) => (
        <Hour key={hour} date={date} hour={hour} />
      ))}
    </ScrollView>
  );
}
