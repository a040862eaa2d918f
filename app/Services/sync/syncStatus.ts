import type { Stamp } from '@Core/stamps';
import { RefusedError, SignInExpiredError, UnreachableError } from '@Services/api/failures';
import type { OutboxSummary } from './outbox';
import type { Download } from './SyncLink';

/** Why the last attempt failed. `server` is an error status; `storage` is this phone's database. */
export type SyncProblem = 'offline' | 'signInExpired' | 'server' | 'storage';

export interface SyncStatus extends OutboxSummary {
  /** A change still waits for the disk. It counts as pending already. */
  isSaving: boolean;
  running: boolean;
  problem: SyncProblem | null;
  lastSyncedAt: Stamp | null;
  download: Download | null;
  /** Blocks and check-ins whose versions await a choice. */
  conflicts: number;
}

export const INITIAL_STATUS: SyncStatus = {
  pending: 0,
  rejected: 0,
  nextTryAt: null,
  isSaving: false,
  running: false,
  problem: null,
  lastSyncedAt: null,
  download: null,
  conflicts: 0,
};

export function problemOf(error: unknown): SyncProblem {
  if (error instanceof SignInExpiredError) return 'signInExpired';
  if (error instanceof UnreachableError) return 'offline';
  return error instanceof RefusedError ? 'server' : 'storage';
}

export type BadgeState =
  'pending' | 'offline' | 'signIn' | 'paused' | 'conflict' | 'syncing' | 'synced';

/** `syncing` is a phone that does not have the whole diary yet. */
export function badgeStateOf(status: SyncStatus): BadgeState {
  const { pending, problem, conflicts, lastSyncedAt, download } = status;
  if (pending > 0) return 'pending';
  if (problem === 'signInExpired') return 'signIn';
  if (problem) return problem === 'storage' ? 'paused' : 'offline';
  if (conflicts > 0) return 'conflict';
  return download || !lastSyncedAt ? 'syncing' : 'synced';
}
