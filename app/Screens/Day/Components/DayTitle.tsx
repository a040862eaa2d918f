import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useDay } from '@Hooks/useDay';
import { useClockStore } from '@Stores/clockStore';
import { dayLabel, relativeDayLabel } from '@Utils/dateLabels';
import { HEADER_TEXT, useStyles } from '../styles';
import { SyncBadge } from './SyncBadge';

const NARROW_SCREEN = 375;

function DateButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const date = useDay((state) => state.date);
  const today = useClockStore((clock) => clock.today);
  const { width, fontScale } = useWindowDimensions();
  const label = dayLabel(date, today, width / fontScale < NARROW_SCREEN);

  return (
    <Touchable
      aria-label={`${label}. ${DAY.chooseDate}`}
      onPress={() => navigation.navigate('DatePicker')}
      style={styles.title}
    >
      <AppText variant="caption" ink="muted" {...HEADER_TEXT}>
        {relativeDayLabel(date, today)}
      </AppText>
      <View style={styles.titleLine}>
        <AppText variant="title" style={styles.shrinks} {...HEADER_TEXT}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </View>
    </Touchable>
  );
}

export function DayTitle() {
  return (
    <View style={useStyles().titleRow}>
      <DateButton />
      <SyncBadge />
    </View>
  );
}
