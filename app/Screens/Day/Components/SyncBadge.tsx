import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { SYNC } from '@Constants/Wording/sync';
import { useSyncStatus } from '@Hooks/useAccount';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { badgeStateOf, type SyncStatus } from '@Services/sync/syncStatus';

function iconOf(status: SyncStatus): IconName {
  if (status.rejected > 0) return 'alert-circle-outline';
  if (status.problem) return 'cloud-offline-outline';
  if (status.pending > 0) return 'cloud-upload-outline';
  return badgeStateOf(status) === 'syncing' ? 'cloud-download-outline' : 'cloud-done-outline';
}

export function SyncBadge() {
  const styles = useStyles();
  const palette = useTheme();
  const navigation = useNavigation();
  const label = useSyncStatus((status) => SYNC.badge[badgeStateOf(status)](status.pending));
  const icon = useSyncStatus(iconOf);
  const colour = useSyncStatus((status) => status.rejected > 0) ? palette.danger : palette.ink;

  return (
    <Touchable
      aria-label={SYNC.badgeName(label)}
      onPress={() => navigation.navigate('SyncDetails')}
    >
      <View style={styles.pill}>
        <Icon name={icon} size={16} colour={colour} />
        <AppText variant="caption" colour={colour} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.field,
  },
}));
