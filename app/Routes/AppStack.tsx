import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shieldTap } from '@Components/TapShield';
import { useTheme } from '@Hooks/useTheme';
import { Confirm } from '@Screens/Confirm/Confirm';
import { DatePicker } from '@Screens/DatePicker/DatePicker';
import { PlanEditor } from '@Screens/PlanEditor/PlanEditor';
import { Pulse } from '@Screens/Pulse/Pulse';
import { Reflection } from '@Screens/Reflection/Reflection';
import { RoutineEditor } from '@Screens/RoutineEditor/RoutineEditor';
import { Routines } from '@Screens/Routines/Routines';
import { SlotEditor } from '@Screens/SlotEditor/SlotEditor';
import { SyncDetails } from '@Screens/SyncDetails/SyncDetails';
import type { StackRoutes } from '@Types/navigation';
import { hideToast } from '@Utils/toasts';
import { browserHistory } from './browserHistory';
import { pageOptions, STACK_SCENES } from './Components/Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** For a route that draws its own `Sheet` or dialog over the screen beneath. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 120,
  contentStyle: { backgroundColor: 'transparent' },
};

/** iOS ignores `animationDuration` for a modal, and its own fade is too slow to type after. */
const EDITOR_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios' ? { animation: 'none' } : {};

/** Every screen of a signed-in account. `getComponent` leaves one's code unrun until it opens. */
export function AppStack() {
  const palette = useTheme();
  const still = useReducedMotion() ? ({ animation: 'none' } as const) : {};
  const page = pageOptions(palette);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );

  return (
    <NavigationContainer theme={theme} linking={browserHistory} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...page, ...still }}
        screenListeners={{ focus: shieldTap }}
        {...STACK_SCENES}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Pulse" getComponent={() => Pulse} />
        <Stack.Screen name="Reflection" getComponent={() => Reflection} />
        <Stack.Screen name="Routines" getComponent={() => Routines} />
        {/* It also opens from a sheet, after which iOS would otherwise show it as a short card. */}
        <Stack.Screen
          name="RoutineEditor"
          getComponent={() => RoutineEditor}
          options={{ presentation: 'fullScreenModal', ...page }}
        />
        <Stack.Group screenOptions={{ ...SHEET_OPTIONS, ...still }}>
          <Stack.Screen
            name="SlotEditor"
            getComponent={() => SlotEditor}
            options={EDITOR_OPTIONS}
            listeners={{ focus: hideToast }}
          />
          <Stack.Screen name="DatePicker" getComponent={() => DatePicker} />
          <Stack.Screen name="SyncDetails" getComponent={() => SyncDetails} />
          <Stack.Screen name="PlanEditor" getComponent={() => PlanEditor} />
          <Stack.Screen name="Confirm" getComponent={() => Confirm} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
