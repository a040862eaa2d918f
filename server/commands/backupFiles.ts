import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { deletionListSchema } from '../accounts/deletion';
import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import { readStorage } from '../config';
import type { Database } from '../database/database';
import { openDatabase, sqliteFileIn } from '../database/openDatabase';
import { OperatorError } from '../operatorError';

async function withDatabase<T>(work: (database: Database) => Promise<T>) {
  const database = await openDatabase(readStorage(process.env));
  return work(database).finally(() => database.close());
}

export async function backUpToFile(file: string) {
  const { databaseUrl, dataDir } = readStorage(process.env);
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir))) {
    throw new OperatorError(`${dataDir} holds no database. Set DATA_DIR or DATABASE_URL.`);
  }
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

  // Only a whole backup ever has the name.
  const partial = `${file}.${process.pid}.partial`;
  try {
    await withDatabase((database) =>
      backUp(database, (lines) =>
        pipeline(lines, createGzip(), createWriteStream(partial, { mode: 0o600, flush: true })),
      ),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  console.log(`Backed up to ${file}`);
}

async function* linesIn(file: string) {
  const input = createGunzip();
  createReadStream(file)
    .on('error', (error) => input.destroy(error))
    .pipe(input);
  try {
    yield* createInterface({ input });
  } catch (cause) {
    throw new OperatorError(`Cannot read ${file} as a backup: ${(cause as Error).message}`);
  }
}

async function readDeletionList(file: string) {
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return deletionListSchema.parse(JSON.parse(text)).deletionRequests;
  } catch (cause) {
    const expected = 'the JSON that GET /platform/deletion-requests returns';
    throw new OperatorError(`${file} must hold ${expected}.`, { cause });
  }
}

export async function restoreFromFile(file: string, deletionsFile?: string) {
  const listed = deletionsFile ? await readDeletionList(deletionsFile) : [];
  const { accounts, records, deletions } = await withDatabase((database) =>
    restore(database, linesIn(file), listed),
  );
  console.log(
    `Restored ${file}. Accounts: ${accounts}, records: ${records}, deletions repeated: ${deletions}.`,
  );
}
