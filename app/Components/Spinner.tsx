import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { useTheme } from '@Hooks/useTheme';

export function Spinner() {
  const palette = useTheme();
  return (
    <ActivityIndicator aria-label={COMMON.loading} color={palette.muted} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
