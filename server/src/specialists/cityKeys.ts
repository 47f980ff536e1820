import {spellingsOf, wordsOf} from './spelling';

/** Two cities are the same if the `key` of either is among the `keys` of the other. */
export interface CityKeys {
  /** The whole name. Equal for "Saint-Malo" and "St Malo", or "München" and "Muenchen". */
  key: string;
  /** The whole name and its short forms, such as "frankfurt" for Frankfurt am Main. */
  keys: string[];
}

/** Keeps a key well within what an index and `levenshtein` take. */
const KEY_LETTERS = 60;
/** What follows one of these only tells a town from its namesakes. */
const LINKING_WORDS = new Set(
  'am an im ob bei upon on under sur sous en de del di da do aan nad city'.split(
    ' ',
  ),
);
export const COUNTRY_CODES = new Set(['uk', 'gb', 'us', 'usa']);

const isLink = (word: string, index: number): boolean =>
  index > 0 && LINKING_WORDS.has(word);

function keyOf(words: string[]): string {
  const letters = words
    .filter((word, index) => !isLink(word, index))
    .map(word => spellingsOf(word)[0])
    .join('')
    // Where a keyboard lacks ä, ø or å, people type either the bare letter or these pairs.
    .replace(/([aou])e|(a)a/g, '$1$2');
  return [...letters].slice(0, KEY_LETTERS).join('');
}

const isStateCode = (word: string): boolean => /^[a-z]{2}$/.test(word);

/** A region or a country after the name is left out, but a state's code tells Portland, OR from Portland, ME. */
export function cityKeys(city: string): CityKeys {
  const [name = '', region = ''] = city.split(',');
  const words = [
    ...wordsOf(name),
    ...wordsOf(region).slice(0, 1).filter(isStateCode),
  ].filter((word, index) => index === 0 || !COUNTRY_CODES.has(word));
  const linkAt = words.findIndex(isLink);
  const shortForms = [
    wordsOf(name.replace(/[(/].*/, '')),
    words.filter(word => !/\d/.test(word)),
    isStateCode(words.at(-1) ?? '') ? words.slice(0, -1) : [],
    linkAt > 0 ? words.slice(0, linkAt) : [],
    // Kingston upon Hull goes by its river.
    words[linkAt] === 'upon' ? words.slice(linkAt + 1) : [],
  ];
  const keys = [words, ...shortForms].map(keyOf).filter(Boolean);
  return {key: keyOf(words), keys: [...new Set(keys)]};
}
