import { BusyError } from './outages';

/** Runs the work for each key in order, and gives up on work whose wait was past `patienceMs`. */
export function queuesByKey(patienceMs: number) {
  const lastFor = new Map<string, Promise<unknown>>();

  return async <T>(key: string, work: () => Promise<T>): Promise<T> => {
    const deadline = performance.now() + patienceMs;
    function start() {
      if (performance.now() > deadline)
        throw new BusyError('Earlier writes to the same rows are stuck');
      return work();
    }
    const result = lastFor.get(key)?.then(start, start) ?? work();
    lastFor.set(key, result);
    try {
      return await result;
    } finally {
      if (lastFor.get(key) === result) lastFor.delete(key);
    }
  };
}
