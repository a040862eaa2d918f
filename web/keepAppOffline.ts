/**
 * Registers the worker that stores the app's files. A new version downloads in the background and
 * takes over at the next launch, never in a page that someone has started to use.
 */
export async function keepAppOffline(workers: ServiceWorkerContainer): Promise<void> {
  let touched = false;
  for (const event of ['pointerdown', 'keydown', 'input']) {
    addEventListener(event, () => (touched = true), { capture: true, once: true });
  }

  // The sign-in popup and a second tab would swap the files under the page that is in use.
  const { held = [] } = await navigator.locks.query();
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting && !touched && held.length === 0 && location.pathname === '/') {
    workers.addEventListener('controllerchange', () => touched || location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
    return;
  }

  // The app's own files come first on a slow line.
  if (document.readyState !== 'complete') {
    await new Promise((loaded) => addEventListener('load', loaded));
  }
  // Either call fails without a connection, and is made again when the user next comes back.
  const check = () => Promise.allSettled([workers.register('/sw.js').then((app) => app.update())]);
  document.addEventListener('visibilitychange', () => document.hidden || void check());
  await check();
}
