import { COMMON } from '@Constants/Wording/common';
import { tooLongMessage } from '@Core/fields';
import { textLength } from '@Core/text';
import { AppText } from './AppText';

export const NEAR_LIMIT = 40;

interface LengthNoteProps {
  text: string;
  limit: number;
  error?: string;
}

/** What stands under a field: its error, or else a counter once the text nears its limit. */
export function LengthNote({ text, limit, error }: LengthNoteProps) {
  const left = limit - textLength(text);
  const problem = error ?? (left < 0 ? tooLongMessage(-left) : undefined);
  if (!problem && left > NEAR_LIMIT) return null;
  return (
    <AppText
      variant="caption"
      ink={problem ? 'danger' : 'muted'}
      role={error ? 'alert' : undefined}
    >
      {problem ?? COMMON.charactersLeft(left)}
    </AppText>
  );
}
