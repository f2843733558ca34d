/** Returns `enqueue(key, operation)`, which runs the operations of one key in order, one at a time. */
export function createKeyedQueue() {
  const tails = new Map();
  return function enqueue(key, operation) {
    const result = (tails.get(key) ?? Promise.resolve()).then(operation);
    tails.set(
      key,
      result.catch(() => {}),
    );
    return result;
  };
}
