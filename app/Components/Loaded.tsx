import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ReadFailure } from './ReadFailure';
import { Spinner } from './Spinner';

interface LoadedProps<T> {
  result: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there. */
export function Loaded<T>({ result, children }: LoadedProps<T>) {
  if (result.isSuccess) return children(result.data);
  return result.isError ? <ReadFailure onRetry={() => void result.refetch()} /> : <Spinner />;
}
