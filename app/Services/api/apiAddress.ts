const LOOPBACK = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;
const ENCRYPTED = /^https:\/\/[^\s/]+(\/|$)/i;

/** The address without a final slash, or undefined if a diary sent there could be read on the way. */
export function safeApiAddress(setting: string): string | undefined {
  const address = setting.trim().replace(/\/+$/, '');
  return ENCRYPTED.test(address) || LOOPBACK.test(address) ? address : undefined;
}
