import type { Stamp } from '@Core/stamps';
import { requestRefresh } from '@Services/api/ApiClient';
import { AccountErasedError, type Erasure } from '@Services/api/failures';
import { eraseAndClose } from '@Services/sync/erasure';
import { oneAtATime } from '@Utils/oneAtATime';
import { keychainValue, type Device } from './Device';

/** A diary that waits on this phone for its account to sign in again. */
interface ClosedDiary {
  userId: string;
  /** Of its ended session, about which the server still says whether the data was deleted. */
  refreshToken: string;
  /** The deletion that has emptied it already. */
  deletionRequestedAt?: Stamp;
}

const closedDiaries = keychainValue<ClosedDiary[]>('closed-diaries');

// Also keeps a sign-in from opening a diary while it is being emptied.
const inOrder = oneAtATime();

async function replace(device: Device, userId: string, ...replacement: ClosedDiary[]) {
  const others = (await closedDiaries.get(device))?.filter((one) => one.userId !== userId) ?? [];
  const all = [...others, ...replacement];
  await (all.length > 0 ? closedDiaries.set(device, all) : closedDiaries.clear(device));
}

export const addClosedDiary = (device: Device, closed: ClosedDiary) =>
  inOrder(() => replace(device, closed.userId, closed));

export const removeClosedDiary = (device: Device, userId: string) =>
  inOrder(() => replace(device, userId));

async function empty(device: Device, closed: ClosedDiary, erasure: Erasure) {
  const { userId } = closed;
  const { deletionRequestedAt } = erasure;
  const current = (await closedDiaries.get(device))?.find((one) => one.userId === userId);
  if (!current || current.deletionRequestedAt === deletionRequestedAt) return;

  const hasNewWords = await eraseAndClose(await device.openDiary(userId), erasure);
  if (hasNewWords) return replace(device, userId, { ...current, deletionRequestedAt });
  await device.deleteDiary(userId);
  await replace(device, userId);
}

async function check(device: Device, closed: ClosedDiary) {
  try {
    await requestRefresh(device, closed.refreshToken);
  } catch (error) {
    if (error instanceof AccountErasedError)
      await inOrder(() => empty(device, closed, error.erasure));
  }
}

/** Empties each closed diary whose data has been deleted on the server. */
export async function checkClosedDiaries(device: Device): Promise<void> {
  const all = (await closedDiaries.get(device)) ?? [];
  await Promise.all(all.map((closed) => check(device, closed)));
}
