import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@Components/Chip';
import { ROUTINES } from '@Constants/Wording/routines';
import { hoursThatFit, type RoutineFields } from '@Core/routines';
import { HOURS } from '@Core/slots';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';
import { Labelled } from './Labelled';

const chipLabel = (time: number) => hourLabel(time).slice(0, 2);

/** The times at which a routine starts and ends. A new start keeps its length. */
export function HoursField({ control }: { control: Control<RoutineFields> }) {
  const styles = useStyles();
  const { field: start } = useController({ control, name: 'hour' });
  const { field: hours } = useController({ control, name: 'hours' });
  const length = hoursThatFit(start.value, hours.value);
  const end = start.value + length;
  const ends = HOURS.map((hour) => hour + 1).filter((time) => time > start.value);

  return (
    <>
      <Labelled label={ROUTINES.from(hourLabel(start.value))}>
        <View role="radiogroup" aria-label={ROUTINES.start} style={styles.chips}>
          {HOURS.map((hour) => (
            <Chip
              key={hour}
              role="radio"
              label={chipLabel(hour)}
              aria-label={hourLabel(hour)}
              selected={hour === start.value}
              onPress={() => {
                start.onChange(hour);
                hours.onChange(hoursThatFit(hour, length));
              }}
              style={styles.hour}
            />
          ))}
        </View>
      </Labelled>
      <Labelled label={`${ROUTINES.until(hourLabel(end))} · ${ROUTINES.length(length)}`}>
        <View role="radiogroup" aria-label={ROUTINES.end} style={styles.chips}>
          {ends.map((time) => (
            <Chip
              key={time}
              role="radio"
              label={chipLabel(time)}
              aria-label={ROUTINES.until(hourLabel(time))}
              selected={time === end}
              onPress={() => hours.onChange(time - start.value)}
              style={styles.end}
            />
          ))}
        </View>
      </Labelled>
    </>
  );
}
