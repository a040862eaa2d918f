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

export const fixedSubscription = (plan: Subscription): SubscriptionSource => ({
  read: async () => plan,
});

export interface Fetched<T> {
  /** Keeps its identity for as long as the server sends the same. */
  value: T;
  fetchedAt: Stamp;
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
    const answers = await Promise.allSettled([
      api
        .call({ path: '/wheel/segments', answer: segmentsResponseSchema })
        .then(({ segments }) => ({
          ...this.fetched('segments', segments),
          segmentNames: { ...data.getState().segmentNames, ...namesOf(segments) },
        })),
      api
        .call({ path: '/wheel/annual-snapshot', answer: snapshotResponseSchema })
        .then(({ snapshot }) => this.fetched('snapshot', snapshot)),
      api
        .call({ path: '/me', answer: meResponseSchema })
        .then(({ displayName }) => this.fetched('displayName', displayName)),
      this.subscriptions.read().then((plan) => this.fetched('subscription', plan)),
    ]);
    const parts = answers.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value : []));
    if (parts.length > 0) {
      const next: PlatformData = Object.assign({}, data.getState(), ...parts);
      // What was fetched is still shown if it cannot be stored.
      await this.diary.writeQuietly((writer) => stored.set(writer, next)).catch(() => undefined);
      data.setState(next);
    }
    for (const answer of answers) if (answer.status === 'rejected') throw answer.reason;
    return data.getState();
  }

  private fetched<Part extends keyof Parts>(part: Part, value: Parts[Part]): Partial<PlatformData> {
    const held: unknown = this.data.getState()[part]?.value;
    return {
      [part]: { value: keepIfEqual(held, value), fetchedAt: this.diary.now().toISOString() },
    };
  }
}
