import { AUTOMATIC_STAMP, type Stamp } from '@Core/stamps';
import type { PushItem } from '@Core/wire';
import type { Reader, Writer } from '@Services/database/Diary';
import type { SqlValue } from '@Services/database/SqlConnection';

export interface OutboxItem extends PushItem {
  /** The server's reason, once it has refused the item. */
  rejection: string | null;
}

export interface OutboxSummary {
  /** Records with something unsent, other than routine fills and default settings. */
  pending: number;
  rejected: number;
  nextTryAt: Stamp | null;
}

const ITEMS = 'SELECT id, entity, record_id AS recordId, op, payload, rejection FROM outbox';

async function selectItems({ sql }: Reader, query: string, ...values: SqlValue[]) {
  const rows = await sql.all<Omit<OutboxItem, 'payload'> & { payload: string }>(query, ...values);
  return rows.map((row): OutboxItem => ({ ...row, payload: JSON.parse(row.payload) }));
}

export const listSendable = (reader: Reader, limit: number) =>
  selectItems(reader, `${ITEMS} WHERE rejection IS NULL ORDER BY position LIMIT ?`, limit);

export const listItemsFor = (reader: Reader, recordId: string) =>
  selectItems(reader, `${ITEMS} WHERE record_id = ? ORDER BY position`, recordId);

export const listRejected = (reader: Reader) =>
  selectItems(reader, `${ITEMS} WHERE rejection IS NOT NULL ORDER BY position`);

/** The rejected items that come before one of the given items for the same record. */
export const listRejectedBefore = (reader: Reader, itemIds: string[]) =>
  selectItems(
    reader,
    `${ITEMS} WHERE id IN (
       SELECT earlier.id FROM json_each(?) AS given
       JOIN outbox AS later ON later.id = given.value
       JOIN outbox AS earlier ON earlier.record_id = later.record_id
       WHERE earlier.position < later.position AND earlier.rejection IS NOT NULL)`,
    JSON.stringify(itemIds),
  );

/** Which of these records have an item in the outbox, and whether all of a record's were rejected. */
export async function waitingAmong({ sql }: Reader, recordIds: string[]) {
  const rows = await sql.all<{ id: string; state: 'rejected' | 'sendable' }>(
    `SELECT record_id AS id, iif(count(rejection) = count(*), 'rejected', 'sendable') AS state
     FROM outbox WHERE record_id IN (SELECT value FROM json_each(?)) GROUP BY record_id`,
    JSON.stringify(recordIds),
  );
  return new Map(rows.map(({ id, state }) => [id, state]));
}

export function removeItems({ sql }: Writer, itemIds: string[]): Promise<void> {
  const query = 'DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))';
  return sql.run(query, JSON.stringify(itemIds));
}

/** With a reason the item is held back; with null it is sent again. */
export async function setRejection(writer: Writer, itemId: string, reason: string | null) {
  const query = 'UPDATE outbox SET rejection = ?, next_try_at = NULL WHERE id = ?';
  await writer.sql.run(query, reason, itemId);
  writer.touch('Rejections');
}

export function postponeItems({ sql }: Writer, until: Date): Promise<void> {
  const query =
    'UPDATE outbox SET attempts = attempts + 1, next_try_at = ? WHERE rejection IS NULL';
  return sql.run(query, until.toISOString());
}

const PENDING = `FROM outbox WHERE rejection IS NOT NULL OR entity NOT IN ('DiaryEntry', 'Settings')
  OR payload ->> 'updatedAt' > '${AUTOMATIC_STAMP}' AND payload ->> '$.sync.refills' IS NULL
  OR payload ->> '$.replaces[0]' IS NOT NULL`;

export async function summariseOutbox({ sql }: Reader): Promise<OutboxSummary> {
  const [summary] = await sql.all<OutboxSummary>(
    `SELECT count(DISTINCT record_id) AS pending, count(rejection) AS rejected,
       max(next_try_at) AS nextTryAt ${PENDING}`,
  );
  return summary ?? { pending: 0, rejected: 0, nextTryAt: null };
}

/** The records of the latest pending items. After a restore the whole diary is pending. */
export async function listLatestPending({ sql }: Reader): Promise<string[]> {
  const query = `SELECT record_id AS id ${PENDING} ORDER BY position DESC LIMIT 200`;
  return (await sql.all<{ id: string }>(query)).map(({ id }) => id);
}
