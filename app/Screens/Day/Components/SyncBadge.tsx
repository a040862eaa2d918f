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
  if (status.problem === 'signInExpired') return 'log-in-outline';
  if (status.problem) return 'cloud-offline-outline';
  if (status.pending > 0) return 'cloud-upload-outline';
  if (status.conflicts > 0) return 'git-compare-outline';
  return badgeStateOf(status) === 'syncing' ? 'cloud-download-outline' : 'cloud-done-outline';
}

export function SyncBadge({ hasIcon }: { hasIcon: boolean }) {
  const styles = useStyles();
  const palette = useTheme();
  const navigation = useNavigation();
  const label = useSyncStatus((status) => SYNC.badge[badgeStateOf(status)](status.pending));
  const isSaving = useSyncStatus((status) => status.isSaving);
  const icon = useSyncStatus(iconOf);
  const needsUser = useSyncStatus(({ rejected, conflicts }) => rejected + conflicts > 0);
  const colour = needsUser ? palette.danger : palette.ink;

  return (
    <Touchable
      aria-label={SYNC.badgeName(label)}
      aria-busy={isSaving}
      onPress={() => navigation.navigate('SyncDetails')}
    >
      <View style={styles.badge}>
        {hasIcon && <Icon name={icon} size={16} colour={colour} />}
        <AppText variant="caption" colour={colour} {...HEADER_TEXT}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
