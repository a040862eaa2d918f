import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { PlanItemSheet } from '@Components/Planning/PlanItemSheet';
import { mondayOf } from '@Core/calendar';
import { dailyTaskSchema } from '@Core/records';
import { useDiary } from '@Hooks/useDiary';
import { addTask, editTask } from '@Services/planning/tasks';
import { useClockStore } from '@Stores/clockStore';
import type { StackScreenProps } from '@Types/navigation';
import { DayPicker } from './Components/DayPicker';

const resolver = zodResolver(z.pick(dailyTaskSchema, { title: true, date: true }));

export function TaskEditor({ route }: StackScreenProps<'TaskEditor'>) {
  const { weekStart, action, task } = route.params;
  const diary = useDiary();
  const today = useClockStore((clock) => clock.today);
  const form = useForm({
    resolver,
    defaultValues: {
      title: task?.title ?? '',
      date: task?.date ?? (mondayOf(today) === weekStart ? today : weekStart),
    },
  });
  const { field: date } = useController({ control: form.control, name: 'date' });

  return (
    <PlanItemSheet
      entity="DailyTask"
      item={task}
      parentTitle={action.title}
      form={form}
      onAdd={(fields) => addTask(diary, action.id, fields)}
      onEdit={(id, changes) => editTask(diary, id, changes)}
    >
      {() => <DayPicker weekStart={weekStart} selected={date.value} onPick={date.onChange} />}
    </PlanItemSheet>
  );
}
