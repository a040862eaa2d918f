import { create } from 'zustand';
import { DEFAULT_PREFERENCES, type Preferences } from '@Core/preferences';
import type { Diary } from '@Services/database/Diary';
import { deviceNotifier } from '@Services/reminders/deviceNotifier';
import type { NoticePermission } from '@Services/reminders/Notifier';
import { pulseReminder } from '@Services/reminders/pulseReminder';
import { readSettings } from '@Services/settings/settings';
import { watchForeground } from '@Services/sync/deviceEvents';
import { useAccountStore, type AccountState } from './accountStore';
import { showTone } from './toneStore';

interface ReminderState {
  on: boolean;
  /** How the last attempt to follow the setting went on this device. */
  outcome?: NoticePermission | 'failed';
}

export const useReminderStore = create<ReminderState>(() => ({ on: false }));

const setReminder = pulseReminder(deviceNotifier, () => new Date());

export async function applyReminder(on: boolean): Promise<void> {
  // The outcome for the other position must not show while the system is still asking.
  if (on !== useReminderStore.getState().on) useReminderStore.setState({ on, outcome: undefined });
  useReminderStore.setState({ outcome: await setReminder(on).catch(() => 'failed' as const) });
}

function apply({ paperTone, pulseReminder: on }: Preferences): void {
  void applyReminder(on);
  showTone(paperTone);
}

function followDiary(diary: Diary): () => void {
  let current = true;
  // If the read fails, the device stays as it is until the next one.
  const load = () =>
    void diary.read(readSettings).then(
      (found) => current && apply(found),
      () => undefined,
    );
  const stops = [
    diary.subscribe((changes) => changes.has('Settings') && load()),
    // Tops the reminders up, and notices a new time zone or permission.
    watchForeground((inFront) => inFront && load()),
    () => (current = false),
  ];
  load();
  return () => stops.forEach((stop) => stop());
}

/** Keeps this device's tone and reminders in line with the account, and clears them at sign-out. */
export function followSettings(): () => void {
  let stopFollowingDiary: (() => void) | undefined;
  const follow = (state: AccountState) => {
    stopFollowingDiary?.();
    stopFollowingDiary = state.stage === 'open' ? followDiary(state.account.diary) : undefined;
    if (state.stage === 'signedOut') apply(DEFAULT_PREFERENCES);
  };
  follow(useAccountStore.getState());
  const stopFollowingAccount = useAccountStore.subscribe(follow);
  return () => {
    stopFollowingAccount();
    stopFollowingDiary?.();
  };
}
