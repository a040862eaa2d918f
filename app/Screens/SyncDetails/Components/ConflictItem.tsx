import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { describeAnswers } from '@Constants/Wording/planning';
import { SYNC } from '@Constants/Wording/sync';
import type { Conflict } from '@Services/sync/conflicts';
import { dateLabel, slotLabel } from '@Utils/dateLabels';
import { useConflict } from '../hooks/useConflict';
import { useStyles } from '../styles';

function placeOf(conflict: Conflict): string {
  return conflict.entity === 'DiaryEntry'
    ? `${dateLabel(conflict.date, 'EEE d MMM yyyy')} · ${slotLabel(conflict)}`
    : SYNC.ofWeek(SYNC.entities[conflict.entity], dateLabel(conflict.weekStart, 'd MMM yyyy'));
}

export function ConflictItem({ conflict }: { conflict: Conflict }) {
  const styles = useStyles();
  const { open, dismiss } = useConflict(conflict);
  const place = placeOf(conflict);

  return (
    <Card role="group" aria-label={place}>
      <AppText variant="caption" ink="muted">
        {place}
      </AppText>
      {conflict.otherTexts.map((text) => (
        <AppText key={text} selectable>
          {conflict.entity === 'Reflection' ? describeAnswers(text) : text}
        </AppText>
      ))}
      <View style={styles.actions}>
        <Button
          kind="plain"
          label={SYNC.open}
          aria-label={`${SYNC.open} ${place}`}
          onPress={open}
          style={styles.action}
        />
        <Button
          kind="danger"
          label={SYNC.dismiss}
          aria-label={`${SYNC.dismiss} ${place}`}
          onPress={dismiss}
          style={styles.action}
        />
      </View>
    </Card>
  );
}
