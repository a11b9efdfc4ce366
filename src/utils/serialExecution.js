/** Returns `runExclusively(task)`, which starts each task after the previous one has settled. */
export const createMutex = () => {
  let previousTask = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
};

/** Wraps `task` so that runs never overlap. Calls made during a run share one further run. */
export const coalesceCalls = (task) => {
  const runExclusively = createMutex();
  let waitingRun = null;
  let latestArguments;
  return (...taskArguments) => {
    latestArguments = taskArguments;
    waitingRun ??= runExclusively(() => {
      waitingRun = null;
      return task(...latestArguments);
    });
    return waitingRun;
  };
};
