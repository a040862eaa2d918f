import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';

const DOUBLE_TAP_MS = 300;
const REACH = 24;

const useShield = create<{ at: { left: number; top: number } | null }>(() => ({ at: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Swallows the second half of a double tap. Call it from a tap that puts something else under
 * the finger, such as the next hour's suggestion or the screen behind a sheet.
 */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no position.
  if (!pageX || !pageY) return;
  useShield.setState({ at: { left: pageX - REACH, top: pageY - REACH } });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ at: null }), DOUBLE_TAP_MS);
}

export function TapShield() {
  const at = useShield((state) => state.at);
  return at && <View collapsable={false} style={[styles.shield, at]} {...KEEPS_FOCUS} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
