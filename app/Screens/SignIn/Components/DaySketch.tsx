import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { RADIUS, SPACE } from '@Constants/Theme';
import { STARTER_SEGMENTS } from '@Core/platformData';
import { themedStyles } from '@Hooks/useTheme';
import { hourLabel } from '@Utils/dateLabels';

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
          <AppText variant="caption" ink="muted" style={styles.hour}>
            {hourLabel(FIRST_HOUR_SHOWN + index)}
          </AppText>
          <View style={[styles.slot, { backgroundColor: colourOf(first) }]} />
          <View style={[styles.slot, { backgroundColor: colourOf(second) }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sketch: { borderTopWidth: 1, borderColor: palette.rule },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  hour: { minWidth: 44 },
  slot: { flex: 1, height: 40, borderRadius: RADIUS.card },
}));
