/** Letters whose mark is part of their shape, so that normalising leaves it on. */
const PLAIN_LETTERS: Record<string, string> = {
  ς: 'σ',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Without case, accents and apostrophes, in any script. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\p{M}'’`]/gu, '')
    .replace(/[ςıłøđðħßæœþ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replaceAll('_', ' ')
    .trim();
}

/** Whether the text holds every word that was typed, in any order. */
export function matchesWords(text: string, typed: string): boolean {
  const plain = foldText(text);
  return foldText(typed)
    .split(/\s+/)
    .every(word => plain.includes(word));
}

/** After a country's code or a leading 0, this many digits tell one number from another. */
const OWN_DIGITS = 9;

export function looksLikePhone(typed: string): boolean {
  return /^[\s()+./-]*(\d[\s()+./-]*){3,}$/.test(typed);
}

/** By name, or by a part of the phone number however it is spaced. */
export function matchesPatient(
  patient: {displayName: string; phone: string | null},
  typed: string,
): boolean {
  if (!looksLikePhone(typed)) return matchesWords(patient.displayName, typed);
  const digits = typed
    .replace(/\D/g, '')
    .replace(/^0+(?=\d{3})/, '')
    .slice(-OWN_DIGITS);
  return (patient.phone ?? '').replace(/\D/g, '').includes(digits);
}
