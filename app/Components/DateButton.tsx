import { useId } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import type { CalendarDate } from '@Core/calendar';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import type { DateMark } from '@Services/entries/overview';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel } from '@Utils/dateLabels';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface DateButtonProps extends TouchableProps {
  date: CalendarDate;
  isSelected: boolean;
  /** Under the number: a dot for entries, a ring for a draft. */
  mark?: DateMark;
}

/** A day of the month, below any children: filled when selected, ringed when it is today. */
export function DateButton({ date, isSelected, mark, style, children, ...rest }: DateButtonProps) {
  const styles = useStyles();
  const palette = useTheme();
  const markId = useId();
  const isToday = useClockStore(({ today }) => today === date);
  const hint = mark && DAY.dateHolds[mark];
  return (
    <Touchable
      accessibilityHint={hint}
      aria-describedby={hint && markId}
      style={[styles.button, style]}
      {...rest}
    >
      {children}
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText colour={isSelected ? palette.onAccent : palette.ink} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(-2))}
        </AppText>
      </View>
      {mark && (
        <View
          id={markId}
          role="img"
          aria-hidden
          aria-label={hint}
          style={[styles.mark, styles[mark]]}
        />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { flex: 1, alignItems: 'center', paddingBottom: 10 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1.5, borderColor: palette.accentText },
  selected: { borderWidth: 0, backgroundColor: palette.accent },
  mark: { position: 'absolute', borderRadius: RADIUS.pill },
  entries: { bottom: 4, width: 4, height: 4, backgroundColor: palette.muted },
  draft: { bottom: 1, width: 8, height: 8, borderWidth: 2, borderColor: palette.accentText },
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
