import { sql } from 'kysely';
import { LruMap } from 'toad-cache';
import { SYNC_LIMITS } from '@Core/limits';
import { AUTOMATIC_STAMP } from '@Core/stamps';
import type { PullQuery } from '@Core/wire';
import type { Database, DiaryRow } from '../database/database';
import { rowsAfter } from '../database/recordPages';
import type { Services } from '../services';
import { readDiary, refuseIfErased } from './diaries';
import { rowsAround } from './rowsAround';

type Rows = ReturnType<typeof rowsAfter>;

/** A page of `pullRows` rows of this size comes to `pullBytes`. Nearly every row is far smaller. */
const USUAL_ROW_BYTES = Math.floor(SYNC_LIMITS.pullBytes / SYNC_LIMITS.pullRows);

const BYTES = sql<number>`octet_length(body)`;

/**
 * Has the database join the rows into one JSON text, which is far quicker than an object for each.
 * Rows larger than `mostBytes` are left out, and `joined` is then less than `count`.
 */
function joinRows({ queries, undecoded }: Database, rows: Rows, count: number, mostBytes: number) {
  const page = rows
    .select([
      'entity',
      'serverTime',
      sql`case when ${BYTES} <= ${mostBytes} then body end`.as('body'),
    ])
    .limit(count);
  const change = sql`'{"entity":"' || entity || '","record":' || body || '}'`;
  return queries
    .selectFrom(page.as('page'))
    .select(({ fn }) => [
      undecoded(sql`string_agg(${change}, ',')`).as('changes'),
      fn.countAll<number>().as('count'),
      fn.count<number>('body').as('joined'),
      fn.max<number | null>('serverTime').as('last'),
    ])
    .executeTakeFirstOrThrow();
}

/** The first of these rows, as many as a page may hold by number and by size, and at least one. */
async function readChanges(database: Database, rows: Rows) {
  const { pullRows, pullBytes } = SYNC_LIMITS;
  let page = await joinRows(database, rows, pullRows, USUAL_ROW_BYTES);
  let mayHaveMore = page.count === pullRows;
  // Some row is unusually large, so the page is measured first. If a row grows meanwhile, again.
  while (page.joined < page.count) {
    const sizes = await rows.select(BYTES.as('bytes')).limit(pullRows).execute();
    let total = 0;
    const fitting = sizes
      .map(({ bytes }) => bytes)
      .filter((bytes, index) => (total += bytes) <= pullBytes || index === 0);
    page = await joinRows(database, rows, fitting.length, Math.max(0, ...fitting));
    mayHaveMore = true;
  }
  return { ...page, mayHaveMore };
}

/** Returns a function that answers a pull, as JSON made straight from the stored rows. */
export function puller({ database, now }: Services) {
  const { queries } = database;
  // Counting again for each page would make a first sync quadratic. While a diary is unchanged,
  // one page's count gives the next one's.
  const counts = new LruMap<number>(1000);

  async function countAfter(diary: DiaryRow, start: number, end: number, passed: number) {
    const keyAt = (cursor: number) => `${Object.values(diary)},${cursor}`;
    const before = counts.get(keyAt(start));
    const { count } =
      before === undefined
        ? await rowsAfter(queries, diary.userId, end)
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .executeTakeFirstOrThrow()
        : { count: before - passed };
    counts.set(keyAt(end), count);
    return count;
  }

  return async (userId: string, { since, around, deletionRequestedAt }: PullQuery) => {
    const start = Date.parse(since ?? AUTOMATIC_STAMP);
    const rows = around
      ? await rowsAround(queries, userId, around)
      : rowsAfter(queries, userId, start).orderBy('serverTime');
    const { changes, count, last, mayHaveMore } = await readChanges(database, rows);
    // Read after the rows, so that rows from after a restore never go out under the old epoch.
    const diary = await readDiary(queries, userId);
    refuseIfErased(diary, deletionRequestedAt, now());

    // `around` picks rows from anywhere in the diary, so it must not move the cursor.
    const [end, passed] = around ? [start, 0] : [last ?? start, count];
    const page = JSON.stringify({
      syncEpoch: diary.syncEpoch,
      since: new Date(end).toISOString(),
      remaining: around || mayHaveMore ? await countAfter(diary, start, end, passed) : 0,
    });
    const parts = [`${page.slice(0, -1)},"changes":[`, changes ?? '', ']}'];
    return Buffer.concat(
      parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)),
    );
  };
}
