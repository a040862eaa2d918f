import { zodResolver } from '@hookform/resolvers/zod';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { AppText } from '@Components/AppText';
import { FormField } from '@Components/FormField';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { DraftNote } from '@Components/Planning/DraftNote';
import { SPACE } from '@Constants/Theme';
import { PULSE } from '@Constants/Wording/planning';
import { TEXT_LIMITS } from '@Core/limits';
import { pulseSchema, type Goal, type Pulse } from '@Core/records';
import { useDiary } from '@Hooks/useDiary';
import { useDraftedForm } from '@Hooks/useDraftedForm';
import { useSegments } from '@Hooks/useSegments';
import type { CheckIn, CheckInDraft } from '@Services/planning/checkInDrafts';
import { savePulse, type PulseFields } from '@Services/planning/checkIns';
import { changedFields } from '@Utils/changedFields';
import { showToast } from '@Utils/toasts';
import { Scale } from './Scale';

const resolver = zodResolver(z.pick(pulseSchema, { progress: true, energy: true, note: true }));

interface PulseFormProps {
  checkIn: CheckIn;
  goals: Goal[];
  pulse?: Pulse;
  draft?: CheckInDraft<Partial<PulseFields>>;
  isLate: boolean;
}

export function PulseForm({ checkIn, goals, pulse, draft, isLate }: PulseFormProps) {
  const diary = useDiary();
  const segments = useSegments();
  const stored = { energy: pulse?.energy, note: pulse?.note ?? '' };
  const drafted = useDraftedForm<PulseFields>({
    checkIn,
    record: pulse,
    draft,
    resolver,
    valuesWith: (changes) => ({
      ...stored,
      ...changes,
      progress: { ...pulse?.progress, ...changes?.progress },
    }),
    changesIn({ progress, ...rest }) {
      const rated = changedFields(pulse?.progress ?? {}, progress) as PulseFields['progress'];
      const anyRated = Object.keys(rated).length > 0;
      return { ...changedFields(stored, rest), ...(anyRated && { progress: rated }) };
    },
    async save({ changes, replaces }) {
      await savePulse(diary, checkIn.cycleId, changes, replaces);
    },
    // A text field with an error takes the focus; the energy may be out of sight.
    onInvalid: (errors) => errors.energy && showToast(PULSE.incomplete),
  });
  const { control } = drafted;
  const { field: energy, fieldState } = useController({ control, name: 'energy' });
  const { field: progress } = useController({ control, name: 'progress' });

  return (
    <CheckInPage checkIn={checkIn} onSubmit={drafted.submit} failure={drafted.failure}>
      {drafted.isRestored && <DraftNote checkIn={checkIn} onDiscarded={drafted.startOver} />}
      {isLate && <Note icon="time-outline" text={PULSE.willBeLate} />}
      {pulse?.late && <Note icon="time-outline" text={PULSE.wasLate} />}
      <View style={styles.group}>
        <Heading title={PULSE.energy} hint={PULSE.energyHint} />
        <Scale label={PULSE.energy} min={1} max={5} value={energy.value} onPick={energy.onChange} />
        {fieldState.invalid && (
          <AppText role="alert" variant="caption" ink="danger">
            {PULSE.energyRequired}
          </AppText>
        )}
      </View>
      <Heading
        title={PULSE.progress}
        hint={goals.length > 0 ? PULSE.progressHint : PULSE.noGoals}
      />
      {goals.map(({ id, title, segmentId }) => (
        <View key={id} style={styles.group}>
          <AppText>{title}</AppText>
          <Scale
            label={PULSE.progressOn(title)}
            min={0}
            max={10}
            value={progress.value[id]}
            tint={segments.find((segment) => segment.id === segmentId)?.colour}
            onPick={(rating) => progress.onChange({ ...progress.value, [id]: rating })}
          />
        </View>
      ))}
      <FormField
        control={control}
        name="note"
        label={PULSE.note}
        limit={TEXT_LIMITS.pulseNote}
        placeholder={PULSE.noteExample}
        multiline
      />
      <OtherTexts texts={drafted.otherTexts} onUse={(note) => drafted.adopt({ note })} />
    </CheckInPage>
  );
}

function Heading({ title, hint }: { title: string; hint: string }) {
  return (
    <View>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="caption" ink="muted">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.xs } });
