import { openPhone } from '../native/journey';
import { SYNC_MS } from './steps';

test('signing out takes the tone and the reminders off the phone', async () => {
  const phone = await openPhone();
  const { deviceTone } = jest.requireActual('@Services/settings/deviceTone');
  for (const name of ['Account', 'Dark', 'Wednesday reminder']) await phone.tap(name);
  await phone.wait(SYNC_MS);
  expect([deviceTone.read(), phone.notifications.triggers.size]).toEqual(['dark', 12]);
  await phone.tap('Sign out');
  expect(phone).toShow('Continue with email');
  expect([deviceTone.read(), phone.notifications.triggers.size]).toEqual([null, 0]);
});
