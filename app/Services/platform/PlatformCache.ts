import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import type { AnnualSnapshot, Segment, Subscription } from '@Core/platformData';
import type { Stamp } from '@Core/stamps';
import { segmentsResponseSchema, snapshotResponseSchema } from '@Core/wire';
import type { ApiClient } from '@Services/api/ApiClient';
import type { Diary } from '@Services/database/Diary';
import { storedValue } from '@Services/database/storedValues';
import { serverSubscription, type SubscriptionSource } from './SubscriptionSource';

export interface Fetched<T> {
  /** Keeps its identity for as long as the server sends the same. */
  value: T;
  fetchedAt: Stamp;
}

/** A part is undefined until it has been fetched once. */
interface Parts {
  segments?: Fetched<Segment[]>;
  snapshot?: Fetched<AnnualSnapshot | null>;
  subscription?: Fetched<Subscription>;
}

export interface PlatformData extends Parts {
  refreshing: boolean;
  /** Whether any part of the last refresh failed. */
  refreshFailed: boolean;
}

export const NO_PLATFORM_DATA: PlatformData = { refreshing: false, refreshFailed: false };

const storedParts = storedValue<Parts>('platform');

/** The coaching platform's read-only data, kept in the diary so that it shows offline. */
export class PlatformCache {
  readonly data = createStore<PlatformData>(() => NO_PLATFORM_DATA);
  private refreshing?: Promise<void>;

  constructor(
    private readonly diary: Diary,
    private readonly api: Pick<ApiClient, 'call'>,
    private readonly subscriptions: SubscriptionSource = serverSubscription(api),
  ) {}

  async load(): Promise<void> {
    this.data.setState((await this.diary.read(storedParts.get)) ?? {});
  }

  /** After a deletion, which takes the scores too. */
  startOver(): Promise<void> {
    this.data.setState(NO_PLATFORM_DATA, true);
    return this.refresh();
  }

  /** Never rejects: a part that cannot be fetched stays as it was. */
  refresh(): Promise<void> {
    this.refreshing ??= this.fetchParts().finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  private async fetchParts(): Promise<void> {
    this.data.setState({ refreshing: true });
    const answers = await Promise.allSettled([
      this.api
        .call({ path: '/wheel/segments', answer: segmentsResponseSchema })
        .then(({ segments }) => segments),
      this.api
        .call({ path: '/wheel/annual-snapshot', answer: snapshotResponseSchema })
        .then(({ snapshot }) => snapshot),
      this.subscriptions.read(),
    ]);
    const before = this.data.getState();
    const parts: Parts = {
      segments: this.renewed(before.segments, answers[0]),
      snapshot: this.renewed(before.snapshot, answers[1]),
      subscription: this.renewed(before.subscription, answers[2]),
    };
    const failures = answers.filter(({ status }) => status === 'rejected').length;
    if (failures < answers.length) {
      // What was fetched is still shown if it cannot be stored.
      await Promise.allSettled([this.diary.write((writer) => storedParts.set(writer, parts))]);
    }
    this.data.setState({ ...parts, refreshing: false, refreshFailed: failures > 0 });
  }

  private renewed<T>(before: Fetched<T> | undefined, answer: PromiseSettledResult<T>) {
    if (answer.status === 'rejected') return before;
    const value = before && isEqual(before.value, answer.value) ? before.value : answer.value;
    return { value, fetchedAt: this.diary.now().toISOString() };
  }
}
