export const BLOCKED = {
  otherTab: 'Your diary is open in another tab',
  otherTabHint: 'Carry on there, or close that tab and the diary will open here.',
  newerDatabase: 'Update the app to open this diary',
  newerDatabaseHint: 'It was last used by a newer version. Nothing in it has been changed.',
  badAddress: 'This app needs a secure server address',
  badAddressHint: (address: string) =>
    address
      ? `It will not send a diary to ${address}. The address must start with https://, unless the server is on this device.`
      : 'It was built without one. Set EXPO_PUBLIC_API_URL and build it again.',
  storageFailed: 'Your diary could not be opened',
  storageFailedHint: 'Check that this phone has free space, then try again.',
  crashed: 'Something went wrong',
  crashedHint: 'Everything that you saved is still on this phone.',
  tryAgain: 'Try again',
  reset: 'Remove this phone’s copy',
  resetWarning:
    'Anything that has not synced will be lost. The rest comes back when you sign in again.',
  resetConfirm: 'Remove and sign out',
} as const;
