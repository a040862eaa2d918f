import { useStore } from 'zustand';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { COMMON } from '@Constants/Wording/common';
import { useOpenedSlot, type EditorPart } from '../hooks/useEditorValues';

export function EditorNotes({ session }: EditorPart) {
  const { shown } = useOpenedSlot(session);
  const problem = useStore(session.problem);
  return (
    <>
      {problem !== null && <Note isError icon="alert-circle-outline" text={problem} />}
      <OtherTexts texts={shown.otherTexts} onUse={(text) => session.takeOtherText(text)} />
      {shown.draft && problem === null && (
        <Note
          icon="create-outline"
          text={COMMON.draftRestored}
          action={{ label: COMMON.discardDraft, onPress: () => session.discardDraft() }}
        />
      )}
    </>
  );
}
