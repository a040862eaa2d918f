import type { Queries, RecordRow } from '../database/database';
import type { Services } from '../services';
import { lockDiary, refuseIfErased } from './diaries';
import { checkItem, sentIdOf, type ValidItem } from './pushItems';
import { SYNC_LIMITS } from '@Core/limits';
import { mergeRecord } from '@Core/merge';
import type { Stamp } from '@Core/stamps';
import type { PushResponse } from '@Core/wire';

/** A record remembers this many of its items: a whole repeated batch, and as many again. */
const REMEMBERED_ITEMS = 2 * SYNC_LIMITS.pushItems;

type Merged = Pick<RecordRow, 'body' | 'appliedItems'>;

/** Merges an item once. A repeat could bring back, or settle again, a text that has moved on. */
function applyItem(
  stored: Merged | undefined,
  { id, entity, record, replaces }: ValidItem,
): Merged {
  const applied = stored?.appliedItems.split(' ') ?? [];
  if (stored && applied.includes(id)) return stored;
  const merged = mergeRecord(entity, stored && JSON.parse(stored.body), record, replaces);
  return {
    body: JSON.stringify(merged),
    appliedItems: [...applied, id].slice(-REMEMBERED_ITEMS).join(' '),
  };
}

async function storedRows(queries: Queries, userId: string, ids: string[]) {
  if (ids.length === 0) return new Map<string, RecordRow>();
  const rows = await queries
    .selectFrom('record')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function saveRows(
  queries: Queries,
  userId: string,
  rows: RecordRow[],
  lastServerTime: number,
) {
  if (rows.length === 0) return;
  await queries
    .insertInto('record')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        serverTime: ref('excluded.serverTime'),
        body: ref('excluded.body'),
        appliedItems: ref('excluded.appliedItems'),
      })),
    )
    .execute();
  await queries.updateTable('diary').set({ lastServerTime }).where('userId', '=', userId).execute();
}

export function push(
  { database, now }: Services,
  userId: string,
  request: { items: unknown[]; deletionRequestedAt?: Stamp | null },
): Promise<PushResponse> {
  const items = request.items.map((sent) => checkItem(userId, sent));
  const recordIds = items.flatMap((item) => (typeof item === 'string' ? [] : item.record.id));

  return database.write(async (queries) => {
    const diary = await lockDiary(queries, userId);
    const time = now();
    refuseIfErased(diary, request.deletionRequestedAt, time);
    const rows = await storedRows(queries, userId, recordIds);
    let serverTime = diary.lastServerTime;

    const results = items.map((item, index): PushResponse['results'][number] => {
      const sentId = sentIdOf(request.items[index]);
      if (typeof item === 'string') return { id: sentId, status: 'rejected', reason: item };
      const { entity } = item;
      const { id } = item.record;
      const stored = rows.get(id);
      if (stored && stored.entity !== entity) {
        return { id: sentId, status: 'rejected', reason: `That id belongs to a ${stored.entity}` };
      }
      // Even a stale or repeated item moves its row, so that the phone's next pull has the winner.
      serverTime = Math.max(time.getTime(), serverTime + 1);
      const { body, appliedItems } = applyItem(stored, item);
      rows.set(id, { userId, id, entity, serverTime, body, appliedItems });
      return { id: sentId, status: 'accepted' };
    });

    await saveRows(queries, userId, [...rows.values()], serverTime);
    return { syncEpoch: diary.syncEpoch, results };
  });
}
