import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from './config';

const folder = mkdtempSync(join(tmpdir(), 'config-'));
afterAll(() => rmSync(folder, { recursive: true }));

const read = (settings = {}) => readConfig({ DATA_DIR: folder, ...settings });
const DEPLOYED = { PUBLIC_URL: 'https://Diary.example.com/', SMTP_URL: 'smtp://mail.example.com' };

test('with no settings it is a loopback server that anyone can sign in to', () => {
  expect(read({ PORT: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    deployed: false,
    openSignUp: true,
  });
});

test('secrets are generated once for each data folder, for their owner only', () => {
  const { authSecret, platformKey } = read();
  expect(read()).toMatchObject({ authSecret, platformKey });
  expect(read({ DATA_DIR: join(folder, 'other') }).authSecret).not.toBe(authSecret);
  expect(statSync(join(folder, 'auth-secret')).mode & 0o777).toBe(0o600);
});

test('deployed, sign-up is closed and there is no service key until the operator says', () => {
  expect(read(DEPLOYED)).toMatchObject({
    deployed: true,
    publicUrl: 'https://diary.example.com',
    openSignUp: false,
    platformKey: undefined,
  });
  expect(read({ ...DEPLOYED, OPEN_SIGN_UP: 'TRUE' }).openSignUp).toBe(true);
});

test.each([
  [{ HOST: '0.0.0.0' }, /PUBLIC_URL must be the https[^]*SMTP_URL must/],
  [{ PUBLIC_URL: 'http://diary.example.com' }, /PUBLIC_URL must be the https/],
  [{ PUBLIC_URL: 'http://127.0.0.1.example.com' }, /PUBLIC_URL must be the https/],
  [{ PUBLIC_URL: 'https://localhost' }, /SMTP_URL must/],
  [{ PUBLIC_URL: 'diary.example.com' }, /PUBLIC_URL must be an address like/],
  [{ ...DEPLOYED, PUBLIC_URL: 'https://example.com/diary' }, /cannot have a path/],
  [{ ...DEPLOYED, DATABASE_URL: 'postgres://db/diary' }, /AUTH_SECRET must be set/],
  [{ DATABASE_URL: 'mysql://db/diary' }, /DATABASE_URL must start with postgres/],
  [{ PLATFORM_KEY: 'short', PORT: 'eighty' }, /PORT must be a whole[^]*PLATFORM_KEY needs/],
  [{ GOOGLE_CLIENT_ID: 'diary' }, /must be set together/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must list/],
  [{ OPEN_SIGN_UP: 'maybe' }, /OPEN_SIGN_UP must be true or false/],
])('%j is refused, saying why', (settings, message) => {
  expect(() => read(settings)).toThrow(message);
});
