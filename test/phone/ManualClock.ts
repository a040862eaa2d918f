/** Lets every promise that waits on nothing but other promises run to its end. */
export const flushPromises = () => new Promise((done) => setImmediate(done));

/** Time that moves only when a test moves it. */
export class ManualClock {
  private timers = new Set<{ due: number; work: () => void }>();
  private time: number;

  constructor(start = '2027-01-06T13:20') {
    this.time = new Date(start).getTime();
  }

  now = () => new Date(this.time);

  after = (ms: number, work: () => void) => {
    const timer = { due: this.time + ms, work };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Fires the timers that fall due, in order, and waits for `afterEach` between them. */
  async advance(ms: number, afterEach: () => Promise<unknown> = flushPromises) {
    const end = this.time + ms;
    for (;;) {
      const [next] = [...this.timers].sort((a, b) => a.due - b.due);
      if (!next || next.due > end) break;
      this.timers.delete(next);
      this.time = next.due;
      next.work();
      await afterEach();
    }
    this.time = end;
  }
}
