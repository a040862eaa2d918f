import { COMMON, FORM } from '@Constants/Wording/common';
import { useDiary } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import { discardFormDraft, type FormDraft } from '@Services/database/formDrafts';
import { showWriteFailure } from '@Utils/toasts';
import { Note } from './Note';

interface DraftNoteProps {
  draft: FormDraft<object>;
  text?: string;
  onDiscarded?: () => void;
}

/** Marks what follows as a draft, if there is one, and offers to discard it. */
export function DraftNote({ draft, text = COMMON.draftRestored, onDiscarded }: DraftNoteProps) {
  const diary = useDiary();
  const confirm = useConfirm();

  async function discard() {
    if (!(await confirm(FORM.discardQuestion))) return;
    await discardFormDraft(diary, draft).then(onDiscarded, showWriteFailure);
  }

  const action = { label: COMMON.discardDraft, onPress: discard };
  return draft.stored && <Note icon="create-outline" text={text} action={action} />;
}

/** Why a form was not saved. It stands over the main button, where it is always in sight. */
export function FailureNote({ text }: { text?: string }) {
  return text !== undefined && <Note isError icon="alert-circle-outline" text={text} />;
}
