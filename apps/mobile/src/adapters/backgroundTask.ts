import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "noonmark.sync";
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/** Must be called while the JavaScript bundle loads. The system decides when `task` runs. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
