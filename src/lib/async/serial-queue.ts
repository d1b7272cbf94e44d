export type SerialQueue = <R>(task: () => Promise<R>) => Promise<R>;

/** Runs tasks one at a time, in the order given. A task that fails does not stop the next. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
