/** Returns a queue whose `enqueue(work)` runs work after all earlier work has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();

  return {
    enqueue(work) {
      const result = tail.then(work);
      tail = Promise.allSettled([result]);
      return result;
    },
  };
}
