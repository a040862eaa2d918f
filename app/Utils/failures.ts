import { COMMON } from '@Constants/Wording/common';

export function writeFailureMessage(error: unknown): string {
  return COMMON.writeFailed(error instanceof Error ? error.message : String(error));
}
