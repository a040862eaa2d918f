import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} colour={palette.accentText} />
      <AppText variant="title" style={styles.centred}>
        {title}
      </AppText>
      <AppText ink="muted" style={styles.centred}>
        {hint}
      </AppText>
      {children ? <View style={styles.next}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.xl,
  },
  next: { width: '100%', maxWidth: 280 },
  centred: { textAlign: 'center' },
}));
