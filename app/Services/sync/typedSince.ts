import { SIGN_IN } from '@Constants/Wording/signIn';
import type { Entity } from '@Core/entities';
import { newWordsIn, slotsWrittenBy } from '@Core/newWords';
import type { DiaryEntry } from '@Core/records';
import type { Reader, Writer } from '@Services/database/Diary';
import { putDraft, type Draft } from '@Services/database/drafts';
import { editRecord, seedRecord, type Unstamped } from '@Services/database/edits';
import { selectData } from '@Services/database/records';
import { listTypingAfter, noteTyping, TEXT_FIELDS } from '@Services/database/typing';

// What outlives a deletion: the words typed since, in just enough of a record or draft to show them.

type Fields = Record<string, unknown>;

/** A field that is not listed is left behind, since it may hold old words. */
const PLAIN_FIELDS = new Set([
  ...['id', 'userId', 'entity', 'deleted', 'createdAt'],
  ...['cycleId', 'goalId', 'actionId', 'parentId', 'routineId'],
  ...['date', 'hour', 'hours', 'slot', 'segmentId', 'segmentFrom', 'weekdays', 'active'],
  ...['weekStart', 'status', 'order', 'done', 'energy', 'late', 'completionPct'],
]);

/** A form's draft holds fields under these. */
const NESTED_FIELDS = ['changes', 'prefill'];

const BLANKS: Fields = { taskId: null, fromRoutineId: null, progress: {} };

interface Kept {
  fields: Fields;
  /** When the last of its words were typed, or 0 if it has none. */
  typedAt: number;
}

interface TypedSince {
  /** Parents come before what is under them. */
  records: Map<string, Kept & { entity: Entity }>;
  drafts: (Kept & { id: string; scope: string })[];
}

type NewWords = ReturnType<typeof newWordsIn>;

function keepNewWords(source: Fields, newWords: NewWords): Kept {
  const fields: Fields = {};
  let typedAt = 0;
  for (const [name, value] of Object.entries(source)) {
    if (TEXT_FIELDS.includes(name) && typeof value === 'string') {
      const found = newWords.get(value.trim());
      fields[name] = found?.words ?? '';
      typedAt = Math.max(typedAt, found?.typedAt ?? 0);
    } else if (NESTED_FIELDS.includes(name)) {
      const nested = keepNewWords(value as Fields, newWords);
      fields[name] = nested.fields;
      typedAt = Math.max(typedAt, nested.typedAt);
    } else if (name in BLANKS) {
      fields[name] = BLANKS[name];
    } else if (PLAIN_FIELDS.has(name)) {
      fields[name] = value;
    }
  }
  return { fields, typedAt };
}

const parentOf = ({ actionId, goalId, cycleId, parentId }: Fields) =>
  actionId ?? goalId ?? cycleId ?? parentId;

const ENTRY_EDITS = `SELECT payload AS data FROM outbox
  WHERE entity = 'DiaryEntry' AND queued_at > ?`;

export async function gatherTypedSince(reader: Reader, erasedAt: number): Promise<TypedSince> {
  const { sql } = reader;
  const newWords = newWordsIn(await listTypingAfter(reader, erasedAt));
  const { records, drafts }: TypedSince = { records: new Map(), drafts: [] };
  type Row = { id: string; entity: Entity; scope: string; data: string };

  /** Keeps a record and those above it, without which it would not show. */
  async function keep(id: unknown, typedAt: number): Promise<void> {
    const [row] = await sql.all<Row>('SELECT * FROM records WHERE id = ?', String(id));
    if (!row || records.has(row.id)) return;
    const own = keepNewWords(JSON.parse(row.data), newWords);
    await keep(parentOf(own.fields), typedAt);
    records.set(row.id, {
      entity: row.entity,
      fields: own.fields,
      typedAt: own.typedAt || typedAt,
    });
  }

  const since = new Date(erasedAt).toISOString();
  const edited = await sql.all<Row>(
    'SELECT * FROM records WHERE id IN (SELECT record_id FROM outbox WHERE queued_at > ?)',
    since,
  );
  const written = slotsWrittenBy(await selectData<DiaryEntry>(reader, ENTRY_EDITS, since));
  for (const { id, entity, data } of edited) {
    // An old entry stays old even if the same words have since been typed in another slot.
    if (entity === 'DiaryEntry' && !written.has(id)) continue;
    const { fields, typedAt } = keepNewWords(JSON.parse(data), newWords);
    if (typedAt && !fields.deleted) await keep(id, typedAt);
  }

  for (const { id, scope, data } of await sql.all<Row>('SELECT record_id AS id, * FROM drafts')) {
    const kept = keepNewWords((JSON.parse(data) as Draft<Fields>).values, newWords);
    if (!kept.typedAt) continue;
    await keep(kept.fields.id ?? parentOf(kept.fields), kept.typedAt);
    drafts.push({ ...kept, id, scope });
  }
  return { records, drafts };
}

/** Writes each as of when it was typed, so that a second deletion judges it rightly too. */
export async function writeBack(writer: Writer, { records, drafts }: TypedSince): Promise<void> {
  const asOf = (time: number): Writer => ({ ...writer, now: () => new Date(time) });
  for (const { entity, fields, typedAt } of records.values()) {
    const record = (
      fields.title === '' ? { ...fields, title: SIGN_IN.untitled } : fields
    ) as Unstamped<Entity>;
    // A week that is merely open must not reopen one that another phone has closed.
    const write = fields.status === 'open' ? seedRecord : editRecord;
    await write(asOf(typedAt), entity, record);
    await noteTyping(asOf(typedAt), fields);
  }
  for (const { id, scope, fields, typedAt } of drafts) {
    await noteTyping(asOf(typedAt), fields.changes ?? fields);
    await putDraft(writer, id, scope, { values: fields, replaces: [] });
  }
}
