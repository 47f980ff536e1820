/** The phone app always has its whole window. */
export function useWholeWidth(_wanted: boolean): void {}
