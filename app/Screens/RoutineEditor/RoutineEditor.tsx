import { Loaded } from '@Components/Loaded';
import { Page } from '@Components/Page';
import { ROUTINES } from '@Constants/Wording/routines';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { readRoutineForm } from '@Services/routines/routineForm';
import type { StackScreenProps } from '@Types/navigation';
import { RoutineForm } from './Components/RoutineForm';

export function RoutineEditor({ route: { key, params } }: StackScreenProps<'RoutineEditor'>) {
  const result = useDiaryQuery([key], [], (reader) => readRoutineForm(reader, params));
  const title = params.routineId ? ROUTINES.editTitle : ROUTINES.newTitle;
  if (result.isSuccess) return <RoutineForm title={title} view={result.data} />;
  return (
    <Page title={title}>
      <Loaded result={result}>{() => null}</Loaded>
    </Page>
  );
}
