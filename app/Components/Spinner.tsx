import { ActivityIndicator } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles, useTheme } from '@Hooks/useTheme';

export function Spinner() {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <ActivityIndicator aria-label={COMMON.loading} color={palette.muted} style={styles.spinner} />
  );
}

const useStyles = themedStyles(() => ({ spinner: { flexGrow: 1, padding: SPACE.xl } }));
