import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { FormFrame } from '@Components/FormFrame';
import { isTooLong } from '@Core/editor/saving';
import { useEditorStore } from '@Hooks/useEditor';
import { useSheet } from '../hooks/useSheet';
import { questionOf } from '../sheetWording';

/** Holds the route while leaving needs an answer, and asks the question over the sheet. */
export function LeaveGuard({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const { view, send, reduce } = useEditorStore();
  const isInvalid = useSheet(({ edit }) => isTooLong(edit.text));
  const question = useSheet((visit, slots) => visit.leavingBy && questionOf(visit, slots));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!reduce({ type: 'close' }).state.visit) return;
        event.preventDefault();
        const isAsking = view.getState().editor.visit?.leavingBy;
        void send(isAsking ? { type: 'answer', answer: 'keepEditing' } : { type: 'close' });
      }),
    [navigation, reduce, send, view],
  );

  const answers = {
    onSave: () => send({ type: 'answer', answer: 'save' }),
    onDiscard: () => send({ type: 'answer', answer: 'discard' }),
    onKeepEditing: () => send({ type: 'answer', answer: 'keepEditing' }),
  };
  return (
    <FormFrame leaving={question ? { question, isInvalid, ...answers } : undefined}>
      {children}
    </FormFrame>
  );
}
