import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { PlanItemSheet } from '@Components/Planning/PlanItemSheet';
import { actionSchema } from '@Core/records';
import { useDiary } from '@Hooks/useDiary';
import { addAction, editAction } from '@Services/planning/goals';
import type { StackScreenProps } from '@Types/navigation';

const resolver = zodResolver(z.pick(actionSchema, { title: true }));

export function ActionEditor({ route }: StackScreenProps<'ActionEditor'>) {
  const { goal, action } = route.params;
  const diary = useDiary();
  const form = useForm({ resolver, defaultValues: { title: action?.title ?? '' } });

  return (
    <PlanItemSheet
      entity="Action"
      item={action}
      parentTitle={goal.title}
      form={form}
      onAdd={(fields) => addAction(diary, goal.id, fields)}
      onEdit={(id, changes) => editAction(diary, id, changes)}
    />
  );
}
