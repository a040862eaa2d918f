import { AppState } from 'react-native';

/** Runs `work` once, now or when the user opens the app. Android also starts it unseen, for a reminder. */
export function whenOnScreen(work: () => void): void {
  if (AppState.currentState !== 'background') return work();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') return;
    subscription.remove();
    work();
  });
}
