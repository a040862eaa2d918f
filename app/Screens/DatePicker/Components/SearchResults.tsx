import { memo, useCallback, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ReadFailure } from '@Components/Loaded';
import { DAY } from '@Constants/Wording/day';
import type { Found } from '@Services/entries/searchEntries';
import type { LeftSearch } from '../hooks/useLeftSearch';
import { useSearch, type SearchAnswer } from '../hooks/useSearch';
import { useStyles } from '../styles';
import { FoundRow } from './FoundRow';

const ROWS_IN_VIEW = 9;

interface Visits {
  /** The search to come back to. */
  left?: LeftSearch;
  onPick: (found: Found, left: LeftSearch) => void;
}

interface FoundListProps extends Visits {
  answer: SearchAnswer;
  onEarlier: () => void;
}

// Not a FlashList, which would measure its rows and render again for every letter typed.
const FoundList = memo(function FoundList({ answer, left, onPick, onEarlier }: FoundListProps) {
  const styles = useStyles();
  const { typed, days, logged, planned, hasEarlier } = answer;
  const list = useRef<FlatList<Found>>(null);
  const offset = useRef(0);
  const offsetToRestore = useRef(left?.offset);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  function restoreOffset() {
    if (!offsetToRestore.current) return;
    list.current?.scrollToOffset({ offset: offsetToRestore.current, animated: false });
    offsetToRestore.current = undefined;
  }

  const pick = useCallback(
    (found: Found, row: number) =>
      onPick(found, { typed, days, date: found.date, row, offset: offset.current }),
    [days, onPick, typed],
  );

  return (
    <FlatList
      ref={list}
      data={[...logged, ...planned]}
      renderItem={({ item, index }) => (
        <>
          {index === logged.length && (
            <Caption role="heading" style={styles.planned}>
              {DAY.plans}
            </Caption>
          )}
          <FoundRow found={item} row={index} isPlanned={index >= logged.length} onPick={pick} />
          {index === logged.length - 1 && hasEarlier && (
            <Button kind="link" label={DAY.showEarlier} onPress={onEarlier} />
          )}
        </>
      )}
      initialNumToRender={(left?.row ?? 0) + ROWS_IN_VIEW}
      windowSize={2}
      onContentSizeChange={restoreOffset}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText role="status" ink="muted" style={styles.nothingFound}>
          {DAY.nothingFound}
        </AppText>
      }
    />
  );
});

/** What was logged, newest first, and under it what is planned. */
export function SearchResults({ typed, left, onPick }: Visits & { typed: string }) {
  const { result, showEarlier } = useSearch(typed, left?.days);
  if (result.isError) return <ReadFailure onRetry={() => void result.refetch()} />;
  return (
    result.data && (
      <FoundList answer={result.data} left={left} onPick={onPick} onEarlier={showEarlier} />
    )
  );
}
