import { ROWS_PER_STATEMENT, type Database, type Queries } from '../database/database';
import { rowsAfter } from '../database/recordPages';
import { BACKUP_HEADER, type BackupLine, type BackupRow } from './backupFormat';

async function* linesOf(queries: Queries): AsyncGenerator<BackupLine> {
  const accounts = await queries
    .selectFrom('user')
    .innerJoin('diary', 'diary.userId', 'user.id')
    .select(['id', 'email', 'name as displayName', 'lastServerTime', 'deletionRequestedAt'])
    .execute();

  for (const { id, ...account } of accounts) {
    const platformData = await queries
      .selectFrom('platformData')
      .select(['kind', 'body'])
      .where('userId', '=', id)
      .execute();
    yield { type: 'account', ...account, platformData };

    for (let cursor: number | undefined = 0; cursor !== undefined;) {
      const rows: BackupRow[] = await rowsAfter(queries, id, cursor)
        .select(['key', 'entity', 'serverTime', 'body', 'appliedItems'])
        .orderBy('serverTime')
        .limit(ROWS_PER_STATEMENT)
        .execute();
      if (rows.length > 0) yield { type: 'records', email: account.email, rows };
      cursor = rows.at(-1)?.serverTime;
    }
  }
  yield { type: 'end' };
}

/** Gives `save` the lines of a backup, all from one moment. Writers are not held up. */
export function backUp<T>(
  database: Database,
  save: (lines: AsyncIterable<string>) => Promise<T>,
): Promise<T> {
  async function* textOf(queries: Queries) {
    yield `${BACKUP_HEADER}\n`;
    for await (const line of linesOf(queries)) yield `${JSON.stringify(line)}\n`;
  }
  return database.snapshot((queries) => save(textOf(queries)));
}
