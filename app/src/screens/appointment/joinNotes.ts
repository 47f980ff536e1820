/** Two edits of one note as one text, with what both began from given once. */
export function joinNotes(basis: string, theirs: string, mine: string): string {
  const bothAdded = theirs.startsWith(basis) && mine.startsWith(basis);
  const added = bothAdded ? mine.slice(basis.length).trim() : mine;
  return [theirs, added].filter(Boolean).join('\n\n');
}
