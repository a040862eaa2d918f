import { COMMON } from '@Constants/Wording/common';

/** A write that a rule forbids. Its message is written for the user. */
export class NotAllowedError extends Error {}

export function writeFailureMessage(error: unknown): string {
  return error instanceof NotAllowedError ? error.message : COMMON.writeFailed;
}
