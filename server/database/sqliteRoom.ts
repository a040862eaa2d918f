import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Queries } from './database';

const MIB = 1024 * 1024;

/** The size that the write-ahead log shrinks back to, and so the room that it must be left. */
export const LOG_BYTES = 16 * MIB;

export async function freeBytesBeside(file: string) {
  const { bavail, bsize } = await statfs(file);
  return bavail * bsize;
}

/** Refuses a job unless the disk has room for `copies` of the data, and for the log. */
export async function requireRoom(queries: Queries, copies: number, job: string) {
  const { rows } = await sql<{ file: string; bytes: number }>`
    select file, (page_count - freelist_count) * page_size as bytes
    from pragma_database_list, pragma_page_count, pragma_freelist_count, pragma_page_size
    where name = 'main'`.execute(queries);
  const { file, bytes } = rows[0]!;
  const missing = copies * bytes + LOG_BYTES - (await freeBytesBeside(file));
  if (missing > 0) {
    throw new OperatorError(
      `${job} ${file} needs ${Math.ceil(missing / MIB)} MiB more free disk. Nothing was changed.`,
    );
  }
}
