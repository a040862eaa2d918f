import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Dot } from '@Components/Dot';
import { WHEEL } from '@Constants/Wording/wheel';
import { useStyles } from '../styles';

interface ScoreRowProps {
  name: string;
  colour: string;
  score: number | null;
}

export function ScoreRow({ name, colour, score }: ScoreRowProps) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" aria-label={WHEEL.scoreOf(name, score)} style={styles.score}>
      <Dot colour={colour} />
      <AppText style={styles.scoreName}>{name}</AppText>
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
