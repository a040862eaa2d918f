import { NativeModules } from 'react-native';

/** What the phone's side of notifee holds. The library's own JavaScript runs, and checks each call. */
export const system = { authorizationStatus: 1, alarm: 1, channelBlocked: false, triggers: [] };

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getNotificationSettings: async () => ({ ...system, android: { alarm: system.alarm }, ios: {} }),
  requestPermission: async () => ({ ...system, android: { alarm: system.alarm }, ios: {} }),
  isChannelBlocked: async () => system.channelBlocked,
  createChannel: async () => undefined,
  cancelTriggerNotifications: async () => void (system.triggers = []),
  createTriggerNotification: async (notification, trigger) =>
    void system.triggers.push({ notification, ...trigger }),
};
