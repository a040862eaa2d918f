import { isKnownEntity } from '@Core/entities';
import { otherTextsOf, textsOnScreen } from '@Core/merge';
import { pushResponseSchema, type PushResponse } from '@Core/wire';
import { isRefusal, UnreachableError } from '@Services/api/failures';
import type { Writer } from '@Services/database/Diary';
import { getRecord } from '@Services/database/records';
import {
  listRejectedBefore,
  listSendable,
  removeItems,
  setRejection,
  type OutboxItem,
} from './outbox';
import { resendIfRestored } from './restore';
import type { SyncLink } from './SyncLink';
import { readSyncState } from './syncState';

/** Small enough to get through a slow connection before the request times out. */
export const BATCH_ITEMS = 200;

/** A batch refused whole with one of these is halved until the item at fault stands alone. */
const SPLITTING_STATUSES = [400, 413, 422];

/** Sends the outbox in order, until only rejected items are left in it. */
export async function pushOutbox(link: SyncLink): Promise<void> {
  let limit = BATCH_ITEMS;
  for (;;) {
    const items = await link.diary.read((reader) => listSendable(reader, limit));
    const [first] = items;
    if (!first) return;
    try {
      await pushBatch(link, items);
    } catch (error) {
      if (!isRefusal(error, ...SPLITTING_STATUSES)) throw error;
      if (items.length > 1) {
        limit = Math.ceil(items.length / 2);
      } else {
        await link.diary.writeQuietly((writer) => setRejection(writer, first.id, error.message));
        limit = BATCH_ITEMS;
      }
    }
    await link.onProgress();
  }
}

async function pushBatch({ diary, api }: SyncLink, items: OutboxItem[]): Promise<void> {
  const { deletionRequestedAt } = await diary.read(readSyncState);
  const { results, syncEpoch } = await api.call({
    path: '/sync/push',
    body: { deletionRequestedAt, items: items.map(({ rejection, ...item }) => item) },
    answer: pushResponseSchema,
  });
  if (!items.every(({ id }, index) => results[index]?.id === id)) {
    throw new UnreachableError('The answer is not for this batch');
  }
  await diary.writeQuietly(async (writer) => {
    await applyResults(writer, results);
    await resendIfRestored(writer, syncEpoch);
  });
}

async function applyResults(writer: Writer, results: PushResponse['results']): Promise<void> {
  const accepted: string[] = [];
  for (const { id, status, reason } of results) {
    if (id === null) continue;
    if (status === 'accepted') accepted.push(id);
    else await setRejection(writer, id, reason ?? status);
  }

  const superseded: string[] = [];
  for (const item of await listRejectedBefore(writer, accepted)) {
    if (await holdsUnseenText(writer, item)) continue;
    superseded.push(item.id);
    writer.touch('Rejections');
  }
  await removeItems(writer, [...accepted, ...superseded]);
}

/** Whether a later edit moved this item's text to `otherTexts`. Only this item can still send it. */
async function holdsUnseenText(writer: Writer, { entity, recordId, payload }: OutboxItem) {
  if (!isKnownEntity(entity)) return false;
  const unseen = otherTextsOf(entity, await getRecord(writer, entity, recordId));
  return textsOnScreen(entity, payload).some((text) => unseen.includes(text));
}
