import { freshSession } from '../test/serverRecords';
import {
  button,
  EMAIL,
  expect,
  expectAccessible,
  expectSynced,
  goOffline,
  goOnline,
  openTab,
  restart,
  test,
} from './support/fixtures';
import { signInThroughPopup } from './support/hostedPage';
import { storedText } from './support/syncing';

const SECRET = 'Therapy at the harbour';
const ENTRY = { entity: 'DiaryEntry', date: '2027-01-06', hour: 9, slot: 'A', text: SECRET };

const reminder = (page) => page.getByRole('switch', { name: 'Wednesday reminder' });
const expectSignedOut = (page) => expect(button(page, 'Continue with email')).toBeVisible();

async function openAccount(page) {
  await expectSynced(page);
  await openTab(page, 'Account');
  return page;
}

test('check 12: data deletion', async ({ openPhone, seed, server, serverRecords }) => {
  await seed(EMAIL, [ENTRY, { entity: 'Settings', paperTone: 'dark', pulseReminder: true }]);
  const page = await openAccount(await openPhone());
  expect((await storedText(page)).files.includes(SECRET)).toBe(true);

  await button(page, 'Request data deletion').click();
  await button(page, 'Cancel').click();
  expect((await freshSession(server, EMAIL)).me.deletionRequestedAt).toBeNull();

  await button(page, 'Request data deletion').click();
  await expectAccessible(page);
  await button(page, 'Delete my data').click();
  await expectSignedOut(page);
  const { files, values } = await storedText(page);
  expect(files.includes(SECRET)).toBe(false);
  expect(values).toEqual([]);
  expect((await freshSession(server, EMAIL)).me.deletionRequestedAt).toMatch(/^\d{4}-/);
  expect(await serverRecords(EMAIL)).toEqual([]);

  await signInThroughPopup(page, server, EMAIL);
  await expectSynced(page);
  await expect(page.getByText(SECRET)).toHaveCount(0);
});

test('deletion needs a connection, and wipes nothing without one', async ({ openPhone, seed }) => {
  await seed(EMAIL, [ENTRY]);
  const page = await openAccount(await openPhone());
  await goOffline(page);
  await button(page, 'Request data deletion').click();
  await button(page, 'Delete my data').click();
  await expect(page.getByRole('status')).toContainText('Deletion needs a connection');
  await expect(button(page, 'Request data deletion')).toBeEnabled();
  await restart(page);
  await expect(button(page, `09:00 slot A, ${SECRET}`)).toBeAttached();
});

test('sign-out asks first only while something is unsent', async ({ openPhone, server }) => {
  const page = await openAccount(await openPhone());
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await goOffline(page);
  await page.getByText('Wednesday reminder').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change not yet synced will be lost');
  await button(page, 'Cancel').click();
  await expect(reminder(page)).toBeChecked();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expectSignedOut(page);

  await goOnline(page);
  await signInThroughPopup(page, server, EMAIL);
  await openAccount(page);
  await expect(reminder(page)).not.toBeChecked();
  await button(page, 'Sign out').dblclick();
  await expectSignedOut(page);
});

test('sign-out asks first about a draft', async ({ openPhone, seed }) => {
  await seed(EMAIL, [{ entity: 'Cycle', weekStart: '2027-01-04', status: 'open' }]);
  const page = await openPhone();
  await openTab(page, 'Week');
  await button(page, 'Pulse').click();
  await page.getByRole('textbox').fill('Half a thought');
  await button(page, 'Back').click();
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 draft not yet saved');
});
