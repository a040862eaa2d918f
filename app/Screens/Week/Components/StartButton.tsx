import { Button } from '@Components/Button';
import { WEEK } from '@Constants/Wording/planning';
import type { CalendarDate } from '@Core/calendar';
import { useDiary } from '@Hooks/useAccount';
import { startCycle } from '@Services/planning/cycles';
import { useClockStore } from '@Stores/clockStore';
import { showWriteFailure } from '@Utils/toasts';

export function StartButton({ week, onStarted }: { week: CalendarDate; onStarted: () => void }) {
  const diary = useDiary();
  const isAhead = useClockStore(({ today }) => week > today);
  return (
    <Button
      label={isAhead ? WEEK.startNextWeek : WEEK.startThisWeek}
      onPress={() => startCycle(diary).then(onStarted, showWriteFailure)}
    />
  );
}
