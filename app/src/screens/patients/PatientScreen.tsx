export function PatientScreen(): null {
  return null;
}
