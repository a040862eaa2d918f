import { format } from 'node:util';
import { IS_ANDROID } from './modules/System';
import { Phone } from './Phone';

export { IS_ANDROID };
export const EMAIL = 'client@example.com';
export const PRIVACY_POLICY = 'https://example.com/privacy';
const WEDNESDAY = '2027-01-06T13:20';

/** The real server, shared by a file's journeys and emptied after each. */
export const server = {};
/** What the app has logged as a warning or an error. A journey that expects one takes it out. */
export const faults = [];

let serverSide;
let phone;

beforeAll(async () => {
  serverSide = await globalThis.loadServerSide();
  Object.assign(server, await serverSide.startStandIn({ privacyPolicyUrl: PRIVACY_POLICY }));
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => faults.push(format(...parts)));
  }
});

afterEach(async () => {
  phone?.kill();
  phone?.disk.remove();
  phone = undefined;
  server.setMode('online');
  await server.reset();
  expect([...new Set(faults.splice(0))]).toEqual([]);
});

afterAll(() => server.close());

expect.extend({
  /** `expect(phone).toShow('Save')`: by accessible name or by text, exactly or by a pattern. */
  toShow(shown, name) {
    const pass = shown.findAll(name).length > 0;
    const message = () => `Expected ${pass ? 'no ' : ''}${name} in:\n${shown.names().join(' | ')}`;
    return { pass, message };
  },
});

/** Writes records to the account as another phone would. */
export const seed = (records, email = EMAIL) => serverSide.seedRecords(server, email, records);

export const serverRecords = (entity, email = EMAIL) =>
  serverSide.pullRecords(server, email, entity);

/** The journey's phone, with the app installed and closed. With `email: null` nobody is signed in. */
export async function newPhone({ email = EMAIL, at = WEDNESDAY, ...window } = {}) {
  jest.useFakeTimers({ now: new Date(at), doNotFake: ['nextTick', 'queueMicrotask'] });
  phone = new Phone(server, { width: 390, height: 844, scale: 3, fontScale: 1, ...window });
  const session = email && (await serverSide.signedInSession(server, email));
  if (session) phone.disk.keychain.set('session', JSON.stringify(session));
  return phone;
}

export async function openPhone(options = {}) {
  await newPhone(options);
  await phone.open();
  return phone;
}

/** Enters an address and its code on a page that the app opened, and gives the link back to the app. */
export async function fillHostedPage({ url } = phone.system.browser, email = EMAIL) {
  const flow = serverSide.signInFlow(server.url, server.fetch);
  await flow.open(Object.fromEntries(new URL(url).searchParams));
  await flow.sendCode(email);
  return (await flow.enterCode(email, server.lastCode(email))).headers.get('location');
}

/** Fills in the open page, and comes back the way the platform does. */
export async function finishSignIn(email = EMAIL) {
  const { browser } = phone.system;
  const url = await fillHostedPage(browser, email);
  phone.system.browser = null;
  if (IS_ANDROID) await phone.open({ url });
  else phone.run.post(() => browser.close({ type: 'success', url }));
  await phone.wait();
  return url;
}
