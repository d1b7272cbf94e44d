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

/** Runs up to `count` tasks at a time, by dealing them out to that many queues. */
export function createLanes(count: number): SerialQueue {
  const lanes = Array.from({ length: count }, createSerialQueue);
  let dealt = 0;
  return (task) => lanes[dealt++ % count](task);
}
