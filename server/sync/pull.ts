import { sql } from 'kysely';
import { LruMap } from 'toad-cache';
import { SYNC_LIMITS } from '@Core/limits';
import { UNTYPED_STAMP, type Stamp } from '@Core/stamps';
import type { Database, DiaryRow } from '../database/database';
import { rowsAfter } from '../database/recordPages';
import type { Services } from '../services';
import { readDiary, refuseIfErased } from './diaries';

/** The database joins the rows into one text, since an object for each costs more than reading it. */
function readPage({ queries, undecoded }: Database, userId: string, start: number) {
  const rows = rowsAfter(queries, userId, start)
    .select(['entity', 'serverTime', 'body'])
    .orderBy('serverTime')
    .limit(SYNC_LIMITS.pullRows);
  const change = sql`'{"entity":"' || entity || '","record":' || body || '}'`;
  return queries
    .selectFrom(rows.as('page'))
    .select(({ fn }) => [
      undecoded(sql`string_agg(${change}, ',')`).as('changes'),
      fn.countAll<number>().as('count'),
      fn.max<number | null>('serverTime').as('last'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns a function that answers a pull, as JSON made straight from the stored rows. */
export function puller({ database, now }: Services) {
  const { queries } = database;
  // Counting again for each page would make a first sync quadratic. While a diary is unchanged,
  // one page's count gives the next one's.
  const counts = new LruMap<number>(1000);

  async function countRemaining(diary: DiaryRow, pageStart: number, pageEnd: number) {
    const keyAt = (cursor: number) => `${Object.values(diary)},${cursor}`;
    const before = counts.get(keyAt(pageStart));
    const { count } =
      before === undefined
        ? await rowsAfter(queries, diary.userId, pageEnd)
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .executeTakeFirstOrThrow()
        : { count: before - SYNC_LIMITS.pullRows };
    counts.set(keyAt(pageEnd), count);
    return count;
  }

  return async (userId: string, query: { since?: Stamp; deletionRequestedAt?: Stamp }) => {
    const start = Date.parse(query.since ?? UNTYPED_STAMP);
    const { changes, count, last } = await readPage(database, userId, start);
    // Read after the rows, so that rows from after a restore never go out under the old epoch.
    const diary = await readDiary(queries, userId);
    refuseIfErased(diary, query.deletionRequestedAt, now());

    const end = last ?? start;
    const page = JSON.stringify({
      syncEpoch: diary.syncEpoch,
      since: new Date(end).toISOString(),
      remaining: count < SYNC_LIMITS.pullRows ? 0 : await countRemaining(diary, start, end),
    });
    const parts = [`${page.slice(0, -1)},"changes":[`, changes ?? '', ']}'];
    return Buffer.concat(
      parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)),
    );
  };
}
