import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { COMMON } from '@Constants/Wording/common';
import { useSegments } from '@Hooks/useSegments';

interface SegmentPickerProps {
  selectedId: string | null;
  /** Called for the selected segment too, which most forms take to mean none. */
  onPick: (segmentId: string) => void;
}

export const SegmentPicker = memo(function SegmentPicker(props: SegmentPickerProps) {
  const segments = useSegments();
  if (segments.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={COMMON.segment} style={styles.chips}>
      {segments.map(({ id, name, colour }) => (
        <Chip
          key={id}
          snug
          role="radio"
          label={name}
          colour={colour}
          selected={id === props.selectedId}
          onPress={() => props.onPick(id)}
          style={styles.chip}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  chip: { flexGrow: 1, minWidth: '22%' },
});
