import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { shieldTap } from '@Components/TapShield';
import { ROUTINES } from '@Constants/Wording/routines';
import { hoursThatFit, type RoutineFields } from '@Core/routines';
import { HOURS } from '@Core/slots';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';
import { Labelled } from './Labelled';

/** A tap picks the first hour, or after "Until…" the time at which the routine ends. */
export function HoursField({ control }: { control: Control<RoutineFields> }) {
  const styles = useStyles();
  const { field: first } = useController({ control, name: 'hour' });
  const { field: hours } = useController({ control, name: 'hours' });
  const [choosingEnd, setChoosingEnd] = useState(false);
  const end = first.value + hoursThatFit(first.value, hours.value);

  const startChip = (hour: number) => ({
    label: hourLabel(hour).slice(0, 2),
    'aria-label': hourLabel(hour),
    'aria-checked': hour === first.value,
    selected: hour >= first.value && hour < end,
    onPress() {
      first.onChange(hour);
      hours.onChange(hoursThatFit(hour, hours.value));
    },
  });
  const endChip = (time: number) => ({
    label: hourLabel(time).slice(0, 2),
    'aria-label': ROUTINES.until(hourLabel(time)),
    selected: time === end,
    disabled: time <= first.value,
    onPress() {
      hours.onChange(time - first.value);
      setChoosingEnd(false);
      shieldTap();
    },
  });

  const label = choosingEnd
    ? ROUTINES.untilWhen(hourLabel(first.value))
    : ROUTINES.span(hours.value, hourLabel(first.value), hourLabel(end));
  return (
    <Labelled
      label={label}
      actions={
        <Button
          kind="link"
          label={choosingEnd ? ROUTINES.keepEnd : ROUTINES.chooseEnd}
          onPress={() => setChoosingEnd(!choosingEnd)}
        />
      }
    >
      <View role="radiogroup" aria-label={choosingEnd ? label : ROUTINES.hour} style={styles.chips}>
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            role="radio"
            style={styles.hour}
            {...(choosingEnd ? endChip(hour + 1) : startChip(hour))}
          />
        ))}
      </View>
    </Labelled>
  );
}
