import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { Loaded } from '@Components/Loaded';
import { OtherTexts } from '@Components/OtherTexts';
import { Answer } from '@Components/Planning/Answer';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { Completion } from '@Components/Planning/Completion';
import { DraftNote } from '@Components/Planning/DraftNote';
import { CHECK_IN, REFLECTION } from '@Constants/Wording/planning';
import { acceptsReflection } from '@Core/cycles';
import type { ReflectionAnswers } from '@Core/reflectionText';
import { useCheckIn } from '@Hooks/useCheckIn';
import type { CheckIn } from '@Services/planning/checkInDrafts';
import { useClockStore } from '@Stores/clockStore';
import type { StackScreenProps } from '@Types/navigation';
import { describeAnswers, QUESTIONS } from './answers';
import { ReflectionForm } from './Components/ReflectionForm';

export function Reflection({ route }: StackScreenProps<'Reflection'>) {
  const checkIn: CheckIn = { ...route.params, entity: 'Reflection' };
  const result = useCheckIn<Partial<ReflectionAnswers>>(checkIn);
  const clock = useClockStore();

  if (result.data && acceptsReflection(result.data.cycle, clock)) {
    return <ReflectionForm checkIn={checkIn} plan={result.data} draft={result.data.draft} />;
  }

  return (
    <CheckInPage checkIn={checkIn}>
      <Loaded result={result}>
        {({ draft, ...plan }) => (
          <>
            <Completion plan={plan} />
            {plan.reflection && <Answers answers={plan.reflection} blank={REFLECTION.unanswered} />}
            <OtherTexts texts={plan.reflection?.otherTexts ?? []} display={describeAnswers} />
            {draft && <DraftNote checkIn={checkIn} text={CHECK_IN.strandedDraft} />}
            {draft && <Answers answers={draft.values.changes} />}
            {!plan.reflection && !draft && (
              <EmptyState icon="book-outline" title={REFLECTION.none} hint={REFLECTION.noneHint} />
            )}
          </>
        )}
      </Loaded>
    </CheckInPage>
  );
}

function Answers({ answers, blank }: { answers: Partial<ReflectionAnswers>; blank?: string }) {
  return (
    <Card>
      {QUESTIONS.map((question) => (
        <Answer
          key={question}
          label={REFLECTION.prompts[question]}
          text={answers[question]}
          blank={blank}
        />
      ))}
    </Card>
  );
}
