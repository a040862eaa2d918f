import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@Components/Keyboard';
import { Paper } from '@Components/Paper';
import { TapShield } from '@Components/TapShield';
import { Root } from '@Routes/Root';
import { followClock } from '@Stores/clockStore';
import { followSettings } from '@Stores/settingsStore';

export default function App() {
  useEffect(() => followClock(), []);
  useEffect(() => followSettings(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <TapShield>
            <Paper>
              <Root />
            </Paper>
          </TapShield>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
