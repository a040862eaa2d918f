import { useIsFocused } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { FormField } from '@Components/FormField';
import { FormFrame } from '@Components/FormFrame';
import { FailureNote } from '@Components/FormNotes';
import { Page } from '@Components/Page';
import { SegmentPicker } from '@Components/SegmentPicker';
import { SwitchRow } from '@Components/SettingRow';
import { COMMON } from '@Constants/Wording/common';
import { ROUTINES } from '@Constants/Wording/routines';
import { TEXT_LIMITS } from '@Core/limits';
import { SLOTS } from '@Core/slots';
import type { RoutineFormView } from '@Services/routines/routineForm';
import { useRoutineForm } from '../hooks/useRoutineForm';
import { useStyles } from '../styles';
import { HoursField } from './HoursField';
import { Labelled } from './Labelled';
import { RoutineWarning } from './RoutineWarning';
import { WeekdaysField } from './WeekdaysField';

export function RoutineForm({ title, view }: { title: string; view: RoutineFormView }) {
  const styles = useStyles();
  const { control, setValue, isNew, submit, remove, failure, leaving } = useRoutineForm(view);
  const [slot, segmentId, active] = useWatch({ control, name: ['slot', 'segmentId', 'active'] });
  // While the screen slides away, it would warn of its own save or deletion.
  const isOpen = useIsFocused();

  const footer = (
    <>
      {isOpen && <RoutineWarning ids={view.ids} control={control} />}
      <FailureNote text={failure} />
      <View style={styles.buttons}>
        {!isNew && (
          <Button
            kind="danger"
            icon="trash-outline"
            label={COMMON.delete}
            aria-label={ROUTINES.delete}
            onPress={remove}
          />
        )}
        <Button label={COMMON.save} onPress={submit} style={styles.save} />
      </View>
    </>
  );
  return (
    <FormFrame leaving={leaving}>
      <Page title={title} footer={footer}>
        <FormField
          control={control}
          name="text"
          label={ROUTINES.text}
          placeholder={ROUTINES.textPrompt}
          limit={TEXT_LIMITS.entry}
          autoFocus={view.saved.text === ''}
          returnKeyType="done"
        />
        {!isNew && (
          <SwitchRow
            icon="repeat"
            title={ROUTINES.active}
            hint={ROUTINES.activeHint}
            value={active}
            onChange={(value) => setValue('active', value)}
          />
        )}
        <WeekdaysField control={control} />
        <HoursField control={control} />
        <Labelled label={ROUTINES.slot}>
          <View role="radiogroup" aria-label={ROUTINES.slot} style={styles.chips}>
            {SLOTS.map((each) => (
              <Chip
                key={each}
                role="radio"
                label={ROUTINES.slotName(each)}
                selected={each === slot}
                onPress={() => setValue('slot', each)}
                style={styles.slot}
              />
            ))}
          </View>
        </Labelled>
        <SegmentPicker
          selectedId={segmentId}
          onPick={(id) => setValue('segmentId', id === segmentId ? null : id)}
        />
      </Page>
    </FormFrame>
  );
}
