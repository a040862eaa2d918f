import * as z from 'zod/mini';
import type { Entity, EntityRecord, SyncedRecord } from './entities';
import { dateField, stampField } from './fields';
import { SYNC_LIMITS } from './limits';
import { annualSnapshotSchema, segmentSchema } from './platformData';
import { PAPER_TONES } from './preferences';

export const errorResponseSchema = z.object({ error: z.string(), message: z.string() });

/** `GET /about`: what the app may show before anyone has signed in. */
export const aboutResponseSchema = z.object({ privacyPolicyUrl: z.nullable(z.string()) });

/** The body of `POST /auth/session/refresh` and `POST /auth/signout`. */
export const refreshTokenRequestSchema = z.object({ refreshToken: z.string() });

export const tokensResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.number(),
});

export const meResponseSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  paperTone: z.enum(PAPER_TONES),
  pulseReminder: z.boolean(),
  deletionRequestedAt: z.nullable(stampField),
  syncEpoch: z.string(),
  /** Sent with a deletion, so that the phone can place it on its own clock. */
  serverNow: z.optional(stampField),
});

export const deletionResponseSchema = z.object({ deletionRequestedAt: stampField });

export interface PushItem {
  /** The outbox item's own uuid, by which the server applies it once. */
  id: string;
  entity: Entity;
  recordId: string;
  op: 'upsert' | 'delete';
  payload: SyncedRecord & { replaces?: string[] };
}

export const pushRequestSchema = z.object({
  deletionRequestedAt: z.nullish(stampField),
  // Each item is checked on its own, so that a bad one does not fail its batch.
  items: z.array(z.unknown()).check(z.maxLength(SYNC_LIMITS.pushItems)),
});

/** One result for each item, in the order sent. */
export const pushResponseSchema = z.object({
  syncEpoch: z.string(),
  results: z.array(
    z.object({
      id: z.nullable(z.string()),
      status: z.enum(['accepted', 'rejected']),
      reason: z.optional(z.string()),
    }),
  ),
});

export const pullQuerySchema = z.object({
  since: z.optional(stampField),
  /** Asks for what a phone shows on this date, ahead of its turn. The cursor does not move. */
  around: z.optional(dateField),
  deletionRequestedAt: z.optional(stampField),
});

// The server checked each record when it was pushed. Checking a first sync's worth again would
// cost the phone seconds, and would refuse the fields and entities that a later release adds.
const changeSchema = z.object({
  entity: z.string(),
  record: z.looseObject({ id: z.string() }),
}) as unknown as z.ZodMiniType<EntityRecord>;

export const pullResponseSchema = z.object({
  syncEpoch: z.string(),
  /** The cursor for the next pull, in the server's time. */
  since: stampField,
  /** How many rows wait after this page. */
  remaining: z.int(),
  changes: z.array(changeSchema),
});

/** `GET /sync/records/:id`: the server's row, or null if it has none. */
export const recordResponseSchema = z.object({ change: z.nullable(changeSchema) });

/** The 409 that a sync request gets when the account was erased after the phone last knew. */
export const erasedResponseSchema = z.object({
  error: z.literal('account_erased'),
  message: z.string(),
  deletionRequestedAt: stampField,
  serverNow: stampField,
  syncEpoch: z.string(),
});

export const segmentsResponseSchema = z.object({ segments: z.array(segmentSchema) });
export const snapshotResponseSchema = z.object({ snapshot: z.nullable(annualSnapshotSchema) });

export type Me = z.infer<typeof meResponseSchema>;
export type TokensResponse = z.infer<typeof tokensResponseSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
