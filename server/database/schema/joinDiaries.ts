import { sql } from 'kysely';
import type { Database, Queries } from '../database';
import { PAGE, ROW_BYTES } from '../recordPages';
import { requireRoom } from '../sqliteRoom';
import { createContentTables } from './001-diaries';
import { datePlatformData } from './002-upkeep';

/** The shared table has one more index. The rest of it reuses the pages that each move frees. */
const GROWTH = 0.25;

/** Returns whether there was a page to move. */
async function movePage(queries: Queries, name: string): Promise<boolean> {
  const table = sql.table(name);
  const { rows } = await sql<{ last: number | null }>`
    select max(serverTime) as last from (
      select serverTime, sum(bytes) over (order by serverTime) - bytes as bytesBefore from (
        select serverTime, ${ROW_BYTES} as bytes
        from ${table} order by serverTime limit ${PAGE.rows}))
    where bytesBefore < ${PAGE.bytes}`.execute(queries);
  const last = rows[0]?.last ?? null;
  if (last === null) return false;
  await sql`insert into record select * from ${table} where serverTime <= ${last}`.execute(queries);
  await sql`delete from ${table} where serverTime <= ${last}`.execute(queries);
  return true;
}

/**
 * On SQLite, release 0.2.0 replaced `record` and `platformData` with a pair of tables for each diary.
 * This puts the shared pair back. It works in short transactions, and carries on after a kill.
 */
export async function joinDiaries({ queries, write }: Database) {
  const { rows: tables } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table'`.execute(queries);

  if (!tables.some(({ name }) => name === 'record')) {
    await requireRoom(queries, GROWTH, 'Upgrading');
    await write(async (transaction) => {
      await createContentTables(transaction);
      await datePlatformData(transaction);
    });
  }
  for (const { name } of tables.filter((table) => /^record_[0-9a-f]{32}$/.test(table.name))) {
    while (await write((transaction) => movePage(transaction, name)));
    await write(async (transaction) => {
      const platformData = sql.table(name.replace('record', 'platformData'));
      await sql`insert into platformData select * from ${platformData}`.execute(transaction);
      await sql`drop table ${platformData}`.execute(transaction);
      await sql`drop table ${sql.table(name)}`.execute(transaction);
    });
  }
}
