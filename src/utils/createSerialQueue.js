/** Returns `enqueueTask(task)`, which resolves the result of `task` once earlier tasks have settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    // The queue retains no result, since results can hold user text.
    lastTask = Promise.allSettled([result]).then(() => {});
    return result;
  };
}
