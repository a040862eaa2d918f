import type { Kysely, RawBuilder } from 'kysely';
import type { Entity } from '@Core/entities';
import type { Stamp } from '@Core/stamps';

export interface DiaryRow {
  userId: string;
  /** A random name that its refresh tokens and its backups carry. See `labelToken`. */
  tag: string;
  /** Changes when the server's copy goes back in time, so that phones send everything again. */
  syncEpoch: string;
  /** The newest `serverTime` given out. */
  lastServerTime: number;
  deletionRequestedAt: Stamp | null;
  /** Set while a deletion has yet to remove the records up to this `serverTime`. */
  erasedUpTo: number | null;
  /** The size of its records. Null makes the next push count them. */
  storedBytes: number | null;
}

export interface RecordRow {
  userId: string;
  /** See `keyOf`. */
  key: string;
  entity: Entity;
  /** Milliseconds, unique and rising within a diary. The pull cursor. */
  serverTime: number;
  /** The record as JSON. */
  body: string;
  /** The ids of the outbox items already merged into it, joined by spaces. */
  appliedItems: string;
  /** If a restore brought the record, the `updatedAt` that it had in the backup. */
  backupStamp: Stamp | null;
}

export interface Tables {
  diary: DiaryRow;
  record: RecordRow;
  platformData: { userId: string; kind: string; body: string; updatedAt: number };
  /** The deletions since the last compaction. */
  pendingCompaction: { erasedAt: number };
  codeRequest: { id: string; address: string; client: string; requestedAt: number };
  /** One phone's sign-in. `erased` marks one that a deletion ended. */
  deviceSession: { id: string; userId: string; erased: 0 | 1 };
  refreshToken: { digest: string; sessionId: string; spent: 0 | 1; expiresAt: number };

  // better-auth owns the tables below. These are the columns that we touch.
  user: {
    id: string;
    email: string;
    name: string;
    image: string | null;
    emailVerified: boolean;
    createdAt: Stamp;
    updatedAt: Stamp;
  };
  account: { userId: string };
  session: { id: string; userId: string; expiresAt: Stamp };
  verification: { expiresAt: Stamp };
  oauthRefreshToken: { userId: string; sessionId: string | null; expiresAt: Stamp };
}

export type Queries = Kysely<Tables>;
export type Work<T> = (queries: Queries) => Promise<T>;

/** What differs between SQLite and PostgreSQL. Everything else is written once, on `queries`. */
export interface Database {
  engine: 'sqlite' | 'postgres';
  queries: Queries;
  /**
   * A transaction. It resolves once its changes are on disk. Give `userId` if it locks that user's
   * rows: their writes then queue here, and do not each hold a connection while they wait.
   */
  write<T>(work: Work<T>, userId?: string): Promise<T>;
  /** A transaction that keeps every other writer out of a table. */
  writeAlone<T>(table: keyof Tables, work: Work<T>): Promise<T>;
  /** Reads that all see the same moment. */
  snapshot<T>(work: Work<T>): Promise<T>;
  /** Runs start-up work in one instance at a time. */
  setUp<T>(work: () => Promise<T>): Promise<T>;
  /** Selects a long text that is only to be sent on, as UTF-8 bytes where that is quicker. */
  undecoded(text: RawBuilder<string | null>): RawBuilder<Uint8Array | string | null>;
  /** Empties the write-ahead log, which keeps deleted rows. False while a backup still reads it. */
  emptyLog(): Promise<boolean>;
  /** Reclaims the space of deleted rows. It can take minutes, so it is not for a serving process. */
  compact(): Promise<void>;
  /** Throws unless the database answers and, as far as can be seen from here, has room. */
  check(): Promise<void>;
  close(): Promise<void>;
}

/** How long a write waits for another's lock before it is answered as busy. */
export const LOCK_WAIT_MS = 3000;
