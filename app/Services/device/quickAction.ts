import * as QuickActions from 'expo-quick-actions';
import { DAY } from '@Constants/Wording/day';

const LOG_THIS_HOUR = { id: 'log-this-hour', title: DAY.quickAction, icon: 'compose' };

let launchAction = QuickActions.initial;

/** Puts "Log this hour" on the app's icon, and reports each use, the one that launched it too. */
export function onLogThisHour(listener: () => void): () => void {
  const handle = (action?: QuickActions.Action) => {
    if (action?.id === LOG_THIS_HOUR.id) listener();
  };
  void Promise.allSettled([QuickActions.setItems([LOG_THIS_HOUR])]);
  handle(launchAction);
  launchAction = undefined;
  const subscription = QuickActions.addListener(handle);
  return () => subscription.remove();
}
