import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

/** Closes this sheet, once however often it is called. On the web, Escape calls it too. */
export function useDismiss(): () => void {
  const navigation = useNavigation();
  const dismiss = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = (event: KeyboardEvent) => {
      // Escape also cancels an input method's composition, which must not close anything.
      if (event.key !== 'Escape' || event.isComposing || !navigation.isFocused()) return;
      event.stopImmediatePropagation();
      dismiss();
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss, navigation]);

  return dismiss;
}
