import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { PLAN } from '@Constants/Wording/planning';
import { TEXT_LIMITS } from '@Core/limits';
import { useDiary } from '@Hooks/useDiary';
import { useFinalWrite } from '@Hooks/useFinalWrite';
import { useLeaveGuard } from '@Hooks/useLeaveGuard';
import type { PlanEntity } from '@Services/planning/guards';
import { deletePlanItem, restorePlanItem } from '@Services/planning/planItems';
import { changedFields } from '@Utils/changedFields';
import { showToast, showWriteFailure } from '@Utils/toasts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Note } from '../Note';
import { Sheet } from '../Sheet';

interface PlanItemSheetProps<Input extends { title: string }, Fields extends object> {
  entity: PlanEntity;
  /** The record as it was when the sheet opened; none for a new one. */
  item?: NoInfer<Fields> & { id: string; title: string };
  parentTitle?: string;
  tint?: string;
  form: UseFormReturn<Input, unknown, Fields>;
  onAdd: (fields: Fields) => Promise<unknown>;
  onEdit: (id: string, changes: Partial<Fields>) => Promise<unknown>;
  /** The fields after the title. */
  children?: (save: () => void) => ReactNode;
}

/** What the goal, action and task editors share: the title, Save, Delete and the leave guard. */
export function PlanItemSheet<Input extends { title: string }, Fields extends object>(
  props: PlanItemSheetProps<Input, Fields>,
) {
  const { entity, item, parentTitle, tint, form, onAdd, onEdit, children } = props;
  const diary = useDiary();
  const words = PLAN[entity];
  const { finish, failure } = useFinalWrite(useLeaveGuard(form.formState.isDirty));

  const submit = form.handleSubmit((fields) =>
    finish(() => (item ? onEdit(item.id, changedFields<Fields>(item, fields)) : onAdd(fields))),
  );
  const save = () => void submit();

  async function remove({ id, title }: { id: string; title: string }) {
    await deletePlanItem(diary, entity, id);
    showToast(PLAN.deleted(title), () =>
      restorePlanItem(diary, entity, id).catch(showWriteFailure),
    );
  }

  return (
    <Sheet title={item ? words.edit : words.fresh}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.fields}
      >
        {parentTitle !== undefined && (
          <AppText ink="muted" numberOfLines={2}>
            {PLAN.under(parentTitle)}
          </AppText>
        )}
        <FormField
          control={form.control}
          name={'title' as FieldPath<Input>}
          label={PLAN.title}
          limit={TEXT_LIMITS.title}
          placeholder={PLAN.forExample(words.example)}
          tint={tint}
          autoFocus={!item}
          returnKeyType="done"
          onSubmitEditing={save}
        />
        {children?.(save)}
      </ScrollView>
      {failure !== undefined && <Note isError icon="alert-circle-outline" text={failure} />}
      <View style={styles.buttons}>
        {item && (
          <Button
            kind="danger"
            icon="trash-outline"
            label={COMMON.delete}
            onPress={() => finish(() => remove(item))}
          />
        )}
        <Button label={COMMON.save} tint={tint} onPress={save} style={styles.save} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // It spans the sheet's padding, which a field may then reach into.
  scroll: { marginHorizontal: -SPACE.l },
  fields: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  buttons: { flexDirection: 'row', gap: SPACE.s },
  save: { flex: 1 },
});
