import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'catch-up';
/** The least that Android allows. Both systems may wait much longer. */
const INTERVAL_MINUTES = 15;

/** Work that the system runs now and then, also while the app is closed. */
export const backgroundTask = {
  /** Called once, as the bundle loads. `run` resolves to whether all went well. */
  define(run: () => Promise<boolean>): void {
    defineTask(NAME, async () =>
      (await run()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },
  enable: (): Promise<void> => registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }),
  disable: (): Promise<void> => unregisterTaskAsync(NAME),
};
