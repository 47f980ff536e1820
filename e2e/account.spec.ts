import type {Page} from '@playwright/test';
import {MONDAY_AT_TEN} from './steps/booking';
import {enterCode} from './steps/code';
import {
  button,
  card,
  field,
  heading,
  press,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {cutOffServer, expectCached, stored} from './steps/device';
import {expect, PASSWORD, test} from './support/fixtures';

const nextVisit = (page: Page) => card(page, 'Next appointment');

async function signUp(page: Page, role: RegExp, name: string, email: string) {
  await tab(page, 'I am new').click();
  await page.getByRole('radio', {name: role}).click();
  await field(page, 'Full name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
}

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

async function renameOffline(page: Page, name: string) {
  await press(page, 'Settings');
  await press(page, 'Personal details');
  await field(page, 'Full name').fill(name);
  await press(page, 'Save');
  await expect(card(page, 'Save your personal details')).toContainText(
    'Not sent yet',
  );
}

test('check 1: a new patient sees the empty prompts and no appointments', async ({
  open,
}) => {
  const page = await open();
  await signUp(page, /Patient/, 'Ana Silva', ' Ana@Example.test ');
  await expect(page.getByText('ana@example.test')).toBeVisible();
  await expect(field(page, 'Code')).toBeFocused();
  await enterCode(page);
  await field(page, 'Year of birth').fill('1975');
  await press(page, 'Continue');

  await expect(heading(page, 'Home')).toBeVisible();
  await expect(page.getByText('No appointments')).toBeVisible();
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await expect(nextVisit(page)).toBeHidden();
  await press(page, 'Find a specialist');
  await expect(
    page.getByRole('tab', {name: 'Search', selected: true}),
  ).toBeVisible();
});

test('a specialist puts the code off until the review, corrects the address and lands on Services', async ({
  open,
  world,
}) => {
  const page = await open(null, {timezoneId: 'Europe/Lisbon'});
  await signUp(page, /Specialist/, 'Maya Okafor', 'maya@exmaple.test');
  await press(page, 'Not now');
  await button(page, /^Specialty/).click();
  await page.getByRole('radio', {name: 'Osteopath'}).click();
  await press(page, 'Continue');
  await expect(
    page.getByText('Visits in person need an address'),
  ).toBeVisible();

  await field(page, 'Practice address').fill('Marienplatz 8');
  await field(page, 'City').fill('München');
  await button(page, 'Time zone: Europe/Lisbon').click();
  await field(page, 'Search').fill('munich');
  await page.getByRole('radio', {name: /Europe\/Berlin/}).click();
  await field(page, 'Latitude').fill('48,137');
  await field(page, 'Longitude').fill(' 11.576');
  await press(page, 'Continue');
  await press(sheet(page), 'Not now');
  await expect(sheet(page)).toBeHidden();
  expect(await world.query('select from specialist_profiles')).toEqual([]);

  await press(page, 'Continue');
  await press(page, 'Change the address');
  await field(page, 'E-mail').fill('maya@example.test');
  await press(page, 'Save address');
  await expect(sheet(page)).toContainText('maya@example.test');
  await enterCode(page);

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
  await expect(heading(page, 'Home')).toBeVisible();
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
  await expect(shown(page, 'Ana Costa')).toBeVisible();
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
  await expectCached(page, 'listAppointments({"view":"upcoming"', visit.id);
  await expectCached(page, 'listAppointments({"view":"needs_action"');
  await expectCached(page, 'listAppointments({"first"');

  await cutOffServer(page);
  await travelTo('2027-01-07T09:00:00Z');
  await page.reload();
  await expect(
    page.getByText('You are offline. This may be out of date.'),
  ).toBeVisible();
  await press(page, 'Details');
  await expect(page.getByText('Twisted it on the stairs.')).toBeVisible();
  await page.goBack();
  await renameOffline(page, 'Ana Costa');

  await page.reload();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, 'Ana Costa')).toBeVisible();
  await expect(shown(page, 'Sent')).toBeVisible();
  await expect(page.getByText('You are offline')).toHaveCount(0);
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

  await press(page, 'Sign out');
  await press(page, 'Sign out anyway');

  await expect(button(otherTab, 'Sign in', {exact: true})).toBeVisible();
  await expect.poll(sessions).toBe(before - 1);
  await expect
    .poll(() => stored(page))
    .not.toMatch(/Ana |Maya|Twisted|refreshToken/);
  await page.unrouteAll();
  await signIn(page, tom.email);
  await expect(page.getByText('No appointments')).toBeVisible();
  expect((await ana.ok('getMe')).displayName).toBe('Ana Silva');
});

test('a verified specialist is warned before a new name, and reads why it was rejected', async ({
  open,
  people,
}) => {
  const maya = await people.specialist();
  const page = await open(maya);
  await press(page, 'Settings');
  await press(page, 'Personal details');
  await field(page, 'Full name').fill('Eva Novak');
  await press(page, 'Save');
  await expect(page.getByText('A new name needs a new check')).toBeVisible();
  expect((await maya.ok('getMyProfile')).status).toBe('verified');
  await press(page, 'Save anyway');
  await expect(page.getByText('Awaiting verification')).toBeVisible();

  await press(page, 'Back');
  await tab(page, 'Services').click();
  await people.judge(maya, {status: 'rejected', reason: 'Use your own name'});
  await expect(page.getByText('Use your own name')).toBeVisible();
  await expect(button(page, 'Correct my profile')).toBeVisible();
  await expect(
    page.getByText('once an administrator has checked'),
  ).toBeHidden();
});

test('a change of zone asks about the visits that it leaves outside the hours', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(maya);
  await press(page, 'Settings');
  await press(page, 'Practice profile');
  await button(page, /^Time zone/).click();
  await field(page, 'Search').fill('new york');
  await page.getByRole('radio', {name: /America\/New York/}).click();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await press(page, 'Save and keep the visit');

  await expect(heading(page, 'Settings')).toBeVisible();
  expect((await maya.ok('getMyProfile')).timeZone).toBe('America/New_York');
  expect((await ana.appointment(visit)).status).toBe('confirmed');
});
