import { View } from 'react-native';
import { Caption } from '@Components/AppText';
import { STARTER_SEGMENTS } from '@Core/platformData';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

const FIRST_HOUR_SHOWN = 7;
const ROWS = [['health', 'growth'], ['family'], ['career', 'friends'], ['money']];

const colourOf = (id?: string) => STARTER_SEGMENTS.find((segment) => segment.id === id)?.colour;

/** A morning in the diary, as a picture. */
export function DaySketch() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sketch}>
      {ROWS.map(([first, second], index) => (
        <View key={first} style={styles.row}>
          <Caption style={styles.hour}>{hourLabel(FIRST_HOUR_SHOWN + index)}</Caption>
          <View style={[styles.slot, { backgroundColor: colourOf(first) }]} />
          <View style={[styles.slot, { backgroundColor: colourOf(second) }]} />
        </View>
      ))}
    </View>
  );
}
