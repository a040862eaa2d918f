// In Chromium, NetInfo hears only of a change in the kind of network, and so misses some reconnections.
export function onNetworkNews(listener: (isConnected: boolean) => void): () => void {
  const stop = new AbortController();
  const tell = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, tell, { signal: stop.signal });
  tell();
  return () => stop.abort();
}
