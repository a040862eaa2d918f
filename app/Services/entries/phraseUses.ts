import type { CalendarDate } from '@Core/calendar';
import type { PhraseUse } from '@Core/chips/Habits';
import { phraseOf } from '@Core/text';
import type { Reader } from '../database/Diary';
import { selectData } from '../database/records';
import type { SqlValue } from '../database/SqlConnection';

/** How many of the latest entries are ranked in memory: about three months of a full diary. */
export const RECENT_USES = 1500;

// One JSON array crosses from the database thread far faster than a row for each entry.
async function selectUses(reader: Reader, rows: string, ...values: SqlValue[]) {
  const [uses = []] = await selectData<PhraseUse[]>(
    reader,
    `SELECT json_group_array(json_object(
       'date', scope, 'hour', data -> 'hour', 'slot', data -> 'slot',
       'text', data -> 'text', 'segmentId', data -> 'segmentId', 'updatedAt', data -> 'updatedAt'
     )) AS data FROM (SELECT scope, data FROM records ${rows})`,
    ...values,
  );
  return uses;
}

const LIVE_ENTRIES =
  "INDEXED BY records_by_scope WHERE entity = 'DiaryEntry' AND phrase IS NOT NULL";

export function recentUses(reader: Reader): Promise<PhraseUse[]> {
  return selectUses(reader, `${LIVE_ENTRIES} ORDER BY scope DESC LIMIT ?`, RECENT_USES);
}

export function usesOn(reader: Reader, dates: CalendarDate[]): Promise<PhraseUse[]> {
  const rows = `${LIVE_ENTRIES} AND scope IN (SELECT value FROM json_each(?))`;
  return selectUses(reader, rows, JSON.stringify(dates));
}

/** The last use of the first few phrases that start this way, however long ago it was. */
export async function lastUsesStarting(reader: Reader, prefix: string, most: number) {
  // Each step seeks the next phrase in the index, so the cost is not in how often one was used.
  // The index ignores accents, so the spellings under each of its keys are then told apart.
  const rows = `WHERE rowid IN (
    WITH RECURSIVE found (phrase) AS (
      SELECT min(phrase) FROM records WHERE phrase >= ?
      UNION ALL
      SELECT (SELECT min(phrase) FROM records WHERE phrase > found.phrase)
      FROM found WHERE found.phrase IS NOT NULL LIMIT ?
    )
    SELECT last FROM (
      SELECT used.rowid AS last, max(used.scope) FROM found CROSS JOIN records AS used
      WHERE instr(found.phrase, ?) = 1 AND used.rowid IN (
        SELECT rowid FROM records WHERE phrase = found.phrase ORDER BY scope DESC LIMIT 50
      )
      GROUP BY used.data ->> 'text'
    )
  ) ORDER BY scope`;
  const uses = await selectUses(reader, rows, prefix, most, prefix);
  return [...new Map(uses.map((use) => [phraseOf(use.text), use])).values()];
}
