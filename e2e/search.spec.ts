import type {Page} from '@playwright/test';
import {
  button,
  card,
  expectScrollsTo,
  field,
  heading,
  press,
  sheet,
  tab,
} from './steps/controls';
import {expectLive, stored} from './steps/device';
import {openSearch, saveSuitableTimes, times} from './steps/finding';
import {EVERY_DAY, expect, hours, test} from './support/fixtures';

const LEEDS = {lat: 53.8, lng: -1.55};
const YORK = {city: 'York', address: '3 Stonegate', lat: 53.96, lng: -1.08};

async function expectResults(page: Page, names: string[]) {
  await expect(page.getByRole('group')).toHaveText(
    names.map(name => new RegExp(name)),
  );
}

const searchBox = (page: Page) => field(page, 'Name, specialty or city');

async function filter(page: Page, choose: () => Promise<unknown>) {
  await button(page, /^Filters/).click();
  await choose();
  await button(page, 'Show specialists').click();
  await expect(sheet(page)).toBeHidden();
}

async function sortBy(page: Page, name: string) {
  await button(page, /^Sort by/).click();
  await page.getByRole('radio', {name}).click();
  await expect(sheet(page, 'Sort by')).toBeHidden();
}

test('check 12: a pending specialist does not appear in Search', async ({
  people,
  open,
}) => {
  await people.specialist();
  const pending = await people.specialist({
    name: 'Paul Ending',
    verified: false,
  });
  const page = await open(await people.patient());
  await openSearch(page);
  await expectResults(page, ['Maya Okafor']);

  await people.judge(pending, {status: 'verified'});
  await page.reload();
  await openSearch(page);
  await expect(card(page, 'Paul Ending')).toBeVisible();
});

test('filters and sorts narrow the list, and an empty one says what to loosen', async ({
  people,
  open,
  travelTo,
}) => {
  const maya = await people.specialist({profile: LEEDS});
  await people.specialist({
    name: 'Olga Stein',
    profile: {...YORK, specialty: 'osteopath'},
    service: {mode: 'online', priceMinor: 4550},
    rules: hours([5], '09:00', '12:00'),
  });
  const patient = await people.patient();
  const visit = await patient.bookAndPay(maya, '2027-01-06T12:00:00Z');
  await travelTo('2027-01-06T13:30:00Z');
  await maya.change(visit, {status: 'completed'});
  const review = {appointmentId: visit.id, stars: 5, text: 'Kind and clear.'};
  await patient.ok('createReview', {body: review});
  const page = await open(await people.patient(), {
    permissions: ['geolocation'],
    geolocation: {latitude: YORK.lat, longitude: YORK.lng},
  });
  const radio = (name: string) => page.getByRole('radio', {name, exact: true});
  const remove = (name: string) =>
    button(page, `Remove filter: ${name}`).click();
  await openSearch(page);
  await expectResults(page, ['Maya.*5.0 • 1 review.*£48', 'Olga.*New.*£45.50']);

  await filter(page, async () => {
    await button(page, /^Specialty/).click();
    await radio('Osteopath').click();
    await radio('Online').click();
    await field(page, 'City').fill('  york ');
    await page.getByRole('textbox', {name: 'Highest price'}).fill('45,49');
  });
  await expect(page.getByText('No specialist matches')).toBeVisible();
  await button(page, 'Without “Up to £45.49”').click();
  await expectResults(page, ['Olga']);
  for (const name of ['Osteopath', 'Online', 'york']) await remove(name);

  await filter(page, () => radio('Rated 4.5 or more').click());
  await expectResults(page, ['Maya']);
  await remove('Rated');
  await sortBy(page, 'Lowest price');
  await expectResults(page, ['Olga', 'Maya']);
  await sortBy(page, 'Top rated');
  await expectResults(page, ['Maya', 'Olga']);
  await sortBy(page, 'Nearest');
  await expectResults(page, ['Olga.*away', 'Maya.*away']);
  await filter(page, () => page.getByRole('radio', {name: /^10 /}).click());
  await expectResults(page, ['Olga']);
});

test("with location denied, Search falls back to the patient's city", async ({
  people,
  open,
}) => {
  await people.specialist();
  await people.specialist({name: 'Olga Stein', profile: YORK});
  const page = await open(await people.patient({city: 'York'}), {
    permissions: [],
  });
  await openSearch(page);
  await button(page, 'Remove filter: York').click();
  await sortBy(page, 'Nearest');
  await expect(page.getByText('search by city instead')).toBeVisible();
  await expect(button(page, 'Remove filter: York')).toBeVisible();
  await expectResults(page, ['Olga']);
});

