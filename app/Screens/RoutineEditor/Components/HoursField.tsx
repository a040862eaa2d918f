import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@Components/Chip';
import { ROUTINES } from '@Constants/Wording/routines';
import { hoursThatFit, type RoutineFields } from '@Core/routines';
import { HOURS } from '@Core/slots';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';
import { Labelled } from './Labelled';

interface TimeChoicesProps {
  name: string;
  caption: string;
  times: number[];
  chosen: number;
  nameOf: (time: number) => string;
  onPick: (time: number) => void;
}

function TimeChoices({ name, caption, times, chosen, nameOf, onPick }: TimeChoicesProps) {
  const styles = useStyles();
  return (
    <Labelled label={caption}>
      <View role="radiogroup" aria-label={name} style={styles.chips}>
        {times.map((time) => (
          <Chip
            key={time}
            role="radio"
            label={hourLabel(time).slice(0, 2)}
            aria-label={nameOf(time)}
            selected={time === chosen}
            onPress={() => onPick(time)}
            style={styles.hour}
          />
        ))}
      </View>
    </Labelled>
  );
}

const untilLabel = (time: number) => ROUTINES.until(hourLabel(time));

/** The times at which a routine starts and ends. A new start keeps its length. */
export function HoursField({ control }: { control: Control<RoutineFields> }) {
  const { field: start } = useController({ control, name: 'hour' });
  const { field: hours } = useController({ control, name: 'hours' });
  const length = hoursThatFit(start.value, hours.value);
  const end = start.value + length;

  return (
    <>
      <TimeChoices
        name={ROUTINES.start}
        caption={ROUTINES.from(hourLabel(start.value))}
        times={HOURS}
        chosen={start.value}
        nameOf={hourLabel}
        onPick={(time) => {
          start.onChange(time);
          hours.onChange(hoursThatFit(time, length));
        }}
      />
      <TimeChoices
        name={ROUTINES.end}
        caption={`${untilLabel(end)} · ${ROUTINES.length(length)}`}
        times={HOURS.map((hour) => hour + 1).filter((time) => time > start.value)}
        chosen={end}
        nameOf={untilLabel}
        onPick={(time) => hours.onChange(time - start.value)}
      />
    </>
  );
}
