import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { DraftNote } from '@Components/FormNotes';
import { OtherTexts } from '@Components/OtherTexts';
import { Answer } from '@Components/Planning/Answer';
import { Completion } from '@Components/Planning/Completion';
import { WeekHours } from '@Components/WeekHours';
import { CHECK_IN, describeAnswers, QUESTIONS, REFLECTION } from '@Constants/Wording/planning';
import type { ReflectionAnswers } from '@Core/reflectionText';
import type { CheckInView } from '@Services/planning/forms';

const answers = (given: Partial<ReflectionAnswers>, blank?: string) => (
  <Card>
    {QUESTIONS.map(({ name, label }) => (
      <Answer key={name} label={label} text={given[name]} blank={blank} />
    ))}
  </Card>
);

/** A reflection that can no longer be edited, and any draft of it that was left. */
export function ReflectionSummary({ draft, ...plan }: CheckInView<ReflectionAnswers>) {
  const { reflection } = plan;
  return (
    <>
      <Completion plan={plan} />
      <WeekHours startsOpen weekStart={plan.cycle.weekStart} />
      {reflection && answers(reflection, REFLECTION.unanswered)}
      <OtherTexts texts={reflection?.otherTexts ?? []} display={describeAnswers} />
      <DraftNote draft={draft} text={CHECK_IN.strandedDraft} />
      {draft.stored && answers(draft.stored.values.changes)}
      {!reflection && !draft.stored && (
        <EmptyState icon="book-outline" title={REFLECTION.none} hint={REFLECTION.noneHint} />
      )}
    </>
  );
}
