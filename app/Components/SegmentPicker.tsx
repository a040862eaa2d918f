import { memo } from 'react';
import { View } from 'react-native';
import { COMMON } from '@Constants/Wording/common';
import type { Segment } from '@Core/platformData';
import { useSegments } from '@Hooks/usePlatform';
import { themedStyles } from '@Hooks/useTheme';
import { Chip } from './Chip';

interface SegmentPickerProps {
  selectedId: string | null;
  /** Called for the selected segment too, which most forms take to mean none. */
  onPick: (segmentId: string) => void;
}

interface SegmentChipProps extends Pick<SegmentPickerProps, 'onPick'> {
  segment: Segment;
  selected: boolean;
}

const SegmentChip = memo(function SegmentChip({ segment, selected, onPick }: SegmentChipProps) {
  const styles = useStyles();
  return (
    <Chip
      snug
      role="radio"
      label={segment.name}
      colour={segment.colour}
      selected={selected}
      onPress={() => onPick(segment.id)}
      style={styles.chip}
    />
  );
});

export function SegmentPicker({ selectedId, onPick }: SegmentPickerProps) {
  const styles = useStyles();
  const segments = useSegments();
  if (segments.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={COMMON.segment} style={styles.chips}>
      {segments.map((one) => (
        <SegmentChip key={one.id} segment={one} selected={one.id === selectedId} onPick={onPick} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  chip: { flexGrow: 1, minWidth: '22%' },
}));
