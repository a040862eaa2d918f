import { Loaded } from '@Components/Loaded';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { acceptsPulse, pulseStage } from '@Core/cycles';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import type { PulseFields } from '@Services/planning/checkIns';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { readCheckIn } from '@Services/planning/forms';
import { useClockStore } from '@Stores/clockStore';
import type { StackScreenProps } from '@Types/navigation';
import { PulseForm } from './Components/PulseForm';
import { PulseSummary } from './Components/PulseSummary';

export function Pulse({ route: { key, params } }: StackScreenProps<'Pulse'>) {
  const today = useClockStore((clock) => clock.today);
  const result = useDiaryQuery([key], PLANNING_TOPICS, (reader) =>
    readCheckIn<PulseFields>(reader, { ...params, entity: 'Pulse' }),
  );

  if (result.data) {
    const stage = pulseStage(result.data.cycle, result.data.pulse !== undefined, today);
    if (acceptsPulse(stage)) return <PulseForm view={result.data} isLate={stage === 'late'} />;
  }
  return (
    <CheckInPage>
      <Loaded result={result}>{(view) => <PulseSummary {...view} />}</Loaded>
    </CheckInPage>
  );
}
