import * as z from 'zod/mini';
import { ENTITY_NAMES } from '@Core/entities';
import { OperatorError } from '../operatorError';

// A backup is lines of JSON that either engine can restore. It holds nothing that can sign in.

export const FORMAT = { format: 'hourly-diary-backup', version: 2 } as const;

const headerSchema = z.object({ format: z.literal(FORMAT.format), version: z.literal([1, 2]) });

const rowSchema = z.object({
  key: z.string(),
  entity: z.enum(ENTITY_NAMES),
  body: z.string(),
  appliedItems: z.string(),
  /** Only releases before 0.3.0 wrote it. See `deletedRowTest`. */
  serverTime: z.optional(z.int()),
});

const sessionSchema = z.object({ id: z.string(), erased: z.literal([0, 1]), digest: z.string() });

// Earlier releases did not write what is optional or has a default.
const accountSchema = z.object({
  type: z.literal('account'),
  email: z.string(),
  displayName: z.string(),
  tag: z.optional(z.string()),
  /** When the database that was backed up first held the account, in milliseconds. */
  createdAt: z.optional(z.int()),
  lastServerTime: z.int(),
  deletionRequestedAt: z.nullable(z.string()),
  platformData: z.array(
    z.object({ kind: z.string(), body: z.string(), updatedAt: z._default(z.int(), 0) }),
  ),
  /** Enough to tell a phone that a deletion ended its session, and not to resume one. */
  sessions: z.optional(z.array(sessionSchema)),
});

const lineSchema = z.discriminatedUnion('type', [
  accountSchema,
  z.object({ type: z.literal('records'), email: z.string(), rows: z.array(rowSchema) }),
  z.object({ type: z.literal('end') }),
]);

export type BackupLine = z.infer<typeof lineSchema>;
export type BackupAccount = z.infer<typeof accountSchema>;
export type BackupSession = z.infer<typeof sessionSchema>;
export type BackupRow = z.infer<typeof rowSchema>;
export type Lines = AsyncIterable<string> | Iterable<string>;

function parse<T>(schema: z.ZodMiniType<T>, text: string, problem: string): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new OperatorError(problem, { cause });
  }
}

export async function* readBackup(lines: Lines): AsyncGenerator<BackupLine> {
  let started = false;
  let ended = false;
  for await (const text of lines) {
    if (started) {
      const line = parse(lineSchema, text, 'The backup is damaged.');
      ended = line.type === 'end';
      yield line;
    } else {
      parse(headerSchema, text, 'This is not a backup that this release can read.');
    }
    started = true;
  }
  if (!ended) throw new OperatorError('The backup is cut short.');
}
