/** Makes a queue. Work starts when all given before it has ended, well or not. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>): Promise<T> => {
    const result = last.then(work);
    // The caller gets the failure, and the queue goes on.
    last = result.catch(() => undefined);
    return result;
  };
}
