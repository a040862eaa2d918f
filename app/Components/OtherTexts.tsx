import { COMMON } from '@Constants/Wording/common';
import { Note } from './Note';

interface OtherTextsProps {
  texts: readonly string[];
  /** Leave out where the record is read-only. */
  onUse?: (text: string) => void;
  display?: (text: string) => string;
}

/** Offers back the texts that lost a conflict. */
export function OtherTexts({ texts, onUse, display }: OtherTextsProps) {
  return texts.map((text) => (
    <Note
      key={text}
      icon="git-compare-outline"
      text={COMMON.otherVersion}
      detail={display?.(text) ?? text}
      action={onUse && { label: COMMON.useThis, onPress: () => onUse(text) }}
    />
  ));
}
