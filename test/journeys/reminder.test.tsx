import { IS_ANDROID, openPhone } from '../native/journey';

const SWITCH = 'Wednesday reminder';
const BLOCKED = 'Allow notifications in system settings';
const onAndroid = IS_ANDROID ? test : () => undefined;

const scheduled = (phone) => [...phone.notifications.triggers.values()];

async function turnOn(notifications = {}) {
  const phone = await openPhone();
  Object.assign(phone.notifications, notifications);
  await phone.tap('Account');
  await phone.tap(SWITCH);
  return phone;
}

test('the switch schedules Wednesdays at 12:00 with a sound, and cancels them', async () => {
  const phone = await openPhone();
  const { channels } = phone.notifications;
  // The first release made this channel, with no sound.
  channels.set('pulse', { id: 'pulse' });
  for (const name of ['Account', SWITCH]) await phone.tap(name);
  expect(scheduled(phone)).toHaveLength(12);
  for (const { notification, trigger } of scheduled(phone)) {
    expect(new Date(trigger.timestamp).toString()).toMatch(/^Wed .* 12:00:00 /);
    expect(trigger.repeatFrequency).toBe(-1);
    const { sound } = IS_ANDROID ? channels.get(notification.android.channelId) : notification.ios;
    expect(sound).toBe('default');
  }
  expect(channels.size).toBe(1);
  expect(phone).not.toShow(BLOCKED);

  await phone.tap(SWITCH);
  expect(scheduled(phone)).toEqual([]);
  await phone.tap(SWITCH);
  expect(scheduled(phone)).toHaveLength(12);
});

test('a return changes only what differs, and a launch sets the alarms again', async () => {
  const phone = await turnOn();
  const { changes, triggers } = phone.notifications;
  const changesMade = () => changes.splice(0).map((change) => change.split(' ')[0]);
  changesMade();
  await phone.leave();
  await phone.open();
  expect(changesMade()).toEqual([]);

  await phone.leave();
  jest.setSystemTime(new Date('2027-01-14T09:00'));
  const [delivered] = triggers.keys();
  triggers.delete(delivered);
  await phone.open();
  expect(changesMade()).toEqual(['create']);

  await phone.restart();
  expect(changesMade()).toEqual(Array(12).fill('create'));
  expect(scheduled(phone)).toHaveLength(12);
});

test('denied, it points to the system settings, and starts once they allow it', async () => {
  const phone = await turnOn({ willAllow: false });
  expect(phone).toShow(BLOCKED);
  expect(scheduled(phone)).toEqual([]);
  await phone.tap('Open settings');
  expect(phone.system.opened).toEqual(['settings']);

  await phone.leave();
  phone.notifications.isAllowed = true;
  await phone.open();
  expect(scheduled(phone)).toHaveLength(12);
  expect(phone).not.toShow(BLOCKED);
});

onAndroid('alarms become exact once the user allows that, and a muted channel shows', async () => {
  const phone = await turnOn({ exactAlarms: false });
  const { AlarmType } = jest.requireActual('@notifee/react-native');
  const kinds = () => new Set(scheduled(phone).map(({ trigger }) => trigger.alarmManager.type));
  expect(kinds()).toEqual(new Set([AlarmType.SET_AND_ALLOW_WHILE_IDLE]));
  await phone.leave();
  phone.notifications.exactAlarms = true;
  await phone.open();
  expect(kinds()).toEqual(new Set([AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE]));

  await phone.leave();
  phone.notifications.channels.forEach((channel) => (channel.blocked = true));
  await phone.open();
  expect(phone).toShow(BLOCKED);
});

onAndroid('started by a reminder, the app does nothing, and opens on the right day', async () => {
  const phone = await turnOn();
  phone.kill();
  jest.setSystemTime(new Date('2027-01-13T12:00'));
  phone.start();
  phone.run.runTask('app.notifee.notification-event', { type: 3, detail: {}, headless: true });
  await phone.wait();
  expect(phone.run.log).toEqual({ renders: [], sql: [], requests: [] });

  jest.setSystemTime(new Date('2027-01-14T08:00'));
  await phone.open();
  expect(phone).toShow(/^Thu 14 January/);
});
