import { Loaded } from '@Components/Loaded';
import { Sheet } from '@Components/Sheet';
import { PLAN } from '@Constants/Wording/planning';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { readPlanItem } from '@Services/planning/forms';
import type { StackScreenProps } from '@Types/navigation';
import { PlanForm } from './Components/PlanForm';

/** Adds or edits a goal, an action or a task. */
export function PlanEditor({ route: { key, params } }: StackScreenProps<'PlanEditor'>) {
  const result = useDiaryQuery([key], [], (reader) => readPlanItem(reader, params));
  const { edit, fresh } = PLAN[params.entity];
  // The read is quick, and a sheet that came before it would jump to its full height.
  if (result.isPending) return null;
  return (
    <Sheet title={result.data?.item ? edit : fresh}>
      <Loaded result={result}>{(view) => <PlanForm place={params} view={view} />}</Loaded>
    </Sheet>
  );
}
