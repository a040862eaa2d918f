import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { REMINDER } from '@Constants/Wording/account';
import type { Notifier } from './Notifier';

// Android fixes a channel's sound when it is made, so a phone that has the silent one needs another.
const CHANNEL = 'pulse-with-sound';
const SILENT_CHANNEL = 'pulse';
const SOUND = 'default';

/**
 * The alarm that this run of the app has set for each reminder. Notifee's own list cannot tell:
 * a force stop clears the alarms and leaves the list.
 */
const alarmsSet = new Map<string, AlarmType>();

// A tap only opens the app, but notifee warns unless something takes its events.
notifee.onBackgroundEvent(() => Promise.resolve());

// From Android 14 exact alarms are off until the user allows them, and notifee then drops one silently.
async function bestAlarm(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Replaces any reminder with this id. */
async function setReminder(id: string, moment: Date, alarm: AlarmType): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: REMINDER.title,
      body: REMINDER.body,
      ios: { sound: SOUND },
      android: {
        channelId: CHANNEL,
        sound: SOUND,
        smallIcon: 'ic_launcher_monochrome',
        pressAction: { id: 'default' },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp: moment.getTime(), alarmManager: { type: alarm } },
  );
  alarmsSet.set(id, alarm);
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

  // Notifee goes on deleting after a cancel has returned, so what is wanted is never cancelled.
  async schedule(moments) {
    const wanted = new Map(moments.map((moment) => [`pulse-${moment.getTime()}`, moment]));
    const listed = await notifee.getTriggerNotificationIds();
    const unwanted = listed.filter((id) => !wanted.has(id));
    if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);
    for (const id of unwanted) alarmsSet.delete(id);
    if (wanted.size === 0) return;

    await notifee.deleteChannel(SILENT_CHANNEL);
    await notifee.createChannel({ id: CHANNEL, name: REMINDER.channel, sound: SOUND });
    const alarm = await bestAlarm();
    const missing = [...wanted].filter(([id]) => alarmsSet.get(id) !== alarm);
    await Promise.all(missing.map(([id, moment]) => setReminder(id, moment, alarm)));
  },

  // Notifee's own way to the settings does nothing on iOS.
  openSettings: () => Linking.openSettings(),
};
