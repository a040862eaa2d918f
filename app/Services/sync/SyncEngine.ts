import { createStore } from 'zustand/vanilla';
import { RefusedError } from '@Services/api/failures';
import type { Clock } from '@Services/api/Network';
import type { Diary } from '@Services/database/Diary';
import { fileNewlyKnown } from '@Services/database/records';
import { oneAtATime } from '@Utils/oneAtATime';
import { listConflicts } from './conflicts';
import {
  listLatestPending,
  listSendable,
  postponeItems,
  summariseOutbox,
  type OutboxItem,
} from './outbox';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { discardRejected, releaseRejected } from './rejections';
import type { SyncLink } from './SyncLink';
import { readSyncState } from './syncState';
import { INITIAL_STATUS, problemOf, type SyncStatus } from './syncStatus';

const BACKOFF_MS = [5_000, 30_000, 120_000];
const LONGEST_WAIT_MS = 600_000;
const PULL_EVERY_MS = 30_000;
/** Lets a save repaint before sync uses the database, and gathers a burst of saves. */
const AFTER_WRITE_MS = 150;

/** Decides when one account syncs, one run at a time, and reports how that is going. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => INITIAL_STATUS);
  private readonly link: SyncLink;
  private readonly takeTurn = oneAtATime();
  private nextRun?: Promise<void>;
  private cancelTimer?: () => void;
  private failures = 0;
  private inFront = true;
  private stopped = false;
  /** Whether `fileNewlyKnown` has run since launch. */
  private hasFiled = false;
  /** The outbox as it was last counted. */
  private outbox = { pending: 0, latestIds: [] as string[] };

  constructor(
    private readonly diary: Diary,
    api: SyncLink['api'],
    private readonly clock: Clock,
  ) {
    const onProgress: SyncLink['onProgress'] = (download) => {
      if (this.stopped) throw new Error('Sync has stopped');
      return this.report({ download: download ?? null });
    };
    this.link = { diary, api, onProgress };
    diary.subscribe((changes) => {
      if (changes.has('Outbox') && this.failures === 0) this.runAfter(AFTER_WRITE_MS);
    });
    diary.onSave = (stage) => {
      if (stage === 'waiting') this.status.setState(this.countPending());
      else void this.report();
    };
  }

  /** Syncs without waiting out a backoff. It never rejects: the outcome is in `status`. */
  syncNow(): Promise<void> {
    this.nextRun ??= this.takeTurn(() => {
      this.nextRun = undefined;
      return this.run();
    });
    return this.nextRun;
  }

  /** The system's word on the network is a hint: a sync is still tried when it says no. */
  connectionChanged(connected: boolean): void {
    if (connected) {
      this.failures = 0;
      void this.syncNow();
    } else if (this.status.getState().problem !== 'signInExpired') {
      this.status.setState({ problem: 'offline' });
    }
  }

  /** Leaving syncs too, as the system may soon suspend the app. */
  foregroundChanged(inFront: boolean): void {
    this.inFront = inFront;
    if (inFront || this.status.getState().pending > 0) void this.syncNow();
  }

  signedInAgain(): Promise<void> {
    this.failures = 0;
    this.status.setState({ problem: null });
    return this.syncNow();
  }

  async retry(item: OutboxItem): Promise<void> {
    await releaseRejected(this.diary, item);
    await this.syncNow();
  }

  /** Needs the server, and changes nothing if it rejects. */
  async discard(item: OutboxItem): Promise<void> {
    await this.takeTurn(() => discardRejected(this.link, item));
    await this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  /** Brings the counts up to date, along with any other news. */
  async report(news: Partial<SyncStatus> = {}): Promise<void> {
    const stored = await this.diary
      .read(async (reader) => {
        const { pending, ...summary } = await summariseOutbox(reader);
        this.outbox = { pending, latestIds: pending > 0 ? await listLatestPending(reader) : [] };
        const { lastSyncedAt = null } = await readSyncState(reader);
        return { ...summary, lastSyncedAt, conflicts: (await listConflicts(reader)).length };
      })
      .catch(() => ({ problem: 'storage' as const }));
    this.status.setState({ ...news, ...stored, ...this.countPending() });
  }

  private countPending() {
    const { diary, outbox } = this;
    return {
      pending: outbox.pending + diary.countWaiting(outbox.latestIds),
      isSaving: diary.countWaiting() > 0,
    };
  }

  private async run(): Promise<void> {
    if (this.stopped) return;
    this.cancelTimer?.();
    this.status.setState({ running: true });
    let problem: SyncStatus['problem'] = null;
    try {
      if (!this.hasFiled) await this.diary.writeQuietly(fileNewlyKnown);
      this.hasFiled = true;
      // A pull that finds the server restored queues every record, so both start again.
      do await pushOutbox(this.link);
      while ((await pullChanges(this.link)) !== 'finished');
      await this.carryOn();
    } catch (error) {
      problem = problemOf(error);
      this.failures += 1;
      await this.backOff(error);
    }
    await this.report({ running: false, download: null, problem });
  }

  private async carryOn(): Promise<void> {
    this.failures = 0;
    if (this.inFront) this.runAfter(PULL_EVERY_MS);
    // A save made during the pull is still waiting.
    if (await this.hasSendable()) this.runAfter(AFTER_WRITE_MS);
  }

  private async backOff(error: unknown): Promise<void> {
    const isPushing = await this.hasSendable().catch(() => true);
    const step = BACKOFF_MS[this.failures - 1] ?? LONGEST_WAIT_MS;
    const asked = error instanceof RefusedError ? error.retryAfterMs : 0;
    const own = isPushing || !this.inFront ? step : Math.min(step, PULL_EVERY_MS);
    const wait = Math.min(Math.max(own, asked), LONGEST_WAIT_MS);
    this.runAfter(wait);
    const until = new Date(this.clock.now().getTime() + wait);
    // The timer is what retries, so a full disk does no harm here.
    await this.diary.writeQuietly((writer) => postponeItems(writer, until)).catch(() => undefined);
  }

  private async hasSendable(): Promise<boolean> {
    return (await this.diary.read((reader) => listSendable(reader, 1))).length > 0;
  }

  private runAfter(ms: number): void {
    this.cancelTimer?.();
    if (!this.stopped) this.cancelTimer = this.clock.after(ms, () => void this.syncNow());
  }
}
