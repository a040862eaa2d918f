import { EmptyState } from '@Components/EmptyState';
import { Loaded } from '@Components/Loaded';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { DraftNote } from '@Components/Planning/DraftNote';
import { CHECK_IN, PULSE } from '@Constants/Wording/planning';
import { acceptsPulse, pulseStage } from '@Core/cycles';
import { useCheckIn } from '@Hooks/useCheckIn';
import type { CheckIn } from '@Services/planning/checkInDrafts';
import type { PulseFields } from '@Services/planning/checkIns';
import { useClockStore } from '@Stores/clockStore';
import type { StackScreenProps } from '@Types/navigation';
import { PulseForm } from './Components/PulseForm';
import { PulseSummary } from './Components/PulseSummary';

export function Pulse({ route }: StackScreenProps<'Pulse'>) {
  const checkIn: CheckIn = { ...route.params, entity: 'Pulse' };
  const result = useCheckIn<Partial<PulseFields>>(checkIn);
  const today = useClockStore((clock) => clock.today);

  if (result.data) {
    const { cycle, goals, pulse, draft } = result.data;
    const stage = pulseStage(cycle, pulse !== undefined, today);
    if (acceptsPulse(stage)) {
      return (
        <PulseForm
          checkIn={checkIn}
          goals={goals}
          pulse={pulse}
          draft={draft}
          isLate={stage === 'late'}
        />
      );
    }
  }

  return (
    <CheckInPage checkIn={checkIn}>
      <Loaded result={result}>
        {({ goals, pulse, draft }) => (
          <>
            {pulse?.late && <Note icon="time-outline" text={PULSE.wasLate} />}
            {pulse && <PulseSummary values={pulse} goals={goals} blank={PULSE.notRated} />}
            <OtherTexts texts={pulse?.otherTexts ?? []} />
            {draft && <DraftNote checkIn={checkIn} text={CHECK_IN.strandedDraft} />}
            {draft && <PulseSummary values={draft.values.changes} goals={goals} />}
            {!pulse && !draft && (
              <EmptyState icon="pulse" title={PULSE.none} hint={PULSE.noneHint} />
            )}
          </>
        )}
      </Loaded>
    </CheckInPage>
  );
}
