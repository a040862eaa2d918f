import * as z from 'zod/mini';
import { weekdayOf } from './calendar';
import { entryContentSchema } from './entryContent';
import {
  dateField,
  hourField,
  idField,
  requiredTextField,
  segmentIdField,
  slotField,
  stampField,
  textField,
  wholeNumberField,
} from './fields';
import { ROUTINE_VERSIONS, TEXT_LIMITS } from './limits';
import { syncNotesField } from './merge/notes';
import { PAPER_TONES } from './preferences';

const synced = {
  id: idField,
  updatedAt: stampField,
  deleted: z.boolean(),
  sync: syncNotesField(textField(0)),
};
const userId = z.string();
const segmentId = z._default(z.nullable(segmentIdField), null);
const title = requiredTextField(TEXT_LIMITS.title, 'Give it a title');
const order = z.int().check(z.gte(0));
const answer = textField(TEXT_LIMITS.reflectionAnswer);

/** Texts that lost a conflict, kept until someone has seen and replaced them. */
const conflictFields = (text: z.ZodMiniString<string>) => ({
  otherTexts: z._default(z.array(text), () => []),
  sync: syncNotesField(text),
});

export const diaryEntrySchema = z
  .object({
    ...synced,
    userId,
    date: dateField,
    hour: hourField,
    slot: slotField,
    ...entryContentSchema.shape,
    /** The routine whose fill this slot holds or held. It outlasts an edit, a clear or a move. */
    filledBy: z.optional(z.nullable(idField)),
    /** When the user last cleared this slot. No routine made before then fills it. */
    clearedAt: z.optional(z.nullable(stampField)),
    /** The routines, by `blockId` or else id, that a write here took wholly off this date. */
    skips: z.optional(z.array(idField)),
    ...conflictFields(textField(TEXT_LIMITS.entry)),
  })
  .check(
    z.refine((entry) => entry.deleted || entry.text !== '', {
      path: ['text'],
      error: 'An entry needs text',
    }),
  );

const routineFields = {
  text: requiredTextField(TEXT_LIMITS.entry, 'Say what the routine is'),
  weekdays: z
    .array(wholeNumberField(1, 7))
    .check(z.minLength(1, 'Pick at least one day'), z.maxLength(7)),
  hour: hourField,
  slot: slotField,
  segmentId,
  active: z.boolean(),
  /** Shared by the hours of a routine that has, or once had, several. */
  blockId: z.optional(idField),
};

const routineVersionSchema = z.object({
  at: stampField,
  /** The first date and hour that it affects. Missing where the edit came without a history. */
  from: z.optional(z.string().check(z.regex(/^\d{4}-\d\d-\d\dT\d\d$/))),
  /** The fields that the edit changed. By default all. */
  changed: z.optional(z.array(z.string())),
  ...routineFields,
  deleted: z.boolean(),
});

export const routineSchema = z.object({
  ...synced,
  userId,
  ...routineFields,
  createdAt: stampField,
  history: z.optional(z.array(routineVersionSchema).check(z.maxLength(ROUTINE_VERSIONS))),
  /** Release 0.2.0 stored its fills before this date, and then dropped versions that gave them. */
  storedUntil: z.optional(dateField),
});

export const cycleSchema = z.object({
  ...synced,
  userId,
  weekStart: dateField.check(z.refine((date) => weekdayOf(date) === 1, 'Must be a Monday')),
  status: z.enum(['open', 'closed']),
});

export const goalSchema = z.object({
  ...synced,
  cycleId: idField,
  title,
  segmentId,
  target: z._default(z.nullable(textField(TEXT_LIMITS.target)), null),
  order,
});

export const actionSchema = z.object({ ...synced, goalId: idField, title, order });

export const dailyTaskSchema = z.object({
  ...synced,
  actionId: idField,
  title,
  date: dateField,
  done: z.boolean(),
});

const rating = wholeNumberField(0, 10);

/** Null, for one goal or for all, is read as no rating. */
const ratings = z.codec(
  z.nullable(z.record(idField, z.nullable(rating))),
  z.record(idField, rating),
  {
    decode: (sent) =>
      Object.fromEntries(
        Object.entries(sent ?? {}).flatMap(([id, value]) => (value === null ? [] : [[id, value]])),
      ),
    encode: (kept) => kept,
  },
);

export const pulseSchema = z.object({
  ...synced,
  cycleId: idField,
  progress: ratings,
  energy: wholeNumberField(1, 5),
  note: textField(TEXT_LIMITS.pulseNote),
  late: z.boolean(),
  createdAt: stampField,
  ...conflictFields(textField(TEXT_LIMITS.pulseNote)),
});

export const reflectionSchema = z.object({
  ...synced,
  cycleId: idField,
  wentWell: answer,
  didnt: answer,
  change: answer,
  completionPct: wholeNumberField(0, 100),
  createdAt: stampField,
  // Each is three answers packed as JSON, where an escape takes up to six characters.
  ...conflictFields(textField(3 * (6 * TEXT_LIMITS.reflectionAnswer + 4))),
});

export const settingsSchema = z.object({
  ...synced,
  paperTone: z.enum(PAPER_TONES),
  pulseReminder: z.boolean(),
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
export type Routine = z.infer<typeof routineSchema>;
export type RoutineVersion = z.infer<typeof routineVersionSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type Action = z.infer<typeof actionSchema>;
export type DailyTask = z.infer<typeof dailyTaskSchema>;
export type Pulse = z.infer<typeof pulseSchema>;
export type Reflection = z.infer<typeof reflectionSchema>;
export type Settings = z.infer<typeof settingsSchema>;
