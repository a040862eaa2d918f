import { randomUUID } from 'node:crypto';
import type { Queries } from '../database';
import { required } from './001-diaries';
import { upgradeRecords } from './upgradeRecords';

export async function trackDeletions(queries: Queries) {
  const { schema } = queries;
  await schema.createTable('pendingCompaction').addColumn('erasedAt', 'bigint', required).execute();
  await schema.alterTable('record').addColumn('backupStamp', 'text').execute();
  await schema.alterTable('diary').addColumn('tag', 'text').execute();

  const diaries = await queries.selectFrom('diary').selectAll().execute();
  for (const { userId } of diaries) {
    await upgradeRecords(queries, userId);
    await queries
      .updateTable('diary')
      .set({ tag: randomUUID(), storedBytes: null })
      .where('userId', '=', userId)
      .execute();
  }
  await schema.createIndex('diary_by_tag').on('diary').column('tag').execute();

  // An earlier release may have been stopped before it had cleaned up after a deletion.
  if (diaries.some(({ deletionRequestedAt }) => deletionRequestedAt)) {
    await queries.insertInto('pendingCompaction').values({ erasedAt: Date.now() }).execute();
  }
}
