import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { FormField } from '@Components/FormField';
import { DraftNote } from '@Components/FormNotes';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { CheckInPage } from '@Components/Planning/CheckInPage';
import { PULSE } from '@Constants/Wording/planning';
import { TEXT_LIMITS } from '@Core/limits';
import { useSegments } from '@Hooks/usePlatform';
import type { PulseFields } from '@Services/planning/checkIns';
import type { CheckInView } from '@Services/planning/forms';
import { usePulseForm } from '../hooks/usePulseForm';
import { useStyles } from '../styles';
import { Scale } from './Scale';

export function PulseForm({ view, isLate }: { view: CheckInView<PulseFields>; isLate: boolean }) {
  const { goals, pulse } = view;
  const styles = useStyles();
  const segments = useSegments();
  const { control, energy, progress, ...form } = usePulseForm(view);

  return (
    <CheckInPage onSubmit={form.submit} failure={form.failure} leaving={form.leaving}>
      <DraftNote {...form.restoredDraft} />
      {isLate && <Note icon="time-outline" text={PULSE.willBeLate} />}
      {pulse?.late && <Note icon="time-outline" text={PULSE.wasLate} />}
      <View style={styles.group}>
        <Heading title={PULSE.energy} hint={PULSE.energyHint} />
        <Scale label={PULSE.energy} min={1} max={5} value={energy.value} onPick={energy.onChange} />
        {form.lacksEnergy && (
          <AppText variant="caption" ink="danger">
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
      <OtherTexts texts={form.otherTexts} onUse={(note) => form.replaceTexts({ note })} />
    </CheckInPage>
  );
}

function Heading({ title, hint }: { title: string; hint: string }) {
  return (
    <View>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <Caption>{hint}</Caption>
    </View>
  );
}
