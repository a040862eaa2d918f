import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Spinner } from '@Components/Loaded';
import { Note } from '@Components/Note';
import { PlatformPage, SubscribeNote } from '@Components/PlatformPage';
import { COMMON } from '@Constants/Wording/common';
import { WHEEL } from '@Constants/Wording/wheel';
import { usePlatform, usePlatformRefresh } from '@Hooks/usePlatform';
import { momentLabel } from '@Utils/dateLabels';
import { Scores } from './Components/Scores';
import { SnapshotCard } from './Components/SnapshotCard';

export function Wheel() {
  const { segments, snapshot } = usePlatform((data) => data);
  const { isFetching, isStale, needsSignIn, refresh } = usePlatformRefresh();

  if (!segments) {
    return (
      <PlatformPage title={WHEEL.title}>
        {isFetching && <Spinner />}
        {!isFetching && !needsSignIn && (
          <EmptyState icon="cloud-offline-outline" title={WHEEL.connect} hint={WHEEL.connectHint}>
            <Button label={COMMON.retry} onPress={refresh} />
          </EmptyState>
        )}
      </PlatformPage>
    );
  }

  // When only one part could be fetched, the page is as old as the other.
  const oldest = snapshot && snapshot.fetchedAt < segments.fetchedAt ? snapshot : segments;
  return (
    <PlatformPage title={WHEEL.title} caption={WHEEL.fetched(momentLabel(segments.fetchedAt))}>
      {isStale && !needsSignIn && (
        <Note icon="cloud-offline-outline" text={WHEEL.asOf(momentLabel(oldest.fetchedAt))} />
      )}
      <SubscribeNote />
      <Scores segments={segments.value} />
      {snapshot && <SnapshotCard snapshot={snapshot.value} segments={segments.value} />}
    </PlatformPage>
  );
}
