/** Runs tasks one after another. A task that fails is logged, and the next runs. */
export function takingTurns(
  warning: string,
): (task: () => Promise<void>) => Promise<void> {
  let queue = Promise.resolve();
  return task =>
    (queue = queue
      .then(task)
      .catch((error: unknown) => console.warn(warning, error)));
}
