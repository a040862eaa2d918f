import { errorResponseSchema } from '@Core/wire';

/** No answer came from our server: no network, a timeout, or a Wi-Fi login page in its place. */
export class UnreachableError extends Error {}

export class TimedOutError extends UnreachableError {}

/** The refresh route refused the token. Nothing else means that the user must sign in again. */
export class SignInExpiredError extends Error {}

/** An answer with an error status. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly retryAfterMs: number,
  ) {
    super(errorResponseSchema.safeParse(body).data?.message ?? `HTTP ${status}`);
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): error is RefusedError {
  return error instanceof RefusedError && statuses.includes(error.status);
}
