#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { backUpToFile, restoreFromFile } from './commands/backupFiles';
import { compact } from './commands/compact';
import { sample } from './commands/sample';
import { serve } from './commands/serve';
import { OperatorError } from './operatorError';

const USAGE = `Usage:
  hourly-diary                   Serve the API and the web app
  hourly-diary sample <email>    Give a local account sample scores, a snapshot and a plan
  hourly-diary backup <file>     Write every diary to a new file
  hourly-diary restore <file>    Bring back what a backup has and the database lacks
      --deletions <file>         The deletion requests, which a new database cannot know
      --no-deletions             Say that there have been none since the backup
      --safety-copy <file>       Where to back the database up first (beside the backup)
  hourly-diary compact           Clear now what deletions have left in free space

Settings come from the environment:
  PORT           The port to listen on (3000)
  DATA_DIR       Where the embedded database and generated secrets live (./.data)
  DATABASE_URL   Use PostgreSQL in place of the embedded database
  PUBLIC_URL     The https address of a deployed server

docs/deploying.md lists the rest.`;

async function run() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      deletions: { type: 'string' },
      'no-deletions': { type: 'boolean' },
      'safety-copy': { type: 'string' },
    },
  });
  const [command, argument, ...extra] = positionals;
  if (values.help) return console.log(USAGE);
  if (!command) return serve(fileURLToPath(import.meta.url));
  if (command === 'compact' && !argument) return compact();
  if (argument && extra.length === 0) {
    if (command === 'sample') return sample(argument);
    if (command === 'backup') return backUpToFile(argument);
    if (command === 'restore') return restoreFromFile(argument, values);
  }
  throw new OperatorError(USAGE);
}

/** Errors with a `code` come from the system or the database, and their message says enough. */
function explain(error: NodeJS.ErrnoException) {
  if (error.code === 'EADDRINUSE') return `${error.message}. Set PORT to a free port.`;
  if (error instanceof OperatorError || error.code) return error.message || error.code;
  return error.stack;
}

// Diaries and secrets are for this system user alone.
process.umask(0o077);
run().catch((error) => {
  console.error(explain(error));
  process.exit(1);
});
