import type { Entity } from '@Core/entities';
import { oneAtATime } from '@Utils/oneAtATime';
import { migrate } from './migrations';
import { inTransaction, type SqlConnection } from './SqlConnection';
import type { TypedText } from './typed';

/** What a write can touch. `Outbox` is an item queued; `Rejections` is one refused or retried. */
export type Topic = Entity | 'Drafts' | 'KeptTexts' | 'Outbox' | 'Rejections' | 'Values';

/** The scopes that a committed write touched, by topic. */
export type Changes = ReadonlyMap<Topic, ReadonlySet<string>>;

export interface DiaryOptions {
  userId: string;
  sql: SqlConnection;
  now: () => Date;
  newId: () => string;
}

export type Reader = Readonly<DiaryOptions>;

export interface Writer extends Reader {
  /** The texts in this write that came from the keyboard. */
  typed?: TypedText[];
  /** Tells subscribers about a change, once the transaction has committed. */
  touch(topic: Topic, scope?: string): void;
}

/** Stands in for the diary, so that an operation joins a transaction that has begun. */
export const within = (writer: Writer): Pick<Diary, 'write'> => ({ write: (work) => work(writer) });

/** One account's local database. All access passes through one queue, in the order asked. */
export class Diary {
  /** Told when `write` is called, and again when that write has ended. */
  onSave?: (stage: 'waiting' | 'ended') => void;
  private readonly waiting = new Set<readonly unknown[]>();
  private readonly enqueue = oneAtATime();
  private readonly listeners = new Set<(changes: Changes) => void>();
  private readonly newest = new Map<string, unknown>();

  private constructor(private readonly options: DiaryOptions) {}

  static async open(options: DiaryOptions): Promise<Diary> {
    // FULL makes a returned save survive a power cut; secure_delete overwrites cleared text.
    await options.sql.exec('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
    await migrate(options.sql);
    return new Diary(options);
  }

  get userId(): string {
    return this.options.userId;
  }

  now(): Date {
    return this.options.now();
  }

  read<T>(work: (reader: Reader) => Promise<T>): Promise<T> {
    return this.enqueue(() => work(this.options));
  }

  /**
   * Stores a user's change in one transaction. `work` must not wait on `read` or `write`, which
   * queue behind it. While it waits, the badge counts it as `recordIds`, or else as one record.
   */
  write<T>(work: (writer: Writer) => Promise<T>, recordIds?: readonly string[]): Promise<T> {
    const records = recordIds ? [...recordIds] : [work];
    this.waiting.add(records);
    this.onSave?.('waiting');
    return this.enqueue(() =>
      this.commit(work).finally(() => {
        this.waiting.delete(records);
        this.onSave?.('ended');
      }),
    );
  }

  /** How many records, other than these, have a change that is not on the disk yet. */
  countWaiting(except: readonly unknown[] = []): number {
    return new Set([...this.waiting].flat().filter((record) => !except.includes(record))).size;
  }

  /** As `write`, for what is no change by the user: a pull, a routine's fill, a cached answer. */
  writeQuietly<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    return this.enqueue(() => this.commit(work));
  }

  /** A quiet write, skipped if a newer one with this key is waiting, so keystrokes never pile up. */
  writeNewest(key: string, work: (writer: Writer) => Promise<void>): Promise<void> {
    this.newest.set(key, work);
    return this.enqueue(async () => {
      if (this.newest.get(key) !== work) return;
      this.newest.delete(key);
      await this.commit(work);
    });
  }

  subscribe(listener: (changes: Changes) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.enqueue(() => this.options.sql.close());
  }

  private async commit<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    const changes = new Map<Topic, Set<string>>();
    const touch = (topic: Topic, scope = '') =>
      void changes.set(topic, (changes.get(topic) ?? new Set<string>()).add(scope));
    const result = await inTransaction(this.options.sql, () => work({ ...this.options, touch }));
    if (changes.size > 0) for (const listener of [...this.listeners]) listener(changes);
    return result;
  }
}
