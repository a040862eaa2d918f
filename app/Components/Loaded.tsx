import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { COMMON } from '@Constants/Wording/common';
import type { QueryResult } from '@Hooks/useDiaryQuery';

interface LoadedProps<T> {
  result: QueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there. */
export function Loaded<T>({ result, children }: LoadedProps<T>) {
  if (result.status === 'ready') return children(result.data);
  if (result.status === 'loading') return <Spinner />;
  return (
    <EmptyState icon="alert-circle-outline" title={COMMON.readFailed} hint={COMMON.readFailedHint}>
      <Button label={COMMON.retry} onPress={result.retry} />
    </EmptyState>
  );
}
