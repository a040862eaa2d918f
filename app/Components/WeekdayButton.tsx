import { dateLabel } from '@Utils/dateLabels';
import { AppText } from './AppText';
import { DateButton, type DateButtonProps } from './DateButton';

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