test('suitable times reorder Search, are remembered, and a time leads straight to Booking', async ({
  people,
  open,
}) => {
  await people.specialist();
  await people.specialist({
    name: 'Eve Late',
    rules: hours(EVERY_DAY, '16:00', '20:00'),
  });
  const patient = await people.patient();
  const page = await open(patient);
  await openSearch(page);
  await expectResults(page, ['Maya.*Today, 12:00', 'Eve.*Today, 16:00']);

  await saveSuitableTimes(page, ['Friday', 'Evening']);
  await expectResults(page, ['Eve.*Fri 8 Jan, 17:00']);
  await expect
    .poll(async () => (await patient.ok('getMe')).suitableTimes)
    .toEqual({
      weekdays: [5],
      dayParts: ['evening'],
    });

  await button(page, 'Book Fri 8 Jan, 17:00 with Eve Late').click();
  await expect(heading(page, 'Booking')).toBeVisible();
  await expect(page.getByText('Fri 8 Jan, 17:00–18:00').first()).toBeVisible();
});

test('Search pages through everyone once, and keeps its results offline', async ({
  people,
  open,
}) => {
  const names = Array.from({length: 23}, (_, n) => `Physio ${n}`);
  await Promise.all(names.map(name => people.specialist({name})));
  const page = await open(await people.patient());
  await openSearch(page);
  const results = page.getByRole('group');
  await expectScrollsTo(results, names.length);

  await page.context().setOffline(true);
  await expect(
    page.getByText('These results were saved earlier'),
  ).toBeVisible();
  await filter(page, () => page.getByRole('radio', {name: 'Online'}).click());
  await expect(page.getByText('These are your last results')).toBeVisible();
  await expect(results.first()).toContainText('Today, 12:00');
  await searchBox(page).fill('physio 22');
  await expectResults(page, ['Physio 22']);
  await press(page, 'Clear');

  await page.context().setOffline(false);
  await expect(page.getByText('No specialist matches')).toBeVisible();
});

test('Search opens on home and on those seen, finds a name anywhere, and keeps its filters', async ({
  world,
  people,
  open,
}) => {
  const [olga] = await Promise.all([
    people.specialist({
      name: 'Olga Stein',
      profile: {...YORK, specialty: 'osteopath'},
    }),
    people.specialist({
      name: 'Seán O’Brien',
      profile: {city: 'Kingston upon Hull'},
    }),
    people.specialist(),
  ]);
  const patient = await people.patient({city: 'leeds, UK'});
  await patient.bookAndPay(olga, '2027-01-11T10:00:00Z');
  const page = await open(patient);
  await page.goto(`${world.url}/app/search`);
  await expectResults(page, ['Olga', 'Maya']);
  await expect(heading(page, 'Your specialists')).toBeVisible();

  await searchBox(page).fill('dr obrian');
  await expectResults(page, ['Seán']);
  await expect(heading(page, 'Outside your filters and times')).toBeVisible();
  await searchBox(page).fill('Kingstown upon Hall');
  await expectResults(page, ['Seán']);
  await searchBox(page).fill('Yorrck');
  await press(page, 'Did you mean York?');
  await expectResults(page, ['Olga']);
  await searchBox(page).fill('hul');
  await press(page, 'In Kingston upon Hull');
  await page
    .getByRole('checkbox', {name: 'Physiotherapist', exact: true})
    .click();
  await sortBy(page, 'Top rated');
  await expectResults(page, ['Seán']);

  await expect
    .poll(() => stored(page))
    .toContain('\\"sort\\":\\"rating\\",\\"ownCity');
  await page.reload();
  await expect(button(page, 'Remove filter: Kingston upon Hull')).toBeVisible();
  await expect(button(page, 'Sort by: Top rated')).toBeVisible();
  await expectResults(page, ['Seán']);
});

test('cards follow bookings, reviews and the clock, and a rating leads to the reviews', async ({
  world,
  people,
  open,
  travelTo,
}) => {
  const maya = await people.specialist();
  const [ana, ben] = [await people.patient(), await people.patient()];
  const visit = await ben.bookAndPay(maya, '2027-01-06T12:00:00Z');
  await travelTo('2027-01-06T12:30:00Z');
  const page = await open(ana);
  await page.clock.install({time: world.clock.now()});
  await page.goto(`${world.url}/app/search`);
  await expectResults(page, ['New.*Today, 15:00']);
  await expectLive(world);

  await tab(page, 'Home').click();
  await maya.change(visit, {status: 'completed'});
  await ben.ok('createReview', {
    body: {appointmentId: visit.id, stars: 4, text: 'Kind.'},
  });
  await ben.bookAndPay(maya, '2027-01-06T15:00:00Z');
  await openSearch(page);
  await expectResults(page, ['4.0 • 1 review.*Today, 16:00']);

  world.clock.set('2027-01-06T14:01:00Z');
  await page.clock.fastForward('01:31:00');
  await expectResults(page, ['Tomorrow, 09:00']);

  await page.setViewportSize({width: 390, height: 600});
  await button(page, /^Maya/).click();
  await times(page).first().waitFor();
  await expect(page.getByRole('article')).not.toBeInViewport();
  await button(page, /^Rated 4.0/).click();
  await expect(page.getByRole('article')).toBeInViewport();
});
