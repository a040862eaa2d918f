import { parse, v5 } from 'uuid';
import type { CalendarDate } from './calendar';
import type { SlotAddress } from './slots';

// Part of the stored format: changing the namespace or a name below orphans every record.
const NAMESPACE = parse('05dc2b0a-6c7a-45c2-a33a-c4e53f7fc3d5');

// `v5` would encode a string by itself, but more slowly, and the server checks every id.
const utf8 = new TextEncoder();

/** Two offline phones that write the same thing give it the same id. */
const naturalId = (...key: (string | number)[]) => v5(utf8.encode(key.join('/')), NAMESPACE);

export const entryId = (userId: string, { date, hour, slot }: SlotAddress) =>
  naturalId('entry', userId, date, hour, slot);

export const cycleId = (userId: string, weekStart: CalendarDate) =>
  naturalId('cycle', userId, weekStart);

export const pulseId = (cycle: string) => naturalId('pulse', cycle);

export const reflectionId = (cycle: string) => naturalId('reflection', cycle);

/** The copy in this cycle of an earlier cycle's goal, action or task. */
export const copyId = (cycle: string, original: string) => naturalId('copy', cycle, original);

export const settingsId = (userId: string) => naturalId('settings', userId);
