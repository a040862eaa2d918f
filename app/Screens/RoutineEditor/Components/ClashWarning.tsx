import { useWatch, type Control } from 'react-hook-form';
import { Note } from '@Components/Note';
import { ROUTINES } from '@Constants/Wording/routines';
import type { Routine } from '@Core/records';
import { clashesOf } from '@Core/routines';
import { useDiary } from '@Hooks/useDiary';
import { creationStamp } from '@Services/routines/routines';
import { abridge } from '@Utils/abridge';
import { weekdaysLabel } from '@Utils/weekdayLabels';
import type { RoutineInput } from '../hooks/useRoutineForm';

// The warning sits above Save, where a routine's whole text would crowd out the form.
const QUOTED_LENGTH = 30;

interface ClashWarningProps {
  id: string;
  control: Control<RoutineInput>;
  routines: Routine[];
}

export function ClashWarning({ id, control, routines }: ClashWarningProps) {
  const diary = useDiary();
  const [weekdays, hour, slot, active] = useWatch({
    control,
    name: ['weekdays', 'hour', 'slot', 'active'],
  });
  const createdAt =
    routines.find((routine) => routine.id === id)?.createdAt ??
    creationStamp(diary.now(), routines);
  const [first, ...more] = clashesOf({ id, createdAt, weekdays, hour, slot, active }, routines);
  if (!first) return null;

  const clash = ROUTINES.clashesWith(
    abridge(first.other.text, QUOTED_LENGTH),
    weekdaysLabel(first.weekdays),
    more.length,
  );
  const outcome = first.otherWins ? ROUTINES.otherWins : ROUTINES.thisWins;
  return <Note isError icon="warning-outline" text={`${clash} ${outcome}`} />;
}
