import { useEffect, useState } from 'react';
import { watchConnection } from '@Services/sync/deviceEvents';
import {
  forgetFailure,
  loadPrivacyPolicyUrl,
  startSignIn,
  useSignInStore,
} from '@Stores/signInStore';

function useIsConnected(): boolean {
  const [connected, setConnected] = useState(true);
  useEffect(() => watchConnection(setConnected), []);
  return connected;
}

export function useSignIn() {
  const attempt = useSignInStore((state) => state.attempt);
  useEffect(() => forgetFailure, []);
  return { attempt, connected: useIsConnected(), start: startSignIn };
}

export function usePrivacyPolicyUrl() {
  const connected = useIsConnected();
  useEffect(() => {
    if (connected) void loadPrivacyPolicyUrl();
  }, [connected]);
  return useSignInStore((state) => state.privacyPolicyUrl);
}
