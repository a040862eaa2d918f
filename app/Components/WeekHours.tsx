import { useState } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '@Core/calendar';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { readWeekSlots } from '@Services/entries/overview';
import { HoursBar } from './HoursBar';
import { HoursLegend } from './HoursLegend';

interface WeekHoursProps {
  weekStart: CalendarDate;
  /** Whether the legend shows before the bar is tapped. */
  startsOpen?: boolean;
}

/** Day's bar, summed over a week. */
export function WeekHours({ weekStart, startsOpen = false }: WeekHoursProps) {
  const [isOpen, setOpen] = useState(startsOpen);
  const { data: days } = useDiaryQuery(
    ['weekSlots', weekStart],
    ['DiaryEntry', 'Routine'],
    (reader) => readWeekSlots(reader, weekStart),
  );
  return (
    <View>
      <HoursBar days={days ?? {}} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && days && <HoursLegend days={days} />}
    </View>
  );
}
