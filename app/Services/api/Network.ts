/** Time as the services see it. Tests pass their own. */
export interface Clock {
  now(): Date;
  /** Runs `work` once after a delay, and returns how to cancel it. */
  after(ms: number, work: () => void): () => void;
}

export interface Network {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(ms, work) {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
};
