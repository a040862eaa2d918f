import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // A phone that cannot vibrate is no reason to fail what the user did.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
