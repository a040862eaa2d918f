import { forgetTypingAfter } from '@Services/database/typing';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import type { SyncLink } from './SyncLink';

/** Pushes, then pulls, starting again after a restore. Throws if it cannot finish. */
export function syncOnce(link: SyncLink): Promise<void> {
  return forgetTypingAfter(link.diary, async () => {
    do await pushOutbox(link);
    while ((await pullChanges(link)) !== 'finished');
  });
}
