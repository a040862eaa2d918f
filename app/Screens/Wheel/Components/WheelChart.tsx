import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '@Components/AppText';
import { WHEEL } from '@Constants/Wording/wheel';
import type { Segment } from '@Core/platformData';
import { useTheme } from '@Hooks/useTheme';
import { useStyles } from '../styles';
import { wedgePath, type WheelLayout } from '../wheelGeometry';

const RINGS = [0.2, 0.4, 0.6, 0.8];

/** One wedge for each segment, filled from the centre out to its score. */
export function WheelChart({ segments, layout }: { segments: Segment[]; layout: WheelLayout }) {
  const styles = useStyles();
  const palette = useTheme();
  const count = segments.length;
  const { size, radius, labels } = layout;
  const scores = segments.map(({ name, score }) => WHEEL.scoreOf(name, score)).join('. ');

  return (
    <View accessible role="img" aria-label={WHEEL.chart(scores)} style={styles.chart}>
      <Svg aria-hidden width={size} height={size}>
        <G transform={`translate(${size / 2} ${size / 2})`}>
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
      {labels.map(({ text, width, x, y, degrees }, index) => (
        <AppText
          key={index}
          aria-hidden
          variant="small"
          // The labels are part of the drawing. The list below has the names at any text size.
          allowFontScaling={false}
          style={[
            styles.label,
            {
              width,
              transform: [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }],
            },
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}
