// Runs the checks of expo-doctor that need no network, so that the result is the same anywhere.
// It has no switch for the one that fetches the config's schema, which reports itself as ignored.
globalThis.fetch = () => Promise.reject(new Error('fetch failed: this check runs offline'));
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_DOCTOR_ENABLE_DIRECTORY_CHECK: '0',
  EXPO_DOCTOR_SKIP_DEPENDENCY_VERSION_CHECK: '1',
  EXPO_DOCTOR_WARN_ON_NETWORK_ERRORS: '1',
});
await import('expo-doctor');
