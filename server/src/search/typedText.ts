import {SPECIALTIES} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {cityKeys, COUNTRY_CODES} from '../specialists/cityKeys';
import {specialtyLexeme} from '../specialists/searchTerms';
import {lexemesNear, lexemesOf, wordsOf} from '../specialists/spelling';
import {SPECIALTY_WORDS} from './specialtyWords';

// Conditions on `search_terms`, for text as a patient typed it.

type Condition = RawBuilder<boolean>;

const MOST_WORDS = 8;
const MOST_TERMS_PLANNED = 1 + SPECIALTIES.length;
/** A shorter word that is both unfinished and misspelt would find too many. */
const SHORTEST_UNFINISHED_MISSPELT = 5;
/** Titles, and the words with which people join a specialty to a place. */
const FILLERS = new Set([
  ...'dr dra doctor prof professor med mr mrs ms miss mx sir herr frau'.split(
    ' ',
  ),
  ...'dpt md phd bsc msc mcsp in near at the'.split(' '),
  ...COUNTRY_CODES,
]);
/** An initial, as in "Maya J. Okafor", or a state's code after a city. */
const OFTEN_NOT_STORED = /(?<!\S)\p{L}\.|(?<=\p{Ll}),? [A-Z]{2}$/gu;

/** A lexeme, or with `isPrefix` every lexeme that begins so. */
interface Term {
  lexeme: string;
  isPrefix: boolean;
}

const whole = (lexeme: string): Term[] => [{lexeme, isPrefix: false}];
const begun = (lexeme: string): Term[] => [{lexeme, isPrefix: true}];

function misspelt(word: string): Term[] {
  const isPrefix = word.length >= SHORTEST_UNFINISHED_MISSPELT;
  return lexemesNear(word).map(lexeme => ({lexeme, isPrefix}));
}

const SPECIALTY_LEXEMES = SPECIALTIES.map(specialty => ({
  specialty,
  lexemes: SPECIALTY_WORDS[specialty].split(' ').flatMap(lexemesOf),
}));

/** A specialty is stored as one lexeme, which keeps its many names out of every row. */
function specialtiesNamed(terms: Term[]): Term[] {
  return SPECIALTY_LEXEMES.filter(({lexemes}) =>
    terms.some(({lexeme, isPrefix}) =>
      lexemes.some(stored =>
        isPrefix ? stored.startsWith(lexeme) : stored === lexeme,
      ),
    ),
  ).flatMap(({specialty}) => whole(specialtyLexeme(specialty)));
}

/** Each list is the ways to read one word. Lexemes hold no quote, and the query is a parameter. */
function holdsEach(column: string, readings: Term[][]): Condition {
  if (readings.length === 0) return sql`false`;
  const anyOf = (terms: Term[]): string =>
    terms
      .map(({lexeme, isPrefix}) => `'${lexeme}'${isPrefix ? ':*' : ''}`)
      .join(' | ');
  const tsquery = readings.map(terms => `(${anyOf(terms)})`).join(' & ');
  // From so many misspellings the planner would expect many matches, and pass over the index.
  return readings.some(terms => terms.length > MOST_TERMS_PLANNED)
    ? sql`${sql.ref(column)} @@ (select ${tsquery}::tsquery)`
    : sql`${sql.ref(column)} @@ ${tsquery}::tsquery`;
}

/** Fillers count only where nothing else was typed, as "Dr" also begins "Drake". */
function tellingWords(text: string): string[] {
  const words = wordsOf(text);
  const telling = words.filter(word => !FILLERS.has(word));
  return (telling.length > 0 ? telling : words).slice(0, MOST_WORDS);
}

function holdsWords(
  words: string[],
  read: (word: string) => Term[],
): Condition {
  return holdsEach(
    'words',
    words.map(word => [...read(word), ...specialtiesNamed(read(word))]),
  );
}

function holdsNearly(words: string[]): Condition {
  return holdsEach(
    'words',
    words.map(word => {
      const named = specialtiesNamed(begun(word));
      // "physio" is no misspelling of "physiatrist".
      const specialties =
        named.length > 0 ? named : specialtiesNamed(misspelt(word));
      return [...begun(word), ...misspelt(word), ...specialties];
    }),
  );
}

export function isInCity(city: string): Condition {
  const {key, keys} = cityKeys(city);
  return sql`(city_keys @> ${[key]}::text[] or city_key = any(${keys}::text[]))`;
}

export function beginsCity(text: string): Condition {
  return holdsEach('cityWords', tellingWords(text).map(begun));
}

/**
 * The specialists whose name, specialty or city the text gives, in three groups
 * that do not overlap: by whole words, by unfinished ones, and by a near miss.
 */
export function textMatches(text: string): Condition[] {
  const words = tellingWords(text);
  const byWhole = holdsWords(words, whole);
  const byBegun = holdsWords(words, begun);
  const byNearMiss = sql`(${holdsNearly(tellingWords(text.replace(OFTEN_NOT_STORED, ' ')))}
    or ${holdsEach('words', wordsOf(words.join('')).map(begun))}
    or ${isInCity(text)})`;
  return [
    byWhole,
    sql`(${byBegun} and not ${byWhole})`,
    sql`(${byNearMiss} and not ${byBegun})`,
  ];
}
