import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Note } from '@Components/Note';
import { SYNC } from '@Constants/Wording/sync';
import { useSyncStatus } from '@Hooks/useAccount';
import { useStyles } from '../styles';

/** Says why Day may be incomplete: the sign-in has expired, or a long download is under way. */
export function SyncBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const expired = useSyncStatus((status) => status.problem === 'signInExpired');
  const download = useSyncStatus((status) => status.download);

  if (expired) {
    const action = { label: SYNC.signIn, onPress: () => navigation.navigate('SyncDetails') };
    return (
      <View style={styles.banner}>
        <Note icon="log-in-outline" text={SYNC.signInToSync} action={action} />
      </View>
    );
  }
  if (!download) return null;
  const percent = Math.floor((100 * download.done) / download.total);
  return (
    <View style={styles.banner}>
      <Note icon="cloud-download-outline" text={SYNC.downloading(percent)} />
    </View>
  );
}
