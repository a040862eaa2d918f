import fc from 'fast-check';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { startGoogleMock } from '../../test/googleMock';
import { oneOfEach } from '../../test/pushItems';
import { signInFlow } from '../../test/signInFlow';

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0@example.com',
  '\r\nx: y',
  '%',
  '😀',
  '__proto__',
  'x'.repeat(3000),
  '-1',
  '0000-00-00',
  '9999-12-31T23:59:59-23:59',
];
const oddValue = fc.oneof(
  fc.constantFrom(...ODD_TEXT, '\ud800', 1e308, null),
  fc.jsonValue({ maxDepth: 2 }),
);
const SEEDED = { seed: 1, numRuns: 300 };
const ACCOUNT = '/platform/accounts/client@example.com';

/** The value with one field, at any depth, replaced by an odd one. */
function spoiled(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0) return oddValue;
  const inside = fc
    .constantFrom(...keys)
    .chain((key) =>
      spoiled(value[key]).map((odd) =>
        Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: odd }),
      ),
    );
  return fc.oneof({ arbitrary: inside, weight: 9 }, { arbitrary: oddValue, weight: 1 });
}

describe.each(ENGINES)('malformed input never gives a 500 on %s', (engine) => {
  const options = {};
  let google, phone;
  beforeAll(async () => {
    google = await startGoogleMock();
    options.google = google.settings;
  });
  afterAll(() => google.close());
  const server = serverOn(engine, options);
  beforeAll(async () => {
    phone = await signedIn(server);
  });

  async function expectHandled(method, path, body, type = 'application/json') {
    const token = path.startsWith('/platform') ? server.config.platformKey : phone.accessToken;
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const { status } = await server.fetch(path, { method, headers, body });
    if (status >= 500)
      throw new Error(`${method} ${path} ${body}: ${status} ${server.logs.at(-1)}`);
    return status;
  }

  const bodies = () => [
    ...Object.values(oneOfEach(phone.userId)).map((item) => [
      'POST',
      '/sync/push',
      { items: [item] },
    ]),
    ['POST', '/sync/push', { items: [], deletionRequestedAt: null }],
    ['POST', '/auth/session/refresh', { refreshToken: 'x' }],
    ['POST', '/auth/signout', { refreshToken: 'x' }],
    ['PUT', ACCOUNT, { displayName: 'Client' }],
    [
      'PUT',
      `${ACCOUNT}/segments`,
      { segments: [{ id: 'a', name: 'A', colour: '#112233', score: 1 }] },
    ],
    ['PUT', `${ACCOUNT}/subscription`, { plan: 'A', status: 'none', renewsAt: null }],
  ];

  test('in any field of a JSON body', async () => {
    const request = fc
      .constantFrom(...bodies())
      .chain(([method, path, body]) =>
        spoiled(body).map((odd) => [method, path, JSON.stringify(odd)]),
      );
    await fc.assert(
      fc.asyncProperty(request, async (parts) => void (await expectHandled(...parts))),
      { ...SEEDED, numRuns: 1000 },
    );
    expect((await phone.pull()).status).toBe(200);
  });

  test('in a body that is not JSON', async () => {
    const forms = ['/sign-in/email', '/sign-in/code', '/api/auth/oauth2/token'];
    for (const [method, path] of [...bodies().slice(-6), ...forms.map((form) => ['POST', form])]) {
      for (const body of [
        '{',
        '[]',
        '['.repeat(30_000),
        '{"__proto__":{}}',
        new Uint8Array([0xff, 0]),
      ]) {
        for (const type of ['application/json', 'text/plain', 'text/xml', ';;']) {
          expect(await expectHandled(method, path, body, type)).toBeGreaterThanOrEqual(400);
        }
      }
    }
  });

  test('in a path or a query', async () => {
    const places = [
      '/sync/records/*',
      '/sync/pull?since=*',
      '/sync/pull?deletionRequestedAt=*',
      '/platform/accounts/*/goals',
      '/platform/deletion-requests?since=*',
      '/sign-in?flow=*',
      '/sign-in?sig=*',
      '/sign-in/google?flow=*',
      '/api/auth/callback/google?code=a&state=*',
      '/api/auth/callback/google?error=*',
      '/*',
    ];
    for (const place of places) {
      for (const odd of [...ODD_TEXT.map(encodeURIComponent), '%E0%A4%A', 'a&since=b']) {
        expect(await expectHandled('GET', place.replace('*', odd))).toBeLessThan(500);
      }
    }
  });

  test('at any step of signing in', async () => {
    const flow = signInFlow(server.url, server.fetch);
    const fields = [
      ...new URL(flow.authorizeUrl()).searchParams.keys(),
      'nonce',
      'claims',
      'max_age',
    ];
    const statuses = new Set();
    for (const odd of ODD_TEXT) {
      for (const field of fields) statuses.add((await flow.open({ [field]: odd })).status);
      await flow.open({ redirect_uri: 'app.hourlydiary:/signed-in' });
      statuses.add((await flow.sendCode(odd)).status);
      statuses.add((await flow.enterCode('client@example.com', odd)).status);
      for (const field of ['client_id', 'code', 'code_verifier', 'redirect_uri', 'grant_type']) {
        statuses.add((await flow.exchange('app:/?code=a', { [field]: odd })).status);
      }
    }
    expect([...statuses].filter((status) => status >= 500)).toEqual([]);
  });
});
