import type { Database, Queries } from '../database/database';
import { readPage } from '../database/recordPages';
import { FORMAT, type BackupLine, type BackupRow } from './backupFormat';

const contentOf = ({ key, entity, body, appliedItems }: BackupRow) => ({
  key,
  entity,
  body,
  appliedItems,
});

async function* linesOf(queries: Queries): AsyncGenerator<BackupLine> {
  const accounts = await queries
    .selectFrom('user')
    .innerJoin('diary', 'diary.userId', 'user.id')
    .select(['id', 'email', 'name as displayName', 'createdAt'])
    .select(['tag', 'lastServerTime', 'deletionRequestedAt', 'erasedUpTo'])
    .execute();

  for (const { id, erasedUpTo, ...account } of accounts) {
    const platformData = await queries
      .selectFrom('platformData')
      .select(['kind', 'body', 'updatedAt'])
      .where('userId', '=', id)
      .execute();
    const sessions = await queries
      .selectFrom('deviceSession')
      .innerJoin('refreshToken', 'refreshToken.sessionId', 'deviceSession.id')
      .select(['id', 'erased', 'digest'])
      .where('userId', '=', id)
      .where('spent', '=', 0)
      .execute();
    const createdAt = new Date(account.createdAt).getTime();
    yield { type: 'account', ...account, createdAt, platformData, sessions };

    // A deletion that is under way still has rows up to `erasedUpTo`.
    let page = await readPage(queries, id, erasedUpTo ?? 0);
    for (let last; (last = page.at(-1)); page = await readPage(queries, id, last.serverTime)) {
      yield { type: 'records', email: account.email, rows: page.map(contentOf) };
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
    yield `${JSON.stringify(FORMAT)}\n`;
    for await (const line of linesOf(queries)) yield `${JSON.stringify(line)}\n`;
  }
  return database.snapshot((queries) => save(textOf(queries)));
}
