import { Note } from '@Components/Note';
import { SwitchRow } from '@Components/SettingRow';
import { REMINDER } from '@Constants/Wording/account';
import { COMMON } from '@Constants/Wording/common';
import { deviceNotifier } from '@Services/reminders/deviceNotifier';
import { applyReminder, useReminderStore } from '@Stores/settingsStore';

export function ReminderRow({ onChange }: { onChange: (on: boolean) => void }) {
  const { on, outcome } = useReminderStore();
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={REMINDER.setting}
        hint={outcome === 'unavailable' ? REMINDER.needsPhone : REMINDER.hint}
        value={on}
        onChange={onChange}
      />
      {on && outcome === 'blocked' && (
        <Note
          isError
          icon="notifications-off-outline"
          text={REMINDER.blocked}
          action={{
            label: REMINDER.openSettings,
            onPress: () => void deviceNotifier.openSettings(),
          }}
        />
      )}
      {on && outcome === 'failed' && (
        <Note
          isError
          icon="alert-circle-outline"
          text={REMINDER.failed}
          action={{ label: COMMON.retry, onPress: () => void applyReminder(on) }}
        />
      )}
    </>
  );
}
