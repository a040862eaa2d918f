import * as z from 'zod/mini';
import { idField, segmentIdField, textField } from './fields';
import { TEXT_LIMITS } from './limits';

/**
 * What a user chooses for an entry besides its words. A field added here is stored, merged, moved,
 * copied and undone with the rest. Null means that nothing was chosen.
 */
export const entryDetailsSchema = z.object({
  segmentId: z._default(z.nullable(segmentIdField), null),
  taskId: z._default(z.nullable(idField), null),
});

/** What an entry holds, apart from where it is. */
export const entryContentSchema = z.object({
  text: textField(TEXT_LIMITS.entry),
  ...entryDetailsSchema.shape,
  fromRoutineId: z._default(z.nullable(idField), null),
});

export type EntryDetails = z.infer<typeof entryDetailsSchema>;
export type EntryContent = z.infer<typeof entryContentSchema>;

export const ENTRY_DETAILS = Object.keys(entryDetailsSchema.shape) as (keyof EntryDetails)[];
const CONTENT_FIELDS = Object.keys(entryContentSchema.shape) as (keyof EntryContent)[];

export const NO_CONTENT: EntryContent = entryContentSchema.parse({ text: '' });

export function contentOf(entry: EntryContent): EntryContent {
  return Object.fromEntries(CONTENT_FIELDS.map((name) => [name, entry[name]])) as EntryContent;
}

/** All that a user can choose. */
type Chosen = Omit<EntryContent, 'fromRoutineId'>;
const CHOSEN_FIELDS = ['text', ...ENTRY_DETAILS] as const;

export function isSameContent(one: Chosen | null, other: Chosen | null): boolean {
  return CHOSEN_FIELDS.every((name) => one?.[name] === other?.[name]);
}

/** The entry as it is now, with only those fields changed in which `after` differs from `before`. */
export function withEditsSince(now: Chosen, before: Chosen, after: Chosen): Chosen {
  return Object.fromEntries(
    CHOSEN_FIELDS.map((name) => [name, (after[name] === before[name] ? now : after)[name]]),
  ) as Chosen;
}
