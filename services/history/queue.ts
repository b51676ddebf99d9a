export type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs work one at a time, in the order given. A failure does not stop what follows. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = tail.then(work);
    tail = result.catch(() => {});
    return result;
  };
}
