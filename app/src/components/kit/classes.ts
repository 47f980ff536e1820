/** Joins class names. Two that set one property have no defined winner. */
export function classes(...names: (string | false | undefined)[]): string {
  return names.filter(Boolean).join(' ');
}
