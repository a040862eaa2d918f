import { DIARY_LOCK } from '@Services/account/diaryLock';

const PATIENCE_MS = 3000;

/** Reloads into a version that was downloaded earlier. If the swap stalls, the old one starts. */
async function takeWaitingVersion(workers: ServiceWorkerContainer): Promise<void> {
  const waiting = (await workers.getRegistration())?.waiting;
  if (!waiting) return;
  const swapped = await new Promise<boolean>((resolve) => {
    workers.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), PATIENCE_MS);
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
  if (!swapped) return;
  location.reload();
  await new Promise<never>(() => undefined);
}

/** Registers the worker that stores the app's files, and looks for new versions of them. */
export function keepAppOffline(workers: ServiceWorkerContainer): void {
  // The app shows nothing until it has this lock, so no tab can be in use during the swap.
  void navigator.locks.request(DIARY_LOCK, () => takeWaitingVersion(workers));

  // Without a connection this fails, and is tried again when the user next comes back.
  const check = () =>
    void workers
      .register('/sw.js')
      .then((worker) => worker.update())
      .catch(() => undefined);
  addEventListener('load', check);
  document.addEventListener('visibilitychange', () => document.hidden || check());
}
