import { resolve } from 'node:path';
import * as z from 'zod/mini';
import { OperatorError } from './operatorError';
import { keptSecret } from './secrets';

export interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

export interface Config {
  host: string;
  port: number;
  /** Unset on loopback, where the address follows from the port. */
  publicUrl?: string;
  /** False only while the server is for this machine alone. */
  deployed: boolean;
  authSecret: string;
  /** Without one, the platform's routes do not exist. */
  platformKey?: string;
  openSignUp: boolean;
  mail?: { smtpUrl: string; from: string };
  google?: { clientId: string; clientSecret: string; discoveryUrl: string };
  privacyPolicyUrl?: string;
  trustProxy?: string;
  requestsPerMinute: number;
}

type Environment = Record<string, string | undefined>;

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i;
const GOOGLE_DISCOVERY = 'https://accounts.google.com/.well-known/openid-configuration';

const text = z.optional(z.string());
const secret = z.optional(z.string().check(z.minLength(32, 'needs at least 32 characters')));
const url = (protocol: RegExp, example: string) =>
  z.optional(z.url({ protocol, error: `must be an address like ${example}` }));
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.pipe(z.coerce.number(error), z.int(error).check(z.gte(min, error), z.lte(max, error)));
};

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const listsProxies = (list: string) =>
  list.split(',').every((entry) => proxy.safeParse(entry.trim()).success);

const settingsSchema = z.object({
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: z._default(wholeNumber(0, 65_535), 3000),
  PUBLIC_URL: url(/^https?$/, 'https://diary.example.com'),
  DATA_DIR: z._default(z.string(), '.data'),
  DATABASE_URL: z.optional(
    z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
  ),
  AUTH_SECRET: secret,
  PLATFORM_KEY: secret,
  OPEN_SIGN_UP: z.optional(z.stringbool({ error: 'must be true or false' })),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: text,
  GOOGLE_CLIENT_ID: text,
  GOOGLE_CLIENT_SECRET: text,
  GOOGLE_DISCOVERY_URL: url(/^https?$/, GOOGLE_DISCOVERY),
  PRIVACY_POLICY_URL: url(/^https?$/, 'https://example.com/privacy'),
  TRUST_PROXY: z.optional(
    z
      .string()
      .check(z.refine(listsProxies, 'must list addresses, ranges like 10.0.0.0/8, or loopback')),
  ),
  REQUESTS_PER_MINUTE: z._default(wholeNumber(1, 1e9), 6000),
});

type Settings = z.infer<typeof settingsSchema>;

function refuse(problems: string[]): never {
  throw new OperatorError(['Check these settings:', ...problems].join('\n  - '));
}

function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  return data ?? refuse(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
}

function problemsWith(settings: Settings, deployed: boolean, address?: URL): string[] {
  return [
    deployed &&
      address?.protocol !== 'https:' &&
      'PUBLIC_URL must be the https address of a deployed server',
    address && address.href !== `${address.origin}/` && 'PUBLIC_URL cannot have a path',
    deployed && !settings.SMTP_URL && 'SMTP_URL must name the mail server that sends sign-in codes',
    deployed &&
      settings.DATABASE_URL &&
      !settings.AUTH_SECRET &&
      'AUTH_SECRET must be set with DATABASE_URL, to the same value on every instance',
    !settings.GOOGLE_CLIENT_ID !== !settings.GOOGLE_CLIENT_SECRET &&
      'GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together',
  ].filter((problem): problem is string => Boolean(problem));
}

export function readStorage(environment: Environment): Storage {
  const { DATA_DIR, DATABASE_URL } = readSettings(environment);
  return { dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL };
}

/** Reads the server's settings, and names everything that is wrong or missing. */
export function readConfig(environment: Environment): Config {
  const settings = readSettings(environment);
  const { DATA_DIR, SMTP_URL, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = settings;
  const address = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL) : undefined;
  const deployed =
    address?.protocol === 'https:' ||
    ![settings.HOST, address?.hostname ?? settings.HOST].every((host) => LOOPBACK.test(host));
  const problems = problemsWith(settings, deployed, address);
  if (problems.length > 0) refuse(problems);

  const from = settings.MAIL_FROM ?? `Hourly Diary <no-reply@${address?.hostname ?? 'localhost'}>`;
  const discoveryUrl = settings.GOOGLE_DISCOVERY_URL ?? GOOGLE_DISCOVERY;
  return {
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: address?.origin,
    deployed,
    authSecret: settings.AUTH_SECRET ?? keptSecret(DATA_DIR, 'auth-secret'),
    platformKey:
      settings.PLATFORM_KEY ?? (deployed ? undefined : keptSecret(DATA_DIR, 'platform-key')),
    openSignUp: settings.OPEN_SIGN_UP ?? !deployed,
    mail: SMTP_URL ? { smtpUrl: SMTP_URL, from } : undefined,
    google:
      GOOGLE_CLIENT_ID && GOOGLE_CLIENT_SECRET
        ? { clientId: GOOGLE_CLIENT_ID, clientSecret: GOOGLE_CLIENT_SECRET, discoveryUrl }
        : undefined,
    privacyPolicyUrl: settings.PRIVACY_POLICY_URL,
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  };
}
