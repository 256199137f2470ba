import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './types';

const TASK_NAME = 'catch-up';
/** The least that Android allows. iOS chooses its own time. */
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  cancel: () => unregisterTaskAsync(TASK_NAME),
};

export function defineBackgroundTask(work: () => Promise<void>) {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}
