import {expect} from 'vitest';
import {Random} from '../../src/demo/random';
import {EVERY_DAY, hours} from '../support/people';
import {at, test as base} from '../support/useWorld';

const test = base.extend({
  ana: ({people}, provide) => people.patient().then(provide),
});

const search = async (patient, query = {}) =>
  (await patient.ok('searchSpecialists', {query})).items;
const names = async (patient, query = {}) =>
  (await search(patient, query)).map(item => item.displayName);

test('finds only verified, subscribed specialists', async ({people, ana}) => {
  await people.specialist({name: 'Ready'});
  await people.specialist({name: 'No services', service: null});
  const hidden = [
    await people.specialist({verified: false}),
    await people.specialist({subscribed: false}),
  ];
  expect(await names(ana, {sort: 'soonest'})).toEqual(['Ready', 'No services']);
  expect((await names(ana)).sort()).toEqual(['No services', 'Ready']);
  for (const {id} of hidden)
    expect((await ana.call('getSpecialist', {params: {id}})).status).toBe(404);
});

test('applies every filter', async ({world, people, ana}) => {
  await people.specialist({name: 'Leeds', profile: {lat: 53.8, lng: -1.55}});
  await people.specialist({
    name: 'York',
    profile: {city: 'York', lat: 53.96, lng: -1.08},
    service: {priceMinor: 3000},
  });
  await people.specialist({
    name: 'Lodz',
    profile: {city: 'Łódź', specialty: 'osteopath'},
    service: {mode: 'online', priceMinor: 100, currency: 'pln'},
  });
  await world.query(
    `update specialist_profiles set rating_avg = 4.5 where city = 'York'`,
  );
  const near = {lat: '53,8', lng: -1.5};
  expect(await names(ana, {specialty: 'osteopath'})).toEqual(['Lodz']);
  expect(await names(ana, {mode: 'online'})).toEqual(['Lodz']);
  for (const city of [' LODZ ', 'łódź', 'Łódź'.normalize('NFD')])
    expect(await names(ana, {city})).toEqual(['Lodz']);
  expect(await names(ana, {city: "%' or 1=1"})).toEqual([]);
  expect(await names(ana, {...near, radiusKm: 30})).toEqual(['Leeds']);
  expect(
    (await search(ana, {...near, sort: 'distance'})).map(
      item => item.distanceKm && Math.round(item.distanceKm),
    ),
  ).toEqual([3, 33, null]);
  expect(await names(ana, {maxPriceMinor: 3000, currency: 'gbp'})).toEqual([
    'York',
  ]);
  expect(await names(ana, {sort: 'price', currency: 'GBP'})).toEqual([
    'York',
    'Leeds',
  ]);
  expect(await names(ana, {minRating: 4.5})).toEqual(['York']);
});

test.for([
  [{maxPriceMinor: 5000}, 'currency'],
  [{radiusKm: 5}, 'lat'],
  [{dayParts: 'evening'}, 'timeZone'],
  [{dayParts: 'evening', timeZone: 'Mars/Base'}, 'timeZone'],
  [{minRating: 'high'}, 'minRating'],
  [{cursor: 'nonsense'}, 'cursor'],
])('refuses %j', async ([query, field], {ana}) => {
  expect(
    (await ana.call('searchSpecialists', {query})).body.fields,
  ).toHaveProperty([field as string]);
});

test('the earliest slot follows bookings, holds and the clock', async ({
  world,
  people,
  ana,
}) => {
  const maya = await people.specialist({rules: hours([1], '09:00', '11:00')});
  const earliest = async () => (await search(ana))[0].earliestSlot;
  expect(await earliest()).toBe(at('11 09:00'));
  await (await people.patient()).book(maya, at('11 09:00'));
  expect(await earliest()).toBe(at('11 10:00'));
  world.clock.set(at('06 09:15'));
  expect(await earliest()).toBe(at('11 09:00'));
  world.clock.set(at('11 08:01'));
  expect(await earliest()).toBe(at('18 09:00'));
});

test('the index keeps up as months pass', async ({world, people, ana}) => {
  await people.specialist({rules: hours([1], '18:00', '19:00')});
  world.clock.set('2027-04-01T00:00:00Z');
  await world.runDueWork();
  expect(
    await search(ana, {dayParts: 'evening', timeZone: 'Europe/London'}),
  ).toMatchObject([{earliestSlot: '2027-04-05T17:00:00.000Z'}]);
});

