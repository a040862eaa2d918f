import { Loaded } from '@Components/Loaded';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { acceptsReflection } from '@Core/cycles';
import type { ReflectionAnswers } from '@Core/reflectionText';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { PLANNING_TOPICS } from '@Services/planning/cyclePlan';
import { readCheckIn } from '@Services/planning/forms';
import { useClockStore } from '@Stores/clockStore';
import type { StackScreenProps } from '@Types/navigation';
import { ReflectionForm } from './Components/ReflectionForm';
import { ReflectionSummary } from './Components/ReflectionSummary';

export function Reflection({ route: { key, params } }: StackScreenProps<'Reflection'>) {
  const clock = useClockStore();
  const result = useDiaryQuery([key], PLANNING_TOPICS, (reader) =>
    readCheckIn<ReflectionAnswers>(reader, { ...params, entity: 'Reflection' }),
  );

  if (result.data && acceptsReflection(result.data.cycle, clock)) {
    return <ReflectionForm view={result.data} />;
  }
  return (
    <CheckInPage>
      <Loaded result={result}>{(view) => <ReflectionSummary {...view} />}</Loaded>
    </CheckInPage>
  );
}
