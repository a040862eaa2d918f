import { Controller } from 'react-hook-form';
import { Button } from '@Components/Button';
import { FormField } from '@Components/FormField';
import { Page } from '@Components/Page';
import { SegmentPicker } from '@Components/SegmentPicker';
import { SwitchRow } from '@Components/SettingRow';
import { COMMON } from '@Constants/Wording/common';
import { ROUTINES } from '@Constants/Wording/routines';
import { TEXT_LIMITS } from '@Core/limits';
import type { Routine } from '@Core/records';
import type { RoutineFields } from '@Services/routines/routines';
import { useRoutineForm } from '../hooks/useRoutineForm';
import { ClashWarning } from './ClashWarning';
import { Labelled } from './Labelled';
import { WhenFields } from './WhenFields';

interface RoutineFormProps {
  title: string;
  /** The routine being edited. Without one, the form adds a routine. */
  routine?: Routine;
  prefill?: Partial<RoutineFields>;
  routines: Routine[];
}

export function RoutineForm({ title, routine, prefill, routines }: RoutineFormProps) {
  const { id, control, save, remove } = useRoutineForm(routine, prefill);
  return (
    <Page
      title={title}
      footer={
        <>
          <ClashWarning id={id} control={control} routines={routines} />
          <Button label={COMMON.save} onPress={() => void save()} />
        </>
      }
    >
      <FormField
        control={control}
        name="text"
        label={ROUTINES.text}
        placeholder={ROUTINES.textPrompt}
        limit={TEXT_LIMITS.entry}
        autoFocus={!routine && !prefill?.text}
        returnKeyType="done"
      />
      <WhenFields control={control} />
      <Controller
        control={control}
        name="segmentId"
        render={({ field }) => (
          <Labelled label={COMMON.segment}>
            <SegmentPicker
              selectedId={field.value ?? null}
              onPick={(picked) => field.onChange(picked === field.value ? null : picked)}
            />
          </Labelled>
        )}
      />
      {remove && (
        <>
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                icon="repeat"
                title={ROUTINES.active}
                hint={ROUTINES.activeHint}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Button kind="danger" icon="trash-outline" label={ROUTINES.delete} onPress={remove} />
        </>
      )}
    </Page>
  );
}
