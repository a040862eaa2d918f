import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import type { Found } from '@Services/entries/searchEntries';
import { spanLabel } from '@Utils/changeLabels';
import { dateLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

interface FoundRowProps {
  found: Found;
  row: number;
  isPlanned: boolean;
  onPick: (found: Found, row: number) => void;
}

/** A search result. A plan says that it is one, and has its colour only in outline. */
export const FoundRow = memo(function FoundRow({ found, row, isPlanned, onPick }: FoundRowProps) {
  const styles = useStyles();
  const palette = useTheme();
  const segment = useSegment(found.segmentId);
  const colour = segment?.colour ?? palette.neutral;
  const time = `${dateLabel(found.date, 'EEE d MMM yyyy')}, ${spanLabel(found)}`;
  const source = found.fromRoutineId ? `, ${DAY.routine}` : '';
  const when = (isPlanned ? DAY.plannedFor(time) : time) + source;
  return (
    <Touchable
      aria-label={[found.text, segment?.name, when].filter(Boolean).join(', ')}
      onPress={() => onPick(found, row)}
      style={styles.found}
    >
      <View
        style={[
          styles.foundColour,
          { borderColor: colour },
          !isPlanned && { backgroundColor: colour },
        ]}
      />
      <AppText>{found.text}</AppText>
      <AppText variant="small" ink="muted">
        {when}
      </AppText>
    </Touchable>
  );
});
