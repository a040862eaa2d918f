import { SYNC_LIMITS } from '@Core/limits';
import { mergeRecord } from '@Core/merge';
import type { Stamp } from '@Core/stamps';
import type { PushResponse } from '@Core/wire';
import type { RecordRow } from '../database/database';
import { prepared } from '../database/prepared';
import type { Services } from '../services';
import { lockDiary, refuseIfErased } from './diaries';
import { checkItem, sentIdOf, type ValidItem } from './pushItems';

/** A record remembers this many of its items: a whole repeated batch, and as many again. */
const REMEMBERED_ITEMS = 2 * SYNC_LIMITS.pushItems;

type RowKey = Pick<RecordRow, 'userId' | 'key'>;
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

export const findRows = prepared((queries, wanted: [RowKey, ...RowKey[]]) =>
  queries
    .selectFrom('record')
    .selectAll()
    .where('userId', '=', wanted[0].userId)
    .where(
      'key',
      'in',
      wanted.map(({ key }) => key),
    ),
);

export const saveRows = prepared((queries, rows: [RecordRow, ...RecordRow[]]) =>
  queries
    .insertInto('record')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet(({ ref }) => ({
        serverTime: ref('excluded.serverTime'),
        body: ref('excluded.body'),
        appliedItems: ref('excluded.appliedItems'),
      })),
    ),
);

export function push(
  { database, now }: Services,
  userId: string,
  request: { items: unknown[]; deletionRequestedAt?: Stamp | null },
): Promise<PushResponse> {
  const items = request.items.map((sent) => checkItem(userId, sent));
  const keys = items.filter((item) => typeof item !== 'string').map(({ key }) => ({ userId, key }));

  return database.write(async (queries) => {
    const diary = await lockDiary(queries, userId, now(), keys.length);
    refuseIfErased(diary, request.deletionRequestedAt, now());
    const rows = new Map((await findRows(queries, keys)).map((row) => [row.key, row]));
    let serverTime = diary.lastServerTime - keys.length;

    const results = items.map((item, index): PushResponse['results'][number] => {
      const id = sentIdOf(request.items[index]);
      if (typeof item === 'string') return { id, status: 'rejected', reason: item };
      const { key, entity } = item;
      const stored = rows.get(key);
      if (stored && stored.entity !== entity) {
        return { id, status: 'rejected', reason: `That id belongs to a ${stored.entity}` };
      }
      // Even a stale or repeated item moves its row, so that the phone's next pull has the winner.
      const { body, appliedItems } = applyItem(stored, item);
      rows.set(key, { userId, key, entity, serverTime: ++serverTime, body, appliedItems });
      return { id, status: 'accepted' };
    });

    await saveRows(queries, [...rows.values()]);
    return { syncEpoch: diary.syncEpoch, results };
  }, userId);
}
