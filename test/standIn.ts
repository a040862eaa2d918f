import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { emailSchema, setUpAccount } from '../server/accounts/accounts';
import type { DeletionRequest } from '../server/accounts/deletion';
import { signAccessToken } from '../server/auth/accessTokens';
import { saveSession } from '../server/auth/deviceSessions';
import { codeSender } from '../server/auth/mail';
import { backUp } from '../server/backup/backup';
import { restore } from '../server/backup/restore';
import type { Config } from '../server/config';
import { createApi } from '../server/createApi';
import type { Database, Tables } from '../server/database/database';
import { migrate } from '../server/database/migrations';
import { openSqlite } from '../server/database/sqlite';
import { listen } from '../server/listen';
import { newSecret } from '../server/secrets';
import { fetchInProcess } from './fetchInProcess';
import { signInByEmail, type Session } from './signInFlow';

/** `unauthorized` answers 401 to every route that takes a token, refresh included. */
export type Mode = 'online' | 'offline' | 'unauthorized';

export interface StandInOptions extends Partial<Config> {
  /** The clock for server times and deletions. Tokens and codes go by the machine's clock. */
  now?: () => Date;
  /** Also answer on a free loopback port. Without it, only `standIn.fetch` reaches the server. */
  listen?: boolean;
  /** The web build to serve, `dist/web` unless given. */
  webDir?: string;
  /** In place of a new in-memory one. Closing the stand-in closes it. */
  database?: Database;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

const TOKEN_ROUTES = /^\/(me|sync|wheel|subscription|auth\/session)\b/;
const UNAUTHORIZED = JSON.stringify({ error: 'unauthorized', message: 'Sign in again' });
const JSON_HEADERS = { 'content-type': 'application/json' };

/** The real server on an in-memory database, behind a switch for offline and 401. */
export async function startStandIn(options: StandInOptions = {}) {
  const { now = () => new Date(), webDir = join(process.cwd(), 'dist/web') } = options;
  const config: Config = {
    host: '127.0.0.1',
    port: 0,
    deployed: false,
    authSecret: newSecret(),
    platformKey: newSecret(),
    openSignUp: true,
    requestsPerMinute: 1e9,
    ...options,
  };
  const socket = options.listen ? await listen(config.host, config.port) : undefined;
  const url = config.publicUrl ?? `http://127.0.0.1:${socket?.port ?? 3000}`;
  const database = options.database ?? openSqlite(':memory:');
  await migrate(database);

  const codes = new Map<string, string>();
  const logs: string[] = [];
  const { api, services } = await createApi({
    config,
    database,
    origin: url,
    now,
    sendCode: config.mail ? codeSender(config) : async (email, code) => void codes.set(email, code),
    log: (line) => logs.push(line),
    webDir,
    installDir: process.cwd(),
  });

  let mode: Mode = 'online';
  const refuses = (path: string) => mode === 'unauthorized' && TOKEN_ROUTES.test(path);
  socket?.serve((request, response) => {
    if (mode === 'offline') request.socket.destroy();
    else if (refuses(request.url ?? '')) response.writeHead(401, JSON_HEADERS).end(UNAUTHORIZED);
    else api.routing(request, response);
  });

  const direct = fetchInProcess(api, url);
  const switched: typeof fetch = async (input, init) => {
    if (mode === 'offline') throw new TypeError('Network request failed');
    const { pathname } = new URL(input instanceof Request ? input.url : input, url);
    if (!refuses(pathname)) return direct(input, init);
    return new Response(UNAUTHORIZED, { status: 401, headers: JSON_HEADERS });
  };

  /** Calls a route with a bearer token and a JSON body, whatever the switch says. */
  async function call(token: string, method: string, path: string, body?: unknown) {
    const headers = { authorization: `Bearer ${token}` };
    const payload = body as object;
    const response = await api.inject({ method: method as 'GET', url: path, headers, payload });
    const json = response.body ? response.json() : undefined;
    return { status: response.statusCode, headers: response.headers, body: json };
  }

  async function empty(...tables: (keyof Tables)[]) {
    for (const table of tables) await database.queries.deleteFrom(table).execute();
  }

  const lastCode = (email: string) => codes.get(emailSchema.parse(email)) ?? '';

  return {
    url,
    config,
    database,
    services,
    /** Every line that the server has logged. */
    logs,
    /** Needs no socket, and obeys the switch. */
    fetch: switched,
    setMode: (next: Mode) => void (mode = next),
    call,
    lastCode,
    /** Goes through the hosted page and the code exchange, whatever the switch says. */
    signIn: (email: string) => signInByEmail(url, email, () => lastCode(email), direct),

    /** A real session that skips the page, for tests that need thousands. */
    async quickSignIn(email = `${randomUUID()}@example.com`): Promise<Session> {
      const userId = await setUpAccount(database.queries, emailSchema.parse(email));
      const session = { id: randomUUID(), userId };
      const refreshToken = (await saveSession(database.queries, session, newSecret()))!;
      const accessToken = await signAccessToken(services.auth, session);
      return { userId, accessToken, refreshToken };
    },

    /** For example `platform('PUT', '/platform/accounts/client@example.com/subscription', plan)`. */
    platform: (method: string, path: string, body?: unknown) =>
      call(config.platformKey ?? '', method, path, body),

    backup: () =>
      backUp(database, async (lines) => {
        const kept: string[] = [];
        for await (const line of lines) kept.push(line);
        return kept;
      }),
    /** Loses every diary, then restores. Phones stay signed in, and see a new `syncEpoch`. */
    async restore(backup: string[], deletions?: DeletionRequest[]) {
      await empty('record', 'platformData');
      await database.queries.updateTable('diary').set({ storedBytes: null }).execute();
      return restore(database, backup, deletions);
    },

    /** Removes every account, so that backups stay small over many runs. */
    reset: () => empty('record', 'platformData', 'diary', 'user', 'codeRequest'),

    async close() {
      await socket?.close(0);
      await api.close();
      await database.close();
    },
  };
}
