import * as z from 'zod/mini';
import { ROUTINES } from '@Constants/Wording/routines';
import { wholeNumberField } from '@Core/fields';
import { routineSchema } from '@Core/records';
import type { RoutineFields } from '@Core/routines';
import { HOURS } from '@Core/slots';
import { useDiary } from '@Hooks/useAccount';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import type { RoutineFormView } from '@Services/routines/routineForm';
import { deleteRoutine, restoreRoutine, saveRoutine } from '@Services/routines/routines';
import { showToast, showWriteFailure } from '@Utils/toasts';

const { text, weekdays, hour, slot, segmentId, active } = routineSchema.shape;
const hours = wholeNumberField(1, HOURS.length);
const schema = z.object({ text, weekdays, hour, hours, slot, segmentId, active });

export function useRoutineForm({ ids, saved, draft }: RoutineFormView) {
  const diary = useDiary();
  const isNew = ids.length === 0;
  const form = useDraftedForm<RoutineFields>({
    schema,
    saved,
    draft,
    async save(to, { values, changes }) {
      const routines = await saveRoutine(to, isNew ? values : changes, ...ids);
      if (routines.length > 0) showToast(ROUTINES.saved);
    },
  });

  const remove = () =>
    form.finish(async (from) => {
      await deleteRoutine(from, ...ids);
      showToast(ROUTINES.deleted, () => restoreRoutine(diary, ...ids).catch(showWriteFailure));
    });
  return { ...form, isNew, remove };
}
