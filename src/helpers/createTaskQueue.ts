export type TaskQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    // The caller receives a rejection through `result`; later tasks still run.
    previousTask = result.catch(() => undefined);
    return result;
  };
}
