import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { useStyles } from '../styles';

interface LabelledProps {
  label: string;
  /** Controls at the far end of the label's line. */
  actions?: ReactNode;
  error?: string;
  children: ReactNode;
}

/** A caption over a group of chips, and the group's error under it. */
export function Labelled({ label, actions, error, children }: LabelledProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Caption style={styles.label}>{label}</Caption>
        {actions}
      </View>
      {children}
      {error !== undefined && (
        <AppText variant="caption" ink="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}
