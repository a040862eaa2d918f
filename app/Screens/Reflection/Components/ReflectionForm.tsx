import { zodResolver } from '@hookform/resolvers/zod';
import * as z from 'zod/mini';
import { FormField } from '@Components/FormField';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { Completion } from '@Components/Planning/Completion';
import { DraftNote } from '@Components/Planning/DraftNote';
import { REFLECTION } from '@Constants/Wording/planning';
import { TEXT_LIMITS } from '@Core/limits';
import { reflectionSchema } from '@Core/records';
import { unpackAnswers, type ReflectionAnswers } from '@Core/reflectionText';
import { useDiary } from '@Hooks/useDiary';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import type { CheckIn, CheckInDraft } from '@Services/planning/checkInDrafts';
import { submitReflection } from '@Services/planning/checkIns';
import type { CyclePlan } from '@Services/planning/cyclePlan';
import { changedFields } from '@Utils/changedFields';
import { showToast } from '@Utils/toasts';
import { describeAnswers, QUESTIONS } from '../answers';

const resolver = zodResolver(
  z.pick(reflectionSchema, { wentWell: true, didnt: true, change: true }),
);

interface ReflectionFormProps {
  checkIn: CheckIn;
  plan: CyclePlan;
  draft?: CheckInDraft<Partial<ReflectionAnswers>>;
}

export function ReflectionForm({ checkIn, plan, draft }: ReflectionFormProps) {
  const diary = useDiary();
  // An open cycle has a reflection only while another phone's close is still on its way.
  const { wentWell = '', didnt = '', change = '' } = plan.reflection ?? {};
  const stored = { wentWell, didnt, change };
  const drafted = useDraftedForm<ReflectionAnswers>({
    checkIn,
    record: plan.reflection,
    draft,
    resolver,
    valuesWith: (changes) => ({ ...stored, ...changes }),
    changesIn: (answers) => changedFields(stored, answers),
    async save({ values, replaces }) {
      const { completionPct } = await submitReflection(diary, checkIn.cycleId, values, replaces);
      showToast(REFLECTION.submitted(completionPct));
    },
  });

  return (
    <CheckInPage checkIn={checkIn} onSubmit={drafted.submit} failure={drafted.failure}>
      {drafted.isRestored && <DraftNote checkIn={checkIn} onDiscarded={drafted.startOver} />}
      <Completion plan={plan} />
      <Note icon="lock-closed-outline" text={REFLECTION.closesCycle} />
      {QUESTIONS.map((question) => (
        <FormField
          key={question}
          control={drafted.control}
          name={question}
          label={REFLECTION.prompts[question]}
          limit={TEXT_LIMITS.reflectionAnswer}
          multiline
        />
      ))}
      <OtherTexts
        texts={drafted.otherTexts}
        display={describeAnswers}
        onUse={(packed) => drafted.adopt(unpackAnswers(packed))}
      />
    </CheckInPage>
  );
}
