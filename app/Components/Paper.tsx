import Ionicons from '@expo/vector-icons/Ionicons';
import spaceGrotesk from '@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf';
import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { FONT_FAMILY, MAX_APP_WIDTH } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

/** The page that every screen lies on, shown once the bundled fonts are ready. */
export function Paper({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [loaded, error] = useFonts({ [FONT_FAMILY]: spaceGrotesk, ...Ionicons.font });
  return (
    <View style={styles.page}>
      <View role="main" style={styles.column}>
        {loaded || error ? children : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, overflow: 'hidden' },
}));
