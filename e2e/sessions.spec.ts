import { freshSession } from '../test/serverRecords';
import { writeEntry } from './support/diary';
import {
  button,
  EMAIL,
  expect,
  expectAccessible,
  expectBadge,
  expectSignedIn,
  expectSynced,
  goOffline,
  goOnline,
  leaveAndReturn,
  moveClock,
  restart,
  slot,
  test,
} from './support/fixtures';
import { signInThroughPopup } from './support/hostedPage';
import { alterDatabases, storedText } from './support/syncing';

const OTHER = 'other@example.com';

async function phoneWithEndedSession(openPhone, server) {
  const page = await openPhone();
  await expectSynced(page);
  server.setMode('unauthorized');
  return page;
}

async function signInFromBanner(page, server, email: string) {
  await expect(page.getByText('Sign in to sync')).toBeVisible();
  server.setMode('online');
  await button(page, 'Sign in').click();
  await signInThroughPopup(page, server, email);
}

test('an expired sign-in shows a banner, and Day stays usable', async ({
  openPhone,
  server,
  serverRecords,
}) => {
  const page = await phoneWithEndedSession(openPhone, server);
  await writeEntry(page, 9, 'Gym');
  await expect(page.getByText('Sign in to sync')).toBeVisible();
  await writeEntry(page, 10, 'Emails');
  await restart(page);
  await expectBadge(page, '2 pending');
  await expectAccessible(page);

  await signInFromBanner(page, server, EMAIL);
  await expect(page.getByText('Everything on this phone is on the server')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Sign in to sync')).toBeHidden();
  expect(await serverRecords(EMAIL, 'DiaryEntry')).toHaveLength(2);
});

test("another account never gets the first one's entries", async ({
  openPhone,
  server,
  serverRecords,
}) => {
  const page = await phoneWithEndedSession(openPhone, server);
  await writeEntry(page, 9, 'Private');
  await signInFromBanner(page, server, OTHER);
  await expect(page.getByText(`The diary of ${EMAIL} stays on this phone`)).toBeVisible();
  await expectSynced(page);
  await slot(page, 9).click();
  await page.getByRole('textbox', { name: 'Entry' }).fill('Pri');
  await expect(page.getByText('Private')).toBeHidden();
  for (const name of ['Empty the field', 'Close']) await button(page, name).click();
  await writeEntry(page, 10, 'Mine');
  await restart(page);
  await expectSynced(page);
  expect(await serverRecords(OTHER)).toMatchObject([{ text: 'Mine' }]);

  server.setMode('unauthorized');
  await leaveAndReturn(page);
  await signInFromBanner(page, server, EMAIL);
  await expect(slot(page, 9)).toHaveAccessibleName('09:00 slot A, Private');
  await expectSynced(page);
  expect(await serverRecords(EMAIL)).toMatchObject([{ text: 'Private' }]);
});

async function deleteElsewhere(server) {
  const { accessToken } = await freshSession(server, EMAIL);
  await server.call(accessToken, 'POST', '/me/deletion-request');
}

test('a deletion on one phone empties and signs out the other, which keeps what was typed since', async ({
  openPhone,
  server,
  serverRecords,
}) => {
  const page = await openPhone({ at: '2031-03-05T13:20' });
  await writeEntry(page, 9, 'Secret');
  await expectSynced(page);
  await goOffline(page);
  await deleteElsewhere(server);
  await writeEntry(page, 10, 'Typed after');
  await slot(page, 9).click();
  await page.getByRole('radio', { name: 'Health' }).click();

  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText('Your data was deleted');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('What you typed after that is still here');
  await expectAccessible(page);
  expect((await storedText(page)).files).not.toContain('Secret');
  expect(await serverRecords(EMAIL)).toEqual([]);

  await signInThroughPopup(page, server, EMAIL);
  await expect(slot(page, 9)).toHaveAccessibleName('09:00 slot A, empty');
  await expectSynced(page);
  expect(await serverRecords(EMAIL)).toEqual([]);
  await button(page, 'Show').click();
  await expect(page.getByText('Typed after', { exact: true })).toBeVisible();
});

test('a deletion reaches a diary left closed under another account', async ({
  openPhone,
  server,
}) => {
  const page = await phoneWithEndedSession(openPhone, server);
  await writeEntry(page, 9, 'Secret');
  await signInFromBanner(page, server, OTHER);
  await expectSynced(page);
  const holdsSecret = async () => (await storedText(page)).files.includes('Secret');
  expect(await holdsSecret()).toBe(true);
  await moveClock(page, '2027-01-06T14:00');
  await deleteElsewhere(server);
  await leaveAndReturn(page);
  await expect.poll(holdsSecret).toBe(false);
  await expectSynced(page);
});

test('a database from a newer release is refused with a message', async ({ openPhone, server }) => {
  const page = await openPhone();
  await expectSynced(page);
  const USER_VERSION_OFFSET = 60;
  await alterDatabases(page, USER_VERSION_OFFSET, [0, 0, 0, 99]);
  await page.goto(server.url);
  await expect(page.getByText('Update the app to open this diary')).toBeVisible();
  await expectAccessible(page);
});

test('a database that will not open can be replaced from the server', async ({
  openPhone,
  server,
  serverRecords,
}) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym');
  await expect.poll(() => serverRecords(EMAIL, 'DiaryEntry')).toHaveLength(1);
  await alterDatabases(page, 0, [1, 2, 3, 4]);
  await page.goto(server.url);
  await expect(page.getByText('Your diary could not be opened')).toBeVisible();
  await expectAccessible(page);
  await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
  await button(page, 'Remove this phone’s copy').click();
  await button(page, 'Remove and sign out').click();
  await signInThroughPopup(page, server, EMAIL);
  await expectSignedIn(page);
  await expect(slot(page, 9)).toContainText('Gym');
});

test('a screen that throws gives way to a recovery screen', async ({ openPhone, faults }) => {
  const page = await openPhone();
  await writeEntry(page, 9, 'Gym');
  await expectSynced(page);
  // No screen is known to throw, so the formatting of the sheet's time is made to.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- the planted fault
    Date.prototype.getMinutes = () => {
      throw new Error('Planted fault');
    };
  });
  await button(page, /^Sync: /).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(slot(page, 9)).toContainText('Gym');
  expect(faults.splice(0).join()).toContain('Planted fault');
});
