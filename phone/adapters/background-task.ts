import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const MINIMUM_INTERVAL_MINUTES = 60;

/** Call at module scope: the system starts the bundle for the task without rendering anything. */
export function scheduleBackgroundTask(name: string, runTask: () => Promise<void>): Promise<void> {
  defineTask(name, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
