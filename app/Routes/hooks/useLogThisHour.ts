import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { slotToOpen } from '@Core/day';
import { nearestRow } from '@Core/slots';
import { useDayStore } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { tickClock } from '@Stores/clockStore';
import { letGo } from '@Stores/gridStore';

/** Opens the editor on the current hour, from any screen. */
export function useLogThisHour(): () => Promise<void> {
  const navigation = useNavigation();
  const days = useDayStore();
  const send = useEditor();

  return useCallback(async () => {
    const { today, hour } = tickClock();
    letGo();
    // A form or sheet that is open may hold typed text, so the editor opens over it.
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Day' });
    await days.show(today);
    const slots = days.state.getState().days[today]?.slots;
    if (slots) send({ type: 'open', at: { date: today, ...slotToOpen(slots, nearestRow(hour)) } });
  }, [days, navigation, send]);
}
