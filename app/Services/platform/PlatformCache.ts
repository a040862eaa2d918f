import { createStore } from 'zustand/vanilla';
import {
  STARTER_SEGMENTS,
  subscriptionSchema,
  type AnnualSnapshot,
  type Segment,
  type Subscription,
} from '@Core/platformData';
import type { Stamp } from '@Core/stamps';
import { meResponseSchema, segmentsResponseSchema, snapshotResponseSchema } from '@Core/wire';
import type { ApiClient } from '@Services/api/ApiClient';
import type { Diary } from '@Services/database/Diary';
import { storedValue } from '@Services/database/storedValues';
import { keepIfEqual } from '@Utils/changedFields';

/** Where the plan comes from. It is managed on the web, so the app only reads it. */
export interface SubscriptionSource {
  read(): Promise<Subscription>;
}

export interface Fetched<T> {
  /** Keeps its identity for as long as the server sends the same. */
  value: T;
  fetchedAt: Stamp;
  /** The last try to fetch it again failed. */
  hasFailed?: boolean;
}

interface Parts {
  segments: Segment[];
  snapshot: AnnualSnapshot | null;
  subscription: Subscription;
  displayName: string;
}

/** A part is undefined until it has been fetched once. */
export type PlatformData = { [Part in keyof Parts]?: Fetched<Parts[Part]> } & {
  /** Every segment that this phone has known, by id: a snapshot may score one that has gone. */
  segmentNames: Record<string, string>;
};

const stored = storedValue<Partial<PlatformData>>('platform');

const namesOf = (segments: Segment[]) =>
  Object.fromEntries(segments.map(({ id, name }) => [id, name]));

/** The coaching platform's read-only data, kept in the diary so that it shows offline. */
export class PlatformCache {
  readonly data = createStore<PlatformData>(() => ({ segmentNames: namesOf(STARTER_SEGMENTS) }));

  constructor(
    private readonly diary: Diary,
    private readonly api: Pick<ApiClient, 'call'>,
    private readonly subscriptions: SubscriptionSource = {
      read: () => api.call({ path: '/subscription', answer: subscriptionSchema }),
    },
  ) {}

  async load(): Promise<void> {
    this.data.setState((await this.diary.read(stored.get)) ?? {});
  }

  /** A part that cannot be fetched stays as it was. Rejects after keeping the others. */
  async refresh(): Promise<PlatformData> {
    const { api, data } = this;
    const failures: unknown[] = [];
    let hasNews = false;
    const renew = async <T>(held: Fetched<T> | undefined, ask: () => Promise<T>) => {
      try {
        const value = keepIfEqual(held?.value, await ask());
        hasNews = true;
        return { value, fetchedAt: this.diary.now().toISOString() };
      } catch (error) {
        failures.push(error);
        return held && { ...held, hasFailed: true };
      }
    };

    const held = data.getState();
    const wheel = api.call({ path: '/wheel/segments', answer: segmentsResponseSchema });
    const year = api.call({ path: '/wheel/annual-snapshot', answer: snapshotResponseSchema });
    const me = api.call({ path: '/me', answer: meResponseSchema });
    const [segments, snapshot, displayName, subscription] = await Promise.all([
      renew(held.segments, async () => (await wheel).segments),
      renew(held.snapshot, async () => (await year).snapshot),
      renew(held.displayName, async () => (await me).displayName),
      renew(held.subscription, () => this.subscriptions.read()),
    ]);
    const segmentNames = { ...held.segmentNames, ...namesOf(segments?.value ?? []) };
    const next = { segments, snapshot, displayName, subscription, segmentNames };
    // What was fetched is still shown if it cannot be stored.
    if (hasNews)
      await this.diary.writeQuietly((writer) => stored.set(writer, next)).catch(() => undefined);
    data.setState(next);
    if (failures.length > 0) throw failures[0];
    return next;
  }
}
