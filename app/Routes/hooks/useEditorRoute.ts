import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { HandOver } from '@Core/editor/types';
import { useEditorStore } from '@Hooks/useEditor';
import { revealHour, useGridStore } from '@Stores/gridStore';

/** Keeps the Slot editor's route on the stack for exactly as long as the editor is in a slot. */
export function useEditorRoute(): void {
  const navigation = useNavigation();
  const { view, send } = useEditorStore();

  useEffect(() => {
    const isShown = () => navigation.getState()?.routes.at(-1)?.name === 'SlotEditor';
    const takeOver = ({ to, span, ...words }: HandOver) => {
      if (to === 'pickUp') useGridStore.setState({ held: { from: span, ...words } });
      else navigation.navigate('RoutineEditor', { prefill: { ...span, ...words } });
    };
    // Android can build the screens again, such as for a new text size, while the editor is open.
    if (view.getState().editor.visit) navigation.navigate('SlotEditor');

    const stops = [
      view.subscribe(({ editor: { visit }, handOver }, { editor: { visit: left } }) => {
        if (visit && !left) navigation.navigate('SlotEditor');
        if (visit || !left) return;
        if (isShown()) navigation.dispatch(StackActions.pop());
        revealHour(left.at.hour);
        if (handOver) takeOver(handOver);
      }),
      // Back, the backdrop and a swipe take the route away first.
      navigation.addListener('state', () => {
        if (!isShown()) void send({ type: 'close' });
        // A browser's Forward brings it back with no slot to show.
        else if (!view.getState().editor.visit) navigation.dispatch(StackActions.pop());
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, send, view]);
}
