import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import type { QueryResult } from '@Hooks/useDiaryQuery';
import { useTheme } from '@Hooks/useTheme';

interface LoadedProps<T> {
  result: QueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's loading and error states, and its data once there. */
export function Loaded<T>({ result, children }: LoadedProps<T>) {
  const palette = useTheme();
  if (result.status === 'ready') return children(result.data);
  if (result.status === 'loading') {
    return (
      <ActivityIndicator aria-label={COMMON.loading} color={palette.muted} style={styles.spinner} />
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" title={COMMON.readFailed} hint={COMMON.readFailedHint}>
      <Button label={COMMON.retry} onPress={result.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
