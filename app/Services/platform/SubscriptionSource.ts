import { subscriptionSchema, type Subscription } from '@Core/platformData';
import type { ApiClient } from '@Services/api/ApiClient';

/** Where the plan comes from. It is managed on the web, so the app only reads it. */
export interface SubscriptionSource {
  read(): Promise<Subscription>;
}

export function serverSubscription(api: Pick<ApiClient, 'call'>): SubscriptionSource {
  return { read: () => api.call({ path: '/subscription', answer: subscriptionSchema }) };
}

export function fixedSubscription(subscription: Subscription): SubscriptionSource {
  return { read: async () => subscription };
}
