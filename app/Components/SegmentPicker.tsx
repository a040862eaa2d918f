import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, TARGET, TYPE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import type { Segment } from '@Core/platformData';
import { useSegment, useSegments } from '@Hooks/usePlatform';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { inkOn, withAlpha } from '@Utils/colours';
import { AppText, Caption } from './AppText';
import { Touchable } from './Touchable';

const MOST_COLUMNS = 5;
const MOST_TEXT_SCALE = 1.3;
const INSET = 2;

/** The height of the two rows of tiles. */
export const tilesHeight = (fontScale: number) =>
  2 *
  Math.max(TARGET, 2 * TYPE.small.lineHeight * Math.min(fontScale, MOST_TEXT_SCALE) + 4 * INSET);

interface SegmentPickerProps {
  selectedId: string | null;
  /** Called for the selected segment too, which most forms take to mean none. */
  onPick: (segmentId: string) => void;
}

interface TileProps extends Pick<SegmentPickerProps, 'onPick'> {
  segment: Segment;
  selected: boolean;
  columns: number;
}

const Tile = memo(function Tile({ segment, selected, columns, onPick }: TileProps) {
  const styles = useStyles();
  const palette = useTheme();
  const { id, name, colour } = segment;
  const wash = withAlpha(colour, palette.isDark ? 0.22 : 0.36);
  // Each line is cut by itself, since wrapping would break a long word in the middle.
  const [first, ...rest] = name.trim().split(/\s+/);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={selected}
      onPress={() => onPick(id)}
      style={[styles.target, columns > MOST_COLUMNS ? styles.scrolled : styles.fills]}
    >
      <View
        style={[
          styles.tile,
          selected && styles.chosen,
          { backgroundColor: selected ? colour : wash },
        ]}
      >
        {[first, rest.join(' ')].filter(Boolean).map((line, row) => (
          <AppText
            key={row}
            variant={columns < MOST_COLUMNS && rest.length === 0 ? 'caption' : 'small'}
            colour={selected ? inkOn(colour) : palette.ink}
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={styles.name}
          >
            {line}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
});

/** The segments as two rows of tinted tiles. A long name is cut, so show the chosen one nearby. */
export function SegmentTiles({ selectedId, onPick }: SegmentPickerProps) {
  const styles = useStyles();
  const segments = useSegments();
  const height = tilesHeight(useWindowDimensions().fontScale);
  const columns = Math.ceil(segments.length / 2);
  const rows = (
    <View role="radiogroup" aria-label={COMMON.segment} style={[styles.tiles, { height }]}>
      {[segments.slice(0, columns), segments.slice(columns)].map((row, place) => (
        <View key={place} style={[styles.row, styles.fills]}>
          {row.map((one) => (
            <Tile
              key={one.id}
              segment={one}
              selected={one.id === selectedId}
              columns={columns}
              onPick={onPick}
            />
          ))}
          {row.length < columns && <View style={[styles.target, styles.fills]} />}
        </View>
      ))}
    </View>
  );
  if (columns <= MOST_COLUMNS) return rows;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" style={styles.scroller}>
      {rows}
    </ScrollView>
  );
}

/** The tiles in a form, under the chosen one's whole name. */
export function SegmentPicker(props: SegmentPickerProps) {
  const styles = useStyles();
  const chosen = useSegment(props.selectedId);
  if (useSegments().length === 0) return null;
  return (
    <View style={styles.picker}>
      <Caption>{COMMON.chosenSegment(chosen?.name)}</Caption>
      <SegmentTiles {...props} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: { gap: SPACE.xs },
  scroller: { flexGrow: 0 },
  tiles: { marginHorizontal: -INSET },
  row: { flexDirection: 'row' },
  fills: { flex: 1 },
  scrolled: { width: 80 },
  target: { padding: INSET },
  tile: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: INSET,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.ink },
  name: { textAlign: 'center' },
}));
