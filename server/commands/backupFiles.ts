import { createReadStream, createWriteStream, existsSync, openSync, rmSync } from 'node:fs';
import { readdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod/mini';
import { backUp } from '../backup/backup';
import { examineBackup, knowsDeletions, restore } from '../backup/restore';
import { readStorage } from '../config';
import type { Database } from '../database/database';
import { migrate } from '../database/migrations';
import { hasDatabase, requireDatabase, withDatabase } from '../database/openDatabase';
import { describeIssues } from '../http/errors';
import { OperatorError } from '../operatorError';
import { deletionListInput } from '../platform/inputs';

function hasEnded(processId: number) {
  try {
    // Signal 0 only asks whether the process exists.
    return !process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/**
 * A name for a backup that is still being written. The file goes when this process ends, or after
 * a kill or a power cut, with the next backup into the folder.
 */
async function partialFileIn(folder: string) {
  for (const name of await readdir(folder)) {
    const writer = /^hourly-diary-(\d+)\.partial$/.exec(name)?.[1];
    if (writer && hasEnded(Number(writer))) await rm(join(folder, name), { force: true });
  }
  const partial = join(folder, `hourly-diary-${process.pid}.partial`);
  process.once('exit', () => rmSync(partial, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
  // In a container, the process that was killed had the same id as this one.
  await rm(partial, { force: true });
  return partial;
}

async function writeBackup(database: Database, file: string) {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  const partial = await partialFileIn(dirname(file));
  const output = createWriteStream(partial, { fd: openSync(partial, 'wx', 0o600), flush: true });
  await backUp(database, (lines) => pipeline(lines, createGzip(), output));
  await rename(partial, file);
}

export async function backUpToFile(file: string) {
  const storage = readStorage(process.env);
  await requireDatabase(storage);
  await withDatabase(storage, 'read', (database) => writeBackup(database, file));
  console.log(`Backed up to ${file}`);
}

/** Not `readline`, which reads a thousand lines ahead, and a line can be megabytes. */
async function* linesIn(file: string) {
  const input = createGunzip().setEncoding('utf8');
  createReadStream(file)
    .on('error', (error) => input.destroy(error))
    .pipe(input);
  let line = '';
  try {
    for await (const chunk of input as AsyncIterable<string>) {
      const [rest, ...later] = chunk.split('\n');
      line += rest;
      for (const start of later) {
        yield line;
        line = start;
      }
    }
  } catch (cause) {
    throw new OperatorError(`Cannot read ${file} as a backup: ${(cause as Error).message}`);
  }
  if (line) yield line;
}

async function readDeletionList(file: string) {
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return deletionListInput.parse(JSON.parse(text)).deletionRequests;
  } catch (cause) {
    const expected = 'the JSON that GET /platform/deletion-requests returns, in UTF-8';
    const fault = cause instanceof z.core.$ZodError ? ` ${describeIssues(cause)}` : '';
    throw new OperatorError(`${file} must hold ${expected}.${fault}`, { cause });
  }
}

async function keepSafetyCopy(database: Database, file: string) {
  const anyone = database.queries.selectFrom('diary').select('userId').limit(1);
  if (!(await anyone.executeTakeFirst())) return;
  await writeBackup(database, file).catch((cause) => {
    throw new OperatorError(
      'Nothing was restored, since the safety copy could not be written. ' +
        `Name another place with --safety-copy <file>. ${cause.message}`,
    );
  });
  console.log(`Saved the database as it was to ${file}`);
}

/** SQLite has one writer, so after each transaction this pauses as long again for the server. */
function leavingTurns(database: Database): Database {
  if (database.engine !== 'sqlite') return database;
  return {
    ...database,
    async write(work) {
      const start = performance.now();
      const result = await database.write(work);
      await pause(performance.now() - start);
      return result;
    },
  };
}

interface RestoreOptions {
  deletions?: string;
  'no-deletions'?: boolean;
  'safety-copy'?: string;
}

export async function restoreFromFile(file: string, options: RestoreOptions) {
  const listed = options.deletions ? await readDeletionList(options.deletions) : [];
  const backedUp = await examineBackup(linesIn(file));
  const storage = readStorage(process.env);
  const exists = await hasDatabase(storage);

  const areDeletionsKnown =
    options.deletions ||
    options['no-deletions'] ||
    backedUp.length === 0 ||
    (exists && (await withDatabase(storage, 'read', (found) => knowsDeletions(found, backedUp))));
  if (!areDeletionsKnown) {
    throw new OperatorError(
      'Nothing was restored. The backup is from another database, so this one cannot know who ' +
        'has deleted their diary since. Give the list with --deletions <file>, or say that ' +
        'nobody has with --no-deletions.',
    );
  }
  if (exists) {
    const time = new Date().toISOString().replace(/[-:.]/g, '');
    const copy = options['safety-copy'] ?? join(dirname(file), `before-restore-${time}.backup.gz`);
    await withDatabase(storage, 'read', (database) => keepSafetyCopy(database, copy));
  }

  const { accounts, records, deletions } = await withDatabase(
    storage,
    'write',
    async (database) => {
      if (!exists) await migrate(database);
      return restore(leavingTurns(database), linesIn(file), listed).catch((error) => {
        console.error('The restore stopped part-way. It is safe to run again.');
        throw error;
      });
    },
  );
  console.log(
    `Restored ${file}. Accounts: ${accounts}, records: ${records}, deletions repeated: ${deletions}.`,
  );
}
