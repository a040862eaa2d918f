import { memo, useEffect, useRef, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { ReadFailure } from '@Components/Loaded';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import type { Found } from '@Services/entries/searchEntries';
import { fillStyle } from '@Utils/cachedStyles';
import { spanLabel } from '@Utils/changeLabels';
import { dateLabel } from '@Utils/dateLabels';
import { useSearch } from '../hooks/useSearch';
import { useStyles } from '../styles';

type PickFound = (found: Found) => void;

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

interface FoundListProps {
  found: Found[];
  onPick: PickFound;
  onEndReached: () => void;
  ref: Ref<FlatList<Found>>;
}

// Not a FlashList, which would measure its rows and render again for every letter typed.
const FoundList = memo(function FoundList({ found, onPick, ...rest }: FoundListProps) {
  const styles = useStyles();
  return (
    <FlatList
      data={found}
      renderItem={({ item }) => <FoundRow found={item} onPick={onPick} />}
      initialNumToRender={9}
      windowSize={2}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText role="status" ink="muted" style={styles.nothingFound}>
          {DAY.nothingFound}
        </AppText>
      }
      {...rest}
    />
  );
});

export function SearchResults({ typed, onPick }: { typed: string; onPick: PickFound }) {
  const list = useRef<FlatList<Found>>(null);
  const { result, findMore } = useSearch(typed);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  if (result.isError) return <ReadFailure onRetry={() => void result.refetch()} />;
  const found = result.data?.found;
  return found && <FoundList ref={list} found={found} onPick={onPick} onEndReached={findMore} />;
}
