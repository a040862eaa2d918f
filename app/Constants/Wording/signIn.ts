export const SIGN_IN = {
  appName: 'Hourly Diary',
  tagline: 'Your day, hour by hour, in the colours of your Wheel of Life.',
  hint: 'Sign in with your coaching account.',
  methods: { email: 'Continue with email', google: 'Continue with Google' },
  connect: 'Connect to sign in',
  slow: 'The server is taking too long to answer.',
  popupBlocked: 'The browser blocked the sign-in window. Allow pop-ups for this page.',
  serverTrouble: 'The server is having trouble. Try again in a few minutes.',
  tooLate: 'That sign-in has expired. Start it again.',
  failed: 'Signing in did not work. Try again.',
  privacyPolicy: 'Privacy policy',
  noBrowser: 'The page could not be opened. Check that this phone has a browser.',
  erased: 'Your data was deleted at your request, so it has been removed from this phone too.',
  newWordsKept: 'What you typed after that is still here. Sign in again to copy it.',
  otherAccount: (previous: string) =>
    `The diary of ${previous} stays on this phone, and syncs when that account signs in again.`,
  deletionFailed: {
    offline:
      'Deletion needs a connection, and the server did not answer. If your diary is still here once you are back online, ask again.',
    signInExpired: 'Your sign-in has expired. Sign in again from Day, then request deletion.',
    server: 'The server could not delete your data just now. Try again in a few minutes.',
    storage: 'The request could not be sent. Restart the app and try again.',
  },
} as const;
