export function ExerciseScreen(): null {
  return null;
}
