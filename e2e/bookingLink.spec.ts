import type {Page} from '@playwright/test';
import {description, fillSurvey, MONDAY_AT_TEN} from './steps/booking';
import {enterCode} from './steps/code';
import {button, field, heading, press, shown, tab} from './steps/controls';
import {stored} from './steps/device';
import {day, time} from './steps/finding';
import {mailedLink} from './steps/link';
import {expect, PASSWORD, test} from './support/fixtures';

const FREE = {priceMinor: 0};

const linkOf = async specialist =>
  (await specialist.ok('getSpecialist', {params: {id: specialist.id}}))
    .bookingUrl;

async function askForMonday(page: Page, link: string) {
  await page.goto(link);
  await press(page, 'Next week');
  await day(page, 'Monday 11 January').click();
  await time(page, '10:00').click();
  await press(page, 'Continue');
  await fillSurvey(page);
}

async function signUp(page: Page, submit: string) {
  await field(page, 'Full name').fill('Ben Cole');
  await field(page, 'Year of birth').fill('1975');
  await field(page, 'E-mail').fill('ben@example.test');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, submit);
}

const visitsOf = async specialist =>
  (await specialist.ok('listAppointments', {query: {view: 'upcoming'}})).items;

test('from a booking link to a requested visit takes a new user at most 16 taps', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({service: FREE});
  const page = await open(null);
  // A tap on a control, or a filled field, whatever screen it is on.
  await page.addInitScript(() => {
    const used = (window['used'] = []);
    addEventListener('pointerdown', event => used.push(event), true);
    addEventListener(
      'input',
      ({target}) => used.includes(target) || used.push(target),
      true,
    );
  });
  await askForMonday(page, await linkOf(maya));
  await press(page, 'Book visit');
  await signUp(page, 'Create account and book');
  await enterCode(page);

  await expect(shown(page, 'Request sent')).toBeVisible();
  const [visit] = await visitsOf(maya);
  expect(await maya.appointment(visit)).toMatchObject({
    status: 'requested',
    start: MONDAY_AT_TEN,
    patientName: 'Ben Cole',
    survey: {bodyArea: 'shoulder', pain: 7, description: 'Fell off my bike.'},
  });
  expect(await page.evaluate(() => window['used'].length)).toBeLessThanOrEqual(
    16,
  );

  // The screens that came late have all arrived.
  await page.context().setOffline(true);
  await press(page, 'Back');
  await tab(page, 'Search').click();
  await press(page, 'Filters');
  await expect(field(page, 'City')).toBeVisible();
});

test('the time and the survey outlast a reload and a sign-in link, which sends nothing unseen', async ({
  world,
  people,
  open,
}) => {
  const [maya, ana] = [
    await people.specialist({service: FREE}),
    await people.patient(),
  ];
  const page = await open(null);
  await askForMonday(page, await linkOf(maya));
  await expect.poll(() => stored(page)).toContain('Fell off my bike.');
  await page.reload();
  await press(page, 'Book visit');
  const link = await mailedLink(page, world, ana.email);
  const newTab = await page.context().newPage();
  await page.close();

  await newTab.goto(link);
  await press(newTab, 'Sign in');
  await press(newTab, 'Not now');
  await expect(description(newTab)).toHaveValue('Fell off my bike.');
  await expect(shown(newTab, 'For Ana Silva')).toBeVisible();
  expect(await visitsOf(maya)).toEqual([]);
  await press(newTab, 'Book visit');
  await expect
    .poll(() => visitsOf(maya))
    .toMatchObject([{start: MONDAY_AT_TEN, patientId: ana.id}]);
});

test('a parent names their child after signing up, and is asked about a price that has changed', async ({
  people,
  open,
}) => {
  const maya = await people.specialist();
  const page = await open(null);
  await askForMonday(page, await linkOf(maya));
  await page.getByRole('radio', {name: 'Someone else'}).click();
  await press(page, 'Book and pay');
  await maya.ok('updateService', {
    params: {id: maya.service.id},
    body: {priceMinor: 5500},
  });
  await signUp(page, 'Create account');
  await field(page, 'Their name').fill('Noah Cole');
  await field(page, 'Their year of birth').fill('2019');
  await press(page, 'Add');
  await press(page, 'Book and pay');
  await enterCode(page);
  await expect(shown(page, 'This visit now costs £55, not £48.')).toBeVisible();
  await press(page, 'Book for £55');
  await expect(heading(page, 'Payment')).toBeVisible();
  expect(await visitsOf(maya)).toMatchObject([
    {patientName: 'Noah Cole', start: MONDAY_AT_TEN},
  ]);
});

test('a specialist shares and prints their link, which leads nowhere while they cannot be booked', async ({
  world,
  people,
  open,
}) => {
  const maya = await people.specialist();
  const link = await linkOf(maya);
  const page = await open(maya, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto(`${world.url}/app/services`);
  await button(page, /^Your booking link/).click();
  await press(page, 'Share the link');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(link);
  await page.emulateMedia({media: 'print'});
  await expect(page.getByRole('img', {name: /^QR code/})).toBeInViewport({
    ratio: 1,
  });
  await expect(button(page, 'Share the link')).toBeHidden();

  await people.judge(maya, {subscription: 'none'});
  const visitor = await open(null);
  await visitor.goto(link);
  await expect(shown(visitor, 'This link leads to nobody')).toBeVisible();
});
