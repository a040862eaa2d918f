import { ScrollView } from 'react-native';
import { Caption } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { FailureNote } from '@Components/FormNotes';
import { Answer } from '@Components/Planning/Answer';
import { Sheet } from '@Components/Sheet';
import { COMMON } from '@Constants/Wording/common';
import { PLAN } from '@Constants/Wording/planning';
import { useDiary } from '@Hooks/useAccount';
import { useDismiss } from '@Hooks/useDismiss';
import { discardFormDraft } from '@Services/database/formDrafts';
import { withChanges } from '@Utils/changedFields';
import { showWriteFailure } from '@Utils/toasts';
import { useStyles } from '../styles';
import type { PlanFormProps } from './PlanForm';

/** A draft that can no longer be saved. Its words come back at each launch until discarded. */
export function StrandedDraft({ title, view: { saved, draft, obstacle } }: PlanFormProps) {
  const styles = useStyles();
  const diary = useDiary();
  const dismiss = useDismiss();
  const words = withChanges(saved, draft.stored?.values.changes);

  return (
    <Sheet title={title}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.fields}>
        <FailureNote text={obstacle} />
        <Card>
          <Answer label={PLAN.title} text={words.title} blank={PLAN.noTitle} />
          <Answer label={PLAN.target} text={words.target ?? ''} />
        </Card>
        <Caption>{PLAN.strandedHint}</Caption>
      </ScrollView>
      <Button
        kind="danger"
        label={COMMON.discardDraft}
        onPress={() => discardFormDraft(diary, draft).then(dismiss, showWriteFailure)}
      />
    </Sheet>
  );
}
