import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { WHEEL } from '@Constants/Wording/wheel';
import type { Segment } from '@Core/platformData';
import { MOST_NAMED_SEGMENTS } from '../wheelGeometry';
import { ScoreRow } from './ScoreRow';
import { WheelChart } from './WheelChart';

export function Scores({ segments }: { segments: Segment[] }) {
  if (segments.length === 0) {
    return (
      <EmptyState icon="pie-chart-outline" title={WHEEL.noSegments} hint={WHEEL.noSegmentsHint} />
    );
  }
  const numbered = segments.length > MOST_NAMED_SEGMENTS;
  return (
    <>
      <WheelChart segments={segments} />
      <Card>
        {segments.every(({ score }) => score === null) && (
          <AppText variant="caption" ink="muted">
            {WHEEL.scoreOnWeb}
          </AppText>
        )}
        <View role="list" aria-label={WHEEL.scores}>
          {segments.map(({ id, name, colour, score }, index) => (
            <ScoreRow
              key={id}
              name={numbered ? `${index + 1}. ${name}` : name}
              colour={colour}
              score={score}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
