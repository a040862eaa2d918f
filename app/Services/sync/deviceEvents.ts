import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default the library polls a Google address. Our own requests show whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Both sources repeat themselves, so only a change from `true` onwards is passed on. */
function changesOnly(listener: (value: boolean) => void) {
  let last = true;
  return (value: boolean) => {
    if (value !== last) listener((last = value));
  };
}

export function watchConnection(listener: (connected: boolean) => void): () => void {
  const tell = changesOnly(listener);
  return NetInfo.addEventListener(({ isConnected }) => tell(isConnected !== false));
}

export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const tell = changesOnly(listener);
  const subscription = AppState.addEventListener('change', (state) => tell(state !== 'background'));
  return () => subscription.remove();
}
