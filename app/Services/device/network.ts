import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google address. Our own requests show whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkNews(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
