import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Note } from '@Components/Note';
import { PlatformPage } from '@Components/PlatformPage';
import { Spinner } from '@Components/Spinner';
import { SubscribeNote } from '@Components/SubscribeNote';
import { COMMON } from '@Constants/Wording/common';
import { WHEEL } from '@Constants/Wording/wheel';
import { useIsPlatformDataStale } from '@Hooks/useIsPlatformDataStale';
import { refreshPlatformData } from '@Stores/accountStore';
import { usePlatformStore } from '@Stores/platformStore';
import { momentLabel } from '@Utils/dateLabels';
import { Scores } from './Components/Scores';
import { SnapshotCard } from './Components/SnapshotCard';

export function Wheel() {
  const { segments, snapshot, refreshing } = usePlatformStore();
  const stale = useIsPlatformDataStale();

  if (!segments) {
    return (
      <PlatformPage title={WHEEL.title}>
        {refreshing ? (
          <Spinner />
        ) : (
          <EmptyState icon="cloud-offline-outline" title={WHEEL.connect} hint={WHEEL.connectHint}>
            <Button label={COMMON.retry} onPress={() => void refreshPlatformData()} />
          </EmptyState>
        )}
      </PlatformPage>
    );
  }

  const fetched = momentLabel(segments.fetchedAt);
  // When only one part could be fetched, the page is as old as the other.
  const oldest = snapshot && snapshot.fetchedAt < segments.fetchedAt ? snapshot : segments;
  return (
    <PlatformPage title={WHEEL.title} caption={WHEEL.fetched(fetched)}>
      {stale && (
        <Note icon="cloud-offline-outline" text={WHEEL.asOf(momentLabel(oldest.fetchedAt))} />
      )}
      <SubscribeNote />
      <Scores segments={segments.value} />
      {snapshot && <SnapshotCard snapshot={snapshot.value} segments={segments.value} />}
    </PlatformPage>
  );
}
