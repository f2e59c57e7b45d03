import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { defineBackgroundCheck, setBackgroundChecksEnabled } from './backgroundChecks';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

function defineTask(runCheck = async () => {}) {
  defineBackgroundCheck(runCheck);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { taskName, runTask };
}

beforeEach(() => {
  jest.resetAllMocks();
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

test('the task runs the check and reports success', async () => {
  const runCheck = jest.fn();

  expect(await defineTask(runCheck).runTask()).toBe(BackgroundTaskResult.Success);
  expect(runCheck).toHaveBeenCalledTimes(1);
});

test('the task reports a failed check', async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error('Network request failed.')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('enabling registers the defined task', async () => {
  const { taskName } = defineTask();

  await setBackgroundChecksEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('disabling unregisters the defined task', async () => {
  const { taskName } = defineTask();

  await setBackgroundChecksEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('registers nothing where background tasks are restricted, as in Expo Go', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

  await setBackgroundChecksEnabled(true);

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});
