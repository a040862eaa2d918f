import { slotName } from './steps';

/** Every sheet and page: the taps that open it from Day on a planned Sunday, and what only it shows. */
export const SCREENS = {
  'Slot editor': { taps: ['Day', slotName(9)], shows: 'Slot editor' },
  'date picker': { taps: ['Day', /Choose a date/], shows: 'January 2027' },
  'sync details': { taps: ['Day', /^Sync: /], shows: 'Sync now' },
  'goal editor': { taps: ['Week', 'Add goal'], shows: 'Save' },
  'action editor': { taps: ['Week', /^Add action/], shows: 'Save' },
  'task editor': { taps: ['Week', /^Add task/], shows: 'Save' },
  Pulse: { taps: ['Week', 'Pulse'], shows: 'Energy 4' },
  Reflection: { taps: ['Week', 'Reflect'], shows: /went well/ },
  confirmation: { taps: ['Account', 'Request data deletion'], shows: 'Cancel' },
  Routines: { taps: ['Account', /^Routines/], shows: 'No routines yet' },
  'routine editor': { taps: ['Account', /^Routines/, 'Add routine'], shows: 'Save' },
};

export const SUNDAY = '2027-01-10T15:00';
