import { COMMON } from '@Constants/Wording/common';

/** A write that a rule forbids. Its message is written for the user. */
export class Refusal extends Error {}

export function writeFailureMessage(error: unknown): string {
  return error instanceof Refusal ? error.message : COMMON.writeFailed;
}
