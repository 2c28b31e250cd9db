export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a queue that runs tasks one at a time, in order. A failed task does not block later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
