/** A browser's screen reader follows the document's order, however it is drawn. */
export function useSpatialScreenReader(): boolean {
  return false;
}
