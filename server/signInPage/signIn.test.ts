import { jest } from '@jest/globals';
import { ENGINES, serverOn } from '../../test/engines';
import { passTime } from '../../test/passTime';
import { signInFlow } from '../../test/signInFlow';
import { UNUSED_CODE_LIMITS } from '../auth/codeRequests';

const EMAIL = 'client@example.com';
const locationOf = (response) => response.headers.get('location');

async function opened(server, { overrides = {}, client = '' } = {}) {
  const headers = client ? { 'x-forwarded-for': client } : {};
  const flow = signInFlow(server.url, (url, init) => server.fetch(url, { ...init, headers }));
  return { ...flow, first: await flow.open(overrides) };
}

afterEach(() => jest.useRealTimers());

describe.each(ENGINES)('signing in by email on %s', (engine) => {
  const server = serverOn(engine);
  const wrongCode = () => (server.lastCode(EMAIL) === '000000' ? '111111' : '000000');
  async function withCodeSent(overrides) {
    const flow = await opened(server, { overrides });
    await flow.sendCode(EMAIL);
    return { ...flow, enter: (code = server.lastCode(EMAIL)) => flow.enterCode(EMAIL, code) };
  }
  beforeEach(() => server.reset());

  test('returns to the app with its state, and leaves the browser no cookie', async () => {
    const response = await (await withCodeSent()).enter();
    expect(locationOf(response)).toMatch(/^app\.hourlydiary:\/signed-in\?code=\w+&state=app-state/);
    expect(response.headers.get('set-cookie')).toBeNull();
  });

  test('addresses ignore case and spaces, and codes ignore spaces', async () => {
    expect((await server.signIn(' Client@Example.COM ')).userId).toBe(
      (await server.signIn(EMAIL)).userId,
    );
    const flow = await withCodeSent();
    expect((await flow.enter(server.lastCode(EMAIL).replace(/.../, ' $& '))).status).toBe(303);
  });

  test('a bad address is shown back as text, with what is wrong', async () => {
    const page = await (await (await opened(server)).sendCode('"><b>me')).text();
    expect(page).toContain('Enter an email address like');
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;me"');
  });

  test('a code survives one wrong try, and works once', async () => {
    const flow = await withCodeSent();
    expect(await (await flow.enter(wrongCode())).text()).toContain('That code is not right');
    expect([(await flow.enter()).status, (await flow.enter()).status]).toEqual([303, 200]);
  });

  test('three wrong tries spend a code', async () => {
    const flow = await withCodeSent();
    for (let tries = 0; tries < 2; tries++) await flow.enter(wrongCode());
    expect(await (await flow.enter(wrongCode())).text()).toContain('Too many wrong tries');
    for (let tries = 0; tries < 3; tries++) {
      expect(await (await flow.enter()).text()).toContain('Send a new code');
    }
  });

  test.each([
    ['r&d@example.com', 'R&D@example.com'],
    ['josé@example.com', 'JOSE\u0301@example.com'],
    ['anna@bücher.example', 'anna@xn--bcher-kva.example'],
    ['用户@例子.测试', '用户＠例子。测试'],
  ])('%s signs in, and is the same account as %s', async (address, variant) => {
    const { accessToken, userId } = await server.signIn(variant);
    expect((await server.signIn(address)).userId).toBe(userId);
    expect((await server.call(accessToken, 'GET', '/me')).body.email).toBe(address);
    const path = `/platform/accounts/${encodeURIComponent(address)}`;
    expect((await server.platform('PUT', path)).body.id).toBe(userId);
  });

  test('what is not exactly one address is refused', async () => {
    const flow = await opened(server);
    for (const address of [
      'a@example.com,b@example.com',
      'a@example.com\r\nBcc: b@example.com',
      'Ann <a@example.com>',
      'a@bücher.example/path',
      'a..b@example.com',
      'a\u202eb@example.com',
      'a@example',
      `${'a'.repeat(250)}@example.com`,
    ]) {
      expect(await (await flow.sendCode(address)).text()).toContain('Enter an email address like');
    }
  });

  test('a code expires after 10 minutes, and the page after an hour', async () => {
    const flow = await withCodeSent();
    passTime(11);
    expect(await (await flow.enter()).text()).toContain('That code has expired');
    passTime(50);
    expect(await (await flow.sendCode(EMAIL)).text()).toContain('Start again from the app');
  });

  test("the exchange needs the app's verifier, and works once", async () => {
    const flow = await withCodeSent();
    const back = locationOf(await flow.enter());
    expect((await flow.exchange(back, { code_verifier: 'x'.repeat(64) })).status).toBe(400);
    expect([(await flow.exchange(back)).status, (await flow.exchange(back)).status]).toEqual([
      200, 400,
    ]);
  });

  test.each(['http://localhost:3000', 'http://127.0.0.1:3000'])(
    'the web app can be at %s',
    async (origin) => {
      const flow = await withCodeSent({ redirect_uri: `${origin}/signed-in`, resource: origin });
      const back = locationOf(await flow.enter());
      expect(back).toContain(`${origin}/signed-in?code=`);
      expect((await flow.exchange(back, { resource: origin })).status).toBe(200);
    },
  );

  test.each([
    'https://example.com/signed-in',
    'http://127.0.0.1:3001/signed-in',
    'http://127.0.0.1:3000/signed-in/other',
    'app.other:/signed-in',
  ])('the browser is never sent to %s', async (uri) => {
    for (const overrides of [{}, { response_type: '' }, { scope: 'admin' }]) {
      const flow = await opened(server, { overrides: { redirect_uri: uri, ...overrides } });
      expect(locationOf(flow.first)).toMatch(/^\/sign-in\?error=/);
      expect((await flow.sendCode(EMAIL)).status).toBe(400);
    }
  });

  test('codes are limited for each address, for an hour', async () => {
    const flow = await opened(server);
    const requests = Array.from({ length: UNUSED_CODE_LIMITS.address + 3 }, () =>
      flow.sendCode(EMAIL),
    );
    const refused = (await Promise.all(requests)).filter(({ status }) => status !== 303);
    expect(refused.map(({ status }) => status)).toEqual([429, 429, 429]);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(3500);
    expect(await refused[0].text()).toContain('Try again in 60 minutes');
    expect((await flow.sendCode('other@example.com')).status).toBe(303);
    passTime(61);
    expect((await (await opened(server)).sendCode(EMAIL)).status).toBe(303);
  });

  test('codes that were used do not count', async () => {
    for (let times = 0; times < UNUSED_CODE_LIMITS.address; times++) await server.signIn(EMAIL);
    expect((await (await opened(server)).sendCode(EMAIL)).status).toBe(303);
  });
});

