import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useSyncStatus } from '@Hooks/useAccount';
import { useDay, useShowNow } from '@Hooks/useDay';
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

export function DayTitle() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasSyncTrouble = useSyncStatus(({ problem, rejected }) => problem !== null || rejected > 0);
  const room = titleRoom(width, fontScale, hasSyncTrouble);
  return (
    <View style={styles.titleRow}>
      <DateHeading room={room} />
      <SyncBadge hasIcon={room.hasBadgeIcon} />
      <Touchable aria-label={DAY.today} onPress={useShowNow()} style={styles.textButton}>
        <AppText variant="caption" ink="accentText" {...HEADER_TEXT}>
          {DAY.today}
        </AppText>
      </Touchable>
      <IconButton
        icon="search"
        label={DAY.openSearch}
        onPress={() => navigation.navigate('DatePicker', { search: true })}
      />
    </View>
  );
}
