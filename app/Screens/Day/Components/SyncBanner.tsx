import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Note } from '@Components/Note';
import { SYNC } from '@Constants/Wording/sync';
import { useSyncStatus } from '@Hooks/useAccount';
import { useKeptTexts } from '@Hooks/useDiaryQuery';
import { useStyles } from '../styles';

/** Tells of an expired sign-in, a long download, or texts that outlived a deletion. */
export function SyncBanner() {
  const styles = useStyles();
  const note = useNote();
  return note && <View style={styles.banner}>{note}</View>;
}

function useNote() {
  const navigation = useNavigation();
  const expired = useSyncStatus((status) => status.problem === 'signInExpired');
  const download = useSyncStatus((status) => status.download);
  const hasKeptTexts = useKeptTexts().length > 0;
  const opensSheet = (label: string) => ({
    label,
    onPress: () => navigation.navigate('SyncDetails'),
  });

  if (expired) {
    return <Note icon="log-in-outline" text={SYNC.signInToSync} action={opensSheet(SYNC.signIn)} />;
  }
  if (download) {
    const percent = Math.floor((100 * download.done) / download.total);
    return <Note icon="cloud-download-outline" text={SYNC.downloading(percent)} />;
  }
  if (!hasKeptTexts) return null;
  return (
    <Note icon="create-outline" text={SYNC.kept.heading} action={opensSheet(SYNC.kept.show)} />
  );
}
