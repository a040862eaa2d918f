import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { splitLateTyping, type LateTyping } from '@Core/editor/lateTyping';
import { useEditorStore } from '@Hooks/useEditor';
import type { editorStoreOf } from '@Stores/editorStore';
import { slotLabel } from '@Utils/dateLabels';
import { useRecall, type Recall } from './useRecall';
import { useVisit } from './useVisit';

/** What an input reports, with the visit that it was made for. */
export interface InputEvents {
  change(visitId: number, text: string): void;
  key(visitId: number, key: string): void;
  submit(visitId: number): void;
  blur(visitId: number): void;
}

type LeftInput = LateTyping & { visitId: number };

/** A phone's input ignores text that it is handed while keys are under way, for about this long. */
const HAND_OVER_MS = 500;
const TIDY_MS = 50;

function routeEvents({ view, send }: ReturnType<typeof editorStoreOf>, recall: Recall) {
  const leftInputs = createStore<LeftInput[]>(() => []);
  let handedOver = { visitId: 0, text: '', until: 0 };
  const isOpen = (visitId: number) => view.getState().editor.visit?.id === visitId;
  const type = (text: string) => send({ type: 'type', text, recalled: recall(text) });
  const noteLate = (visitId: number, note: (input: LeftInput) => Partial<LateTyping>) =>
    leftInputs.setState(
      (all) => all.map((one) => (one.visitId === visitId ? { ...one, ...note(one) } : one)),
      true,
    );

  const events: InputEvents = {
    change(visitId, text) {
      if (!isOpen(visitId)) return noteLate(visitId, () => ({ last: text }));
      const isDue = handedOver.visitId === visitId && Date.now() < handedOver.until;
      const wasIgnored = isDue && text !== '' && !text.startsWith(handedOver.text);
      if (!wasIgnored) handedOver.until = 0;
      type(wasIgnored ? handedOver.text + text : text);
    },
    key(visitId, key) {
      if (isOpen(visitId) || [...key].length !== 1) return;
      noteLate(visitId, ({ keys }) => ({ keys: keys + key }));
    },
    submit(visitId) {
      if (isOpen(visitId)) send({ type: 'saveAndNext' });
    },
    // The blur is an input's last event, so all that came late is known by now.
    blur(visitId) {
      const input = leftInputs.getState().find((one) => one.visitId === visitId);
      if (!input) return;
      // Taking it away can wait until the next slot has been painted.
      setTimeout(
        () => leftInputs.setState((all) => all.filter((one) => one.visitId > visitId), true),
        TIDY_MS,
      );
      const { own, next } = splitLateTyping(input);
      if (own !== input.left) send({ type: 'correct', visitId, text: own, recalled: recall(own) });
      const { visit } = view.getState().editor;
      if (next === '' || !visit) return;
      handedOver = {
        visitId: visit.id,
        text: next,
        until: visit.values.text ? 0 : Date.now() + HAND_OVER_MS,
      };
      type(visit.values.text + next);
    },
  };
  return { leftInputs, events };
}

/**
 * Gives each visit an input of its own. A phone's keyboard runs ahead of the app, so events go on
 * arriving after a change of slot; this way each names the slot that it was typed in. The input that
 * was left stays, unseen, until the new one has taken the keyboard from it.
 */
export function useInputs() {
  const store = useEditorStore();
  const recall = useRecall();
  const { leftInputs, events } = useMemo(() => routeEvents(store, recall), [store, recall]);

  useEffect(
    () =>
      store.view.subscribe(
        ({ editor: { visit }, notice }, { editor: { visit: before }, notice: said }) => {
          const hasMoved = visit && before && visit.id !== before.id;
          // iOS has no live regions.
          const news = notice && notice !== said ? notice.text : hasMoved && slotLabel(visit.at);
          if (news && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(news);
          if (!hasMoved) return;
          const { text } = before.values;
          leftInputs.setState(
            (all) => [...all, { visitId: before.id, left: text, last: text, keys: '' }],
            true,
          );
        },
      ),
    [leftInputs, store],
  );

  const left = useStore(leftInputs);
  const visitId = useVisit(({ id }) => id);
  const text = useVisit(({ values }) => values.text);
  const inputs = [
    ...left.map((one) => ({ visitId: one.visitId, text: one.last, isLeft: true })),
    ...(visitId > 0 ? [{ visitId, text, isLeft: false }] : []),
  ];
  return { inputs, events };
}
