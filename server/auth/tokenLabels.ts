import type { DiaryRow, Queries } from '../database/database';

// A database restored from a backup does not know the tokens given out since. So that it can still
// tell their phones of a deletion, a refresh token is `<diary's tag>.<its last deletion>.<secret>`.
// The label holds the random tag because anyone can work out a user id from an address.

const LABEL = /^([0-9a-f-]{36})\.(\d+)\./;

const lastDeletionOf = ({ deletionRequestedAt }: DiaryRow) =>
  deletionRequestedAt ? Date.parse(deletionRequestedAt) : 0;

export const labelToken = (diary: DiaryRow, secret: string) =>
  `${diary.tag}.${lastDeletionOf(diary)}.${secret}`;

/** The token's diary, if it has been deleted since the token was given out. */
export async function diaryDeletedSince(queries: Queries, refreshToken: string) {
  const [, tag, knownDeletion] = LABEL.exec(refreshToken) ?? [];
  if (!tag) return undefined;
  const diaries = queries.selectFrom('diary').selectAll();
  const diary = await diaries.where('tag', '=', tag).executeTakeFirst();
  return diary && lastDeletionOf(diary) > Number(knownDeletion) ? diary : undefined;
}
