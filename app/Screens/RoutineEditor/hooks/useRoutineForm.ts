import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { ROUTINES } from '@Constants/Wording/routines';
import { routineSchema, type Routine } from '@Core/records';
import { useDiary } from '@Hooks/useDiary';
import { useLeaveGuard } from '@Hooks/useLeaveGuard';
import { deleteRoutine, saveRoutine, type RoutineFields } from '@Services/routines/routines';
import { showToast, showWriteFailure } from '@Utils/toasts';

const formSchema = z.pick(routineSchema, {
  text: true,
  weekdays: true,
  hour: true,
  slot: true,
  segmentId: true,
  active: true,
});

export type RoutineInput = z.input<typeof formSchema>;

const BLANK: RoutineFields = {
  text: '',
  weekdays: [1, 2, 3, 4, 5],
  hour: 7,
  slot: 'A',
  segmentId: null,
  active: true,
};

export function useRoutineForm(routine?: Routine, prefill?: Partial<RoutineFields>) {
  const diary = useDiary();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...BLANK, ...prefill, ...routine },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  // Chosen once, so that a second tap on Save writes the same routine again and not a twin.
  const [id] = useState(() => routine?.id ?? randomUUID());

  const finish = (write: Promise<unknown>, message: string, undo?: () => void) =>
    write.then(() => {
      leave();
      showToast(message, undo);
    }, showWriteFailure);

  return {
    id,
    control: form.control,
    save: form.handleSubmit((fields) => finish(saveRoutine(diary, fields, id), ROUTINES.saved)),
    remove:
      routine &&
      (() =>
        finish(deleteRoutine(diary, id), ROUTINES.deleted, () =>
          saveRoutine(diary, routine, id).catch(showWriteFailure),
        )),
  };
}
