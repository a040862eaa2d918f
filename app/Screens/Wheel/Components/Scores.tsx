import { useWindowDimensions, View } from 'react-native';
import { Caption } from '@Components/AppText';
import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { MAX_APP_WIDTH, SPACE } from '@Constants/Theme';
import { WHEEL } from '@Constants/Wording/wheel';
import type { Segment } from '@Core/platformData';
import { layOutWheel } from '../wheelGeometry';
import { ScoreRow } from './ScoreRow';
import { WheelChart } from './WheelChart';

export function Scores({ segments }: { segments: Segment[] }) {
  const size = Math.min(useWindowDimensions().width, MAX_APP_WIDTH) - 2 * SPACE.l;
  if (segments.length === 0) {
    return (
      <EmptyState icon="pie-chart-outline" title={WHEEL.noSegments} hint={WHEEL.noSegmentsHint} />
    );
  }
  const names = segments.map(({ name }) => name);
  const layout = layOutWheel(names, size);
  return (
    <>
      <WheelChart segments={segments} layout={layout} />
      <Card>
        {segments.every(({ score }) => score === null) && <Caption>{WHEEL.scoreOnWeb}</Caption>}
        <View role="list" aria-label={WHEEL.scores}>
          {segments.map(({ id, name, colour, score }, index) => (
            <ScoreRow
              key={id}
              name={layout.isNumbered ? `${index + 1}. ${name}` : name}
              colour={colour}
              score={score}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
