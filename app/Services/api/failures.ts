import * as z from 'zod/mini';
import { SYNC } from '@Constants/Wording/sync';
import type { Stamp } from '@Core/stamps';
import { erasedResponseSchema, errorResponseSchema } from '@Core/wire';

/** No answer came from our server: no network, a timeout, or a Wi-Fi login page in its place. */
export class UnreachableError extends Error {}

export class TimedOutError extends UnreachableError {}

/** The refresh route refused the token. Nothing else means that the user must sign in again. */
export class SignInExpiredError extends Error {}

/** A deletion of the account's data, as the server reports it. */
export interface Erasure {
  deletionRequestedAt: Stamp;
  syncEpoch: string;
  /** The moment of the deletion by this phone's clock, in milliseconds. */
  erasedAt: number;
}

/** The session has ended because the account's data was deleted. */
export class AccountErasedError extends SignInExpiredError {
  constructor(readonly erasure: Erasure) {
    super();
  }
}

const erasureSchema = z.omit(erasedResponseSchema, { error: true, message: true });

/** The deletion that an answer reports, if any. `askedAt` is by this phone's clock. */
export function erasureIn(answer: unknown, askedAt: Date): Erasure | undefined {
  const { data } = erasureSchema.safeParse(answer);
  if (!data) return undefined;
  const { serverNow, ...marks } = data;
  const age = Date.parse(serverNow) - Date.parse(marks.deletionRequestedAt);
  return { ...marks, erasedAt: askedAt.getTime() - age };
}

/** An answer with an error status. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly retryAfterMs: number,
  ) {
    super(errorResponseSchema.safeParse(body).data?.message ?? SYNC.refusedOnTheWay);
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): error is RefusedError {
  return error instanceof RefusedError && statuses.includes(error.status);
}
