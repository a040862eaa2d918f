import type { ReactNode } from 'react';
import type { QueryResult } from '@Hooks/useDiaryQuery';
import { ReadFailure } from './ReadFailure';
import { Spinner } from './Spinner';

interface LoadedProps<T> {
  result: QueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there. */
export function Loaded<T>({ result, children }: LoadedProps<T>) {
  if (result.status === 'ready') return children(result.data);
  return result.status === 'loading' ? <Spinner /> : <ReadFailure onRetry={result.retry} />;
}
