import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '@Components/AppText';
import { MAX_APP_WIDTH, SPACE, TYPE } from '@Constants/Theme';
import { WHEEL } from '@Constants/Wording/wheel';
import type { Segment } from '@Core/platformData';
import { useTheme } from '@Hooks/useTheme';
import { MOST_NAMED_SEGMENTS, pointAt, wedgePath, type Point } from '../wheelGeometry';
import { scoreLabel } from './ScoreRow';

const RINGS = [0.2, 0.4, 0.6, 0.8];
const NAME_ROOM = 56;
const RIM_GAP = 10;
const LINE = TYPE.small.lineHeight;

/** Lays a label outwards from its point on the rim, as far as the chart's edge. */
function labelBox({ x, y }: Point, centre: Point) {
  const top = centre.y + y - LINE / 2;
  if (Math.abs(x) < 1) return { top, left: 0, right: 0, textAlign: 'center' } as const;
  const inner = centre.x + Math.abs(x) - SPACE.xs;
  return x > 0
    ? ({ top, left: inner, right: 0, textAlign: 'left' } as const)
    : ({ top, left: 0, right: inner, textAlign: 'right' } as const);
}

/** One wedge for each segment, filled from the centre out to its score. */
export function WheelChart({ segments }: { segments: Segment[] }) {
  const palette = useTheme();
  const count = segments.length;
  const named = count <= MOST_NAMED_SEGMENTS;
  const width = Math.min(useWindowDimensions().width, MAX_APP_WIDTH) - 2 * SPACE.l;
  const radius = width / 2 - (named ? NAME_ROOM : RIM_GAP + LINE);
  const centre = { x: width / 2, y: radius + RIM_GAP + LINE };
  const scores = segments.map(({ name, score }) => `${name}: ${scoreLabel(score)}`).join('. ');

  return (
    <View accessible role="img" aria-label={WHEEL.chart(scores)} style={styles.chart}>
      <Svg aria-hidden width={width} height={2 * centre.y}>
        <G transform={`translate(${centre.x} ${centre.y})`}>
          {segments.map(({ id, colour, score }, index) => (
            <G key={id} fill={colour}>
              <Path d={wedgePath(radius, index, count)} fillOpacity={0.2} />
              {score ? <Path d={wedgePath((radius * score) / 10, index, count)} /> : null}
            </G>
          ))}
          <G fill="none" stroke={palette.page}>
            {RINGS.map((ring) => (
              <Circle key={ring} r={radius * ring} strokeOpacity={0.6} />
            ))}
            {segments.map(({ id }, index) => (
              <Path key={id} d={wedgePath(radius, index, count)} strokeWidth={2} />
            ))}
          </G>
        </G>
      </Svg>
      {segments.map(({ id, name }, index) => (
        <AppText
          key={id}
          aria-hidden
          variant="small"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.label, labelBox(pointAt(radius + RIM_GAP, (index + 0.5) / count), centre)]}
        >
          {named ? name : index + 1}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  label: { position: 'absolute' },
});
