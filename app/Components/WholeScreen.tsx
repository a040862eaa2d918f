import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { Toast } from './Toast';

/** A screen outside the navigator. It stays clear of the system bars, and scrolls if it must. */
export function WholeScreen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <Toast />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingBottom: SPACE.xl },
}));
