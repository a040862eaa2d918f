import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@Components/Chip';
import { SPACE } from '@Constants/Theme';
import { ROUTINES } from '@Constants/Wording/routines';
import { HOURS, SLOTS } from '@Core/slots';
import { hourLabel } from '@Utils/dateLabels';
import { weekdayLabel, WEEKDAYS } from '@Utils/weekdayLabels';
import type { RoutineInput } from '../hooks/useRoutineForm';
import { Labelled } from './Labelled';

// On a narrow phone the weekend moves to a second row as a pair.
const WEEK_PARTS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

export function WhenFields({ control }: { control: Control<RoutineInput> }) {
  const { field: days, fieldState } = useController({ control, name: 'weekdays' });
  const { field: hour } = useController({ control, name: 'hour' });
  const { field: slot } = useController({ control, name: 'slot' });
  const toggle = (day: number) =>
    days.onChange(WEEKDAYS.filter((each) => days.value.includes(each) !== (each === day)));

  return (
    <>
      <Labelled label={ROUTINES.weekdays} error={fieldState.error?.message}>
        <View role="group" aria-label={ROUTINES.weekdays} style={styles.chips}>
          {WEEK_PARTS.map((part) => (
            <View key={part[0]} style={[styles.chips, { flexGrow: part.length, maxWidth: '100%' }]}>
              {part.map((day) => (
                <Chip
                  key={day}
                  role="checkbox"
                  label={weekdayLabel(day, 'EEEEEE')}
                  aria-label={weekdayLabel(day, 'EEEE')}
                  selected={days.value.includes(day)}
                  onPress={() => toggle(day)}
                  style={styles.day}
                />
              ))}
            </View>
          ))}
        </View>
      </Labelled>
      <Labelled label={`${ROUTINES.hour}: ${hourLabel(hour.value)}–${hourLabel(hour.value + 1)}`}>
        <View role="radiogroup" aria-label={ROUTINES.hour} style={styles.chips}>
          {HOURS.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={hourLabel(each).slice(0, 2)}
              aria-label={hourLabel(each)}
              selected={each === hour.value}
              onPress={() => hour.onChange(each)}
              style={styles.hour}
            />
          ))}
        </View>
      </Labelled>
      <Labelled label={ROUTINES.slot}>
        <View role="radiogroup" aria-label={ROUTINES.slot} style={styles.chips}>
          {SLOTS.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={ROUTINES.slotName(each)}
              selected={each === slot.value}
              onPress={() => slot.onChange(each)}
              style={styles.slot}
            />
          ))}
        </View>
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  day: { flexGrow: 1 },
  hour: { flexGrow: 1, minWidth: '15%' },
  slot: { flex: 1 },
});
