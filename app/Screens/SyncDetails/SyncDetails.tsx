import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Note } from '@Components/Note';
import { Sheet } from '@Components/Sheet';
import { SignInButtons } from '@Components/SignInButtons';
import { SPACE } from '@Constants/Theme';
import { SYNC } from '@Constants/Wording/sync';
import { useAccount, useSyncStatus } from '@Hooks/useAccount';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { listRejected } from '@Services/sync/outbox';
import { badgeStateOf } from '@Services/sync/syncStatus';
import { momentLabel } from '@Utils/dateLabels';
import { RejectedItem } from './Components/RejectedItem';

export function SyncDetails() {
  const { sync, profile } = useAccount();
  const status = useSyncStatus((whole) => whole);
  const { pending, problem, lastSyncedAt, nextTryAt } = status;
  const rejected = useDiaryQuery(['rejected'], ['Rejections'], listRejected).data ?? [];
  const [asked, setAsked] = useState(false);
  const expired = problem === 'signInExpired';

  function syncNow() {
    setAsked(true);
    void sync.syncNow().then(() => setAsked(false));
  }

  return (
    <Sheet title={SYNC.title}>
      <ScrollView contentContainerStyle={styles.content}>
        {pending > 0 && <AppText>{SYNC.waiting(pending)}</AppText>}
        {badgeStateOf(status) === 'synced' && <AppText>{SYNC.upToDate}</AppText>}
        <AppText variant="caption" ink="muted">
          {lastSyncedAt ? SYNC.lastSynced(momentLabel(lastSyncedAt)) : SYNC.neverSynced}
          {nextTryAt && problem && !expired ? `\n${SYNC.nextTry(momentLabel(nextTryAt))}` : ''}
        </AppText>
        {problem && (
          <Note
            icon="cloud-offline-outline"
            text={expired ? SYNC.expired(profile.email) : SYNC.problems[problem]}
          />
        )}
        {rejected.length > 0 && (
          <AppText variant="heading" role="heading" aria-level={2} style={styles.heading}>
            {SYNC.rejectedHeading}
          </AppText>
        )}
        {rejected.map((item) => (
          <RejectedItem key={item.id} item={item} />
        ))}
      </ScrollView>
      {expired ? <SignInButtons /> : <Button label={SYNC.syncNow} busy={asked} onPress={syncNow} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.s, paddingBottom: SPACE.s },
  heading: { marginTop: SPACE.s },
});
