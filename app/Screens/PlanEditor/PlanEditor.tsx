import { ReadFailure } from '@Components/Loaded';
import { Sheet } from '@Components/Sheet';
import { PLAN } from '@Constants/Wording/planning';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { readPlanItem } from '@Services/planning/forms';
import type { StackScreenProps } from '@Types/navigation';
import { PlanForm } from './Components/PlanForm';
import { StrandedDraft } from './Components/StrandedDraft';

/** Adds or edits a goal, an action or a task. */
export function PlanEditor({ route: { key, params } }: StackScreenProps<'PlanEditor'>) {
  const result = useDiaryQuery([key], [], (reader) => readPlanItem(reader, params));
  const title = PLAN[params.entity][params.id ? 'edit' : 'fresh'];
  // The read is quick, and a sheet that came before it would jump to its full height.
  if (result.isPending) return null;
  if (result.isError) {
    return (
      <Sheet title={title}>
        <ReadFailure onRetry={() => void result.refetch()} />
      </Sheet>
    );
  }
  const Content = result.data.obstacle && result.data.draft.stored ? StrandedDraft : PlanForm;
  return <Content title={title} place={params} view={result.data} />;
}
