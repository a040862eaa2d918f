import isEqual from 'fast-deep-equal';
import * as z from 'zod/mini';
import { calendarDateOf } from '@Core/calendar';
import type { EntityRecord } from '@Core/entities';
import { pullResponseSchema, type PullQuery, type PullResponse } from '@Core/wire';
import type { Writer } from '@Services/database/Diary';
import { getRecords, putRecords } from '@Services/database/records';
import { waitingAmong } from './outbox';
import { rebuildRecord } from './rejections';
import { resendIfRestored } from './restore';
import type { SyncLink } from './SyncLink';
import { readSyncState, syncState } from './syncState';

const isChange = (row?: Partial<EntityRecord>) =>
  typeof row?.entity === 'string' && typeof row.record?.id === 'string';

// The wire's schema copies every record, which would hold up a phone's taps for each page.
const pageSchema = z.extend(pullResponseSchema, {
  changes: z.custom<EntityRecord[]>((rows) => Array.isArray(rows) && rows.every(isChange)),
});

/** Pulls page after page. It stops early after a restore, when the phone must push first. */
export async function pullChanges(link: SyncLink): Promise<'finished' | 'restored'> {
  const { diary, api } = link;
  const state = await diary.read(readSyncState);

  function ask(query: PullQuery) {
    const given = Object.entries({ ...query, deletionRequestedAt: state.deletionRequestedAt });
    const search = new URLSearchParams(given.filter((pair): pair is [string, string] => !!pair[1]));
    const page = api.call({ path: `/sync/pull?${search}`, answer: pageSchema });
    // A page downloads while the one before is stored. Its failure is met when it is awaited.
    page.catch(() => undefined);
    return page;
  }

  /** Returns false, and stores nothing, if the server has been restored. */
  const store = ({ syncEpoch, changes }: PullResponse, progress: Partial<typeof state>) =>
    diary.writeQuietly(async (writer) => {
      if (await resendIfRestored(writer, syncEpoch)) return false;
      await takeRows(writer, changes);
      await syncState.set(writer, { ...state, ...progress });
      return true;
    });

  // Pages come oldest first, so a first or long download brings what is on screen ahead of them.
  let first = state.since ? await ask({ since: state.since }) : undefined;
  if (!first || first.remaining > 0) {
    const thisWeek = await ask({ around: calendarDateOf(diary.now()) });
    if (!(await store(thisWeek, {}))) return 'restored';
    // Asked for afterwards, so that it holds no older copy of what has just been stored.
    first = await ask({ since: state.since });
  }
  const total = first.changes.length + first.remaining;
  if (first.remaining > 0) await link.onProgress({ done: 0, total });

  for (let page = first; ;) {
    const { since, remaining } = page;
    const next = remaining > 0 ? ask({ since }) : undefined;
    const lastSyncedAt = next ? state.lastSyncedAt : diary.now().toISOString();
    if (!(await store(page, { since, lastSyncedAt }))) return 'restored';
    if (!next) return 'finished';
    await link.onProgress({ done: Math.max(0, total - remaining), total });
    page = await next;
  }
}

/**
 * Stores the server's rows, except where an item is still to be sent: pushing that item brings the
 * merged row back. The outbox is read here because an edit may have come after the request.
 */
async function takeRows(writer: Writer, changes: EntityRecord[]): Promise<void> {
  if (changes.length === 0) return;
  const ids = changes.map(({ record }) => record.id);
  const waiting = await waitingAmong(writer, ids);
  const stored = await getRecords(writer, ids);
  const news = changes.filter(
    ({ record }) => !waiting.has(record.id) && !isEqual(record, stored.get(record.id)),
  );
  if (news.length > 0) await putRecords(writer, news);
  // A rejected item can wait for weeks, and must not hide what other phones write meanwhile.
  for (const { entity, record } of changes) {
    if (waiting.get(record.id) === 'rejected')
      await rebuildRecord(writer, entity, record.id, record);
  }
}
