import { useNavigation } from '@react-navigation/native';
import { SYNC } from '@Constants/Wording/sync';
import { useDiary } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import { useDayStore } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { keepCheckInVersion, type Conflict } from '@Services/sync/conflicts';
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
      const { entity, cycle } = conflict;
      return navigation.navigate(entity, { cycleId: cycle.id, weekStart: cycle.weekStart });
    }
    const { date, hour, slot } = conflict;
    await days.show(date);
    send({ type: 'open', at: { date, hour, slot } });
  }

  /** Day's Undo takes back the choice for a block. A check-in has none, so it asks first. */
  async function keep(text: string) {
    if (conflict.entity === 'DiaryEntry') return send({ type: 'keepVersion', conflict, text });
    if (await confirm(SYNC.keepQuestion)) {
      await keepCheckInVersion(diary, conflict, text).catch(showWriteFailure);
    }
  }

  return { open, keep };
}
