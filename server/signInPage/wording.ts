export const PROBLEMS = {
  badAddress: 'Enter an email address like client@example.com.',
  badCode: 'Enter the 6 digits from the email.',
  wrongCode: 'That code is not right. Use the one in the newest email.',
  mailFailed: 'We could not send the email. Try again in a moment.',
  googleNotSetUp: 'Google sign-in is not set up on this server. Use your email instead.',
  googleFailed: 'Google sign-in did not work. Try again, or use your email.',
  tooManyCodes(seconds: number) {
    const minutes = Math.ceil(seconds / 60);
    return `Too many codes were requested. Try again in ${minutes} minute${minutes > 1 ? 's' : ''}.`;
  },
};

const NO_ACCOUNT = 'That address has no coaching account. Use the one that your coach has for you.';
const UNVERIFIED = 'Google has not verified that address. Sign in with an emailed code instead.';

/** What to say for the error codes of better-auth and Google. */
export const LIBRARY_PROBLEMS = new Map<string | undefined, string>([
  ['OTP_EXPIRED', 'That code has expired. Send a new one.'],
  ['TOO_MANY_ATTEMPTS', 'Too many wrong tries. Send a new code.'],
  ['NO_CODE', 'That code no longer works. Send a new code.'],
  ['access_denied', 'Google sign-in was cancelled. Try again, or use your email.'],
  ['account_not_linked', UNVERIFIED],
  ['email_not_verified', UNVERIFIED],
  ['no_account', NO_ACCOUNT],
]);
