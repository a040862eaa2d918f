import { HAS_OLD_NOTES, upgradeNotes } from '@Core/upgradeNotes';
import type { Queries } from '../database';
import { rowsAfter } from '../recordPages';

const ROWS_AT_ONCE = 100;

/** Takes the checksums of replaced texts out of the records that 0.2.0 stored for a user. */
export async function upgradeRecords(queries: Queries, userId: string) {
  for (let after: number | undefined = 0; after !== undefined;) {
    const page = rowsAfter(queries, userId, after)
      .select(['key', 'entity', 'body', 'serverTime'])
      .where('body', 'like', HAS_OLD_NOTES)
      .orderBy('serverTime')
      .limit(ROWS_AT_ONCE);
    after = undefined;
    for (const { key, entity, body, serverTime } of await page.execute()) {
      await queries
        .updateTable('record')
        .set({ body: upgradeNotes(entity, body) })
        .where('userId', '=', userId)
        .where('key', '=', key)
        .execute();
      after = serverTime as number;
    }
  }
}
