import type { Hours } from '@Core/daySummary';
import { counted } from './common';

const hoursLogged = (count: number) => `${counted(count, 'hour')} logged`;
const hoursPlanned = (count: number) => `${count} planned`;
const totals = ({ logged, planned }: Hours) =>
  planned > 0 ? `${hoursLogged(logged)}, ${hoursPlanned(planned)}` : hoursLogged(logged);

export const DAY = {
  previousDay: 'Previous day',
  nextDay: 'Next day',
  today: 'Today',
  openSearch: 'Search',
  chooseDate: 'Choose a date',
  year: 'Year',
  month: 'Month',
  hasEntries: 'Has entries',
  copyFrom: 'Copy from…',
  copyInto: (date: string) => `Choose a day to copy into the empty slots of ${date}.`,
  search: 'Search entries',
  backToResults: 'The magnifier leads back to your results.',
  clearSearch: 'Clear search',
  showEarlier: 'Show earlier',
  plans: 'Planned',
  plannedFor: (time: string) => `Planned for ${time}`,
  nothingFound: 'No entry matches. Try a shorter part of a word.',
  catchUp: 'Catch up',
  catchUpFrom: (hour: string) => `from ${hour}`,
  catchUpYesterday: 'on yesterday',
  dismissCatchUp: 'Dismiss for today',
  hoursLogged,
  hoursPlanned,
  hoursBySegment: (all: Hours) => `${totals(all)}, by segment`,
  segmentHours: (name: string, its: Hours) => `${name}, ${totals(its)}`,
  legend: { title: 'Hours by segment', logged: 'Logged', planned: 'Planned' },
  noSegment: 'No segment',
  nothingLogged: 'Nothing logged yet. Tap an hour on Day to write in it.',
  todaysTasks: "Today's tasks",
  tasks: 'Tasks',
  doneTask: (title: string) => `${title}, done`,
  logHour: (hour: string) => `Log ${hour}`,
  currentHour: 'current hour',
  slotName: (hour: string, slot: string) => `${hour} slot ${slot}`,
  empty: 'empty',
  slotHint: { A: 'Tap any hour to write', B: 'A second thing goes here' },
  routine: 'routine',
  taskToDo: 'Task, not done',
  taskDone: 'Task, done',
  rejected: 'The server refused this change',
  placeHint: 'Then choose a slot for it',
  tapToPlace: (text: string) => `Tap a slot for “${text}”`,
  tapToMove: (text: string, count: number) =>
    `Tap a slot for ${counted(count, 'hour')} of “${text}”, on any day`,
  quickAction: 'Log this hour',
} as const;
