import { useController } from 'react-hook-form';
import * as z from 'zod/mini';
import { PULSE } from '@Constants/Wording/planning';
import { textsOnScreen } from '@Core/merge';
import { pulseSchema } from '@Core/records';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import { savePulse, type PulseFields } from '@Services/planning/checkIns';
import type { CheckInView } from '@Services/planning/forms';

const schema = z.extend(z.pick(pulseSchema, { energy: true, note: true }), {
  progress: z.record(z.string(), z.nullable(z.number())),
});

export function usePulseForm({ cycle, pulse, draft }: CheckInView<PulseFields>) {
  const form = useDraftedForm<PulseFields>({
    schema,
    // Null, because a field that is reset to undefined goes on showing what it opened with.
    saved: {
      energy: pulse?.energy ?? null,
      note: pulse?.note ?? '',
      progress: pulse?.progress ?? {},
    },
    draft,
    keepsDraft: true,
    shownTexts: textsOnScreen('Pulse', pulse),
    otherTexts: pulse?.otherTexts,
    save: (diary, { changes, replaces }) => savePulse(diary, cycle.id, changes, replaces),
  });
  const { field: energy, fieldState } = useController({ control: form.control, name: 'energy' });
  const { field: progress } = useController({ control: form.control, name: 'progress' });
  const lacksEnergy = fieldState.invalid;
  // The energy may have scrolled out of sight.
  const failure = lacksEnergy ? PULSE.incomplete : form.failure;
  return { ...form, energy, progress, lacksEnergy, failure };
}
