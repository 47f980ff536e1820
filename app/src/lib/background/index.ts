import BackgroundFetch from 'react-native-background-fetch';

/** Neither system wakes an app more often. */
const EVERY_MINUTES = 15;

/**
 * Has the system run `refresh` now and then, also while the app is closed.
 * Call it as the bundle loads, since such a launch draws no screen.
 */
export function onBackgroundRefresh(refresh: () => Promise<void>): void {
  // The system wakes an app less often if it does not report that it is done.
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);

  async function run(taskId: string): Promise<void> {
    await refresh().catch((error: unknown) =>
      console.warn('The background refresh failed', error),
    );
    finish(taskId);
  }

  // Android uses this once the app's activity is gone.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: EVERY_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => void run(taskId),
    finish,
    // It rejects where the user has turned background refresh off.
  ).catch(() => undefined);
}
