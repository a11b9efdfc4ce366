/** The task runs only when a test, or the browser console, calls `runTask()`. */
export const createFakeBackgroundTaskService = () => {
  let registeredTask;
  return {
    registerTask: async (task) => {
      registeredTask = task;
    },
    runTask: () => registeredTask(),
  };
};
