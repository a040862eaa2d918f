import type { SyncedRecord } from '@Core/entities';
import { SYNC_LIMITS } from '@Core/limits';
import { countWritings, mergeRecord } from '@Core/merge';
import type { Stamp } from '@Core/stamps';
import type { PushResponse } from '@Core/wire';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { lockDiary, refuseIfErased } from './diaries';
import { bytesOf, LockedRows } from './LockedRows';
import { checkItems, sentIdOf, type ValidItem } from './pushItems';

const { recordBytes, recordTexts, diaryBytes, pushItems } = SYNC_LIMITS;

/** A phone shows these beside the change that it still holds. */
const REASONS = {
  tooManyTexts: 'Too many versions are waiting here. Choose the one to keep, then retry.',
  recordTooLarge: `A record may have at most ${recordBytes} bytes`,
  diaryFull: 'Your diary has no room left on the server',
};

/** A record remembers this many of its items: a whole repeated batch, and as many again. */
const REMEMBERED_ITEMS = 2 * pushItems;

const withoutDefaults = ({ record, payload }: ValidItem) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => name in payload)) as SyncedRecord;

/** Merges an item, or returns why it cannot be kept. */
async function applyItem(rows: LockedRows, item: ValidItem) {
  const { id, key, entity, replaces } = item;
  const row = await rows.get(key);
  if (row && row.entity !== entity) return `That id belongs to a ${row.entity}`;
  const applied = row?.appliedItems.split(' ') ?? [];
  // A repeat could dismiss a text that has come back since. It still moves its row, as a stale item
  // does, so that the sender's next pull has the winner.
  if (row && applied.includes(id)) return rows.replace(row, row);

  const stored: SyncedRecord | undefined = row && JSON.parse(row.body);
  const incoming = stored ? withoutDefaults(item) : item.record;
  const merged = mergeRecord(entity, stored, incoming, { id, replaces });
  const body = JSON.stringify(merged);
  const next = {
    key,
    entity,
    body,
    appliedItems: [...applied, id].slice(-REMEMBERED_ITEMS).join(' '),
  };

  const texts = countWritings(entity, merged);
  const isTooLarge = Buffer.byteLength(body) > recordBytes && body.length > (row?.body.length ?? 0);
  if ((isTooLarge || texts > recordTexts) && texts > Math.max(1, countWritings(entity, stored))) {
    // The sender needs the row to choose among its texts.
    if (row) await rows.replace(row, row);
    return REASONS.tooManyTexts;
  }
  if (isTooLarge) return REASONS.recordTooLarge;
  const removes = stored && !stored.deleted && merged.deleted;
  if (rows.storedBytes + bytesOf(next) - bytesOf(row) > diaryBytes && !removes)
    return REASONS.diaryFull;
  return rows.replace(row, next);
}

export function push(
  { database, now }: Services,
  userId: string,
  request: { items: unknown[]; deletionRequestedAt?: Stamp | null },
): Promise<PushResponse> {
  const items = checkItems(userId, request.items);
  const keys = items.filter((item) => typeof item !== 'string').map(({ key }) => key);

  return database.write(async (queries) => {
    const diary = await lockDiary(queries, userId, now());
    refuseIfErased(diary, request.deletionRequestedAt, now());
    const rows = await LockedRows.open(queries, diary, keys);
    const results: PushResponse['results'] = [];

    for (const [index, item] of items.entries()) {
      if (rows.bytesReadSingly > SYNC_LIMITS.pushMergedBytes) {
        throw new HttpError(413, 'too_large', 'These records are too large to merge in one push');
      }
      const id = sentIdOf(request.items[index]);
      const reason = typeof item === 'string' ? item : await applyItem(rows, item);
      results.push(reason ? { id, status: 'rejected', reason } : { id, status: 'accepted' });
    }
    await rows.save();
    return { syncEpoch: diary.syncEpoch, results };
  }, userId);
}
