export function WorkoutsScreen(): null {
  return null;
}
