import { COMMON } from '@Constants/Wording/common';
import { CHECK_IN } from '@Constants/Wording/planning';
import { useConfirm } from '@Hooks/useConfirm';
import { useDiary } from '@Hooks/useDiary';
import { discardCheckInDraft, type CheckIn } from '@Services/planning/checkInDrafts';
import { showWriteFailure } from '@Utils/toasts';
import { Note } from '../Note';

interface DraftNoteProps {
  checkIn: CheckIn;
  text?: string;
  onDiscarded?: () => void;
}

/** Marks what follows as a draft, and offers to discard it. */
export function DraftNote({ checkIn, text = COMMON.draftRestored, onDiscarded }: DraftNoteProps) {
  const diary = useDiary();
  const confirm = useConfirm();

  async function discard() {
    const confirmed = await confirm({
      title: CHECK_IN.discardTitle,
      message: COMMON.discardMessage,
      confirmLabel: COMMON.discard,
      destructive: true,
    });
    if (confirmed) await discardCheckInDraft(diary, checkIn).then(onDiscarded, showWriteFailure);
  }

  return (
    <Note
      icon="create-outline"
      text={text}
      action={{ label: COMMON.discardDraft, onPress: discard }}
    />
  );
}
