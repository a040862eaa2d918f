import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { SYNC } from '@Constants/Wording/sync';
import { useSyncStatus } from '@Hooks/useAccount';
import { useTheme } from '@Hooks/useTheme';
import { badgeStateOf, type SyncStatus } from '@Services/sync/syncStatus';
import { HEADER_TEXT, useStyles } from '../styles';

function iconOf(status: SyncStatus): IconName {
  if (status.rejected > 0) return 'alert-circle-outline';
  if (status.problem) return 'cloud-offline-outline';
  if (status.pending > 0) return 'cloud-upload-outline';
  return badgeStateOf(status) === 'syncing' ? 'cloud-download-outline' : 'cloud-done-outline';
}

export function SyncBadge({ hasIcon }: { hasIcon: boolean }) {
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
      <View style={styles.badge}>
        {(hasIcon || icon === 'alert-circle-outline') && (
          <Icon name={icon} size={16} colour={colour} />
        )}
        <AppText variant="caption" colour={colour} {...HEADER_TEXT}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
