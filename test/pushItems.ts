import { randomUUID } from 'node:crypto';
import { shiftDate } from '@Core/calendar';
import type { Entity, SyncedRecord } from '@Core/entities';
import { cycleId, entryId, pulseId, reflectionId, settingsId } from '@Core/ids';
import type { DiaryEntry } from '@Core/records';
import { HOURS, SLOTS } from '@Core/slots';
import type { PushItem } from '@Core/wire';

const MONDAY = '2027-01-04';
const updatedAt = '2027-01-04T09:00:00.000Z';

export function itemOf(entity: Entity, payload: PushItem['payload']): PushItem {
  const op = payload.deleted ? 'delete' : 'upsert';
  return { id: randomUUID(), entity, recordId: payload.id, op, payload };
}

/** "Gym" on Monday at 09:00 in slot A, with any fields changed. */
export function entryItem(
  userId: string,
  fields: Partial<DiaryEntry> & { replaces?: string[] } = {},
) {
  const entry = {
    userId,
    date: MONDAY,
    hour: 9,
    slot: 'A' as const,
    text: 'Gym',
    segmentId: 'health',
    taskId: null,
    fromRoutineId: null,
    otherTexts: [],
    updatedAt,
    deleted: false,
    ...fields,
  };
  return itemOf('DiaryEntry', { id: entryId(userId, entry), ...entry });
}

export const SLOTS_A_DAY = HOURS.length * SLOTS.length;

/** Entries for slot after slot, beginning `first` slots after Monday's first. */
export function entryItems(userId: string, count: number, first = 0, text = 'Focused work on') {
  return Array.from({ length: count }, (_, offset) => {
    const index = first + offset;
    return entryItem(userId, {
      date: shiftDate(MONDAY, Math.floor(index / SLOTS_A_DAY)),
      hour: HOURS[Math.floor((index % SLOTS_A_DAY) / SLOTS.length)],
      slot: SLOTS[index % SLOTS.length],
      text: `${text} ${index}`,
    });
  });
}

/** One linked record of every entity, with `text` wherever a user can type. */
export function oneOfEach(userId: string, text = 'Run 5 km'): Record<Entity, PushItem> {
  const cycle = cycleId(userId, MONDAY);
  const [goal, action] = [randomUUID(), randomUUID()];
  const item = (entity: Entity, fields: object) =>
    itemOf(entity, { id: randomUUID(), updatedAt, deleted: false, ...fields } as SyncedRecord);
  const ofCycle = { cycleId: cycle, createdAt: updatedAt, otherTexts: [] };
  const when = { weekdays: [1], hour: 7, slot: 'A', active: true, createdAt: updatedAt };
  const answers = { wentWell: text, didnt: text, change: text, completionPct: 75 };
  const check = { progress: { [goal]: 5 }, energy: 4, note: text, late: false };
  const aim = { title: text, target: text, segmentId: null, order: 0 };
  return {
    DiaryEntry: entryItem(userId, { text }),
    Routine: item('Routine', { userId, text, segmentId: null, ...when }),
    Cycle: item('Cycle', { id: cycle, userId, weekStart: MONDAY, status: 'open' }),
    Goal: item('Goal', { id: goal, cycleId: cycle, ...aim }),
    Action: item('Action', { id: action, goalId: goal, title: text, order: 0 }),
    DailyTask: item('DailyTask', { actionId: action, title: text, date: MONDAY, done: false }),
    Pulse: item('Pulse', { id: pulseId(cycle), ...ofCycle, ...check }),
    Reflection: item('Reflection', { id: reflectionId(cycle), ...ofCycle, ...answers }),
    Settings: item('Settings', { id: settingsId(userId), paperTone: 'dark', pulseReminder: true }),
  };
}

export function inBatches<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
