/** "1 goal", "2 goals". */
export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const COMMON = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  leave: (sheet: string) => `Leave the ${sheet}`,
  dismiss: 'Dismiss',
  save: 'Save',
  delete: 'Delete',
  retry: 'Retry',
  undo: 'Undo',
  redo: 'Redo',
  loading: 'Loading',
  segment: 'Segment',
  chosenSegment: (name = 'none') => `Segment: ${name}`,
  readFailed: 'This could not be read',
  readFailedHint: 'Nothing has been changed. Try again, or restart the app.',
  writeFailed: 'Not saved: this phone could not store it. Free some space and try again.',
  charactersLeft: (count: number) => `${count} left`,
  discard: 'Discard',
  keepEditing: 'Keep editing',
  draftRestored: 'Draft, not saved yet',
  draftsUnread: 'Unsaved changes could not be reopened. Restart the app to try again.',
  discardDraft: 'Discard draft',
  otherVersion: 'Another version',
  useThis: 'Use this',
  logAnHour: 'Log an hour',
} as const;

export const FORM = {
  textReplaced: 'Text replaced',
  saveChanges: 'Save your changes?',
  discardQuestion: {
    title: 'Discard this draft?',
    message: 'What you typed here has not been saved.',
    confirmLabel: COMMON.discard,
    destructive: true,
  },
} as const;
