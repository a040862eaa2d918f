import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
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
        <Caption>{WHEEL.notScored}</Caption>
      ) : (
        <AppText>
          {score}
          <Caption>/10</Caption>
        </AppText>
      )}
    </View>
  );
}
