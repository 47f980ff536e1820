import {foldText} from '@physio/contract';

// Words are folded here and not by PostgreSQL's parser, whose idea of a letter
// and of case depends on the locale that the database was created with.

/** Later letters tell no two names apart, and would only lengthen a query. */
const WORD_LETTERS = 24;
const APOSTROPHES = /['’‘`´ʼʻ]/g;
/** Stands for one letter, whichever it is. */
const ANY_LETTER = '_';
/** With one letter changed, a shorter word could be any other. */
const SHORTEST_MISSPELT = 3;

/** Each list holds the ways to write one word, the shortest first. */
const ABBREVIATIONS = [
  ['st', 'ste', 'saint', 'sainte', 'sankt'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];

export function spellingsOf(word: string): string[] {
  return ABBREVIATIONS.find(forms => forms.includes(word)) ?? [word];
}

/** Folded words of letters and digits only. Each Chinese character is a word. */
export function wordsOf(text: string): string[] {
  const spaced = foldText(text.replace(APOSTROPHES, '')).replace(
    /\p{Script=Han}/gu,
    ' $& ',
  );
  return (spaced.match(/[\p{L}\p{N}]+/gu) ?? []).map(word =>
    [...word].slice(0, WORD_LETTERS).join(''),
  );
}

/** Every word that finds the text: also "brien" for O'Brien, "mueller" for Müller and "desouza" for De Souza. */
export function wordsFinding(text: string): string[] {
  const words = wordsOf(text);
  return [
    ...words.flatMap(spellingsOf),
    ...wordsOf(text.replace(APOSTROPHES, ' ')),
    ...wordsOf(text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e')),
    ...words.slice(1).flatMap((word, index) => wordsOf(words[index] + word)),
  ];
}

function editEachLetter(
  word: string,
  edit: (before: string, letter: string, after: string[]) => string[],
): string[] {
  const letters = [...word];
  if (letters.length < SHORTEST_MISSPELT) return [];
  return letters.flatMap((letter, index) =>
    edit(letters.slice(0, index).join(''), letter, letters.slice(index + 1)),
  );
}

/** What is stored for a word: itself, and itself with each letter masked in turn. */
export function lexemesOf(word: string): string[] {
  return [
    word,
    ...editEachLetter(word, (before, _letter, after) => [
      before + ANY_LETTER + after.join(''),
    ]),
  ];
}

/** The lexemes of the words that a typed one misses by a letter: wrong, left out, added or swapped. */
export function lexemesNear(typed: string): string[] {
  return editEachLetter(typed, (before, letter, after) => {
    const [next = '', ...rest] = after;
    return [
      before + ANY_LETTER + after.join(''),
      before + ANY_LETTER + letter + after.join(''),
      before + after.join(''),
      before + next + letter + rest.join(''),
    ];
  });
}
