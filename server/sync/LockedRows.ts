import { sql } from 'kysely';
import type { DiaryRow, Queries, RecordRow } from '../database/database';
import { prepared } from '../database/prepared';
import { ROW_BYTES, rowsAfter } from '../database/recordPages';

/** Larger rows are read and written one at a time, so that a push never holds many in memory. */
const SMALL_ROW_BYTES = 8192;

type RowKey = Pick<RecordRow, 'userId' | 'key'>;
export type RowContent = Pick<RecordRow, 'key' | 'entity' | 'body' | 'appliedItems'>;

export const bytesOf = (row?: RowContent) =>
  row ? Buffer.byteLength(row.body) + row.appliedItems.length : 0;

/** A large row comes with an empty body. */
const findSmallRows = prepared((queries, wanted: [RowKey, ...RowKey[]]) => {
  const ifSmall = (column: 'body' | 'appliedItems') =>
    sql<string>`case when ${ROW_BYTES} <= ${sql.lit(SMALL_ROW_BYTES)} then ${sql.ref(column)} else '' end`;
  const keys = wanted.map(({ key }) => key);
  return queries
    .selectFrom('record')
    .select([
      'key',
      'entity',
      ifSmall('body').as('body'),
      ifSmall('appliedItems').as('appliedItems'),
    ])
    .where('userId', '=', wanted[0].userId)
    .where('key', 'in', keys);
});

const findRow = prepared((queries, [{ userId, key }]: [RowKey, ...RowKey[]]) =>
  queries.selectFrom('record').selectAll().where('userId', '=', userId).where('key', '=', key),
);

const saveRows = prepared((queries, rows: [RecordRow, ...RecordRow[]]) =>
  queries
    .insertInto('record')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet(({ fn, ref }) => ({
        serverTime: ref('excluded.serverTime'),
        body: ref('excluded.body'),
        appliedItems: ref('excluded.appliedItems'),
        backupStamp: fn.coalesce('excluded.backupStamp', 'record.backupStamp'),
      })),
    ),
);

type Totals = Pick<DiaryRow, 'userId' | 'lastServerTime' | 'storedBytes'>;

const saveTotals = prepared((queries, [{ userId, ...totals }]: [Totals, ...Totals[]]) =>
  queries.updateTable('diary').set(totals).where('userId', '=', userId),
);

async function countBytes(queries: Queries, userId: string): Promise<number> {
  const { bytes } = await rowsAfter(queries, userId, 0)
    .select(({ fn }) => fn.sum(ROW_BYTES).as('bytes'))
    .executeTakeFirstOrThrow();
  return Number(bytes);
}

/** Reads and writes a locked diary's rows in batches, and keeps its server time and size current. */
export class LockedRows {
  /** Null where there is no such row. */
  private readonly known = new Map<string, RowContent | null>();
  private readonly unsaved = new Map<string, RecordRow>();
  bytesReadSingly = 0;

  private constructor(
    private readonly queries: Queries,
    private readonly userId: string,
    private lastServerTime: number,
    public storedBytes: number,
  ) {}

  /** Reads the rows at `keys` in one query. Any other is read when it is asked for. */
  static async open(queries: Queries, diary: DiaryRow, keys: string[]): Promise<LockedRows> {
    const { userId, lastServerTime } = diary;
    const storedBytes = diary.storedBytes ?? (await countBytes(queries, userId));
    const rows = new LockedRows(queries, userId, lastServerTime, storedBytes);
    for (const key of keys) rows.known.set(key, null);
    const wanted = keys.map((key) => ({ userId, key }));
    for (const row of await findSmallRows(queries, wanted)) {
      if (row.body) rows.known.set(row.key, row);
      else rows.known.delete(row.key);
    }
    return rows;
  }

  async get(key: string): Promise<RowContent | undefined> {
    if (this.known.has(key)) return this.known.get(key) ?? undefined;
    const [row] = await findRow(this.queries, [{ userId: this.userId, key }]);
    this.bytesReadSingly += row?.body.length ?? 0;
    return row;
  }

  /** Gives the row a new server time, so that every phone pulls it. */
  async replace(
    stored: RowContent | undefined,
    { key, entity, body, appliedItems }: RowContent,
    backupStamp: RecordRow['backupStamp'] = null,
  ) {
    const serverTime = ++this.lastServerTime;
    const row = { userId: this.userId, key, entity, serverTime, body, appliedItems, backupStamp };
    const bytes = bytesOf(row);
    this.storedBytes += bytes - bytesOf(stored);
    if (bytes <= SMALL_ROW_BYTES) {
      this.known.set(key, row);
      this.unsaved.set(key, row);
    } else {
      this.known.delete(key);
      this.unsaved.delete(key);
      await saveRows(this.queries, [row]);
    }
  }

  async save(): Promise<void> {
    const { queries, userId, lastServerTime, storedBytes } = this;
    await saveRows(queries, [...this.unsaved.values()]);
    await saveTotals(queries, [{ userId, lastServerTime, storedBytes }]);
  }
}
