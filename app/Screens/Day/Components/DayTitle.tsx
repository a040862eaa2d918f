import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useDay, useShowNow } from '@Hooks/useDay';
import { useTheme } from '@Hooks/useTheme';
import { useClockStore } from '@Stores/clockStore';
import { relativeDayLabel } from '@Utils/dateLabels';
import { HEADER_TEXT, useStyles } from '../styles';
import { fitDate, titleRoom, type TitleRoom } from '../titleFit';
import { SyncBadge } from './SyncBadge';

function DateHeading({ room }: { room: TitleRoom }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const date = useDay((state) => state.date);
  const today = useClockStore((clock) => clock.today);
  const { label, ...size } = fitDate(date, today, room);

  return (
    <Touchable
      aria-label={`${label}. ${DAY.chooseDate}`}
      onPress={() => navigation.navigate('DatePicker')}
      style={room.hasOwnLine ? styles.wholeLine : styles.fills}
    >
      <AppText variant="small" ink="muted" {...HEADER_TEXT}>
        {relativeDayLabel(date, today)}
      </AppText>
      <View style={styles.titleLine}>
        <AppText allowFontScaling={false} style={[styles.shrinks, size]}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </View>
    </Touchable>
  );
}

function TodayButton() {
  const palette = useTheme();
  const showNow = useShowNow();
  const today = useClockStore((clock) => clock.today);
  const isOnToday = useDay(({ date }) => date === today);
  return (
    <IconButton
      icon={isOnToday ? 'locate-outline' : 'locate'}
      label={DAY.today}
      colour={isOnToday ? palette.muted : palette.accentText}
      onPress={showNow}
    />
  );
}

export function DayTitle() {
  const { width, fontScale } = useWindowDimensions();
  const room = titleRoom(width, fontScale);
  return (
    <View style={useStyles().titleRow}>
      <DateHeading room={room} />
      <TodayButton />
      <SyncBadge hasIcon={room.hasBadgeIcon} />
    </View>
  );
}
