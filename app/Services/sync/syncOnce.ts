import { erasedResponseSchema } from '@Core/wire';
import { isRefusal } from '@Services/api/failures';
import { followErasure } from './erasure';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import type { SyncLink } from './SyncLink';

/** Pushes, then pulls, starting again after a restore or a deletion. Throws if it cannot finish. */
export async function syncOnce(link: SyncLink, onErased: () => void): Promise<void> {
  let askedAt = link.diary.now();
  const timed: SyncLink = {
    ...link,
    api: {
      call(call) {
        askedAt = link.diary.now();
        return link.api.call(call);
      },
    },
  };

  for (;;) {
    try {
      await pushOutbox(timed);
      if ((await pullChanges(timed)) === 'finished') return;
    } catch (error) {
      const erased = isRefusal(error, 409) && erasedResponseSchema.safeParse(error.body).data;
      if (!erased) throw error;
      await followErasure(link.diary, erased, askedAt);
      onErased();
    }
  }
}
