/** Returns `enqueue(operation)`, which runs asynchronous operations one at a time, in order. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueue(operation) {
    const result = tail.then(operation);
    // The caller receives the rejection through `result`; the queue itself continues.
    tail = result.catch(() => undefined);
    return result;
  };
}
