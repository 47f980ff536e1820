export function AppearanceScreen(): null {
  return null;
}
