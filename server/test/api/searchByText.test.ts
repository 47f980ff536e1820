import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {storePractices} from '../../src/demo/practices';
import {writeMissingSearchTerms} from '../../src/specialists/searchTerms';
import {PROFILE} from '../support/people';
import {test} from '../support/useWorld';

const CAST = [
  ['Maya Okafor', 'Leeds'],
  ['Chidi Okafor', 'Leeds', 'osteopath'],
  ['Dr. Seán O’Brien', 'Kingston upon Hull', 'sports_doctor'],
  ['Jürgen Müller', 'München', 'orthopedist'],
  ['Łucja De Souza-Weiß', 'Frankfurt am Main', 'rehabilitation_doctor'],
  ['Jon Li', 'St. Louis', 'massage_therapist'],
  ['John Lindqvist', 'Saint-Malo', 'rheumatologist'],
  ['Jonas Drake', 'New York', 'rheumatologist'],
  ['Ольга Петрова', 'Москва', 'pediatric_physiotherapist'],
  ['王小明', '北京', 'rheumatologist'],
  ['Ada Oregon', 'Portland, OR', 'rheumatologist'],
  ['Eve Casco', 'Portland, ME', 'rheumatologist'],
  ['Ulf Quist', 'Aarhus', 'rheumatologist'],
];

/** `found` gives the first word of each name. */
async function withCast(world) {
  const practices = CAST.map(
    ([displayName, city, specialty = 'physiotherapist']) => ({
      id: randomUUID(),
      displayName,
      city,
      specialty,
      timeZone: 'UTC',
      services: [],
      rules: [],
    }),
  );
  await storePractices(world.ctx.db, practices as never, world.clock.now());
  const ana = await world.people.patient();
  const found = async query =>
    (await ana.ok('searchSpecialists', {query})).items.map(({displayName}) =>
      displayName.replace('Dr. ', '').split(' ').at(0),
    );
  const cities = async q =>
    (await ana.ok('suggestCities', {query: {q}})).items.map(
      ({name, match}) => `${name}: ${match}`,
    );
  return {ana, found, cities};
}

test('one text finds a name, a specialty or a city as people type them', async ({
  world,
}) => {
  const {found} = await withCast(world);
  const typedFor = {
    Maya: [
      ...[
        '  MAYA ',
        'okafor maya',
        'Okafor, Maya',
        'Dr Maya Okafor, DPT',
        'maya oka',
      ],
      ...[
        'Maya J. Okafor',
        'maya okefor',
        'maya okfor',
        'maya okaffor',
        'maya okafro',
      ],
      ...[
        'maya ukafor',
        'maya okefo',
        'physio in Leeds',
        'physical therapy leeds, UK',
      ],
      'Ｍａｙａ',
    ],
    'Chidi Maya': ['okafor', 'Leeds, UK', 'Leeds, West Yorkshire', 'leds'],
    Chidi: ['osteopath', 'ostiopath', 'Osteopathy', 'osteo okafor'],
    Seán: [
      "sean o'brien",
      'obrien',
      'O Brien',
      'O´Brien',
      'brien',
      'Hull',
      'sports doctor',
    ],
    Jürgen: [
      'muller',
      'Juergen Mueller',
      'Müller'.normalize('NFD'),
      'muenchen',
      'orthopaedic',
    ],
    Łucja: ['lucja weiss', 'desouza', 'souza', 'Frankfurt', 'rehab'],
    Jon: ['Saint Louis', 'St. Louis, MO', 'massage St Louis MO'],
    John: ['St Malo', 'lind qvist'],
    Ольга: ['ПЕТРОВА', 'петрава', 'моск', 'paediatric physio'],
    王小明: ['王', '小明', '王 小明'],
    'Maya Ольга': ['physio', 'physiotherapist'],
    'Jonas Seán': ['Dr'],
    '': [
      'maya nobody',
      'okefur',
      '%',
      '_',
      "':* | !'",
      '\\',
      'ﷺ'.repeat(80),
      '#osteopat h z',
    ],
  };
  for (const [names, texts] of Object.entries(typedFor)) {
    for (const q of texts)
      expect.soft((await found({q})).sort().join(' '), q).toBe(names);
  }
  expect(await found({q: ' '})).toHaveLength(CAST.length);
  expect(await found({q: 'okafor', specialty: 'osteopath'})).toEqual(['Chidi']);
});

