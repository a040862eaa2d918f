const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const EDITOR = {
  title: 'Slot editor',
  field: 'Entry',
  placeholder: 'What did you do, or plan to?',
  emptyField: 'Empty the field',
  slots: 'Slot',
  slot: (slot: string) => `Slot ${slot}`,
  hours: (count: number) => counted(count, 'hour'),
  goTo: (hour: string) => `Go to ${hour}`,
  until: 'Until…',
  untilHour: (hour: string) => `Until ${hour}`,
  chooseEnd: 'Tap the last hour above',
  wholeRun: (hours: string) => `All of ${hours}`,
  replaces: (hours: string, texts: string) => `Replaces ${hours} of ${texts}`,
  andMore: (count: number) => ` and ${count} more`,
  keepsDrafts: (count: number) => `Keeps ${counted(count, 'draft')}`,
  saveHours: (count: number) => `Save ${count} hours`,
  saveAndNext: 'Save and next',
  task: 'Task',
  linkTo: (title: string) => `Link to ${title}`,
  done: 'Done',
  noTasks: 'No tasks for this day. Add them in Week.',
  move: 'Move',
  makeRoutine: 'Make routine',
  clear: 'Clear',
  draftOver: 'Draft. Saved entry:',
  redo: 'Redo',
} as const;

/** What is said of a change, when it is made and when it is taken back. */
export const CHANGES = {
  saved: (at: string, text: string) => `Saved ${at}: ${text}`,
  recoloured: (at: string, text: string) => `Recoloured ${at}: ${text}`,
  cleared: (at: string) => `Cleared ${at}`,
  moved: (to: string) => `Moved to ${to}`,
  swapped: (to: string) => `Swapped with ${to}`,
  placed: (at: string) => `Placed at ${at}`,
  copied: (count: number) => `Copied ${counted(count, 'entry', 'entries')}`,
  replacedField: 'Replaced the text',
  discardedDraft: 'Draft discarded',
  onDate: (change: string, date: string) => `${change} (${date})`,
  undid: (change: string) => `Undid “${change}”`,
  changedElsewhere: (change: string) =>
    `Could not undo “${change}”: changed on another device since`,
  justChanged: 'Not undone: another device has just changed that slot.',
  draftInTheWay: 'A draft is in the way. Save or discard it first.',
  hourFull: (hour: string) => `Both slots at ${hour} are taken. Try another hour.`,
  taskGone: 'That task has since been deleted or placed.',
  nothingToCopy: 'Nothing to copy: that day has no entry for any slot that is empty here.',
} as const;
