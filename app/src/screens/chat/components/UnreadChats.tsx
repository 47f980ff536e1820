export function UnreadChats(): null {
  return null;
}