test('whole words come before unfinished ones and misspellings, in every order and across pages', async ({
  people,
}) => {
  const cheapestLast = ['Jon Li', 'Jonas Drake', 'John Ross'];
  for (const [index, name] of cheapestLast.entries())
    await people.specialist({
      name,
      service: {priceMinor: 5000 - index},
      profile: {lat: 50 - index, lng: 0},
    });
  const ana = await people.patient();
  for (const sort of ['soonest', 'rating', 'distance', 'price']) {
    const query = {q: 'jon', sort, lat: 0, lng: 0, currency: 'GBP', limit: 1};
    const names = [];
    let cursor;
    do {
      const page = await ana.ok('searchSpecialists', {
        query: {...query, cursor},
      });
      names.push(page.items[0].displayName);
      cursor = page.nextCursor;
    } while (cursor);
    expect(names, sort).toEqual(cheapestLast);
  }
});

test('the city filter knows a city by its other spellings, and not its namesakes', async ({
  world,
}) => {
  const {found} = await withCast(world);
  const typedFor = {
    Jon: ['Saint Louis', 'St. Louis, MO', 'st louis mo', 'St. Louis, Missouri'],
    John: ['St Malo', 'saint malo'],
    Jürgen: ['Muenchen', 'Munchen', '80331 München'],
    Łucja: ['Frankfurt', 'Frankfurt/Main', 'Frankfurt am Main, DE'],
    Seán: ['Hull', 'Kingston-on-Hull', 'Hull, UK'],
    'Chidi Maya': ['Leeds, UK', 'leeds uk', 'Leeds (West Yorkshire)'],
    Jonas: ['New York City', 'New York, NY'],
    Ольга: ['МОСКВА'],
    Ulf: ['Århus'],
    'Ada Eve': ['Portland'],
    Ada: ['Portland, OR'],
    '': [
      'York',
      'Louis',
      'Frankfurt an der Oder',
      'Kingston upon Thames',
      'Leds',
      ',',
    ],
  };
  for (const [names, cities] of Object.entries(typedFor)) {
    for (const city of cities)
      expect.soft((await found({city})).sort().join(' '), city).toBe(names);
  }
});

test('suggests the cities that have specialists, or else the nearest spellings', async ({
  world,
  people,
}) => {
  const {cities} = await withCast(world);
  await people.specialist({profile: {city: 'LEEDS, UK'}});
  await people.specialist({profile: {city: 'Leicester'}, verified: false});
  expect((await cities(undefined))[0]).toBe('Leeds: begun');
  expect(await cities('le')).toEqual(['Leeds: begun']);
  expect(await cities('hull')).toEqual(['Kingston upon Hull: same']);
  expect(await cities('sain')).toEqual([
    'Saint-Malo: begun',
    'St. Louis: begun',
  ]);
  expect(await cities('York')).toEqual(['New York: begun']);
  expect(await cities('Leds')).toEqual(['Leeds: alike']);
  expect(await cities('Munich')).toEqual(['München: alike']);
  expect(await cities('Frankfrut')).toEqual(['Frankfurt am Main: alike']);
  for (const q of ['Leicester', '%', 'ﷺ'.repeat(80)])
    expect(await cities(q)).toEqual([]);
});

test('the words follow a move and a new name, and a starting server writes those that are missing', async ({
  world,
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const count = async q =>
    (await ana.ok('searchSpecialists', {query: {q}})).items.length;
  await maya.ok('putMyProfile', {body: {...PROFILE, city: 'York'}});
  expect([await count('york'), await count('leeds')]).toEqual([1, 0]);
  await maya.ok('updateMe', {body: {displayName: 'Maya Whitlock'}});
  expect([await count('whitlock'), await count('okafor')]).toEqual([0, 0]);
  await people.judge(maya, {status: 'verified'});
  expect([await count('whitlock'), await count('okafor')]).toEqual([1, 0]);

  await world.query('delete from search_terms');
  await writeMissingSearchTerms(world.ctx.db);
  expect(await count('whitlock')).toBe(1);
});
