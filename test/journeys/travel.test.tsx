import { newPhone, serverRecords } from '../native/journey';
import { SYNC_MS, writeEntry } from './steps';

test('after a flight, the date, the hour, times and reminders follow the new time zone', async () => {
  const phone = await newPhone({ at: '2027-01-07T02:20Z' });
  phone.system.timeZone = 'Europe/London';
  await phone.open();
  expect(phone).toShow(/^Thu 7 Jan/);
  for (const name of ['Account', 'Wednesday reminder', 'Day']) await phone.tap(name);

  await phone.leave();
  phone.system.timeZone = 'America/New_York';
  await phone.open();
  expect(phone).toShow(/^Wed 6 Jan/);
  expect(phone).toShow(/21:00.*current hour/i);
  await writeEntry(phone, 21, 'Taxi');
  await phone.wait(SYNC_MS);
  expect(await serverRecords('DiaryEntry')).toMatchObject([{ date: '2027-01-06', hour: 21 }]);
  await phone.tap(/^Sync: /);
  expect(phone).toShow(/6 Jan 2027, 21:20/);

  const reminders = [...phone.notifications.triggers.values()].map(({ trigger }) =>
    new Date(trigger.timestamp).toISOString().slice(0, 16),
  );
  expect(reminders).toHaveLength(12);
  expect([reminders[0], reminders[11]]).toEqual(['2027-01-13T17:00', '2027-03-31T16:00']);
});
