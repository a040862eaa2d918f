import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadedProps<T> {
  result: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there. */
export function Loaded<T>({ result, children }: LoadedProps<T>) {
  if (result.isSuccess) return children(result.data);
  return result.isError ? <ReadFailure onRetry={() => void result.refetch()} /> : <Spinner />;
}

export function ReadFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState icon="alert-circle-outline" title={COMMON.readFailed} hint={COMMON.readFailedHint}>
      <Button label={COMMON.retry} onPress={onRetry} />
    </EmptyState>
  );
}

export function Spinner() {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <ActivityIndicator aria-label={COMMON.loading} color={palette.muted} style={styles.spinner} />
  );
}

const useStyles = themedStyles(() => ({ spinner: { flexGrow: 1, padding: SPACE.xl } }));
