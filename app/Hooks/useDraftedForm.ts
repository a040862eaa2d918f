import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import type * as z from 'zod/mini';
import { FORM } from '@Constants/Wording/common';
import { asTyped } from '@Core/fields';
import {
  announceFormDraft,
  discardFormDraft,
  endingDraft,
  keepFormDraft,
  type FormDraft,
  type Writable,
} from '@Services/database/formDrafts';
import { changedFields, withChanges } from '@Utils/changedFields';
import { writeFailureMessage } from '@Utils/failures';
import { hideToast, latestToast, showToast, withdrawToast, type ToastMessage } from '@Utils/toasts';
import { useDiary } from './useAccount';

interface FormOptions<Values extends FieldValues> {
  schema: z.ZodMiniType<Values, FieldValues>;
  /** The record's fields, or the defaults of a new one. */
  saved: NoInfer<DefaultValues<Values>>;
  draft: FormDraft<NoInfer<Values>>;
  /** For a form that is written over days: leaving it keeps the draft, and asks nothing. */
  keepsDraft?: boolean;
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
 * Every form but the Slot editor. It stores each change as a draft, validates, saves, and asks
 * before changes are left behind. It keeps what it opened with, so a pull alters neither the fields
 * nor what counts as changed.
 */
export function useDraftedForm<Values extends FieldValues>(options: FormOptions<Values>) {
  const navigation = useNavigation();
  const diary = useDiary();
  const [{ schema, saved, draft, keepsDraft, shownTexts, otherTexts = [] }] = useState({
    shownTexts: [],
    ...options,
  });
  const [restored, setRestored] = useState(draft.stored);
  const replaces = restored?.replaces ?? shownTexts;
  const [resolver] = useState(() => zodResolver(asTyped(schema)) as Resolver<Values>);
  const form = useForm({ resolver, defaultValues: withChanges(saved, restored?.values.changes) });
  const [hasChanges, setHasChanges] = useState(restored !== undefined);
  const [isAsking, setAsking] = useState(false);
  const [draftFailure, setDraftFailure] = useState<string>();
  const [saveFailure, setSaveFailure] = useState<string>();
  const isFinishing = useRef(false);
  const undoToast = useRef<ToastMessage>(null);

  // A toast such as "Routine saved" would seem to speak of this form.
  useLayoutEffect(hideToast, []);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (isFinishing.current) return;
          const changes = changedFields(saved, values);
          setHasChanges(Object.keys(changes).length > 0);
          // A reset, such as "Use this", names no field and types nothing.
          keepFormDraft(diary, draft, changes, replaces, name !== undefined).then(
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
  usePreventRemove(keepsDraft ? draftFailure !== undefined : hasChanges, ({ data }) => {
    if (isFinishing.current) navigation.dispatch(data.action);
    // Back closes the question, as it does any dialog.
    else setAsking(!isAsking);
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
  const submit = () => void form.handleSubmit(save)();
  const keepDraft = () =>
    finish(() => keepFormDraft(diary, draft, changedFields(saved, form.getValues()), replaces));
  // A full disk must not hold the user here. If the draft cannot be deleted, it reopens at launch.
  const discard = () => finish(() => discardFormDraft(diary, draft).catch(() => undefined));

  const answers = {
    onSave() {
      setAsking(false);
      if (keepsDraft) void keepDraft();
      else submit();
    },
    onDiscard: () => void discard(),
    onKeepEditing: () => setAsking(false),
  };

  return {
    control: form.control,
    getValues: form.getValues,
    setValue: form.setValue,
    failure: saveFailure ?? draftFailure,
    submit,
    finish,
    otherTexts,
    /** For `FormFrame`, while the user is asked about unsaved changes. */
    leaving: isAsking ? answers : undefined,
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
