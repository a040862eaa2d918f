import {
  fillHostedPage,
  finishSignIn,
  IS_ANDROID,
  newPhone,
  openPhone,
  PRIVACY_POLICY,
  seed,
  server,
  serverRecords,
} from '../native/journey';
import { entry, SYNC_MS, writeEntry } from './steps';

const BY_EMAIL = 'Continue with email';

async function beginSignIn() {
  await seed([entry(9, 'Gym')]);
  const phone = await openPhone({ email: null });
  await phone.tap(BY_EMAIL);
  return phone;
}

test('an emailed code opens the diary, and its link is no use after signing out', async () => {
  const phone = await beginSignIn();
  const url = await finishSignIn();
  expect(phone.slot(9)).toBe('Gym');
  await phone.restart();
  for (const name of ['Account', 'Sign out']) await phone.tap(name);
  const signedOut = phone.names();
  phone.kill();
  await phone.open({ url });
  expect(phone).toShow(BY_EMAIL);
  expect(phone.names()).toEqual(signedOut);
});

test('closing the page shows no error, and the next try works', async () => {
  const phone = await beginSignIn();
  if (!IS_ANDROID) phone.run.post(() => phone.system.browser.close({ type: 'cancel' }));
  await phone.open();
  expect(phone).not.toShow('Retry');
  await phone.tap(BY_EMAIL);
  await finishSignIn();
  expect(phone.slot(9)).toBe('Gym');
});

/** The next request to this path reaches the server, and its answer is lost. */
function loseAnswerTo(path: string) {
  const { fetch } = server;
  server.fetch = async (url, init) => {
    const answer = await fetch(url, init);
    if (!String(url).endsWith(path)) return answer;
    server.fetch = fetch;
    throw new TypeError('Network request failed');
  };
}

test('if the connection drops once the code is accepted, Retry goes on from there', async () => {
  const phone = await beginSignIn();
  loseAnswerTo('/me');
  await finishSignIn();
  await phone.tap('Retry');
  expect(phone.slot(9)).toBe('Gym');
});

test('if the answer to the code is lost, Retry opens the page for a new one', async () => {
  const phone = await beginSignIn();
  loseAnswerTo('/oauth2/token');
  await finishSignIn();
  await phone.tap('Retry');
  await finishSignIn();
  expect(phone.slot(9)).toBe('Gym');
});

test('a slow server is given 15 seconds, and one that is out of reach none', async () => {
  const phone = await openPhone({ email: null });
  const release = phone.hold('network');
  await phone.tap(BY_EMAIL, 14_000);
  expect(phone.screen.getByLabelText(BY_EMAIL)).toBeDisabled();
  await phone.wait(1500);
  expect(phone).toShow('The server is taking too long to answer.');

  server.setMode('offline');
  await release();
  await phone.tap('Retry');
  expect(phone).toShow('Connect to sign in');
});

test('with no connection it says to connect', async () => {
  const phone = await newPhone({ email: null });
  phone.system.isConnected = false;
  await phone.open();
  expect(phone).toShow('Connect to sign in');
  await phone.setConnected(true);
  expect(phone).not.toShow('Connect to sign in');
});

test('Sign-in and Account open the privacy policy', async () => {
  const phone = await openPhone({ email: null });
  await phone.tap('Privacy policy');
  await phone.tap(BY_EMAIL);
  await finishSignIn();
  for (const name of ['Account', 'Privacy policy']) await phone.tap(name);
  expect(phone.system.opened.filter((url) => url === PRIVACY_POLICY)).toHaveLength(2);
});

// An iPhone's sign-in sheet stays with the app. Android's tab outlives the app's wait for it.
if (IS_ANDROID) {
  test.each([
    ['the user came back by its icon', (phone) => phone.open().then(() => phone.leave())],
    ['the system ended its activity', (phone) => phone.endActivity()],
    ['the system killed it', (phone) => phone.kill()],
    ['the user began again', (phone) => phone.open().then(() => phone.tap(BY_EMAIL))],
  ])('the first tab still signs the app in after %s', async (_case, meanwhile) => {
    const phone = await beginSignIn();
    const tab = phone.system.browser;
    await meanwhile(phone);
    await phone.open({ url: await fillHostedPage(tab) });
    expect(phone.slot(9)).toBe('Gym');
  });

  test('a link that comes with no connection needs no second code', async () => {
    const phone = await beginSignIn();
    await phone.setConnected(false);
    await finishSignIn();
    expect(phone).toShow('Connect to sign in');
    await phone.setConnected(true);
    await phone.tap('Retry');
    expect(phone.slot(9)).toBe('Gym');
  });

  test('an expired sign-in is renewed from a cold start, and what waited is sent', async () => {
    const phone = await openPhone();
    server.setMode('unauthorized');
    await writeEntry(phone, 9, 'Gym');
    await phone.wait(SYNC_MS);
    server.setMode('online');
    for (const name of [/^Sync: /, BY_EMAIL]) await phone.tap(name);
    phone.kill();
    const sessionBefore = phone.disk.keychain.get('session');
    await finishSignIn();
    await phone.wait(SYNC_MS);
    expect(phone.disk.keychain.get('session')).not.toBe(sessionBefore);
    expect(await serverRecords('DiaryEntry')).toMatchObject([{ text: 'Gym' }]);
  });
}
