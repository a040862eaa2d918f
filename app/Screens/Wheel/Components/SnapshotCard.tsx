import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Card } from '@Components/Card';
import { WHEEL } from '@Constants/Wording/wheel';
import type { AnnualSnapshot, Segment } from '@Core/platformData';
import { usePlatform } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { momentLabel } from '@Utils/dateLabels';
import { ScoreRow } from './ScoreRow';

interface SnapshotCardProps {
  snapshot: AnnualSnapshot | null;
  segments: Segment[];
}

export function SnapshotCard({ snapshot, segments }: SnapshotCardProps) {
  const palette = useTheme();
  const names = new Map(Object.entries(usePlatform((data) => data.segmentNames)));
  const scores = new Map(Object.entries(snapshot?.segmentScores ?? {}));
  // The wheel's own order first, then any segment that has since left the wheel.
  const rows = [...new Set([...segments.map(({ id }) => id), ...scores.keys()])].flatMap((id) => {
    const score = scores.get(id);
    const { name = names.get(id), colour = palette.muted } =
      segments.find((segment) => segment.id === id) ?? {};
    if (score === undefined || !name) return [];
    return <ScoreRow key={id} name={name} colour={colour} score={score} />;
  });

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {snapshot ? `${WHEEL.snapshot} ${snapshot.year}` : WHEEL.snapshot}
      </AppText>
      {snapshot?.summary ? <AppText>{snapshot.summary}</AppText> : null}
      {rows.length > 0 && (
        <View role="list" aria-label={WHEEL.snapshot}>
          {rows}
        </View>
      )}
      <Caption>
        {scores.size > rows.length && `${WHEEL.unnamedScores(scores.size - rows.length)}\n`}
        {snapshot ? WHEEL.updated(momentLabel(snapshot.updatedAt)) : WHEEL.noSnapshot}
      </Caption>
    </Card>
  );
}
