import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useEditorStore } from '@Hooks/useEditor';
import { revealHour } from '@Stores/gridStore';

/** Keeps the Slot editor's route on the stack for exactly as long as the editor is in a slot. */
export function useEditorRoute(): void {
  const navigation = useNavigation();
  const { view, send } = useEditorStore();

  useEffect(() => {
    const isShown = () => navigation.getState()?.routes.at(-1)?.name === 'SlotEditor';
    const stops = [
      view.subscribe(({ editor: { visit } }, { editor: { visit: left } }) => {
        if (visit && !isShown()) navigation.navigate('SlotEditor');
        if (visit || !left) return;
        if (isShown()) navigation.dispatch(StackActions.pop());
        revealHour(left.at.hour);
      }),
      // Back, the backdrop and a swipe take the route away first.
      navigation.addListener('state', () => isShown() || send({ type: 'close' })),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, send, view]);
}
