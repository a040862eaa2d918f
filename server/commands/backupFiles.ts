import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod/mini';
import { backUp } from '../backup/backup';
import { examineBackup, prepareTables, restore } from '../backup/restore';
import { readStorage } from '../config';
import type { Database } from '../database/database';
import { openDatabase, sqliteFileIn } from '../database/openDatabase';
import { describeIssues } from '../http/errors';
import { OperatorError } from '../operatorError';
import { deletionListInput } from '../platform/inputs';

async function withDatabase<T>(work: (database: Database) => Promise<T>) {
  const database = await openDatabase(readStorage(process.env));
  return work(database).finally(() => database.close());
}

async function writeBackup(database: Database, file: string) {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  // Only a whole backup ever has the name.
  const partial = `${file}.${process.pid}.partial`;
  try {
    await backUp(database, (lines) =>
      pipeline(lines, createGzip(), createWriteStream(partial, { mode: 0o600, flush: true })),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function backUpToFile(file: string) {
  const { databaseUrl, dataDir } = readStorage(process.env);
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir))) {
    throw new OperatorError(`${dataDir} holds no database. Set DATA_DIR or DATABASE_URL.`);
  }
  await withDatabase((database) => writeBackup(database, file));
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

/** SQLite has one writer, so each transaction is followed by as long a turn for the server. */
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
  const { accounts, records, deletions } = await withDatabase(async (database) => {
    const { knowsDeletions, userIds } = await examineBackup(database, linesIn(file));
    if (!knowsDeletions && !options.deletions && !options['no-deletions']) {
      throw new OperatorError(
        'Nothing was restored. The backup is from another database, so this one cannot know who ' +
          'has deleted their diary since. Give the list with --deletions <file>, or say that ' +
          'nobody has with --no-deletions.',
      );
    }
    const time = new Date().toISOString().replace(/[-:.]/g, '');
    const beside = join(dirname(file), `before-restore-${time}.backup.gz`);
    await keepSafetyCopy(database, options['safety-copy'] ?? beside);
    const shared = leavingTurns(database);
    await prepareTables(shared, userIds);
    return restore(shared, linesIn(file), listed).catch((error) => {
      console.error('The restore stopped part-way. It is safe to run again.');
      throw error;
    });
  });
  console.log(
    `Restored ${file}. Accounts: ${accounts}, records: ${records}, deletions repeated: ${deletions}.`,
  );
}