describe.each([
  ['with a trusted proxy, the forwarded address is the client', 'loopback', 303],
  ['with none, a forwarded address is ignored', undefined, 429],
])('codes are limited for each client', (name, trustProxy, otherClientGets) => {
  const server = serverOn('sqlite', { trustProxy });

  test(name, async () => {
    const flow = await opened(server, { client: '192.0.2.1' });
    for (let n = 0; n < UNUSED_CODE_LIMITS.client; n++)
      await flow.sendCode(`client${n}@example.com`);
    expect((await flow.sendCode(EMAIL)).status).toBe(429);
    const other = await opened(server, { client: '192.0.2.2' });
    expect((await other.sendCode(EMAIL)).status).toBe(otherClientGets);
  });
});

describe('behind a proxy', () => {
  const server = serverOn('sqlite', { trustProxy: 'loopback' });

  test('one IPv6 network is one client', async () => {
    const sendFrom = async (client) => (await opened(server, { client })).sendCode(EMAIL);
    const flow = await opened(server, { client: '2001:db8::1' });
    for (let n = 0; n < UNUSED_CODE_LIMITS.client; n++) await flow.sendCode(`${n}@example.com`);
    expect((await sendFrom('2001:db8::2')).status).toBe(429);
    expect((await sendFrom('2001:db8:1::2')).status).toBe(303);
  });
});

describe.each([['https://example.com/privacy'], [undefined]])('a privacy policy at %s', (url) => {
  const server = serverOn('sqlite', { privacyPolicyUrl: url });

  test('is what the page links to and the app is told', async () => {
    const flow = await opened(server);
    const page = await (await flow.get(locationOf(flow.first))).text();
    expect(/href="(.*?)".*>Privacy policy</.exec(page)?.[1]).toBe(url);
    expect(await (await flow.get('/about')).json()).toEqual({ privacyPolicyUrl: url ?? null });
  });
});

describe.each(ENGINES)('a deployed server on %s', (engine) => {
  const server = serverOn(engine, {
    deployed: true,
    openSignUp: false,
    publicUrl: 'https://diary.example.com',
  });

  test('signs in only accounts that the platform has set up, and does not say which', async () => {
    expect((await (await opened(server)).sendCode(EMAIL)).status).toBe(303);
    expect(server.lastCode(EMAIL)).toBe('');
    const { body } = await server.platform('PUT', `/platform/accounts/${EMAIL}`);
    expect((await server.signIn(EMAIL)).userId).toBe(body.id);
  });

  test('answers wrong codes alike, whether or not the address has an account', async () => {
    await server.platform('PUT', '/platform/accounts/known@example.com');
    async function answersFor(email) {
      const flow = await opened(server);
      await flow.sendCode(email);
      const wrong = server.lastCode(email) === '000000' ? '111111' : '000000';
      const answers = [];
      for (let tries = 0; tries < 5; tries++) {
        answers.push(
          /role="alert">(.*)</.exec(await (await flow.enterCode(email, wrong)).text())[1],
        );
      }
      return answers;
    }
    expect(await answersFor('unknown@example.com')).toEqual(await answersFor('known@example.com'));
  });

  test('returns to its own address, and not to loopback', async () => {
    const goesTo = async (origin) =>
      locationOf(
        (await opened(server, { overrides: { redirect_uri: `${origin}/signed-in` } })).first,
      );
    expect(await goesTo(server.url)).toContain('sig=');
    expect(await goesTo('http://localhost')).toContain('error=invalid_redirect');
  });
});
