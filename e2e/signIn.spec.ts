import {
  button,
  EMAIL,
  expect,
  expectAccessible,
  expectSignedIn,
  goOffline,
  goOnline,
  test,
} from './support/fixtures';
import { openHostedPage, signInThroughPopup } from './support/hostedPage';

test('with no network and no session it says "Connect to sign in"', async ({ openPhone }) => {
  const page = await openPhone({ email: null });
  await goOffline(page);
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Connect to sign in')).toBeHidden();
});

test('closing the popup is no error, and the next try works', async ({ openPhone, server }) => {
  const page = await openPhone({ email: null });
  await (await openHostedPage(page)).close();
  await expect(button(page, 'Continue with email')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await signInThroughPopup(page, server, EMAIL);
  await expectSignedIn(page);
});

test('a failing server is named in plain words, and Retry needs no second code', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ email: null });
  await page.route('**/health', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }), {
    times: 1,
  });
  await button(page, 'Continue with email').click();
  await expect(page.getByRole('alert')).toContainText('The server is having trouble');
  await expectAccessible(page);

  await page.route('**/oauth2/token', (route) => route.abort(), { times: 1 });
  await signInThroughPopup(page, server, EMAIL, 'Retry');
  await expect(page.getByRole('alert')).toContainText('Connect to sign in');
  await button(page, 'Retry').click();
  await expectSignedIn(page);
});

test('a sign-in finishes although the app was reloaded meanwhile', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ email: null });
  const popup = await openHostedPage(page);
  await popup.getByLabel('Email', { exact: true }).fill(EMAIL);
  await button(popup, 'Send code').click();
  const code = popup.getByLabel('Code', { exact: true });
  await expect(code).toBeVisible();
  await page.reload();
  await expect(button(page, 'Continue with email')).toBeEnabled();
  await code.fill(server.lastCode(EMAIL));
  await Promise.all([popup.waitForEvent('close'), button(popup, 'Sign in').click()]);
  await expectSignedIn(page);
});

test('a second tab waits, and opens when the first closes', async ({ openPhone, server }) => {
  const first = await openPhone();
  const second = await first.context().newPage();
  await second.goto(server.url);
  await expect(second.getByText('open in another tab')).toBeVisible();
  await expectAccessible(second);
  await first.close();
  await expectSignedIn(second);
});
