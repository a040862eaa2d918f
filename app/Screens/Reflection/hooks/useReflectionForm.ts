import * as z from 'zod/mini';
import { REFLECTION } from '@Constants/Wording/planning';
import { textsOnScreen } from '@Core/merge';
import { reflectionSchema } from '@Core/records';
import type { ReflectionAnswers } from '@Core/reflectionText';
import { isBlank } from '@Core/text';
import { useConfirm } from '@Hooks/useConfirm';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import { submitReflection } from '@Services/planning/checkIns';
import type { CheckInView } from '@Services/planning/forms';
import { showToast } from '@Utils/toasts';

const schema = z.pick(reflectionSchema, { wentWell: true, didnt: true, change: true });

export function useReflectionForm(view: CheckInView<ReflectionAnswers>) {
  const { cycle, reflection, draft, drafted } = view;
  const confirm = useConfirm();
  // An open cycle has a reflection only while another phone's close is still on its way.
  const { wentWell = '', didnt = '', change = '' } = reflection ?? {};
  const form = useDraftedForm<ReflectionAnswers>({
    schema,
    saved: { wentWell, didnt, change },
    draft,
    keepsDraft: true,
    shownTexts: textsOnScreen('Reflection', reflection),
    otherTexts: reflection?.otherTexts,
    async save(diary, { values, replaces }) {
      const { completionPct } = await submitReflection(diary, cycle.id, values, replaces);
      showToast(REFLECTION.submitted(completionPct));
    },
  });

  async function submit() {
    const isUnanswered = Object.values(form.getValues()).every(isBlank);
    const losesNothing = !isUnanswered && !drafted.pulse;
    const question = REFLECTION.submitQuestion(isUnanswered, drafted.pulse);
    if (losesNothing || (await confirm(question))) form.submit();
  }
  return { ...form, submit };
}
