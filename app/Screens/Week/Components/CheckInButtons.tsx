import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { CHECK_IN, PULSE, REFLECTION } from '@Constants/Wording/planning';
import { acceptsPulse, acceptsReflection, isOverdue, pulseStage } from '@Core/cycles';
import { useDiary } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import type { CyclePlan } from '@Services/planning/cyclePlan';
import { skipReflection } from '@Services/planning/cycles';
import { useClockStore } from '@Stores/clockStore';
import { showWriteFailure } from '@Utils/toasts';
import { useStyles } from '../styles';
import { HintedButton, type HintedButtonProps } from './HintedButton';

export function CheckInButtons({ plan }: { plan: CyclePlan }) {
  const { cycle, pulse, reflection, drafted } = plan;
  const styles = useStyles();
  const navigation = useNavigation();
  const diary = useDiary();
  const confirm = useConfirm();
  const clock = useClockStore();
  const params = { cycleId: cycle.id, weekStart: cycle.weekStart };
  const isClosed = cycle.status === 'closed';
  const stage = pulseStage(cycle, pulse !== undefined, clock.today);
  const isPulseDue = !pulse && acceptsPulse(stage);
  const mayReflect = acceptsReflection(cycle, clock);
  const closedAs = reflection ? 'done' : 'skipped';

  async function skip() {
    const confirmed = await confirm(REFLECTION.skipQuestion(drafted));
    if (confirmed) await skipReflection(diary, cycle.id).catch(showWriteFailure);
  }

  return (
    <>
      <View style={styles.pair}>
        <CheckInButton
          kind={isPulseDue && !mayReflect ? 'main' : 'plain'}
          label={pulse ? (isClosed ? PULSE.view : PULSE.edit) : PULSE.title}
          hint={pulse ? PULSE.summary(pulse.energy, pulse.late) : PULSE.hints[stage]}
          hasDraft={drafted.pulse}
          disabled={!pulse && !isPulseDue}
          onPress={() => navigation.navigate('Pulse', params)}
        />
        <CheckInButton
          kind={mayReflect ? 'main' : 'plain'}
          label={isClosed && reflection ? REFLECTION.view : REFLECTION.reflect}
          hint={REFLECTION.hints[isClosed ? closedAs : mayReflect ? 'due' : 'early']}
          hasDraft={drafted.reflection}
          disabled={isClosed ? !reflection : !mayReflect}
          onPress={() => navigation.navigate('Reflection', params)}
        />
      </View>
      {isOverdue(cycle, clock.today) && (
        <Button kind="plain" label={REFLECTION.skip} onPress={skip} />
      )}
    </>
  );
}

/** A draft can always be opened, if only to be read and discarded. */
function CheckInButton({ hasDraft, ...button }: HintedButtonProps & { hasDraft: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.grow}>
      <HintedButton {...button} disabled={button.disabled && !hasDraft} />
      {hasDraft && (
        <AppText variant="small" ink="accentText" style={styles.hint}>
          {CHECK_IN.draftHint}
        </AppText>
      )}
    </View>
  );
}
