export const COMMON = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  save: 'Save',
  delete: 'Delete',
  retry: 'Retry',
  undo: 'Undo',
  loading: 'Loading',
  segment: 'Segment',
  readFailed: 'This could not be read',
  readFailedHint: 'Nothing has been changed. Try again, or restart the app.',
  writeFailed: 'Not saved: this phone could not store it. Free some space and try again.',
  charactersLeft: (count: number) => `${count} left`,
  discard: 'Discard',
  keepEditing: 'Keep editing',
  draftRestored: 'Draft, not saved yet',
  discardDraft: 'Discard draft',
  alsoWritten: 'Also written on another device',
  useThis: 'Use this',
  logAnHour: 'Log an hour',
} as const;

const DISCARDING = {
  message: 'What you typed here has not been saved.',
  confirmLabel: COMMON.discard,
  destructive: true,
};

export const FORM = {
  textReplaced: 'Text replaced',
  discardQuestion: { ...DISCARDING, title: 'Discard this draft?' },
  leaveQuestion: { ...DISCARDING, title: 'Discard your changes?', cancelLabel: COMMON.keepEditing },
} as const;
