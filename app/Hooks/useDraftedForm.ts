import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import { CHECK_IN } from '@Constants/Wording/planning';
import { textsOnScreen } from '@Core/merge';
import type { Pulse, Reflection } from '@Core/records';
import {
  announceDrafts,
  keepCheckInDraft,
  type CheckIn,
  type CheckInDraft,
} from '@Services/planning/checkInDrafts';
import { writeFailureMessage } from '@Utils/failures';
import { latestToast, showToast, withdrawToast, type ToastMessage } from '@Utils/toasts';
import { useDiary } from './useDiary';
import { useFinalWrite } from './useFinalWrite';
import { useLeaveGuard } from './useLeaveGuard';

interface DraftedFormOptions<Values extends FieldValues> {
  checkIn: CheckIn;
  record?: Pulse | Reflection;
  draft?: CheckInDraft<Partial<Values>>;
  resolver: Resolver<Values>;
  /** The record's values with these changes laid over them. */
  valuesWith: (changes?: Partial<Values>) => DefaultValues<Values>;
  /** The reverse: what in these values differs from the record. */
  changesIn: (values: Values) => Partial<Values>;
  save: (submitted: {
    values: Values;
    changes: Partial<Values>;
    replaces: string[];
  }) => Promise<void>;
  onInvalid?: (errors: FieldErrors<Values>) => void;
}

/**
 * A pulse or reflection form that stores every change as a draft. It keeps the options it opened
 * with, so that a pull neither alters the fields nor adds to the texts that a save replaces.
 */
export function useDraftedForm<Values extends FieldValues>(options: DraftedFormOptions<Values>) {
  const diary = useDiary();
  const [{ checkIn, record, draft, resolver, valuesWith, changesIn }] = useState(options);
  const [onScreen] = useState(() => textsOnScreen(checkIn.entity, record));
  const [restored, setRestored] = useState(draft);
  const replaces = restored?.replaces ?? onScreen;
  const form = useForm<Values>({ resolver, defaultValues: valuesWith(draft?.values.changes) });

  const [draftFailure, setDraftFailure] = useState<string>();
  const { finish, failure } = useFinalWrite(useLeaveGuard(draftFailure !== undefined));

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void keepCheckInDraft(diary, {
            values: { ...checkIn, changes: changesIn(values) },
            replaces,
          }).then(
            () => setDraftFailure(undefined),
            (error) => setDraftFailure(writeFailureMessage(error)),
          ),
      }),
    [subscribe, diary, checkIn, changesIn, replaces],
  );
  // This fails only if the diary has closed, and then no screen is left to tell.
  useEffect(() => () => void Promise.allSettled([announceDrafts(diary)]), [diary]);

  // The Undo of `adopt` can do nothing once the form has gone.
  const offeredUndo = useRef<ToastMessage>(null);
  useEffect(() => () => withdrawToast(offeredUndo.current), []);

  return {
    control: form.control,
    failure: failure ?? draftFailure,
    otherTexts: record?.otherTexts ?? [],
    isRestored: restored !== undefined,
    /** Puts text that lost a conflict into its fields. */
    adopt(texts: Partial<Values>) {
      const before = form.getValues();
      form.reset({ ...before, ...texts });
      showToast(CHECK_IN.textReplaced, () => form.reset(before));
      offeredUndo.current = latestToast.getState();
    },
    startOver() {
      setRestored(undefined);
      form.reset(valuesWith());
    },
    submit: form.handleSubmit(
      (values) => finish(() => options.save({ values, changes: changesIn(values), replaces })),
      options.onInvalid,
    ),
  };
}
