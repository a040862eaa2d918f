import type * as z from 'zod/mini';
import { ENTRY_DETAILS } from './entryContent';
import { cycleId, entryId, pulseId, reflectionId, settingsId } from './ids';
import * as records from './records';
import { packAnswers } from './reflectionText';
import { withBothHistories } from './routineHistory';

export interface RecordTypes {
  DiaryEntry: records.DiaryEntry;
  Routine: records.Routine;
  Cycle: records.Cycle;
  Goal: records.Goal;
  Action: records.Action;
  DailyTask: records.DailyTask;
  Pulse: records.Pulse;
  Reflection: records.Reflection;
  Settings: records.Settings;
}

export type Entity = keyof RecordTypes;
export type SyncedRecord = RecordTypes[Entity];

interface Declaration<R> {
  schema: z.ZodMiniType<R>;
  /** What the phone looks these records up by: a date or a parent's id. */
  scope?: (record: R) => string;
  /** Set where the id follows from the record; the server checks it. */
  naturalId?: (userId: string, record: R) => string;
  /** Set where a conflict keeps the losing text in `otherTexts`. */
  typedText?: { part: keyof R & string; read: (record: R) => string };
  /** Fields that make sense only together, and so merge as one under the name of the first. */
  together?: (keyof R & string)[][];
  /** A map that merges key by key. */
  byKey?: keyof R & string;
  /** A time of which the earlier is kept, along with the fields that go together with it. */
  earliestWins?: keyof R & string;
  /** Completes every merge, for a field that does not merge by its stamp. */
  finish?: (merged: R, stored: R | undefined, incoming: R) => R;
}

/** Every synced entity. Storage, sync and the server are generic over this table. */
export const ENTITIES: { [E in Entity]: Declaration<RecordTypes[E]> } = {
  DiaryEntry: {
    schema: records.diaryEntrySchema,
    scope: (entry) => entry.date,
    naturalId: entryId,
    typedText: { part: 'text', read: (entry) => entry.text },
    together: [['text', 'deleted', 'fromRoutineId', 'filledBy', ...ENTRY_DETAILS]],
  },
  Routine: {
    schema: records.routineSchema,
    scope: (routine) => (routine.deleted ? routine.updatedAt : ''),
    finish: withBothHistories,
  },
  Cycle: {
    schema: records.cycleSchema,
    scope: (cycle) => cycle.weekStart,
    naturalId: (userId, cycle) => cycleId(userId, cycle.weekStart),
  },
  Goal: { schema: records.goalSchema, scope: (goal) => goal.cycleId },
  Action: { schema: records.actionSchema, scope: (action) => action.goalId },
  DailyTask: { schema: records.dailyTaskSchema, scope: (task) => task.date },
  Pulse: {
    schema: records.pulseSchema,
    scope: (pulse) => pulse.cycleId,
    naturalId: (_, pulse) => pulseId(pulse.cycleId),
    typedText: { part: 'note', read: (pulse) => pulse.note },
    together: [
      ['note', 'deleted'],
      ['createdAt', 'late'],
    ],
    byKey: 'progress',
    earliestWins: 'createdAt',
  },
  Reflection: {
    schema: records.reflectionSchema,
    scope: (reflection) => reflection.cycleId,
    naturalId: (_, reflection) => reflectionId(reflection.cycleId),
    typedText: { part: 'wentWell', read: packAnswers },
    together: [
      ['wentWell', 'didnt', 'change', 'deleted'],
      ['createdAt', 'completionPct'],
    ],
  },
  Settings: { schema: records.settingsSchema, naturalId: settingsId },
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as Entity[];

/** A later release may sync others. The phone stores those, and never reads or merges them. */
export const isKnownEntity = (name: string) => Object.hasOwn(ENTITIES, name);

export const UNKNOWN_SCOPE = '?';

/** A record with the name of its entity. */
export interface EntityRecord<E extends Entity = Entity> {
  entity: E;
  record: RecordTypes[E];
}

export function scopeOf<E extends Entity>({ entity, record }: EntityRecord<E>): string {
  return isKnownEntity(entity) ? (ENTITIES[entity].scope?.(record) ?? '') : UNKNOWN_SCOPE;
}
