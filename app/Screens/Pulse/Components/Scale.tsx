import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { useStyles } from '../styles';

const MAX_COLUMNS = 6;

interface ScaleProps {
  label: string;
  min: number;
  max: number;
  value?: number | null;
  /** A segment's colour, in place of the accent. */
  tint?: string;
  /** A tap on the picked number gives null. */
  onPick: (value: number | null) => void;
}

/** Whole numbers to pick with one tap, on as many rows as keep each big enough for a thumb. */
export function Scale({ label, min, max, value, tint, onPick }: ScaleProps) {
  const styles = useStyles();
  const { accent } = useTheme();
  const fill = tint ?? accent;
  const steps = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const width = `${Math.floor(1000 / Math.min(steps.length, MAX_COLUMNS)) / 10}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.scale}>
      {steps.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-label={`${label} ${step}`}
          aria-checked={step === value}
          onPress={() => onPick(step === value ? null : step)}
          style={[styles.step, { width }]}
        >
          <View style={[styles.key, step === value && [styles.picked, { backgroundColor: fill }]]}>
            <AppText colour={step === value ? inkOn(fill) : undefined}>{step}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
