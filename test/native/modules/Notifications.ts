import { IS_ANDROID } from './System';

const NOT_ASKED = -1;
const DENIED = 0;
const ALLOWED = 1;

/** The phone's side of notifee. The library's own JavaScript runs, and checks each call. */
export class Notifications {
  /** What the user answers when the system asks. */
  willAllow = true;
  /** Undefined until the system has asked. */
  isAllowed = undefined;
  exactAlarms = true;
  channels = new Map();
  /** What is scheduled, by id. */
  triggers = new Map();
  /** Every change asked for, such as 'create <id>' or 'cancel <id>'. */
  changes = [];

  module(run) {
    const { channels, triggers, changes } = this;
    const settings = () => {
      const refused = this.isAllowed === undefined && !IS_ANDROID ? NOT_ASKED : DENIED;
      const android = { alarm: Number(this.exactAlarms) };
      return { authorizationStatus: this.isAllowed ? ALLOWED : refused, android, ios: {} };
    };
    const cancel = (ids = [...triggers.keys()]) => {
      for (const id of ids) {
        changes.push(`cancel ${id}`);
        triggers.delete(id);
      }
    };
    const calls = {
      getNotificationSettings: settings,
      requestPermission: () => {
        this.isAllowed ??= this.willAllow;
        return settings();
      },
      isChannelBlocked: (id) => channels.get(id)?.blocked ?? false,
      // Android keeps the sound and importance that a channel was first made with.
      createChannel: (channel) =>
        void (channels.has(channel.id) || channels.set(channel.id, channel)),
      deleteChannel: (id) => void channels.delete(id),
      getTriggerNotificationIds: () => [...triggers.keys()],
      getTriggerNotifications: () => [...triggers.values()],
      cancelTriggerNotifications: cancel,
      cancelTriggerNotificationsWithIds: cancel,
      cancelAllNotificationsWithIds: cancel,
      createTriggerNotification(notification, trigger) {
        changes.push(`create ${notification.id}`);
        triggers.set(notification.id, { notification, trigger });
      },
    };
    return {
      ANDROID_API_LEVEL: 35,
      addListener() {},
      removeListeners() {},
      ...Object.fromEntries(Object.entries(calls).map(([name, work]) => [name, run.async(work)])),
    };
  }
}
