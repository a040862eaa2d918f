import { Platform } from 'react-native';
import { system } from '../../../test/notifeeModule';

// Notifee reads the platform as it loads. The Account screen's test covers iOS.
Platform.OS = 'android';
const { AlarmType } = jest.requireActual('@notifee/react-native');
const { deviceNotifier } = jest.requireActual('./deviceNotifier');

const inDays = (days) => new Date(Date.now() + days * 86_400_000);

test('a schedule replaces the one before it, and never repeats', async () => {
  await deviceNotifier.schedule([inDays(1), inDays(2)]);
  const moment = inDays(3);
  await deviceNotifier.schedule([moment]);
  expect(system.triggers).toMatchObject([
    {
      timestamp: moment.getTime(),
      repeatFrequency: -1,
      notification: { android: { channelId: 'pulse' } },
    },
  ]);
});

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms at %d it uses %s', async (alarm, type) => {
  system.alarm = alarm;
  await deviceNotifier.schedule([inDays(1)]);
  expect(system.triggers[0].alarmManager.type).toBe(AlarmType[type]);
});

test('a muted channel counts as blocked', async () => {
  expect(await deviceNotifier.permission()).toBe('allowed');
  system.channelBlocked = true;
  expect(await deviceNotifier.permission()).toBe('blocked');
});
