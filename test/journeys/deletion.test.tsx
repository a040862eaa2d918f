import { EMAIL, finishSignIn, openPhone, server, serverRecords } from '../native/journey';
import { slotName, SYNC_MS, writeEntry } from './steps';

test('news of a deletion comes mid-word: the old diary goes, and what was typed since waits', async () => {
  const phone = await openPhone();
  await writeEntry(phone, 9, 'Secret');
  await phone.wait(SYNC_MS);
  await phone.setConnected(false);
  const { accessToken } = await server.quickSignIn(EMAIL);
  await server.call(accessToken, 'POST', '/me/deletion-request');
  // The server's clock is the machine's, so its deletion is dated back as the phone's hour passes.
  const deletionRequestedAt = new Date(jest.getRealSystemTime() - 1800_000).toISOString();
  await server.database.queries.updateTable('diary').set({ deletionRequestedAt }).execute();
  jest.setSystemTime(Date.now() + 3600_000);

  await phone.tap('Week');
  await phone.tap("Start this week's cycle");
  await phone.tap(/^Add goal/);
  await phone.type('Rest');
  await phone.tap('Save');
  await phone.tap('Day');
  await phone.tap(slotName(9));
  await phone.type(', then a wal');

  await phone.setConnected(true);
  await phone.wait(SYNC_MS);
  expect(phone).toShow(/^Your data was deleted/);
  await phone.tap('Continue with email');
  await finishSignIn();
  await phone.wait(SYNC_MS);
  expect(await serverRecords()).toEqual([]);
  await phone.tap('Show');
  expect(phone).toShow('Rest');
  expect(phone).toShow('Secret, then a wal');
  for (const name of ['Erase these texts', 'Erase']) await phone.tap(name);
  expect(phone).not.toShow('Rest');
});
