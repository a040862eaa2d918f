import * as QuickActions from 'expo-quick-actions';
import { DAY } from '@Constants/Wording/day';

const LOG_THIS_HOUR = { id: 'log-this-hour', title: DAY.quickAction, icon: 'compose' };

let listener: (() => void) | undefined;
let isWaiting = QuickActions.initial?.id === LOG_THIS_HOUR.id;

function deliver(): void {
  if (!isWaiting || !listener) return;
  isWaiting = false;
  listener();
}

// Never removed: on Android JavaScript outlives the screens, and a shortcut may bring them back.
QuickActions.addListener(({ id }) => {
  isWaiting = id === LOG_THIS_HOUR.id;
  deliver();
});

/** Puts "Log this hour" on the app's icon, and reports each use, the one that opened the app too. */
export function onLogThisHour(next: () => void): () => void {
  // A launcher may refuse shortcuts, and the app works without one.
  QuickActions.setItems([LOG_THIS_HOUR]).catch(() => undefined);
  listener = next;
  deliver();
  return () => (listener = undefined);
}
