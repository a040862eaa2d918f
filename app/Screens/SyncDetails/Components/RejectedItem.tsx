import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { SYNC } from '@Constants/Wording/sync';
import type { SyncedRecord } from '@Core/entities';
import { useAccount } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import type { OutboxItem } from '@Services/sync/outbox';
import { dateLabel, hourLabel } from '@Utils/dateLabels';
import { showToast, showWriteFailure } from '@Utils/toasts';

function placeOf({ entity, payload }: OutboxItem): string {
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
  const { sync } = useAccount();
  const confirm = useConfirm();
  const [discarding, setDiscarding] = useState(false);
  const words = wordsOf(item.payload);

  async function discard() {
    const confirmed = await confirm({
      title: SYNC.discardTitle,
      message: SYNC.discardMessage,
      confirmLabel: COMMON.discard,
      destructive: true,
    });
    if (!confirmed) return;
    setDiscarding(true);
    await sync.discard(item).catch(() => showToast(SYNC.discardFailed));
    setDiscarding(false);
  }

  return (
    <Card role="group" aria-label={placeOf(item)}>
      <AppText variant="caption" ink="muted">
        {placeOf(item)}
      </AppText>
      {words ? <AppText selectable>{words}</AppText> : null}
      <AppText variant="caption" ink="danger">
        {item.rejection}
      </AppText>
      <View style={styles.actions}>
        <Button
          kind="plain"
          label={COMMON.retry}
          disabled={discarding}
          onPress={() => sync.retry(item).catch(showWriteFailure)}
          style={styles.action}
        />
        <Button
          kind="danger"
          label={COMMON.discard}
          busy={discarding}
          onPress={discard}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.s },
  action: { flex: 1 },
});
