import { counted } from './common';

const withHours = (verb: string) => (count: number) =>
  count > 1 ? `${verb} ${count} hours` : verb;

export const EDITOR = {
  title: 'Slot editor',
  field: 'Entry',
  placeholder: 'What did you do, or plan to?',
  inPlaceOf: (text: string) => `In place of ${text}`,
  alongside: (text: string) => `Alongside ${text}`,
  replace: 'Replace',
  emptyField: 'Empty the field',
  savedHint: 'Edit the words, or tap Replace for a new entry.',
  blockHint: (hours: string, count: number) =>
    `Only ${hours} is selected. Tick “All ${count} hours” to change, shorten or move the whole block.`,
  slots: 'Slot',
  slot: (slot: string) => `Slot ${slot}`,
  hours: (count: number) => `${count} hours`,
  goTo: (slot: string, holds: string) => `Go to ${slot}, ${holds}`,
  until: 'until',
  ends: 'End time',
  untilHour: (hour: string) => `Until ${hour}`,
  wholeBlock: (count: number) => `All ${count} hours`,
  save: withHours('Save'),
  next: (saves: boolean, hour = 'done') => `${saves ? 'Save and next' : 'Next'}: ${hour}`,
  task: 'Task',
  linkTo: (title: string) => `Link to ${title}`,
  done: 'Done',
  noTasks: 'No tasks for this day. Add them in Week.',
  pickUp: 'Move',
  makeRoutine: 'Make routine',
  clear: withHours('Clear'),
  saveChangeTo: (texts: string) => `Save this change to ${texts}?`,
  saveTooLong: 'This entry is too long. It must be shortened before it can be saved.',
} as const;

export const CHIPS = {
  name: (what: string) => `Use ${what}`,
  until: (hour: string) => `until ${hour}`,
  and: '+',
  linksTask: 'Links the task',
  noneYet: 'What you log is offered here next time.',
} as const;

/** What the note on the field says that Save will do. */
export const NOTES = {
  replaces: (texts: string) => `Replaces ${texts}`,
  wouldReplace: (texts: string) => `A new entry replaces ${texts}`,
  takesOut: (texts: string, hours: string) => `Takes ${texts} out of ${hours}`,
  drops: (texts: string) => `Drops ${texts}`,
} as const;

/** What Undo and Redo say that they will take back or do again. */
export const STEPS = {
  edit: 'this edit',
  clear: (hour: string) => `clear ${hour}`,
  colour: (text: string) => `${text} colour`,
  move: 'the move',
  swap: 'the move',
  copy: 'the copy',
} as const;

/** What is said of a change, when it is made and when it is taken back. */
export const CHANGES = {
  saved: (hours: string, texts: string) => `Saved ${hours}: ${texts}`,
  recoloured: (hours: string, texts: string) => `Recoloured ${hours}: ${texts}`,
  cleared: (hours: string, texts: string) => `Cleared ${hours}: ${texts}`,
  dropped: (texts: string) => `Dropped ${texts}`,
  was: (texts: string) => `, was ${texts}`,
  moved: (texts: string, hours: string) => `Moved ${texts} to ${hours}`,
  placed: (text: string, hours: string) => `Placed ${text} at ${hours}`,
  beside: (texts: string) => `, beside ${texts}`,
  swapped: (one: string, other: string) => `${one} changed places with ${other}`,
  copied: (count: number) => `Copied into ${counted(count, 'slot')}`,
  andMore: (count: number) => ` and ${count} more`,
  onDate: (change: string, date: string) => `${change} (${date})`,
  did: (change: string) => change,
  undid: (change: string) => `Undid “${change}”`,
  redid: (change: string) => `Redid “${change}”`,
  changedSince: (change: string) => `Left alone, as it has changed since: “${change}”`,
  justChanged: 'Not undone: another device has just changed that slot.',
  hourFull: (hour: string) => `Both slots at ${hour} are taken. Tap another slot.`,
  pastLastHour: 'It would run past 23:00. Tap an earlier slot.',
  taskGone: 'That task has since been deleted or placed.',
  nothingToCopy: 'Nothing to copy: that day has no entry for any slot that is empty here.',
} as const;
