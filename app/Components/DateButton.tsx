import { useId } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import type { CalendarDate } from '@Core/calendar';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel } from '@Utils/dateLabels';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface DateButtonProps extends TouchableProps {
  date: CalendarDate;
  isSelected: boolean;
  /** Shown as a dot under the number. */
  hasEntries?: boolean;
}

/** A day of the month, below any children: filled when selected, ringed when it is today. */
export function DateButton(props: DateButtonProps) {
  const { date, isSelected, hasEntries, style, children, ...rest } = props;
  const styles = useStyles();
  const palette = useTheme();
  const markId = useId();
  const isToday = useClockStore(({ today }) => today === date);
  const hint = hasEntries ? DAY.hasEntries : undefined;
  const ink = isSelected ? palette.onAccent : palette.ink;
  return (
    <Touchable
      accessibilityHint={hint}
      aria-describedby={hint && markId}
      style={[styles.button, style]}
      {...rest}
    >
      {children}
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText colour={ink} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(-2))}
        </AppText>
        {hasEntries && (
          <View
            id={markId}
            role="img"
            aria-hidden
            aria-label={hint}
            style={[styles.dot, { backgroundColor: ink }]}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { flex: 1, alignItems: 'center' },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.accentText },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  // Inside the circle, so that in a calendar it cannot be taken for the next row's.
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: RADIUS.pill },
}));

/** One of a week's seven days in a row. */
export function WeekdayButton(props: DateButtonProps) {
  return (
    <DateButton aria-label={dateLabel(props.date, 'EEEE d MMMM')} {...props}>
      <AppText variant="small" ink="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {dateLabel(props.date, 'EEE')}
      </AppText>
    </DateButton>
  );
}
