import AxeBuilder from '@axe-core/playwright';
import { startGoogleMock } from '../test/googleMock';
import { signInFlow } from '../test/signInFlow';
import { startStandIn } from '../test/standIn';
import { button, EMAIL, expect, test } from './support/fixtures';

let google;
let server;
test.beforeAll(async () => {
  google = await startGoogleMock();
});
test.afterAll(() => google.close());
test.afterEach(() => server.close());

/** Opens the hosted page as the app does. The web app itself plays no part in these tests. */
async function open(page, method, options = {}, origin = (url) => url) {
  server = await startStandIn({ listen: true, google: google.settings, ...options });
  const url = origin(server.url);
  const flow = signInFlow(url);
  await page.route('**/_expo/**', (route) => route.abort());
  return {
    go: () => page.goto(flow.authorizeUrl({ method, redirect_uri: `${url}/signed-in` })),
    async user() {
      await page.waitForURL(`${url}/signed-in?code=*`);
      const tokens = await (await flow.exchange(page.url())).json();
      return (await server.call(tokens.access_token, 'GET', '/me')).body;
    },
  };
}

const field = (page, name) => page.getByLabel(name, { exact: true });
const violations = async (page) => (await new AxeBuilder({ page }).analyze()).violations;

async function submit(page, name, text) {
  await field(page, name).fill(text);
  await button(page, name === 'Email' ? 'Send code' : 'Sign in').click();
}

test('email: mistakes are shown beside their field, and a reload sends no new code', async ({
  page,
}) => {
  const signIn = await open(page, 'email');
  await signIn.go();
  await expect(field(page, 'Email')).toBeFocused();
  await submit(page, 'Email', 'client');
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/Enter an email address/);
  await expect(field(page, 'Email')).toHaveValue('client');
  expect(await violations(page)).toEqual([]);

  await submit(page, 'Email', ' Client@Example.com');
  await expect(field(page, 'Code')).toBeFocused();
  const code = server.lastCode(EMAIL);
  await page.reload();
  await submit(page, 'Code', '12');
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/6 digits/);
  expect(await violations(page)).toEqual([]);

  await submit(page, 'Code', code);
  expect(await signIn.user()).toMatchObject({ email: EMAIL });
});

test('email: a double tap sends the form once', async ({ page }) => {
  await (await open(page, 'email')).go();
  const prevented = await page.evaluate(() => {
    const seen = [];
    addEventListener('submit', (event) => seen.push(event.defaultPrevented));
    for (let tap = 0; tap < 2; tap++) document.querySelector('button').click();
    return seen;
  });
  expect(prevented).toEqual([false, true]);
});

test('Google: a verified address joins the account that email made', async ({ page }) => {
  const signIn = await open(page, 'google');
  const { userId } = await server.signIn(EMAIL);
  google.signInAs('Client@Example.com');
  await signIn.go();
  expect(await signIn.user()).toMatchObject({ id: userId, email: EMAIL });
});

test('Google: a new user can come by the other loopback name, and use email later', async ({
  page,
}) => {
  const signIn = await open(page, 'google', {}, (url) => url.replace('127.0.0.1', 'localhost'));
  google.signInAs(EMAIL);
  await signIn.go();
  const user = await signIn.user();
  expect(user).toMatchObject({
    id: (await server.signIn(EMAIL)).userId,
    displayName: 'Google Client',
  });
});

for (const existing of [true, false]) {
  test(`Google: an unverified address gets no ${existing ? 'existing' : 'new'} account`, async ({
    page,
  }) => {
    const signIn = await open(page, 'google');
    if (existing) await server.signIn(EMAIL);
    google.signInAs(EMAIL, false);
    await signIn.go();
    await expect(page.getByRole('alert')).toContainText('Google has not verified that address');
  });
}

test('Google: with sign-up closed, only an account that the platform set up', async ({ page }) => {
  const signIn = await open(page, 'google', { openSignUp: false });
  google.signInAs(EMAIL);
  await signIn.go();
  await expect(page.getByRole('alert')).toContainText('no coaching account');

  const { body } = await server.platform('PUT', `/platform/accounts/${EMAIL}`);
  await page.getByRole('link', { name: 'Continue with Google' }).click();
  expect(await signIn.user()).toMatchObject({ id: body.id });
});

for (const [name, options, notice] of [
  ['cancelled', {}, 'Google sign-in was cancelled'],
  ['not configured', { google: undefined }, 'Google sign-in is not set up'],
]) {
  test(`Google: ${name}, our page says so and email still works`, async ({ page }) => {
    const signIn = await open(page, 'google', options);
    if (name === 'cancelled') google.cancelNext();
    await signIn.go();
    await expect(page.getByRole('alert')).toContainText(notice);
    await submit(page, 'Email', EMAIL);
    await expect(field(page, 'Code')).toBeVisible();
    await submit(page, 'Code', server.lastCode(EMAIL));
    expect(await signIn.user()).toMatchObject({ email: EMAIL });
  });
}
