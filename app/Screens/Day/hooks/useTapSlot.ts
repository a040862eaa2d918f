import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { putDown } from '../putDown';
import { slotToOpen } from '@Core/day';
import type { Slot } from '@Core/slots';
import { useDayStore } from '@Hooks/useDay';
import { useGridStore } from '@Stores/gridStore';

export type TapSlot = (hour: number, slot?: Slot) => void;

/** What a tap on a slot does, or on an hour, which stands for its first free slot. */
export function useTapSlot(): TapSlot {
  const navigation = useNavigation();
  const days = useDayStore();

  return useCallback(
    (hour, slot) => {
      const { date, days: held } = days.state.getState();
      const slots = held[date]?.slots;
      const grid = useGridStore.getState();
      if (!slots) return;
      const position = slot ? { hour, slot } : slotToOpen(slots, hour);
      if (grid.held) putDown(days, grid.held, position);
      else if (navigation.isFocused()) navigation.navigate('SlotEditor', { date, ...position });
    },
    [days, navigation],
  );
}
