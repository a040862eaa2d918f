import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { SPACE, TARGET } from '@Constants/Theme';
import { ROUTINES } from '@Constants/Wording/routines';
import type { RoutineFields } from '@Core/routines';
import { weekdayLabel, WEEKDAYS, weekdaysLabel } from '@Utils/weekdayLabels';
import { useStyles } from '../styles';
import { Labelled } from './Labelled';

const [WORKING_WEEK, WEEKEND] = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];
/** A chip's width with two letters in it, at the usual text size. */
const CHIP_WIDTH = 32;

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
  // Left to measure a row of chips that grow, Yoga would take it to need a whole line.
  const step = Math.max(TARGET, CHIP_WIDTH * useWindowDimensions().fontScale) + SPACE.xs;
  const sizeOf = ({ length }: number[]) => ({ flexGrow: length, width: length * step - SPACE.xs });

  return (
    <Labelled label={ROUTINES.weekdays} actions={shortcuts} error={fieldState.error?.message}>
      <View role="group" aria-label={ROUTINES.weekdays} style={styles.chips}>
        {/* On a narrow phone the weekend moves to a second row as a pair. */}
        {[WORKING_WEEK, WEEKEND].map((part) => (
          <View key={part[0]} style={[styles.chips, sizeOf(part)]}>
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
