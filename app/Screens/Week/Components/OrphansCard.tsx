import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { shieldTap } from '@Components/TapShield';
import { ORPHANS } from '@Constants/Wording/planning';
import { useDiary } from '@Hooks/useAccount';
import type { Orphans } from '@Services/planning/orphans';
import { deletePlanItem, restorePlanItems } from '@Services/planning/planItems';
import { showWriteFailure } from '@Utils/toasts';
import { useStyles } from '../styles';

/** Shows what was added under a deleted goal or action, which would otherwise just vanish. */
export function OrphansCard({ parent, titles, above }: Orphans) {
  const styles = useStyles();
  const diary = useDiary();
  const settle = (write: Promise<unknown>) => write.then(shieldTap, showWriteFailure);

  return (
    <Card role="group" aria-label={parent.title}>
      <Caption>{ORPHANS.why(parent.title)}</Caption>
      <AppText selectable>{titles.join('\n')}</AppText>
      <View style={styles.pair}>
        <Button
          kind="danger"
          label={ORPHANS.delete}
          onPress={() => settle(deletePlanItem(diary, parent.entity, parent.id))}
          style={styles.grow}
        />
        <Button
          label={ORPHANS.keep}
          onPress={() => settle(restorePlanItems(diary, above))}
          style={styles.grow}
        />
      </View>
    </Card>
  );
}
