import { AppState } from 'react-native';
import { onNetworkNews } from '../device/network';

/** Both sources repeat themselves, so only a change from `true` onwards is passed on. */
function changesOnly(listener: (value: boolean) => void) {
  let last = true;
  return (value: boolean) => {
    if (value !== last) listener((last = value));
  };
}

export function watchConnection(listener: (connected: boolean) => void): () => void {
  return onNetworkNews(changesOnly(listener));
}

export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const tell = changesOnly(listener);
  const subscription = AppState.addEventListener('change', (state) => tell(state !== 'background'));
  return () => subscription.remove();
}
