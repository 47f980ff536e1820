import type {City} from '@physio/contract';
import {sql} from 'kysely';
import {planEachTime} from '../platform/database/driver';
import type {Db} from '../platform/database/schema';
import {cityKeys} from '../specialists/cityKeys';
import {PROFILES, type Sql} from './conditions';
import {beginsCity, isInCity} from './typedText';

const SUGGESTIONS = sql.lit(6);

/** One row for each city, in the spelling that most of its specialists use. */
function citiesWhere(condition: Sql, columns: Sql): Sql {
  return sql`
    select mode() within group (order by city) as name, count(*) as specialists, ${columns}
    from ${PROFILES} where bookable and city_key is not null and ${condition}
    group by city_key`;
}

async function citiesBegun(db: Db, typed: string): Promise<City[]> {
  const isSame = isInCity(typed);
  const cities = citiesWhere(
    typed ? sql`(${isSame} or ${beginsCity(typed)})` : sql`true`,
    sql`bool_or(${isSame}) as is_same`,
  );
  const {rows} = await sql<City>`${planEachTime}
    select name, case when is_same then 'same' else 'begun' end as match from (${cities}) city
    order by is_same desc, specialists desc, name limit ${SUGGESTIONS}
  `.execute(db);
  return rows;
}

/** Those in which at most half of the typed letters differ. */
async function citiesSpeltAlike(db: Db, typed: string): Promise<City[]> {
  const {key} = cityKeys(typed);
  const {rows} = await sql<City>`
    select name, 'alike' as match
    from (${citiesWhere(sql`true`, sql`max(city_keys) as keys`)}) city,
      lateral (select min(levenshtein(form, ${key})) as edits from unnest(keys) form) nearest
    where edits <= ${Math.floor(key.length / 2)}
    order by edits, specialists desc, name limit ${SUGGESTIONS}
  `.execute(db);
  return rows;
}

/** Only cities that have a bookable specialist. With nothing typed, the largest. */
export async function suggestCities(db: Db, typed = ''): Promise<City[]> {
  const begun = await citiesBegun(db, typed);
  return begun.length > 0 ? begun : citiesSpeltAlike(db, typed);
}
