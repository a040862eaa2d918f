import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { SPACE } from '@Constants/Theme';

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A caption over a group of chips, and the group's error under it. */
export function Labelled({ label, error, children }: LabelledProps) {
  return (
    <View style={styles.field}>
      <AppText variant="caption" ink="muted">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="caption" ink="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
