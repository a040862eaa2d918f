import { EMAIL, finishSignIn, openPhone, server } from '../native/journey';

const publish = (path, body) => server.platform('PUT', `/platform/accounts/${EMAIL}${path}`, body);
const NEXT_SYNC_MS = 31_000;

test('Wheel and Account recover from an outage when sync does', async () => {
  const phone = await openPhone();
  server.setMode('offline');
  await phone.restart();
  await phone.tap('Wheel');
  expect(phone).toShow(/^Could not refresh/);
  server.setMode('online');
  await phone.wait(NEXT_SYNC_MS);
  expect(phone).not.toShow(/as of/);
  await phone.tap('Account');
  expect(phone).toShow('Managed on the web.');
});

test('they ask for a sign-in when that is the cause', async () => {
  const phone = await openPhone();
  server.setMode('unauthorized');
  await phone.tap('Wheel');
  await phone.pullToRefresh();
  expect(phone).toShow('Sign in again to bring this page up to date');
  expect(phone).not.toShow(/^Could not refresh/);

  server.setMode('online');
  await phone.tap('Sign in');
  await phone.tap('Continue with email');
  await finishSignIn();
  await phone.tap('Close');
  expect(phone).not.toShow(/Sign in|as of/);
});

test('a changed name and plan reach a signed-in phone, and stay offline', async () => {
  const phone = await openPhone();
  await publish('', { displayName: 'New name' });
  await publish('/subscription', { plan: 'Plus', status: 'cancelled', renewsAt: '2027-02-01' });
  await phone.leave();
  await phone.open();
  server.setMode('offline');
  await phone.restart();
  await phone.tap('Account');
  for (const text of ['New name', EMAIL, 'Plus', 'Cancelled', /^Managed .* as of 6 Jan 2027/]) {
    expect(phone).toShow(text);
  }
});

test('a plan never renews on a date gone by', async () => {
  const phone = await openPhone();
  await phone.tap('Account');
  for (const [status, renewsAt, words] of [
    ['active', '2027-02-01', 'Renews 1 Feb 2027. '],
    ['past_due', '2027-01-01', 'Payment was due 1 Jan 2027. '],
    ['active', '2027-01-01', ''],
  ]) {
    await publish('/subscription', { plan: 'Plus', status, renewsAt });
    await phone.pullToRefresh();
    expect(phone).toShow(`${words}Managed on the web.`);
  }
});
