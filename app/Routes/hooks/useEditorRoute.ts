import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useEditorStore } from '@Hooks/useEditor';
import { revealHour, useGridStore } from '@Stores/gridStore';

/** Long enough for Day to be painted and a save to be stored, and shorter than aiming a tap. */
const IDLE_MS = 200;

/**
 * Keeps the Slot editor's route on the stack for exactly as long as the editor is in a slot. A native
 * stack cannot put a screen back out of sight, so the next sheet is built once the last has gone.
 */
export function useEditorRoute(): void {
  const navigation = useNavigation();
  const { view, send } = useEditorStore();

  useEffect(() => {
    const isShown = () => navigation.getState()?.routes.at(-1)?.name === 'SlotEditor';
    let timer: ReturnType<typeof setTimeout> | undefined;
    const buildAhead = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => isShown() || navigation.dispatch(CommonActions.preload('SlotEditor')),
        IDLE_MS,
      );
    };

    const stops = [
      useGridStore.subscribe((grid, before) => grid.isDrawn && !before.isDrawn && buildAhead()),
      view.subscribe(({ editor: { visit } }, { editor: { visit: left } }) => {
        if (visit && !left) navigation.navigate('SlotEditor');
        if (visit || !left) return;
        if (isShown()) navigation.dispatch(StackActions.pop());
        revealHour(left.at.hour);
        buildAhead();
      }),
      // Back, the backdrop and a swipe take the route away first.
      navigation.addListener('state', () => {
        if (!isShown()) void send({ type: 'close' });
        // A browser's Forward brings it back with no slot to show.
        else if (!view.getState().editor.visit) navigation.dispatch(StackActions.pop());
      }),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, send, view]);
}
