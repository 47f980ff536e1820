/** Ignores case, accents and the underscores in time zone names. */
function simplify(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase();
}

/** Whether the text holds every word that was typed, in any order. */
export function matchesWords(text: string, typed: string): boolean {
  const plain = simplify(text);
  return simplify(typed)
    .split(/\s+/)
    .every(word => plain.includes(word));
}
