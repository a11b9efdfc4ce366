import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'refresh-reminders';
// A lower bound. The system decides when the task runs, and iOS can wait for days.
const MINIMUM_INTERVAL_MINUTES = 30;

export const createBackgroundTaskService = () => ({
  /** Call this while the entry file loads: the system can start the app only to run the task. */
  registerTask: (runTask) => {
    TaskManager.defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    return BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
});
