const dateTime = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const oneDecimal = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatDateTime(instant: string): string {
  return dateTime.format(new Date(instant));
}

export function formatRating(average: number): string {
  return oneDecimal.format(average);
}
