export function MessageButton(_props: {otherUserId: string}): null {
  return null;
}
