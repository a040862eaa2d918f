import { FormField } from '@Components/FormField';
import { DraftNote } from '@Components/FormNotes';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { Completion } from '@Components/Planning/Completion';
import { WeekHours } from '@Components/WeekHours';
import { describeAnswers, QUESTIONS, REFLECTION } from '@Constants/Wording/planning';
import { TEXT_LIMITS } from '@Core/limits';
import { unpackAnswers, type ReflectionAnswers } from '@Core/reflectionText';
import type { CheckInView } from '@Services/planning/forms';
import { useReflectionForm } from '../hooks/useReflectionForm';

export function ReflectionForm({ view }: { view: CheckInView<ReflectionAnswers> }) {
  const form = useReflectionForm(view);
  return (
    <CheckInPage onSubmit={form.submit} failure={form.failure} leaving={form.leaving}>
      <DraftNote {...form.restoredDraft} />
      <Completion plan={view} />
      <WeekHours startsOpen weekStart={view.cycle.weekStart} />
      <Note icon="lock-closed-outline" text={REFLECTION.closesCycle} />
      {QUESTIONS.map((question) => (
        <FormField
          key={question.name}
          {...question}
          control={form.control}
          limit={TEXT_LIMITS.reflectionAnswer}
          multiline
        />
      ))}
      <OtherTexts
        texts={form.otherTexts}
        display={describeAnswers}
        onUse={(packed) => form.replaceTexts(unpackAnswers(packed))}
      />
    </CheckInPage>
  );
}
