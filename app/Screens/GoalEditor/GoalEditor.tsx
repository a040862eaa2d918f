import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormField } from '@Components/FormField';
import { PlanItemSheet } from '@Components/Planning/PlanItemSheet';
import { SegmentPicker } from '@Components/SegmentPicker';
import { PLAN } from '@Constants/Wording/planning';
import { TEXT_LIMITS } from '@Core/limits';
import { goalSchema } from '@Core/records';
import { useDiary } from '@Hooks/useDiary';
import { useSegment } from '@Hooks/useSegment';
import { addGoal, editGoal } from '@Services/planning/goals';
import type { StackScreenProps } from '@Types/navigation';

const resolver = zodResolver(
  z
    .pick(goalSchema, { title: true, segmentId: true, target: true })
    .check(z.overwrite((goal) => ({ ...goal, target: goal.target || null }))),
);

export function GoalEditor({ route }: StackScreenProps<'GoalEditor'>) {
  const { cycleId, goal } = route.params;
  const diary = useDiary();
  const form = useForm({
    resolver,
    defaultValues: {
      title: goal?.title ?? '',
      segmentId: goal?.segmentId ?? null,
      target: goal?.target ?? '',
    },
  });
  const { field: segment } = useController({ control: form.control, name: 'segmentId' });
  const tint = useSegment(segment.value ?? null)?.colour;

  return (
    <PlanItemSheet
      entity="Goal"
      item={goal}
      tint={tint}
      form={form}
      onAdd={(fields) => addGoal(diary, cycleId, fields)}
      onEdit={(id, changes) => editGoal(diary, id, changes)}
    >
      {(save) => (
        <>
          <SegmentPicker
            selectedId={segment.value ?? null}
            onPick={(id) => segment.onChange(id === segment.value ? null : id)}
          />
          <FormField
            control={form.control}
            name="target"
            label={PLAN.target}
            limit={TEXT_LIMITS.target}
            placeholder={PLAN.forExample(PLAN.targetExample)}
            returnKeyType="done"
            onSubmitEditing={save}
          />
        </>
      )}
    </PlanItemSheet>
  );
}
