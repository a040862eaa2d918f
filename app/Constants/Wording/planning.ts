import { unpackAnswers } from '@Core/reflectionText';
import { counted } from './common';

export const FORM_NAMES = { Pulse: 'Pulse', Reflection: 'Reflection' } as const;

export const REFUSALS = {
  closed: 'Not saved: this cycle is closed, so it can no longer be changed.',
  gone: 'Not saved: this, or what it belongs to, has been deleted.',
  unfinished: 'Reflect on the open cycle, or skip its reflection, before starting another.',
  outsideWeek: "Not saved: a task's date must be in its cycle's week.",
  early: 'Not saved: the pulse opens on Wednesday.',
  missed: 'Not saved: the week ended before its pulse was submitted.',
  noEnergy: 'Not saved: a pulse needs an energy from 1 to 5.',
  reflectionEarly: 'Not saved: the reflection opens on Sunday at 12:00.',
  skipEarly: 'A reflection can be skipped only once its week has passed.',
} as const;

const finishFirst = (week: string) => `Finish the cycle of ${week} first.`;

export const WEEK = {
  previous: 'Previous week',
  next: 'Next week',
  goTo: (week: string) => `Go to ${week}`,
  startThisWeek: "Start this week's cycle",
  startNextWeek: "Start next week's cycle",
  startWithLast: "Start with last week's goals",
  copies: (goals: number, week: string) =>
    `Copies ${counted(goals, 'goal')} from ${week}, with actions and tasks`,
  copied: (goals: number, week: string) => `Copied ${counted(goals, 'goal')} from ${week}`,
  resolution: 'What you said you would change',
  fresh: {
    title: 'A fresh week',
    hint: 'Set a few goals, break them into daily tasks, and give each task an hour of your day.',
  },
  neverStarted: { title: 'No cycle', hint: 'None was started in this week.' },
  stillToCome: { title: 'No cycle yet', hint: 'It can be started when its week comes.' },
  blocked: (week: string) => ({ title: 'One cycle at a time', hint: finishFirst(week) }),
  finishFirst,
  overdue: 'The week has ended. Reflect on it, or skip the reflection, to move on.',
  closed: 'This cycle is closed and read-only.',
  noGoalsYet: { title: 'No goals yet', hint: 'What would make this a good week?' },
  noGoalsSet: { title: 'No goals', hint: 'None were set in this cycle.' },
  tasksDone: (done: number, all: number) =>
    all === 0 ? 'No tasks' : `${done} of ${counted(all, 'task')} done`,
  completionAtClose: 'Completion when submitted',
  open: 'Open',
  conflict: (name: string) => `${name} has another version`,
} as const;

export const PLAN = {
  title: 'Title',
  target: 'Target (optional)',
  date: 'Date',
  Goal: { add: 'Add goal', fresh: 'New goal', edit: 'Edit goal', example: 'Get fitter' },
  Action: { add: 'Add action', fresh: 'New action', edit: 'Edit action', example: 'Run regularly' },
  DailyTask: { add: 'Add task', fresh: 'New task', edit: 'Edit task', example: 'Run 5 km' },
  targetExample: '15 km in all',
  forExample: (example: string) => `For example: ${example}`,
  under: (parent: string) => `For “${parent}”`,
  addTo: (add: string, parent: string) => `${add} to ${parent}`,
  targetLine: (target: string) => `Target: ${target}`,
  noTitle: 'No title',
  strandedHint: 'Copy what you want to keep. This draft opens with the app until you discard it.',
  /** "1 action and 4 tasks (3 done)", or nothing. */
  contents: (actions: number, tasks: number, done: number) =>
    [actions > 0 && counted(actions, 'action'), tasks > 0 && counted(tasks, 'task')]
      .filter(Boolean)
      .join(' and ') + (done > 0 ? ` (${done} done)` : ''),
  deleteQuestion: (title: string, contents: string) => ({
    title: `Delete “${title}”?`,
    message: `This also deletes its ${contents}.`,
    confirmLabel: 'Delete all',
    destructive: true,
  }),
  deleted: (title: string, contents: string) =>
    `Deleted “${title}”${contents && ` with its ${contents}`}`,
} as const;

