import { useWatch, type Control } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Note } from '@Components/Note';
import { ROUTINES } from '@Constants/Wording/routines';
import { clashesOf, spreadOver, type RoutineFields } from '@Core/routines';
import { useDiary } from '@Hooks/useAccount';
import { useRoutines } from '@Hooks/useDiaryQuery';
import { creationStamp } from '@Services/routines/routines';
import { abridge } from '@Utils/abridge';
import { weeklyHoursLabel } from '@Utils/weekdayLabels';
import { useStyles } from '../styles';

// The warning sits above Save, where a routine's whole text would crowd out the form.
const QUOTED_LENGTH = 30;

interface RoutineWarningProps {
  ids: string[];
  control: Control<RoutineFields>;
}

/** Says who fills each hour that other routines want too, or that another phone deleted this one. */
export function RoutineWarning({ ids, control }: RoutineWarningProps) {
  const styles = useStyles();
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
  if (clashes.length === 0) return null;

  const outcomes = clashes.map((clash) =>
    ROUTINES[clash.otherWins ? 'otherWins' : 'thisWins'](
      abridge(clash.otherText, QUOTED_LENGTH),
      weeklyHoursLabel(clash),
    ),
  );
  return (
    <ScrollView style={styles.warning} persistentScrollbar>
      <Note isError icon="warning-outline" text={[ROUTINES.clash, ...outcomes].join('\n')} />
    </ScrollView>
  );
}
