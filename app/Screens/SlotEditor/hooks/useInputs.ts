import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { afterLateChange, type LateTyping } from '@Core/editor/lateTyping';
import { useEditorStore } from '@Hooks/useEditor';
import type { editorStoreOf } from '@Stores/editorStore';
import { useRecall, type Recall } from './useRecall';

export type InputEvents = ReturnType<typeof createInputs>['events'];

interface Input extends LateTyping {
  id: number;
  visitId: number;
}

/** Taking an input away can wait until the next one has been painted. */
const TIDY_MS = 50;

function createInputs({ view, send }: ReturnType<typeof editorStoreOf>, recall: Recall) {
  /** The last one is in use. */
  const inputs = createStore<Input[]>(() => []);
  let lastKey: string | undefined;
  let isAllSelected = false;

  const isInUse = (id: number) => inputs.getState().at(-1)?.id === id;
  const update = (id: number, change: (input: Input) => LateTyping) =>
    inputs.setState(
      (all) => all.map((one) => (one.id === id ? { ...one, ...change(one) } : one)),
      true,
    );

  function followEditor(): void {
    const [{ visit }, inUse] = [view.getState().editor, inputs.getState().at(-1)];
    if (!visit || (visit.id === inUse?.visitId && visit.edit.text === inUse.text)) return;
    const { text } = visit.edit;
    const input = { id: (inUse?.id ?? 0) + 1, visitId: visit.id, text, own: text, next: '' };
    isAllSelected = false;
    inputs.setState((all) => [...all, input], true);
  }

  const events = {
    key: (key: string) => void (lastKey = key),
    select(id: number, length: number) {
      if (isInUse(id))
        isAllSelected = length > 0 && length === inputs.getState().at(-1)?.text.length;
    },
    change(id: number, text: string) {
      const [key, isOverAll] = [lastKey, isAllSelected];
      [lastKey, isAllSelected] = [undefined, false];
      if (!isInUse(id)) return update(id, (input) => afterLateChange(input, text, key));
      update(id, () => ({ text, own: text, next: '' }));
      void send({ type: 'type', text, recalled: recall(text), isOverAll });
    },
    submit: (id: number) => void (isInUse(id) && send({ type: 'saveAndNext' })),
    // The blur is an input's last event, so all that came late is known by now.
    blur(id: number) {
      const input = inputs.getState().find((one) => one.id === id);
      if (!input || isInUse(id)) return;
      setTimeout(() => inputs.setState((all) => all.filter((one) => one.id > id), true), TIDY_MS);
      const { visitId, own, next, isCorrected } = input;
      if (isCorrected) void send({ type: 'correct', visitId, text: own, recalled: recall(own) });
      const text = (view.getState().editor.visit?.edit.text ?? '') + next;
      if (next !== '') void send({ type: 'type', text, recalled: recall(text) });
    },
  };
  followEditor();
  return { inputs, events, followEditor };
}

/**
 * A phone's input ignores text that it is handed while keys are under way, so any text that was not
 * typed in it, such as the next slot's, gets a new input. The one that was left stays, unseen, until
 * the new one has taken the keyboard, and whatever reached it meanwhile is passed on.
 */
export function useInputs() {
  const store = useEditorStore();
  const recall = useRecall();
  const { inputs, events, followEditor } = useMemo(
    () => createInputs(store, recall),
    [store, recall],
  );
  useEffect(() => {
    followEditor();
    return store.view.subscribe(followEditor);
  }, [followEditor, store]);
  return { inputs: useStore(inputs), events };
}
