import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import type * as z from 'zod/mini';
import { FORM } from '@Constants/Wording/common';
import { asTyped } from '@Core/fields';
import {
  announceFormDraft,
  endingDraft,
  keepFormDraft,
  type FormDraft,
  type Writable,
} from '@Services/database/formDrafts';
import { changedFields, withChanges } from '@Utils/changedFields';
import { writeFailureMessage } from '@Utils/failures';
import { latestToast, showToast, withdrawToast, type ToastMessage } from '@Utils/toasts';
import { useDiary } from './useAccount';
import { useConfirm } from './useConfirm';

interface FormOptions<Values extends FieldValues> {
  schema: z.ZodMiniType<Values, FieldValues>;
  /** The record's fields, or the defaults of a new one. */
  saved: NoInfer<DefaultValues<Values>>;
  draft: FormDraft<NoInfer<Values>>;
  /** The record's texts that lost a conflict. */
  otherTexts?: string[];
  /** Those and its own text: what a save may replace. */
  shownTexts?: string[];
  /** It must write through the diary that it is given, which removes the draft. */
  save: (
    diary: Writable,
    submitted: { values: Values; changes: Partial<Values>; replaces: string[] },
  ) => Promise<unknown>;
}

/**
 * Every form but the Slot editor. It stores each change as a draft, validates, saves and closes.
 * It keeps what it opened with, so a pull alters neither the fields nor what counts as changed.
 */
export function useDraftedForm<Values extends FieldValues>(options: FormOptions<Values>) {
  const navigation = useNavigation();
  const diary = useDiary();
  const confirm = useConfirm();
  const [{ schema, saved, draft, shownTexts, otherTexts = [] }] = useState({
    shownTexts: [],
    ...options,
  });
  const [restored, setRestored] = useState(draft.stored);
  const replaces = restored?.replaces ?? shownTexts;
  const [resolver] = useState(() => zodResolver(asTyped(schema)) as Resolver<Values>);
  const form = useForm({ resolver, defaultValues: withChanges(saved, restored?.values.changes) });
  const [draftFailure, setDraftFailure] = useState<string>();
  const [saveFailure, setSaveFailure] = useState<string>();
  const isFinishing = useRef(false);
  const undoToast = useRef<ToastMessage>(null);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (isFinishing.current) return;
          // A reset, such as "Use this", names no field and types nothing.
          const typedOver = name ? saved : undefined;
          keepFormDraft(diary, draft, changedFields(saved, values), replaces, typedOver).then(
            () => setDraftFailure(undefined),
            (error) => setDraftFailure(writeFailureMessage(error)),
          );
        },
      }),
    [form, diary, draft, saved, replaces],
  );
  useEffect(
    () => () => {
      withdrawToast(undoToast.current);
      // This fails only if the diary has closed, and then no screen is left to tell.
      announceFormDraft(diary, draft).catch(() => undefined);
    },
    [diary, draft],
  );
  // Leaving loses nothing, unless the draft could not be stored.
  usePreventRemove(draftFailure !== undefined, async ({ data }) => {
    if (isFinishing.current || (await confirm(FORM.leaveQuestion)))
      navigation.dispatch(data.action);
  });

  /** Runs the write that ends the form, then closes it. Further taps do nothing unless it fails. */
  async function finish(write: (diary: Writable) => Promise<unknown>) {
    if (isFinishing.current) return;
    isFinishing.current = true;
    try {
      await write(endingDraft(diary, draft));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      isFinishing.current = false;
      setSaveFailure(writeFailureMessage(error));
    }
  }

  const save = (values: Values) =>
    finish((to) => options.save(to, { values, changes: changedFields(saved, values), replaces }));

  return {
    control: form.control,
    getValues: form.getValues,
    setValue: form.setValue,
    failure: saveFailure ?? draftFailure,
    submit: () => void form.handleSubmit(save)(),
    finish,
    otherTexts,
    /** The props of `DraftNote`. */
    restoredDraft: {
      draft: { ...draft, stored: restored },
      onDiscarded() {
        setRestored(undefined);
        form.reset(saved);
      },
    },
    /** Puts text that lost a conflict into its fields, and offers to undo that. */
    replaceTexts(texts: Partial<Values>) {
      const before = form.getValues();
      form.reset({ ...before, ...texts });
      showToast(FORM.textReplaced, () => form.reset(before));
      undoToast.current = latestToast.getState();
    },
  };
}
