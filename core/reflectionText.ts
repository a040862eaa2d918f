import * as z from 'zod/mini';

export interface ReflectionAnswers {
  wentWell: string;
  didnt: string;
  change: string;
}

const packedAnswers = z.tuple([z.string(), z.string(), z.string()]);

/** A reflection's three answers as the one value that conflicts keep; empty if all are blank. */
export function packAnswers({ wentWell, didnt, change }: ReflectionAnswers): string {
  return wentWell || didnt || change ? JSON.stringify([wentWell, didnt, change]) : '';
}

/** Text that is not a packed value is shown whole as the first answer, so that none is hidden. */
export function unpackAnswers(packed: string): ReflectionAnswers {
  try {
    const [wentWell, didnt, change] = packedAnswers.parse(JSON.parse(packed));
    return { wentWell, didnt, change };
  } catch {
    return { wentWell: packed, didnt: '', change: '' };
  }
}
