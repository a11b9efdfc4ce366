import { coalesceCalls, createMutex } from './serialExecution';

test('a mutex starts a task only after the previous one has finished', async () => {
  const runExclusively = createMutex();
  let counter = 0;
  const incrementCounter = async () => {
    const value = counter;
    await Promise.resolve();
    counter = value + 1;
  };

  await Promise.all([runExclusively(incrementCounter), runExclusively(incrementCounter)]);

  expect(counter).toBe(2);
});

test('a rejected task does not block the mutex', async () => {
  const runExclusively = createMutex();

  await expect(runExclusively(() => Promise.reject(new Error('failure')))).rejects.toThrow();

  await expect(runExclusively(() => 'result')).resolves.toBe('result');
});

test('calls made during a run share one further run, with the latest arguments', async () => {
  const receivedValues = [];
  let laterRuns;
  const runTask = coalesceCalls(async (value) => {
    receivedValues.push(value);
    if (value === 1) laterRuns = [runTask(2), runTask(3)];
  });

  await runTask(1);
  await Promise.all(laterRuns);

  expect(receivedValues).toEqual([1, 3]);
});
