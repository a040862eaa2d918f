import type { Notifier } from './Notifier';

const nothing = () => Promise.resolve();

export const deviceNotifier: Notifier = {
  permission: () => Promise.resolve('unavailable'),
  askPermission: nothing,
  schedule: nothing,
  openSettings: nothing,
};
