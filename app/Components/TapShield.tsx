import type { PropsWithChildren } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { themedStyles } from '@Hooks/useTheme';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';

const DOUBLE_TAP_MS = 300;
/** A form closes only once its write has returned. A change later than this is not the tap's. */
const LATEST_EFFECT_MS = 1500;
const REACH = 24;

type Spot = { left: number; top: number };

const useShield = create<Spot | null>(() => null);
let lastTap: { spot: Spot; time: number } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTap = { spot: { left: pageX - REACH, top: pageY - REACH }, time: performance.now() };
  return false;
}

/**
 * Briefly covers the spot that was just tapped, so that the second half of a double tap does
 * nothing. Every change of screen does this by itself. Call it where a tap puts something new under
 * the finger within one screen, such as the next hour's suggestion.
 */
export function shieldTap(): void {
  if (!lastTap || performance.now() - lastTap.time > LATEST_EFFECT_MS) return;
  useShield.setState(lastTap.spot, true);
  lastTap = undefined;
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState(null), DOUBLE_TAP_MS);
}

function Shield() {
  const styles = useStyles();
  const spot = useShield();
  return spot && <View collapsable={false} style={[styles.shield, spot]} {...KEEPS_FOCUS} />;
}

/** Wraps the app, to see where each tap lands. */
export function TapShield({ children }: PropsWithChildren) {
  return (
    <>
      <View style={useStyles().app} onStartShouldSetResponderCapture={noteTap}>
        {children}
      </View>
      {Platform.OS === 'ios' ? (
        // iOS presents sheets outside the app's root view.
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          <Shield />
        </FullWindowOverlay>
      ) : (
        <Shield />
      )}
    </>
  );
}

const useStyles = themedStyles(() => ({
  app: { flex: 1 },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
}));
