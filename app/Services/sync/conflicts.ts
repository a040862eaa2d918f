import type { CalendarDate } from '@Core/calendar';
import { conflictAt, type BlockConflict } from '@Core/conflicts';
import { slotStateOf, type DaySlots } from '@Core/day';
import { typedTextOf } from '@Core/merge';
import type { Cycle, DiaryEntry, Pulse, Reflection } from '@Core/records';
import { unpackAnswers } from '@Core/reflectionText';
import { slotKey } from '@Core/slots';
import type { Diary, Reader } from '@Services/database/Diary';
import { patchRecord } from '@Services/database/edits';
import { selectData } from '@Services/database/records';

export interface CheckInConflict {
  entity: 'Pulse' | 'Reflection';
  id: string;
  cycle: Cycle;
  /** The one on show comes first. */
  versions: { text: string }[];
}

/** A place with versions that nobody has chosen among. */
export type Conflict = CheckInConflict | (BlockConflict & { entity: 'DiaryEntry'; id: string });

export const CONFLICT_TOPICS = ['DiaryEntry', 'Pulse', 'Reflection', 'Cycle'] as const;

type Row =
  | { entity: 'DiaryEntry'; record: DiaryEntry }
  | { entity: CheckInConflict['entity']; record: Pulse | Reflection; cycle: Cycle };

// A check-in is left out until its cycle has been downloaded too.
const IN_CONFLICT = `SELECT
    json_object('entity', own.entity, 'record', json(own.data), 'cycle', json(cycle.data)) AS data
  FROM records AS own INDEXED BY records_with_other_texts
  LEFT JOIN records AS cycle ON cycle.id = own.scope
  WHERE own.data ->> '$.otherTexts[0]' IS NOT NULL
    AND (own.entity = 'DiaryEntry' OR own.entity IN ('Pulse', 'Reflection') AND cycle.id NOT NULL)
  ORDER BY coalesce(cycle.scope, own.scope) DESC, own.data ->> 'hour'`;

/** Latest date first. A block is one conflict. */
export async function listConflicts(reader: Reader): Promise<Conflict[]> {
  const rows = await selectData<Row>(reader, IN_CONFLICT);
  const days: Partial<Record<CalendarDate, DaySlots>> = {};
  for (const { entity, record } of rows) {
    if (entity === 'DiaryEntry') (days[record.date] ??= {})[slotKey(record)] = slotStateOf(record);
  }

  return rows.flatMap((row): Conflict[] => {
    const { entity, record } = row;
    const { id } = record;
    if (entity !== 'DiaryEntry') {
      const texts = [typedTextOf(entity, record), ...record.otherTexts];
      return [{ entity, id, cycle: row.cycle, versions: texts.map((text) => ({ text })) }];
    }
    const block = conflictAt(days[record.date] ?? {}, record);
    return block?.hour === record.hour ? [{ entity, id, ...block }] : [];
  });
}

/** Drops the other versions that were listed, on every phone. Any that has arrived since stays. */
export async function keepCheckInVersion(diary: Diary, conflict: CheckInConflict, text: string) {
  const { entity, id, versions } = conflict;
  const seen = versions.map((version) => version.text);
  const fields = entity === 'Pulse' ? { note: text } : unpackAnswers(text);
  const changes = text === seen[0] ? {} : fields;
  const dropped = seen.filter((other) => other !== text);
  await diary.write((writer) => patchRecord(writer, entity, id, changes, dropped), [id]);
}
