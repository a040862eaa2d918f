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
