import Ionicons from '@expo/vector-icons/Ionicons';
import spaceGrotesk from '@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { FONT_FAMILY, MAX_APP_WIDTH, PALETTES } from '@Constants/Theme';
import { PaletteContext, themedStyles } from '@Hooks/useTheme';
import { paintWindow } from '@Services/settings/paintWindow';
import { useToneStore } from '@Stores/toneStore';

void preventAutoHideAsync();

/** The page that every screen lies on, shown once the bundled fonts are ready. */
export function Paper({ children }: PropsWithChildren) {
  const styles = useStyles();
  const palette = PALETTES[useToneStore((state) => state.tone)];
  const [loaded, error] = useFonts({ [FONT_FAMILY]: spaceGrotesk, ...Ionicons.font });
  const ready = loaded || error !== null;
  const barInk = palette.isDark ? 'light' : 'dark';

  useEffect(() => paintWindow(palette), [palette]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <StatusBar style={barInk} />
      <NavigationBar style={barInk} />
      <View role="main" style={styles.column}>
        <PaletteContext value={palette}>{ready ? children : null}</PaletteContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, overflow: 'hidden' },
}));
