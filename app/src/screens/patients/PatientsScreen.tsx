export function PatientsScreen(): null {
  return null;
}
