import { useShallow } from 'zustand/react/shallow';
import { DAY } from '@Constants/Wording/day';
import { hoursBySegment, type SlotsByDate } from '@Core/daySummary';
import { useClockStore } from '@Stores/clockStore';
import { useSegments } from './usePlatform';
import { useTheme } from './useTheme';

/** Each segment's name, colour and hours on these days, largest first. */
export function useShares(days: SlotsByDate) {
  const palette = useTheme();
  const now = useClockStore(useShallow((clock) => clock));
  return hoursBySegment(days, useSegments(), now).map(({ segment, ...hours }) => ({
    key: segment?.id ?? '',
    name: segment?.name ?? DAY.noSegment,
    colour: segment?.colour ?? palette.neutral,
    ...hours,
  }));
}
