import { useWatch, type Control } from 'react-hook-form';
import { Note } from '@Components/Note';
import { ROUTINES } from '@Constants/Wording/routines';
import { clashesOf, routineRuns, spreadOver, type RoutineFields } from '@Core/routines';
import { useDiary } from '@Hooks/useAccount';
import { useRoutines } from '@Hooks/useDiaryQuery';
import { creationStamp } from '@Services/routines/routines';
import { abridge } from '@Utils/abridge';
import { weekdaysLabel } from '@Utils/weekdayLabels';

// The warning sits above Save, where a routine's whole text would crowd out the form.
const QUOTED_LENGTH = 30;

interface RoutineWarningProps {
  ids: string[];
  control: Control<RoutineFields>;
}

/** Says that the routine clashes with another, or that another phone has deleted it. */
export function RoutineWarning({ ids, control }: RoutineWarningProps) {
  const diary = useDiary();
  const routines = useRoutines().data;
  const [weekdays, hour, hours, slot, active] = useWatch({
    control,
    name: ['weekdays', 'hour', 'hours', 'slot', 'active'],
  });
  if (!routines) return null;
  const own = routines.filter(({ id }) => ids.includes(id)).sort((a, b) => a.hour - b.hour);
  if (ids.length > 0 && own.length === 0) {
    return <Note isError icon="warning-outline" text={ROUTINES.deletedElsewhere} />;
  }

  const added = { id: '', createdAt: own[0]?.createdAt ?? creationStamp(diary.now(), routines) };
  const clashes = clashesOf(
    spreadOver({ hour, hours }, own).map((place) => ({
      ...(place.routine ?? added),
      hour: place.hour,
      weekdays,
      slot,
      active,
    })),
    routines.filter((routine) => !own.includes(routine)),
  );
  const [first] = clashes;
  if (!first) return null;

  const clash = ROUTINES.clashesWith(
    abridge(first.other.text, QUOTED_LENGTH),
    weekdaysLabel(first.weekdays),
    routineRuns(clashes.map(({ other }) => other)).length - 1,
  );
  const outcome = first.otherWins ? ROUTINES.otherWins : ROUTINES.thisWins;
  return <Note isError icon="warning-outline" text={`${clash} ${outcome}`} />;
}