test('the soonest suitable time orders all matches, as each picker shows it', async ({
  people,
  ana,
}) => {
  const random = new Random(11);
  const zones = [
    'Europe/London',
    'America/New_York',
    'Asia/Kolkata',
    'Australia/Sydney',
  ];
  const specialists = [];
  for (let count = 0; count < 14; count++) {
    const from = random.between(10, 18);
    const specialist = await people.specialist({
      profile: {timeZone: random.pick(zones), bufferMin: random.pick([0, 10])},
      rules: hours(
        EVERY_DAY.filter(() => random.chance(0.4)),
        `${from}:${random.pick(['00', '20'])}`,
        `${from + 4}:00`,
      ),
      service: {durationMin: random.pick([45, 60, 90])},
    });
    specialist.services = [
      specialist.service,
      await specialist.addService({mode: 'online', durationMin: 25}),
    ];
    const start = (await ana.slots(specialist))[0];
    if (start)
      await (random.chance(0.4) ? ana : await people.patient()).bookAndPay(
        specialist,
        start,
      );
    specialists.push(specialist);
  }

  const preferences = [
    {},
    {dayParts: ['evening']},
    {weekdays: [0, 6], mode: 'in_person'},
    {weekdays: [2], dayParts: ['morning', 'evening']},
    {weekdays: [5], dayParts: ['afternoon'], mode: 'online'},
  ];
  for (const [index, {weekdays, dayParts, mode}] of preferences.entries()) {
    const timeZone = zones[index % zones.length];
    const suits = slot => {
      const local = new Date(
        `${new Date(slot).toLocaleString('sv', {timeZone}).replace(' ', 'T')}Z`,
      );
      const part =
        local.getUTCHours() < 5
          ? 'night'
          : local.getUTCHours() < 12
            ? 'morning'
            : local.getUTCHours() < 17
              ? 'afternoon'
              : 'evening';
      return (
        (weekdays?.includes(local.getUTCDay()) ?? true) &&
        (dayParts?.includes(part) ?? true)
      );
    };
    const expected = [];
    for (const specialist of specialists) {
      const firsts = [];
      for (const service of specialist.services.filter(
        one => one.mode === (mode ?? one.mode),
      )) {
        firsts.push(
          (
            await ana.slots(specialist, {
              serviceId: service.id,
              to: '2027-04-01T00:00:00Z',
            })
          ).find(suits),
        );
      }
      const [first] = firsts.sort();
      if (first || !(weekdays || dayParts))
        expected.push(`${first ?? null} ${specialist.id}`);
    }
    const shown = [];
    let cursor;
    do {
      const page = await ana.ok('searchSpecialists', {
        query: {
          weekdays,
          dayParts,
          mode,
          timeZone,
          sort: 'soonest',
          limit: 4,
          cursor,
        },
      });
      shown.push(...page.items.map(item => `${item.earliestSlot} ${item.id}`));
      cursor = page.nextCursor;
    } while (cursor);
    expect(shown).toEqual(expected.sort());
    expect(shown.length).toBeGreaterThan(0);
  }
});

test('every order reads the same a page at a time as in one go', async ({
  people,
  ana,
}) => {
  for (const [index, lat] of [
    53.8,
    53.81,
    53.81,
    53.9,
    55,
    55.1,
    40,
    null,
  ].entries()) {
    const specialist = await people.specialist({
      profile: {lat, lng: lat && -1.5},
      service: {priceMinor: 3000 + (index % 3) * 500},
      rules: hours([index % 7], '09:00', '12:00'),
    });
    await specialist.addService({priceMinor: 3500, durationMin: 20});
  }
  for (const sort of ['soonest', 'rating', 'distance', 'price']) {
    const query = {sort, lat: 53.8, lng: -1.5, currency: 'GBP'};
    const paged = [];
    let cursor;
    do {
      const page = await ana.ok('searchSpecialists', {
        query: {...query, limit: 1, cursor},
      });
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(paged).toHaveLength(8);
    expect(paged).toEqual(await search(ana, query));
  }
});

test('distance gives away no online-only place, and survives any coordinate', async ({
  people,
  ana,
}) => {
  await people.specialist({profile: {lat: 5e-324, lng: 5e-324}});
  await people.specialist({
    profile: {lat: 0, lng: 0, modes: ['online']},
    service: {mode: 'online'},
  });
  const results = await search(ana, {lat: 5e-324, lng: 0, sort: 'distance'});
  expect(results.map(item => item.distanceKm)).toEqual([0, null]);
});

test('a card leads with the visit that is meant for the patient, and the orders agree', async ({
  people,
  ana,
}) => {
  const maya = await people.specialist({
    name: 'Maya',
    rules: [
      ...hours([3], '12:00', '12:15'),
      ...hours([3], '15:00', '15:30'),
      ...hours([5], '09:00', '12:00'),
    ],
    service: {name: 'Assessment', priceMinor: 6400, audience: 'new'},
  });
  await maya.addService({
    name: 'Follow-up',
    durationMin: 30,
    priceMinor: 4000,
    audience: 'returning',
  });
  const freeCall = {
    name: 'Call',
    mode: 'online',
    durationMin: 15,
    priceMinor: 0,
  };
  await maya.addService(freeCall);
  await people.specialist({
    name: 'Tom',
    rules: hours([4], '09:00', '12:00'),
    service: {name: 'Visit'},
  });
  await people.specialist({
    name: 'Eva',
    rules: hours([6], '09:00', '12:00'),
    service: freeCall,
  });
  const cards = async query =>
    (await search(ana, query)).map(
      ({displayName, earliestService, fromPrice}) =>
        `${displayName} ${earliestService.name} ${fromPrice.priceMinor}`,
    );
  const byPrice = {sort: 'price', currency: 'GBP'};

  const asNew = ['Tom Visit 4800', 'Maya Assessment 6400', 'Eva Call 0'];
  expect(await cards({sort: 'soonest'})).toEqual(asNew);
  expect(await cards({sort: 'soonest', limit: 1})).toEqual([asNew[0]]);
  expect(await cards(byPrice)).toEqual([asNew[2], asNew[0], asNew[1]]);
  expect(await cards({sort: 'soonest', mode: 'online'})).toEqual([
    'Maya Call 0',
    'Eva Call 0',
  ]);
  expect(await cards({windows: '3_12:00_13:00', timeZone: 'UTC'})).toEqual([
    'Maya Call 0',
  ]);

  const hold = await ana.book(maya, at('15 09:00'));
  expect(await names(ana, {returning: true})).toEqual([]);
  await ana.pay(hold);
  const asReturning = ['Maya Follow-up 4000', 'Tom Visit 4800', 'Eva Call 0'];
  expect(await cards({sort: 'soonest'})).toEqual(asReturning);
  expect(await cards(byPrice)).toEqual([
    asReturning[2],
    asReturning[0],
    asReturning[1],
  ]);
  expect(await names(ana, {returning: true})).toEqual(['Maya']);
  expect(await names(await people.patient(), {returning: true})).toEqual([]);
});
