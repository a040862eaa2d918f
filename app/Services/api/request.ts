import type * as z from 'zod/mini';
import {
  AccountErasedError,
  erasureIn,
  RefusedError,
  TimedOutError,
  UnreachableError,
} from './failures';
import type { Clock, Network } from './Network';

const TIMEOUT_MS = 30_000;

export interface Call<T> {
  path: string;
  /** Makes the call a POST. */
  body?: object;
  answer: z.ZodMiniType<T>;
}

/** Rejects when `work` takes too long, and signals it to stop. */
export function withTimeout<T>(
  clock: Clock,
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => {
      reject(new TimedOutError(`No answer in ${ms} ms`));
      controller.abort();
    });
    work(controller.signal).finally(cancel).then(resolve, reject);
  });
}

/** Makes one request. It succeeds only if the answer has the shape that our server gives. */
export function request<T>(network: Network, call: Call<T>, accessToken?: string): Promise<T> {
  return withTimeout(network.clock, TIMEOUT_MS, async (signal) => {
    const askedAt = network.clock.now();
    const response = await network
      .fetch(network.apiUrl + call.path, {
        method: call.body ? 'POST' : 'GET',
        headers: {
          ...(call.body && { 'Content-Type': 'application/json' }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        body: call.body && JSON.stringify(call.body),
        credentials: 'omit',
        signal,
      })
      .catch((cause: unknown) => {
        throw new UnreachableError('The request failed', { cause });
      });
    // A proxy's error page is not JSON, and its status still counts.
    const body: unknown = await response
      .text()
      .then(JSON.parse)
      .catch(() => undefined);
    if (!response.ok) {
      const erasure = erasureIn(body, askedAt);
      if (erasure) throw new AccountErasedError(erasure);
      const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
      throw new RefusedError(response.status, body, retryAfterSeconds * 1000);
    }
    const answer = call.answer.safeParse(body);
    if (!answer.success) throw new UnreachableError('The answer is not from the server');
    return answer.data;
  });
}
