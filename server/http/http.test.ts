import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serverOn, signedIn } from '../../test/engines';

const webDir = mkdtempSync(join(tmpdir(), 'web-'));
const BUNDLE = `/_expo/index-${'0a'.repeat(16)}.js`;
mkdirSync(join(webDir, '_expo'));
for (const file of ['index.html', 'sw.js', BUNDLE])
  writeFileSync(join(webDir, file), file.repeat(500));
afterAll(() => rmSync(webDir, { recursive: true }));

describe('the web app', () => {
  const server = serverOn('sqlite', { webDir });

  test.each([
    ['/', 'index.html', 'no-cache'],
    [`/signed-in?code=${BUNDLE}`, 'index.html', 'no-cache'],
    ['/sw.js', 'sw.js', 'no-cache'],
    [BUNDLE, BUNDLE, 'public, max-age=31536000, immutable'],
  ])('%s serves %s with %s, compressed if asked', async (path, file, caching) => {
    const response = await server.fetch(path);
    expect(await response.text()).toBe(file.repeat(500));
    expect(response.headers.get('cache-control')).toBe(caching);
    const { headers } = await server.fetch(path, { headers: { 'accept-encoding': 'br' } });
    expect(headers.get('content-encoding')).toBe('br');
  });

  test('has a strict content policy, and no header that breaks the sign-in popup', async () => {
    const headers = Object.fromEntries((await server.fetch('/')).headers);
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(Object.keys(headers).join()).not.toMatch(
      /opener-policy|embedder-policy|strict-transport/,
    );
  });

  test.each([
    ['GET', '/missing.js'],
    ['GET', '/api/auth/get-session'],
    ['GET', '/api/auth/token'],
    ['GET', '/api/auth/callback/google'],
    ['POST', '/api/auth/sign-in/email-otp'],
    ['POST', '/api/auth/email-otp/send-verification-otp'],
    ['POST', '/api/auth/oauth2/register'],
    ['POST', '/api/auth/oauth2/revoke'],
  ])('%s %s does not exist', async (method, path) => {
    expect(await server.call('', method, path)).toMatchObject({
      status: 404,
      body: { error: 'not_found' },
    });
  });
});

describe('a deployed server with no web build', () => {
  const server = serverOn('sqlite', {
    deployed: true,
    publicUrl: 'https://diary.example.com',
    webDir: join(webDir, 'missing'),
    requestsPerMinute: 3,
    trustProxy: 'loopback',
  });

  test('is healthy, sends HSTS and lets nothing be cached', async () => {
    expect(await server.call('', 'GET', '/health')).toMatchObject({
      status: 200,
      headers: { 'strict-transport-security': 'max-age=31536000', 'cache-control': 'no-store' },
    });
  });

  test('counts the addresses of one IPv6 network as one client', async () => {
    const statuses = [];
    for (const address of ['1::1', '1::2', '1:ffff::3', '1::4', '2::1']) {
      const headers = { 'x-forwarded-for': `2001:db8:0:${address}` };
      statuses.push((await server.fetch('/health', { headers })).status);
    }
    expect(statuses).toEqual([200, 200, 200, 429, 200]);
  });

  test('limits each user on their own, across routes, and says how long to wait', async () => {
    const [busy, calm] = [await signedIn(server), await signedIn(server)];
    for (const path of ['/me', '/subscription', '/sync/pull']) await busy.get(path);
    const { status, headers, body } = await busy.push([]);
    expect([status, body.error]).toEqual([429, 'rate_limited']);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect((await calm.push([])).status).toBe(200);
  });
});

describe('an oversized body', () => {
  const server = serverOn('sqlite', { listen: true });

  test('gets its 413 without the connection being cut', async () => {
    const response = await fetch(`${server.url}/auth/signout`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: ' '.repeat(5_000_000),
    });
    expect(response.headers.get('connection')).not.toBe('close');
    expect(await response.json()).toEqual({
      error: 'too_large',
      message: 'The request body may have at most 65536 bytes',
    });
  });
});

describe('the OpenAPI description', () => {
  const server = serverOn('sqlite');

  test('has each route, who may call it, and the shapes that it checks', async () => {
    const { paths } = (await server.call('', 'GET', '/openapi.json')).body;
    expect(Object.keys(paths)).toHaveLength(18);
    expect(paths['/auth/signout'].post.security).toBeUndefined();
    expect(Object.keys(paths['/auth/signout'].post.responses)).toEqual(['204', 'default']);
    expect(paths['/platform/accounts/{email}/goals'].get).toMatchObject({
      security: [{ serviceKey: [] }],
      parameters: [{ name: 'email', in: 'path', required: true }],
    });
    const { security, requestBody } = paths['/sync/push'].post;
    expect(security).toEqual([{ accessToken: [] }]);
    expect(JSON.stringify(requestBody)).toContain(
      '"hour":{"type":"integer","minimum":5,"maximum":22}',
    );
  });
});
