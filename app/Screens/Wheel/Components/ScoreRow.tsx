import { StyleSheet, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Dot } from '@Components/Dot';
import { SPACE } from '@Constants/Theme';
import { WHEEL } from '@Constants/Wording/wheel';

export const scoreLabel = (score: number | null) =>
  score === null ? WHEEL.notScored : WHEEL.outOfTen(score);

interface ScoreRowProps {
  name: string;
  colour: string;
  score: number | null;
}

export function ScoreRow({ name, colour, score }: ScoreRowProps) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${scoreLabel(score)}`}
      style={styles.row}
    >
      <Dot colour={colour} />
      <AppText style={styles.name}>{name}</AppText>
      {score === null ? (
        <AppText variant="caption" ink="muted">
          {WHEEL.notScored}
        </AppText>
      ) : (
        <AppText>
          {score}
          <AppText variant="caption" ink="muted">
            /10
          </AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.xs },
  name: { flex: 1 },
});
