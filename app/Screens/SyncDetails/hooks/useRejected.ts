import { useState } from 'react';
import { COMMON } from '@Constants/Wording/common';
import { SYNC } from '@Constants/Wording/sync';
import { useAccount } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import type { OutboxItem } from '@Services/sync/outbox';
import { showFailure, showWriteFailure } from '@Utils/toasts';

export function useRejected(item: OutboxItem) {
  const { sync } = useAccount();
  const confirm = useConfirm();
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function discard() {
    const confirmed = await confirm({
      title: SYNC.discardTitle,
      message: SYNC.discardMessage,
      confirmLabel: COMMON.discard,
      destructive: true,
    });
    if (!confirmed) return;
    setIsDiscarding(true);
    await sync.discard(item).catch(() => showFailure(SYNC.discardFailed));
    setIsDiscarding(false);
  }

  return { isDiscarding, discard, retry: () => sync.retry(item).catch(showWriteFailure) };
}
