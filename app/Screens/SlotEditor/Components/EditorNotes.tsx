import { useShallow } from 'zustand/react/shallow';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { COMMON } from '@Constants/Wording/common';
import { CHANGES, EDITOR } from '@Constants/Wording/editor';
import { slotAt } from '@Core/day';
import { draftOf } from '@Core/editor/visits';
import { useDay } from '@Hooks/useDay';
import { useEditor, useEditorView } from '@Hooks/useEditor';
import { useVisit } from '../hooks/useVisit';

/** What else is at stake in the slot: another phone's text, or the entry beneath a draft. */
export function EditorNotes() {
  const send = useEditor();
  const problem = useEditorView(({ editor, problem: failure }) =>
    editor.visit?.refused === 'draftInTheWay' ? CHANGES.draftInTheWay : failure,
  );
  const { at, savedText, hasArrived, isOldDraft } = useVisit(
    useShallow((visit) => {
      const { saved, replaces, values } = visit;
      return {
        at: visit.at,
        savedText: saved?.text,
        hasArrived:
          saved?.fromRoutineId === null && ![...replaces, values.text].includes(saved.text),
        isOldDraft: visit.foundDraft !== null && draftOf(visit) !== null,
      };
    }),
  );
  const otherTexts = useDay(({ days }) => slotAt(days[at.date]?.slots, at).otherTexts);
  const beneath = hasArrived ? undefined : savedText;

  return (
    <>
      {problem !== null && <Note isError icon="alert-circle-outline" text={problem} />}
      <OtherTexts
        texts={hasArrived && savedText ? [savedText, ...otherTexts] : otherTexts}
        onUse={(text) => send({ type: 'useOtherText', text })}
      />
      {isOldDraft && problem === null && (
        <Note
          icon="create-outline"
          text={beneath ? EDITOR.draftOver : COMMON.draftRestored}
          detail={beneath}
          action={{ label: COMMON.discardDraft, onPress: () => send({ type: 'discardDraft' }) }}
        />
      )}
    </>
  );
}
