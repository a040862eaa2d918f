import { NavigationContainerRefContext, useRoute } from '@react-navigation/native';
import { use, useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

/** Closes this sheet, once however often it is called. On the web, Escape calls it too. */
export function useDismiss(): () => void {
  // Not the screen's own `navigation`, which is replaced when a sheet that was built ahead is shown.
  const root = use(NavigationContainerRefContext);
  const { key } = useRoute();
  const isInFront = useCallback(() => root?.getCurrentRoute()?.key === key, [key, root]);
  const dismiss = useCallback(() => {
    if (isInFront()) root?.goBack();
  }, [isInFront, root]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = (event: KeyboardEvent) => {
      // Escape also cancels an input method's composition, which must not close anything.
      if (event.key !== 'Escape' || event.isComposing || !isInFront()) return;
      event.stopImmediatePropagation();
      dismiss();
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss, isInFront]);

  return dismiss;
}
