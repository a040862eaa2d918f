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
export const CONTENT_FIELDS = Object.keys(entryContentSchema.shape) as (keyof EntryContent)[];

export const NO_CONTENT: EntryContent = entryContentSchema.parse({ text: '' });

export function contentOf(entry: EntryContent): EntryContent {
  return Object.fromEntries(CONTENT_FIELDS.map((name) => [name, entry[name]])) as EntryContent;
}

type Chosen = Omit<EntryContent, 'fromRoutineId'> | null;

/** Whether two entries are the same in all that a user can choose. */
export function isSameContent(one: Chosen, other: Chosen): boolean {
  return one?.text === other?.text && ENTRY_DETAILS.every((name) => one?.[name] === other?.[name]);
}
