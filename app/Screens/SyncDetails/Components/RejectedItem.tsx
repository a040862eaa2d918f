import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { COMMON } from '@Constants/Wording/common';
import { SYNC } from '@Constants/Wording/sync';
import { isKnownEntity, type SyncedRecord } from '@Core/entities';
import type { OutboxItem } from '@Services/sync/outbox';
import { dateLabel, hourLabel } from '@Utils/dateLabels';
import { useRejected } from '../hooks/useRejected';
import { useStyles } from '../styles';

function placeOf({ entity, payload }: OutboxItem): string {
  if (!isKnownEntity(entity)) return SYNC.unknownEntity;
  const date = 'date' in payload ? dateLabel(payload.date, 'EEE d MMM yyyy') : '';
  const slot = 'slot' in payload ? `${hourLabel(payload.hour)} ${payload.slot}` : '';
  return [SYNC.entities[entity], date, slot].filter(Boolean).join(' · ');
}

function wordsOf(record: SyncedRecord): string {
  if (record.deleted) return SYNC.removal;
  if ('text' in record) return record.text;
  if ('title' in record) return record.title;
  if ('note' in record) return record.note;
  return 'didnt' in record ? [record.wentWell, record.didnt, record.change].join('\n').trim() : '';
}

export function RejectedItem({ item }: { item: OutboxItem }) {
  const styles = useStyles();
  const { isDiscarding, retry, discard } = useRejected(item);
  const words = isKnownEntity(item.entity) ? wordsOf(item.payload) : '';

  return (
    <Card role="group" aria-label={placeOf(item)}>
      <Caption>{placeOf(item)}</Caption>
      {words ? <AppText selectable>{words}</AppText> : null}
      <AppText variant="caption" ink="danger">
        {item.rejection}
      </AppText>
      <View style={styles.actions}>
        <Button
          kind="plain"
          label={COMMON.retry}
          disabled={isDiscarding}
          onPress={retry}
          style={styles.action}
        />
        <Button
          kind="danger"
          label={COMMON.discard}
          busy={isDiscarding}
          onPress={discard}
          style={styles.action}
        />
      </View>
    </Card>
  );
}
