import type { Config } from './config';
import type { Database } from './database/database';

/** What the server takes from outside. Tests give their own. */
export interface Dependencies {
  config: Config;
  database: Database;
  /** The address that users reach, with no trailing slash. */
  origin: string;
  /** Stamps records and deletions. Tokens and codes expire by the machine's own clock. */
  now: () => Date;
  sendCode: (email: string, code: string) => Promise<void>;
  /** Never given a request's body, query or path, which may hold a user's text or address. */
  log: (line: string) => void;
  /** The web app's files. The folder need not exist. */
  webDir: string;
  /** A folder from which our npm dependencies resolve. */
  installDir: string;
}
