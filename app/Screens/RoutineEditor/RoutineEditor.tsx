import { useState } from 'react';
import { EmptyState } from '@Components/EmptyState';
import { Loaded } from '@Components/Loaded';
import { Page } from '@Components/Page';
import { ROUTINES } from '@Constants/Wording/routines';
import { weekdayOf } from '@Core/calendar';
import type { Routine } from '@Core/records';
import { useRoutines } from '@Hooks/useRoutines';
import type { StackScreenProps } from '@Types/navigation';
import { RoutineForm } from './Components/RoutineForm';

export function RoutineEditor({ route }: StackScreenProps<'RoutineEditor'>) {
  const { routineId, prefill: span } = route.params;
  const prefill = span && { ...span, weekdays: [weekdayOf(span.date)] };
  const title = routineId ? ROUTINES.editTitle : ROUTINES.newTitle;
  const result = useRoutines();
  // Kept from the first read, so that a change on another phone never takes away what is typed.
  const [opened, setOpened] = useState<Routine>();
  const stored = result.data?.find(({ id }) => id === routineId);
  if (stored && !opened) setOpened(stored);

  if (!routineId || opened) {
    return (
      <RoutineForm title={title} routine={opened} prefill={prefill} routines={result.data ?? []} />
    );
  }
  return (
    <Page title={title}>
      <Loaded result={result}>
        {() => <EmptyState icon="repeat" title={ROUTINES.gone} hint={ROUTINES.goneHint} />}
      </Loaded>
    </Page>
  );
}
