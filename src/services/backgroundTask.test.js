import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createBackgroundTaskService } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { registerTask } = createBackgroundTaskService();

afterEach(() => jest.clearAllMocks());

test('the task is defined synchronously, because the system can run it at launch', () => {
  registerTask(async () => {});

  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

test('the defined task is registered with an interval in minutes', async () => {
  await registerTask(async () => {});

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

test('the task reports success only after it has finished', async () => {
  const steps = [];
  await registerTask(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    steps.push('finished');
  });
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;

  const result = await executeTask();

  expect([...steps, result]).toEqual(['finished', BackgroundTask.BackgroundTaskResult.Success]);
});
