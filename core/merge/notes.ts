import * as z from 'zod/mini';
import { entryDetailsSchema, type EntryDetails } from '../entryContent';
import { stampField } from '../fields';
import { isLater, type Stamp } from '../stamps';

/** Names one writing. The tag is random, since two phones can give the same stamp. */
export interface WritingId {
  at: Stamp;
  tag?: string;
}

/** An entry's colour or task, and when it was chosen. */
export interface Choice {
  value: unknown;
  at: Stamp;
}

/** One text as one edit wrote it. */
export interface Writing extends WritingId, Partial<Record<keyof EntryDetails, Choice>> {
  /** Left out once someone who saw it has replaced it. */
  text?: string;
  /** In a rewording, the writing that its entry began with. */
  first?: WritingId;
}

const tag = z.optional(z.string().check(z.maxLength(12)));
const writingId = z.object({ at: stampField, tag });
const choices = Object.entries(entryDetailsSchema.shape).map(
  ([name, value]) => [name, z.optional(z.object({ value, at: stampField }))] as const,
);
const wordless = {
  ...Object.fromEntries(choices),
  ...writingId.shape,
  first: z.optional(writingId),
};

/** A record's `sync` field: what the merge needs to know beyond what the record shows. */
export function syncNotesField(text: z.ZodMiniString<string>) {
  const notes = z.object({
    /** The `updatedAt` that these notes describe. An edit that ignores them makes them stale. */
    asOf: stampField,
    /** When the fields not named in `changedAt` last changed. By default `asOf`. */
    since: z.optional(stampField),
    changedAt: z.optional(z.record(z.string(), stampField)),
    /** How often routines have rewritten the entry since a user last did. */
    refills: z.optional(z.int().check(z.gte(1))),
    /** Of the writing that the record shows. */
    tag,
    /** Those that nobody has replaced. Left out where the record itself says all about them. */
    writings: z.optional(z.array(z.object({ ...wordless, text: text.check(z.minLength(1)) }))),
    replaced: z.optional(z.array(z.object(wordless))),
  });
  return z.optional(
    notes.check(
      z.refine(
        ({ asOf, since = asOf, changedAt = {} }) =>
          ![since, ...Object.values(changedAt)].some((stamp) => isLater(stamp, asOf)),
        'No field may be newer than its record',
      ),
    ),
  );
}

export type SyncNotes = NonNullable<z.infer<ReturnType<typeof syncNotesField>>>;

export const notesOf = ({ sync, updatedAt }: { sync?: SyncNotes; updatedAt: Stamp }) =>
  sync?.asOf === updatedAt ? sync : undefined;

export function lastChangeOf(field: string, { asOf, since, changedAt = {} }: SyncNotes): Stamp {
  return (Object.hasOwn(changedAt, field) ? changedAt[field] : since) ?? asOf;
}
