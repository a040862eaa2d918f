import { ScrollView } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Note } from '@Components/Note';
import { Sheet } from '@Components/Sheet';
import { SignInButtons } from '@Components/SignInButtons';
import { SYNC } from '@Constants/Wording/sync';
import { useKeptTexts } from '@Hooks/useDiaryQuery';
import { badgeStateOf } from '@Services/sync/syncStatus';
import { momentLabel } from '@Utils/dateLabels';
import { ConflictItem } from './Components/ConflictItem';
import { KeptTexts } from './Components/KeptTexts';
import { RejectedItem } from './Components/RejectedItem';
import { useSyncDetails } from './hooks/useSyncDetails';
import { useStyles } from './styles';

export function SyncDetails() {
  const styles = useStyles();
  const { status, email, rejected, conflicts, isSyncing, syncNow } = useSyncDetails();
  const { pending, problem, lastSyncedAt, nextTryAt } = status;
  const kept = useKeptTexts();
  const expired = problem === 'signInExpired';
  const heading = (text: string) => (
    <AppText variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {text}
    </AppText>
  );

  return (
    <Sheet title={SYNC.title}>
      <ScrollView contentContainerStyle={styles.content}>
        {pending > 0 && <AppText>{status.isSaving ? SYNC.saving : SYNC.waiting(pending)}</AppText>}
        {status.conflicts > 0 ? (
          <AppText>{SYNC.conflicts(status.conflicts)}</AppText>
        ) : (
          badgeStateOf(status) === 'synced' &&
          kept.length === 0 && <AppText>{SYNC.upToDate}</AppText>
        )}
        <Caption>
          {lastSyncedAt ? SYNC.lastSynced(momentLabel(lastSyncedAt)) : SYNC.neverSynced}
          {nextTryAt && problem && !expired ? `\n${SYNC.nextTry(momentLabel(nextTryAt))}` : ''}
        </Caption>
        {problem && (
          <Note
            icon={expired ? 'log-in-outline' : 'cloud-offline-outline'}
            text={expired ? SYNC.expired(email) : SYNC.problems[problem]}
          />
        )}
        {rejected.length > 0 && heading(SYNC.rejectedHeading)}
        {rejected.map((item) => (
          <RejectedItem key={item.id} item={item} />
        ))}
        {conflicts.length > 0 && heading(SYNC.conflictsHeading)}
        {conflicts.map((conflict) => (
          <ConflictItem key={conflict.id} conflict={conflict} />
        ))}
        {kept.length > 0 && heading(SYNC.kept.heading)}
        {kept.length > 0 && <KeptTexts texts={kept} />}
      </ScrollView>
      {expired ? (
        <SignInButtons />
      ) : (
        <Button label={SYNC.syncNow} busy={isSyncing} onPress={syncNow} />
      )}
    </Sheet>
  );
}
