import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ROUTINES } from '@Constants/Wording/routines';
import type { RoutineFields } from '@Core/routines';
import { weekdayLabel, WEEKDAYS, weekdaysLabel } from '@Utils/weekdayLabels';
import { useStyles } from '../styles';
import { Labelled } from './Labelled';

const [WORKING_WEEK, WEEKEND] = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

export function WeekdaysField({ control }: { control: Control<RoutineFields> }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const toggle = (day: number) =>
    field.onChange(WEEKDAYS.filter((each) => field.value.includes(each) !== (each === day)));
  const shortcuts = [WORKING_WEEK, WEEKDAYS].map((days) => (
    <Button
      key={days.length}
      kind="link"
      label={weekdaysLabel(days)}
      onPress={() => field.onChange(days)}
    />
  ));

  return (
    <Labelled label={ROUTINES.weekdays} actions={shortcuts} error={fieldState.error?.message}>
      <View role="group" aria-label={ROUTINES.weekdays} style={styles.chips}>
        {/* On a narrow phone the weekend moves to a second row as a pair. */}
        {[WORKING_WEEK, WEEKEND].map((part) => (
          <View key={part[0]} style={[styles.chips, { flexGrow: part.length }]}>
            {part.map((day) => (
              <Chip
                key={day}
                role="checkbox"
                label={weekdayLabel(day, 'EEEEEE')}
                aria-label={weekdayLabel(day, 'EEEE')}
                selected={field.value.includes(day)}
                onPress={() => toggle(day)}
                style={styles.day}
              />
            ))}
          </View>
        ))}
      </View>
    </Labelled>
  );
}
