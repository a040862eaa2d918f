import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Loaded } from '@Components/Loaded';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useSegment } from '@Hooks/useSegment';
import { useTheme } from '@Hooks/useTheme';
import type { Found } from '@Services/entries/searchEntries';
import { fillStyle } from '@Utils/cachedStyles';
import { spanLabel } from '@Utils/changeLabels';
import { dateLabel } from '@Utils/dateLabels';
import { useSearch } from '../hooks/useSearch';
import { useStyles } from '../styles';

type PickFound = (found: Found) => void;

const FROM_THE_TOP = { disabled: true };

const FoundRow = memo(function FoundRow({ found, onPick }: { found: Found; onPick: PickFound }) {
  const styles = useStyles();
  const palette = useTheme();
  const segment = useSegment(found.segmentId);
  const when = `${dateLabel(found.date, 'EEE d MMM yyyy')}, ${spanLabel(found)}`;
  return (
    <Touchable
      aria-label={[found.text, segment?.name, when].filter(Boolean).join(', ')}
      onPress={() => onPick(found)}
      style={styles.found}
    >
      <View style={[styles.foundColour, fillStyle(segment?.colour ?? palette.neutral)]} />
      <AppText>{found.text}</AppText>
      <AppText variant="small" ink="muted">
        {when}
      </AppText>
    </Touchable>
  );
});

export function SearchResults({ typed, onPick }: { typed: string; onPick: PickFound }) {
  const styles = useStyles();
  const list = useRef<FlashListRef<Found>>(null);
  const { result, findMore } = useSearch(typed);
  const renderItem = useCallback(
    ({ item }: { item: Found }) => <FoundRow found={item} onPick={onPick} />,
    [onPick],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  return (
    <Loaded result={result}>
      {({ found }) => (
        <FlashList
          ref={list}
          data={found}
          renderItem={renderItem}
          onEndReached={findMore}
          drawDistance={100}
          maintainVisibleContentPosition={FROM_THE_TOP}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <AppText role="status" ink="muted" style={styles.nothingFound}>
              {DAY.nothingFound}
            </AppText>
          }
        />
      )}
    </Loaded>
  );
}
