import type {Page} from '@playwright/test';
import {field} from './steps/controls';
import {expect, PASSWORD, test} from './support/fixtures';

const MONDAY_AT_TEN = '2027-01-11T10:00:00.000Z';

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const nextVisit = (page: Page) =>
  page.getByRole('group', {name: 'Next appointment'});

async function signUp(page: Page, role: RegExp, name: string, email: string) {
  await page.getByRole('tab', {name: 'I am new'}).click();
  await page.getByRole('radio', {name: role}).click();
  await field(page, 'Full name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Everything that the app keeps on the device. */
async function stored(page: Page) {
  return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

/** The app still loads, as it does on a phone, but no call gets through. */
async function cutOffServer(page: Page) {
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
}

async function renameOffline(page: Page, name: string) {
  await button(page, 'Settings').click();
  await button(page, 'Personal details').click();
  await field(page, 'Full name').fill(name);
  await button(page, 'Save').click();
  await expect(
    page.getByRole('group', {name: 'Save your personal details'}),
  ).toContainText('Not sent yet');
}

test('check 1: a new patient sees the empty prompts and no appointments', async ({
  open,
}) => {
  const page = await open();
  await signUp(page, /Patient/, 'Ana Silva', ' Ana@Example.test ');
  await field(page, 'Year of birth').fill('1975');
  await button(page, 'Continue').click();

  await expect(page.getByRole('heading', {name: 'Home'})).toBeVisible();
  await expect(page.getByText('No appointments')).toBeVisible();
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await expect(nextVisit(page)).toBeHidden();
  await button(page, 'Find a specialist').click();
  await expect(
    page.getByRole('tab', {name: 'Search', selected: true}),
  ).toBeVisible();
});

test('a specialist signs up, describes the practice and lands on Services', async ({
  open,
  world,
}) => {
  const page = await open(null, {timezoneId: 'Europe/Lisbon'});
  await signUp(page, /Specialist/, 'Maya Okafor', 'maya@example.test');
  await page.getByRole('button', {name: /^Specialty/}).click();
  await page.getByRole('radio', {name: 'Osteopath'}).click();
  await button(page, 'Continue').click();
  await expect(
    page.getByText('Visits in person need an address'),
  ).toBeVisible();

  await field(page, 'Practice address').fill('Marienplatz 8');
  await field(page, 'City').fill('München');
  await page.getByRole('button', {name: 'Time zone: Europe/Lisbon'}).click();
  await field(page, 'Search').fill('munich');
  await page.getByRole('radio', {name: /Europe\/Berlin/}).click();
  await field(page, 'Latitude').fill('48,137');
  await field(page, 'Longitude').fill(' 11.576');
  await button(page, 'Continue').click();

  await expect(
    page.getByRole('tab', {name: 'Services', selected: true}),
  ).toBeVisible();
  expect(await world.query('select * from specialist_profiles')).toMatchObject([
    {status: 'pending', timeZone: 'Europe/Berlin', lat: 48.137, lng: 11.576},
  ]);
});

test('a refused sign-in says why and keeps what was typed', async ({
  open,
  people,
}) => {
  const {email} = await people.patient();
  const page = await open();
  await signIn(page, email, 'not my password');
  await expect(page.getByRole('alert')).toHaveText(
    'Wrong e-mail address or password',
  );
  await expect(field(page, 'E-mail')).toHaveValue(email);

  await signIn(page, email.toUpperCase());
  await expect(page.getByRole('heading', {name: 'Home'})).toBeVisible();
});

test('an expired token is renewed once, even if the first reply is lost', async ({
  open,
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const page = await open(ana);
  await expect(page.getByText('No appointments')).toBeVisible();
  const refreshes: unknown[] = [];
  await page.route('**/auth/refresh', async route => {
    const response = await route.fetch();
    const first = refreshes.push(route.request().postDataJSON()) === 1;
    await (first ? route.abort() : route.fulfill({response}));
  });

  world.clock.set('2027-01-06T10:00:00Z');
  await ana.bookAndPay(maya, MONDAY_AT_TEN);

  await expect(nextVisit(page)).toContainText('Mon 11 Jan, 10:00');
  expect(refreshes).toEqual([refreshes[0], refreshes[0]]);
});

test('a session that the server ended signs out, and its unsent write goes after the next sign-in', async ({
  open,
  people,
  world,
}) => {
  const ana = await people.patient();
  const page = await open(ana);
  await expect(page.getByText('No appointments')).toBeVisible();
  await page.context().setOffline(true);
  await renameOffline(page, 'Ana Costa');
  await world.query('delete from sessions');
  await page.context().setOffline(false);

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signIn(page, ana.email);
  await expect(page.getByText('Ana Costa')).toBeVisible();
});

test('a cold start with the server unreachable reads the cache, and catches up later', async ({
  open,
  people,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(ana);
  await expect(nextVisit(page)).toBeVisible();
  await expect.poll(() => stored(page)).toContain(visit.id);

  await cutOffServer(page);
  await travelTo('2027-01-07T09:00:00Z');
  await page.reload();
  await expect(
    page.getByText('You are offline. This may be out of date.'),
  ).toBeVisible();
  await button(page, 'Details').click();
  await expect(page.getByText('Twisted it on the stairs.')).toBeVisible();
  await page.goBack();
  await renameOffline(page, 'Ana Costa');

  await page.reload();
  await expect(page.getByText('Not sent yet', {exact: true})).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Ana Costa')).toBeVisible();
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  await expect(page.getByText('You are offline')).toBeHidden();
});

test('signing out asks about unsent writes, ends the session and wipes the device', async ({
  open,
  people,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const tom = await people.patient({name: 'Tom Reyes'});
  await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(ana);
  await expect(nextVisit(page)).toBeVisible();
  await expect.poll(() => stored(page)).toContain('Twisted it');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await expect(nextVisit(otherTab)).toBeVisible();
  await page.bringToFront();
  await page.route('**/me', route => route.abort());
  await renameOffline(page, 'Ana Costa');
  const sessions = async () =>
    (await world.query('select 1 from sessions')).length;
  const before = await sessions();

  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();

  await expect(button(otherTab, 'Sign in')).toBeVisible();
  await expect.poll(sessions).toBe(before - 1);
  await expect
    .poll(() => stored(page))
    .not.toMatch(/Ana |Maya|Twisted|refreshToken/);
  await page.unrouteAll();
  await signIn(page, tom.email);
  await expect(page.getByText('No appointments')).toBeVisible();
  expect((await ana.ok('getMe')).displayName).toBe('Ana Silva');
});

test('a change of zone asks about the visits that it leaves outside the hours', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(maya);
  await button(page, 'Settings').click();
  await button(page, 'Practice profile').click();
  await page.getByRole('button', {name: /^Time zone/}).click();
  await field(page, 'Search').fill('new york');
  await page.getByRole('radio', {name: /America\/New York/}).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Save and keep the visit').click();

  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  expect((await maya.ok('getMyProfile')).timeZone).toBe('America/New_York');
  expect((await ana.appointment(visit)).status).toBe('confirmed');
});
