import { NO_CONTENT, type EntryContent } from '@Core/entryContent';
import { entryId } from '@Core/ids';
import type { SlotAddress } from '@Core/slots';
import type { Unstamped } from '../database/edits';

export function entryFields(
  userId: string,
  { date, hour, slot }: SlotAddress,
  content: EntryContent | null,
): Unstamped<'DiaryEntry'> {
  const address = { date, hour, slot };
  const id = entryId(userId, address);
  return { id, userId, ...address, ...(content ?? NO_CONTENT), deleted: !content };
}
