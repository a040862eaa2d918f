import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { dateLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

const nameOf = (month: string, pattern: string) => dateLabel(`2000-${month}-01`, pattern);

export function MonthChoices({
  month,
  onPick,
}: {
  month: string;
  onPick: (month: string) => void;
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={DAY.month} style={styles.months}>
      {MONTHS.map((one) => (
        <Touchable
          key={one}
          role="radio"
          aria-label={nameOf(one, 'MMMM')}
          aria-checked={one === month}
          onPress={() => onPick(one)}
          style={styles.month}
        >
          <AppText
            variant="caption"
            ink={one === month ? 'accentText' : 'muted'}
            maxFontSizeMultiplier={1.4}
            style={one === month && styles.chosenMonth}
          >
            {nameOf(one, 'MMM')}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
