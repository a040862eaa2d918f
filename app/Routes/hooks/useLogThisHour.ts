import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { slotToLog, wakingDate } from '@Core/catchUp';
import { useDayStore } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { tickClock } from '@Stores/clockStore';
import { letGo } from '@Stores/gridStore';

/** Opens the editor on the current hour from any screen; at night, on the evening just ended. */
export function useLogThisHour(): () => Promise<void> {
  const navigation = useNavigation();
  const days = useDayStore();
  const send = useEditor();

  return useCallback(async () => {
    const now = tickClock();
    const date = wakingDate(now);
    letGo();
    // A form or sheet that is open may hold typed text, so the editor opens over it.
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Day' });
    await days.show(date);
    const slots = days.state.getState().days[date]?.slots;
    if (slots) send({ type: 'open', at: { date, ...slotToLog(slots, now.hour) } });
  }, [days, navigation, send]);
}
