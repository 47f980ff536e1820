export function PasswordScreen(): null {
  return null;
}
