import * as z from 'zod/mini';
import { dateField, hourField, idField, segmentIdField, slotField, stampField } from '../fields';
import { SYNC_LIMITS } from '../limits';
import { isLater } from '../stamps';

const segmentId = z.nullable(segmentIdField);
const link = z.nullable(idField);
/** Tells phones apart where two may give the same stamp to the same words. */
const tag = z.optional(z.string().check(z.maxLength(12)));

/** What became of one writing of a text. The text itself is not kept. */
const fateSchema = z.object({
  writtenAt: stampField,
  tag,
  checksum: z.string().check(z.maxLength(8)),
  /**
   * `withdrawn` and `leftOnOffer` keep the text in `otherTexts`, until it is `dismissed`: its move
   * gave way, or the entry over it moved.
   */
  kind: z.enum(['replaced', 'moved', 'withdrawn', 'leftOnOffer', 'dismissed']),
  at: stampField,
  /** Where withdrawn words came from, and when they were written there. */
  from: z.optional(
    z.object({ date: dateField, hour: hourField, slot: slotField, tag, writtenAt: stampField }),
  ),
  /** Where a move went, and the stamps of the details that it took along. */
  move: z.optional(
    z.object({
      date: dateField,
      hour: hourField,
      slot: slotField,
      tag,
      took: z.object({ segmentId: stampField, taskId: stampField }),
    }),
  ),
});

/** A record's `sync` field: what the merge needs to know beyond what the record shows. */
export function syncNotesField(text: z.ZodMiniString<string>) {
  const writing = z.object({
    text: text.check(z.minLength(1)),
    at: stampField,
    tag,
    segmentId: z.optional(z.object({ value: segmentId, at: stampField })),
    taskId: z.optional(z.object({ value: link, at: stampField })),
  });
  const notes = z.object({
    /** The `updatedAt` that these notes describe. An edit that ignores them makes them stale. */
    asOf: stampField,
    /** When the fields not named in `changedAt` last changed. By default `asOf`. */
    since: z.optional(stampField),
    changedAt: z.optional(z.record(z.string(), stampField)),
    tag,
    /** Every typed text that nobody has replaced, where the record's own fields do not say it. */
    writings: z.optional(z.array(writing)),
    fates: z.optional(z.array(fateSchema).check(z.maxLength(SYNC_LIMITS.fates))),
    /** The newest values of those fields in which an entry shows something else. */
    covered: z.optional(
      z.partial(
        z.object({ text, deleted: z.boolean(), segmentId, taskId: link, fromRoutineId: link }),
      ),
    ),
    /** How often routines have rewritten the entry since a user last did. */
    refills: z.optional(z.int().check(z.gte(1))),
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
export type Writing = NonNullable<SyncNotes['writings']>[number];
export type Fate = z.infer<typeof fateSchema>;
