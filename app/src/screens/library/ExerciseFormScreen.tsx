export function ExerciseFormScreen(): null {
  return null;
}
