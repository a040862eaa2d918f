import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Spinner } from '@Components/Loaded';
import { Note } from '@Components/Note';
import { PlatformPage, SubscribeNote } from '@Components/PlatformPage';
import { COMMON } from '@Constants/Wording/common';
import { WHEEL } from '@Constants/Wording/wheel';
import { usePlatform, usePlatformRefresh } from '@Hooks/usePlatform';
import type { Fetched } from '@Services/platform/PlatformCache';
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

  const asOf = (part: Fetched<unknown>) =>
    isStale(part) &&
    !needsSignIn && (
      <Note icon="cloud-offline-outline" text={WHEEL.asOf(momentLabel(part.fetchedAt))} />
    );
  const scoresNote = asOf(segments);
  return (
    <PlatformPage title={WHEEL.title} caption={WHEEL.fetched(momentLabel(segments.fetchedAt))}>
      {scoresNote}
      <SubscribeNote />
      <Scores segments={segments.value} />
      {snapshot && !scoresNote && asOf(snapshot)}
      {snapshot && <SnapshotCard snapshot={snapshot.value} segments={segments.value} />}
    </PlatformPage>
  );
}
