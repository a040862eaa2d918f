import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { REMINDER } from '@Constants/Wording/account';
import type { Notifier } from './Notifier';

const CHANNEL = 'pulse';

// A tap only opens the app, but notifee warns unless something takes its events.
notifee.onBackgroundEvent(() => Promise.resolve());

// From Android 14 exact alarms are off until the user allows them, and notifee then drops one silently.
async function bestAlarm(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export const deviceNotifier: Notifier = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const allowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return allowed && !(await notifee.isChannelBlocked(CHANNEL)) ? 'allowed' : 'blocked';
  },

  async askPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },

  async schedule(moments) {
    await notifee.cancelTriggerNotifications();
    if (moments.length === 0) return;
    await notifee.createChannel({ id: CHANNEL, name: REMINDER.channel });
    const alarmManager = { type: await bestAlarm() };
    await Promise.all(
      moments.map((moment) =>
        notifee.createTriggerNotification(
          {
            id: `${CHANNEL}-${moment.getTime()}`,
            title: REMINDER.title,
            body: REMINDER.body,
            android: {
              channelId: CHANNEL,
              smallIcon: 'ic_launcher_monochrome',
              pressAction: { id: 'default' },
            },
          },
          { type: TriggerType.TIMESTAMP, timestamp: moment.getTime(), alarmManager },
        ),
      ),
    );
  },

  // Notifee's own way to the settings does nothing on iOS.
  openSettings: () => Linking.openSettings(),
};
