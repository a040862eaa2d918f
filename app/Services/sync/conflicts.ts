import type { CalendarDate } from '@Core/calendar';
import type { SlotAddress } from '@Core/slots';
import type { Diary, Reader } from '@Services/database/Diary';
import { patchRecord } from '@Services/database/edits';
import { selectData } from '@Services/database/records';

/** A record with texts from another phone that nobody has used or dismissed. */
export type Conflict = { id: string; otherTexts: string[] } & (
  | ({ entity: 'DiaryEntry' } & SlotAddress)
  | { entity: 'Pulse' | 'Reflection'; cycleId: string; weekStart: CalendarDate }
);

export const CONFLICT_TOPICS = ['DiaryEntry', 'Pulse', 'Reflection', 'Cycle'] as const;

// A check-in is left out until its cycle has been downloaded too.
const IN_CONFLICT = `FROM records AS own INDEXED BY records_with_other_texts
  LEFT JOIN records AS cycle ON cycle.id = own.scope
  WHERE own.data ->> '$.otherTexts[0]' IS NOT NULL
    AND (own.entity = 'DiaryEntry' OR own.entity IN ('Pulse', 'Reflection') AND cycle.id NOT NULL)`;

/** Latest date first. */
export function listConflicts(reader: Reader, most: number): Promise<Conflict[]> {
  const query = `SELECT json_set(own.data, '$.entity', own.entity, '$.weekStart', cycle.scope) AS data
    ${IN_CONFLICT} ORDER BY coalesce(cycle.scope, own.scope) DESC, own.data ->> 'hour' LIMIT ?`;
  return selectData<Conflict>(reader, query, most);
}

export async function countConflicts({ sql }: Reader): Promise<number> {
  const [row] = await sql.all<{ count: number }>(`SELECT count(*) AS count ${IN_CONFLICT}`);
  return row?.count ?? 0;
}

/** Drops the texts that were listed, on every phone. Any that has arrived since stays. */
export async function dismissConflict(diary: Diary, { entity, id, otherTexts }: Conflict) {
  await diary.write((writer) => patchRecord(writer, entity, id, {}, otherTexts));
}