export const ORPHANS = {
  why: (parent: string) =>
    `“${parent}” has been deleted, but this was added under it on one of your devices:`,
  keep: 'Bring back',
  delete: 'Delete too',
} as const;

export const CHECK_IN = {
  submit: 'Submit',
  draftHint: 'Has a draft',
  strandedDraft: 'Your draft can no longer be submitted. Copy what you want to keep.',
} as const;

export const PULSE = {
  title: 'Pulse',
  edit: 'Edit pulse',
  view: 'View pulse',
  hints: {
    early: 'Opens Wednesday',
    due: 'Due today',
    late: 'Late, open until Sunday',
    missed: 'Missed',
    editable: 'Submitted',
    closed: 'Not submitted',
  },
  summary: (energy: number, late: boolean) => `Energy ${energy} of 5${late ? ', late' : ''}`,
  willBeLate: 'Wednesday has passed, so this pulse will be marked late.',
  wasLate: 'Submitted late',
  energy: 'Energy',
  energyHint: '1 is drained, 5 is full of energy',
  energyRequired: 'Pick your energy, from 1 to 5',
  incomplete: 'Not submitted yet: the energy is missing',
  progress: 'Progress',
  progressOn: (goal: string) => `Progress on ${goal}`,
  progressHint: '0 is not started, 10 is achieved',
  noGoals: 'This cycle has no goals to rate.',
  outOf: (value: number, max: number) => `${value} of ${max}`,
  notRated: 'Not rated',
  note: 'Note',
  noteExample: 'How is the week going?',
  none: 'No pulse',
  noneHint: 'A pulse can be submitted from Wednesday to Sunday, while its cycle is open.',
} as const;

/** What closing a cycle does to the drafts in it, if it has any. */
function strandingWarning({ pulse = false, reflection = false }): string {
  const names = [pulse && 'pulse draft', reflection && 'reflection draft'].filter(Boolean);
  return names.length > 0 ? ` Your ${names.join(' and ')} can then never be submitted.` : '';
}

export const REFLECTION = {
  reflect: 'Reflect',
  view: 'View reflection',
  hints: {
    early: 'Opens Sunday 12:00',
    due: 'Closes the cycle',
    done: 'Submitted',
    skipped: 'Skipped',
  },
  unanswered: 'Not answered',
  closesCycle: 'There are three questions. Submitting closes this cycle for good.',
  submitted: (percent: number) => `Reflection saved. The cycle closed at ${percent}%.`,
  skip: 'Skip reflection',
  skipQuestion: (drafted: { pulse: boolean; reflection: boolean }) => ({
    title: 'Close without reflecting?',
    message: `The cycle becomes read-only, and cannot be reopened.${strandingWarning(drafted)}`,
    confirmLabel: 'Skip and close',
    destructive: true,
  }),
  submitQuestion: (isUnanswered: boolean, pulse: boolean) => ({
    title: isUnanswered ? 'Submit with no answers?' : 'Close with a pulse in draft?',
    message: `The cycle becomes read-only, and you cannot add answers later.${strandingWarning({ pulse })}`,
    confirmLabel: 'Submit and close',
    cancelLabel: 'Keep writing',
    destructive: true,
  }),
  none: 'No reflection',
  noneHint: 'A reflection can be submitted from Sunday at 12:00, while its cycle is open.',
} as const;

export const QUESTIONS = [
  { name: 'wentWell', label: 'What went well?' },
  { name: 'didnt', label: "What didn't?" },
  { name: 'change', label: 'What will you change next week?' },
] as const;

/** A reflection that lost a conflict, as text to read. */
export function describeAnswers(packed: string): string {
  const answers = unpackAnswers(packed);
  return QUESTIONS.filter(({ name }) => answers[name] !== '')
    .map(({ name, label }) => `${label}\n${answers[name]}`)
    .join('\n\n');
}
