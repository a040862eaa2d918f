import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { FORM } from '@Constants/Wording/common';
import { useConfirm } from './useConfirm';

/** Asks before a form's unsaved changes are dropped. Returns how to leave once they are saved. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const finished = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave = finished.current || (await confirm(FORM.leaveQuestion));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    if (finished.current) return;
    finished.current = true;
    navigation.goBack();
  };
}
