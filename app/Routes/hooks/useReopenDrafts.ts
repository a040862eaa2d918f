import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { COMMON } from '@Constants/Wording/common';
import { useDiary } from '@Hooks/useAccount';
import { useEditorStore } from '@Hooks/useEditor';
import { getDraft, listDraftPlaces, type Draft } from '@Services/database/drafts';
import { slotDraftFrom, type StoredSlotDraft } from '@Services/entries/slotDrafts';
import { ROUTINE_DRAFTS } from '@Services/routines/routineForm';
import type { StackRoutes } from '@Types/navigation';
import { showFailure } from '@Utils/toasts';

/** At launch, reopens whatever holds unsaved changes, each once the one before has closed. */
export function useReopenDrafts(): void {
  const navigation = useNavigation();
  const diary = useDiary();
  const editor = useEditorStore();

  useEffect(() => {
    let isMounted = true;
    let onReturn: (() => void) | undefined;
    const stopListening = navigation.addListener('focus', () => onReturn?.());

    /** The draft of a pulse or a reflection opens nothing: it waits on Week. */
    async function reopen(scope: string, draft: Draft<{ changes?: object }>) {
      // Beside its changes, a form's draft holds its route's params.
      const { changes, ...params } = draft.values;
      if (scope === ROUTINE_DRAFTS) {
        navigation.navigate('RoutineEditor', params);
      } else if ('parentId' in params) {
        navigation.navigate('Tabs', { screen: 'Week' });
        navigation.navigate('PlanEditor', params as StackRoutes['PlanEditor']);
      } else if ('slot' in params) {
        navigation.navigate('Tabs', { screen: 'Day' });
        await editor.resume(slotDraftFrom(scope, draft as StoredSlotDraft));
      }
    }

    /** Waits until nothing covers the tabs. By then the draft may have been saved or discarded. */
    async function readInTurn(id: string): Promise<Draft<object> | undefined> {
      const draft = await diary.read((reader) => getDraft<object>(reader, id));
      if (!isMounted) return undefined;
      if (navigation.isFocused()) return draft;
      await new Promise<void>((resume) => (onReturn = resume));
      return readInTurn(id);
    }

    async function reopenAll() {
      for (const { id, scope } of await diary.read(listDraftPlaces)) {
        const draft = await readInTurn(id);
        if (draft) await reopen(scope, draft);
      }
    }

    reopenAll().catch(() => isMounted && showFailure(COMMON.draftsUnread));
    return () => {
      isMounted = false;
      stopListening();
    };
  }, [diary, editor, navigation]);
}
