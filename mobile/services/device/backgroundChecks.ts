import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const taskName = 'check-alerts';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const minimumIntervalMinutes = 15;

/** Must be called at module scope: the system runs the task without rendering any component. */
export function defineBackgroundCheck(runCheck: () => Promise<unknown>): void {
  TaskManager.defineTask(taskName, async () => {
    try {
      await runCheck();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export async function setBackgroundChecksEnabled(isEnabled: boolean): Promise<void> {
  // The status is Restricted in Expo Go and in the iOS simulator.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;

  if (isEnabled) {
    await BackgroundTask.registerTaskAsync(taskName, {
      minimumInterval: minimumIntervalMinutes,
    });
  } else {
    await BackgroundTask.unregisterTaskAsync(taskName);
  }
}
