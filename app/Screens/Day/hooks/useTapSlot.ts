import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { shieldTap } from '@Components/TapShield';
import { slotToOpen } from '@Core/day';
import type { Slot } from '@Core/slots';
import { useDayStore } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { useGridStore } from '@Stores/gridStore';
import { putDown } from '../putDown';

export type TapSlot = (hour: number, slot?: Slot) => void;

/** What a tap on a slot does, or on an hour, which stands for its first free slot. */
export function useTapSlot(): TapSlot {
  const navigation = useNavigation();
  const days = useDayStore();
  const send = useEditor();

  return useCallback(
    async (hour, slot) => {
      const { date, days: held } = days.state.getState();
      // A tap can come before the date has been read, such as during a long download.
      const slots = held[date]?.slots ?? (await days.readSlots(date));
      const grid = useGridStore.getState();
      if (!slots || date !== days.state.getState().date) return;
      if (grid.held) {
        shieldTap();
        await putDown(days, grid.held, { date, hour, slot });
      } else if (navigation.isFocused()) {
        send({ type: 'open', at: { date, hour, slot: slot ?? slotToOpen(slots, hour).slot } });
      }
    },
    [days, navigation, send],
  );
}
