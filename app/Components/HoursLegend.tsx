import { useWindowDimensions, View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import type { SlotsByDate } from '@Core/daySummary';
import { useShares } from '@Hooks/useShares';
import { themedStyles } from '@Hooks/useTheme';
import { AppText, Caption } from './AppText';
import { Dot } from './Dot';

const COLUMN_WIDTH = 50;
/** Figures grow less than names, which need the rest of the line. */
const MOST_SCALE = 1.3;
const HEADING = { variant: 'small', ink: 'muted' } as const;

/** The figures behind an `HoursBar`, with a line for each segment. */
export function HoursLegend({ days }: { days: SlotsByDate }) {
  const styles = useStyles();
  const shares = useShares(days);
  const width = COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MOST_SCALE);
  const inColumn = { maxFontSizeMultiplier: MOST_SCALE, style: [styles.figure, { width }] };
  const columns = (['logged', 'planned'] as const).filter((kind) =>
    shares.some((share) => share[kind] > 0),
  );
  // "3.0" lines up under "2.5", where "3" would not.
  const decimals = shares.some(({ logged, planned }) => logged % 1 || planned % 1) ? 1 : 0;

  if (shares.length === 0) {
    return <Caption>{DAY.nothingLogged}</Caption>;
  }
  return (
    <View role="list">
      <View aria-hidden style={styles.line}>
        <AppText {...HEADING} style={styles.name}>
          {DAY.legend.title}
        </AppText>
        {columns.map((kind) => (
          <AppText key={kind} {...HEADING} {...inColumn}>
            {DAY.legend[kind]}
          </AppText>
        ))}
      </View>
      {shares.map(({ key, name, colour, ...hours }) => (
        <View
          key={key}
          accessible
          role="listitem"
          aria-label={DAY.segmentHours(name, hours)}
          style={[styles.line, styles.ruled]}
        >
          <Dot colour={colour} />
          <AppText variant="caption" style={styles.name}>
            {name}
          </AppText>
          {columns.map((kind) => (
            <AppText
              key={kind}
              variant="caption"
              ink={kind === 'logged' ? 'ink' : 'muted'}
              {...inColumn}
            >
              {hours[kind] > 0 ? hours[kind].toFixed(decimals) : '–'}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACE.xs },
  ruled: { borderTopWidth: 1, borderColor: palette.rule },
  name: { flex: 1 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
