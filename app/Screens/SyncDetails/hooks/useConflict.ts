import { useNavigation } from '@react-navigation/native';
import { SYNC } from '@Constants/Wording/sync';
import { useDiary } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import { useDayStore } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { dismissConflict, type Conflict } from '@Services/sync/conflicts';
import { showWriteFailure } from '@Utils/toasts';

export function useConflict(conflict: Conflict) {
  const navigation = useNavigation();
  const diary = useDiary();
  const days = useDayStore();
  const send = useEditor();
  const confirm = useConfirm();

  async function open() {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    if (conflict.entity !== 'DiaryEntry') {
      const { entity, cycleId, weekStart } = conflict;
      return navigation.navigate(entity, { cycleId, weekStart });
    }
    const { date, hour, slot } = conflict;
    await days.show(date);
    send({ type: 'open', at: { date, hour, slot } });
  }

  async function dismiss() {
    const confirmed = await confirm({
      title: SYNC.dismissTitle,
      message: SYNC.dismissMessage,
      confirmLabel: SYNC.dismissConfirm,
      destructive: true,
    });
    if (confirmed) await dismissConflict(diary, conflict).catch(showWriteFailure);
  }

  return { open, dismiss };
}
