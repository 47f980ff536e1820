/** A page makes no copies of the files that it is given. */
export function discardLeftovers(): Promise<void> {
  return Promise.resolve();
}
