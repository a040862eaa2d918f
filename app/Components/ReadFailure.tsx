import { COMMON } from '@Constants/Wording/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ReadFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState icon="alert-circle-outline" title={COMMON.readFailed} hint={COMMON.readFailedHint}>
      <Button label={COMMON.retry} onPress={onRetry} />
    </EmptyState>
  );
}
