/** The value that occurs most often. Of equals, the one that comes first. */
export function commonest(values: number[]): number {
  const count = (value: number): number =>
    values.filter(other => other === value).length;
  return values.reduce((best, value) =>
    count(value) > count(best) ? value : best,
  );
}
