import * as z from 'zod/mini';
import { ENTITY_NAMES } from '@Core/entities';

// A backup is lines of JSON that either engine can restore. It holds no keys, codes or sessions.

export const BACKUP_HEADER = '{"format":"hourly-diary-backup","version":1}';

const rowSchema = z.object({
  key: z.string(),
  entity: z.enum(ENTITY_NAMES),
  serverTime: z.int(),
  body: z.string(),
  appliedItems: z.string(),
});

export const backupLineSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('account'),
    email: z.string(),
    displayName: z.string(),
    lastServerTime: z.int(),
    deletionRequestedAt: z.nullable(z.string()),
    platformData: z.array(z.object({ kind: z.string(), body: z.string() })),
  }),
  z.object({ type: z.literal('records'), email: z.string(), rows: z.array(rowSchema) }),
  z.object({ type: z.literal('end') }),
]);

export type BackupLine = z.infer<typeof backupLineSchema>;
export type BackupRow = z.infer<typeof rowSchema>;
