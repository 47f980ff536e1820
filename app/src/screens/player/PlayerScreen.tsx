export function PlayerScreen(): null {
  return null;
}
