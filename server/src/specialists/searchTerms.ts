import type {Specialty} from '@physio/contract';
import {sql} from 'kysely';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db} from '../platform/database/schema';
import {cityKeys} from './cityKeys';
import {lexemesOf, wordsFinding} from './spelling';

/** No typed word begins like this, so only `search/typedText.ts` leads to it. */
export const specialtyLexeme = (specialty: Specialty): string =>
  `#${specialty}`;

/** Rewrites the words and city keys by which Search finds these specialists. */
export async function writeSearchTerms(
  db: Db,
  specialistIds: string[],
): Promise<void> {
  const profiles = await db
    .selectFrom('specialistProfiles as profile')
    .innerJoin('users', 'id', 'userId')
    .select(['userId', 'displayName', 'specialty', 'profile.city'])
    .where(isAnyOf('userId', specialistIds))
    // Servers that start together then lock their rows in one order.
    .orderBy('userId')
    .execute();
  if (profiles.length === 0) return;
  const rows = profiles.map(({userId, displayName, specialty, city}) => {
    const cityWords = wordsFinding(city ?? '');
    const {key, keys} = cityKeys(city ?? '');
    const lexemes = [...wordsFinding(displayName), ...cityWords].flatMap(
      lexemesOf,
    );
    return {
      userId,
      words: sql<string>`array_to_tsvector(${[...lexemes, specialtyLexeme(specialty)]}::text[])`,
      cityWords: sql<string>`array_to_tsvector(${cityWords}::text[])`,
      cityKey: key || null,
      cityKeys: keys,
    };
  });
  await db
    .insertInto('searchTerms')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet(({ref}) => ({
        words: ref('excluded.words'),
        cityWords: ref('excluded.cityWords'),
        cityKey: ref('excluded.cityKey'),
        cityKeys: ref('excluded.cityKeys'),
      })),
    )
    .execute();
}

const BATCH = 500;

/** Runs as a server starts, since neither a backup nor a migration brings the terms. */
export async function writeMissingSearchTerms(db: Db): Promise<void> {
  const missing = await db
    .selectFrom('specialistProfiles as profile')
    .select('userId')
    .where(
      sql<boolean>`bookable and not exists (
      select from search_terms where user_id = profile.user_id)`,
    )
    .orderBy('userId')
    .execute();
  const ids = missing.map(profile => profile.userId);
  for (let from = 0; from < ids.length; from += BATCH)
    await writeSearchTerms(db, ids.slice(from, from + BATCH));
}
