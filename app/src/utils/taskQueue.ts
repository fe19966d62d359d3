/** Runs tasks one at a time, in order. A failure goes to its own caller and holds nobody up. */
export function createTaskQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/**
 * Never runs `task` twice at once. Calls made during a run share one further run, so each caller
 * gets a run that began after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return task();
    }));
}
