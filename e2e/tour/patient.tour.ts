import type {Page} from '@playwright/test';
import {DEMO_EMAILS, DEMO_PASSWORD, seedDemo} from '../../server/src/demo/seed';
import {Patient} from '../../server/test/support/people';
import type {World} from '../../server/test/support/world';
import {fillSurvey, payWith} from '../steps/booking';
import {enterCode} from '../steps/code';
import {button, press, sheet, tab} from '../steps/controls';
import {stored} from '../steps/device';
import {openProfile, times} from '../steps/finding';
import {mailedLink} from '../steps/link';
import {expect, PASSWORD, test} from '../support/fixtures';
import {inspect} from './inspect';

const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', {name}).first();

/** Inspects the screen once the given heading is on it. */
async function visit(page: Page, title: string | RegExp, name: string) {
  await expect(heading(page, title)).toBeVisible();
  await inspect(page, `patient-${name}`);
}

async function visitSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(page, `patient-${name}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function visitBelow(page: Page, title: string | RegExp, name: string) {
  await heading(page, title).evaluate(element => element.scrollIntoView());
  await inspect(page, `patient-${name}`);
}

/** The demo's patient, with a paid visit next week. */
async function demoPatient(world: World) {
  // Emptying the world keeps its settings, and with them the mark of an earlier seeding.
  await world.query("delete from settings where name = 'demo_seeded_at'");
  await seedDemo(world.ctx);
  const ana = new Patient(world.url);
  ana.signIn = () =>
    ana.ok('login', {
      body: {email: DEMO_EMAILS.patient, password: DEMO_PASSWORD},
    });
  ana.session = await ana.signIn();
  const [row] = await world.query(
    `select s.id, s.specialist_id as owner from services s
     join users u on u.id = s.specialist_id
     where u.email = '${DEMO_EMAILS.specialist}' and s.name = 'Follow-up visit'`,
  );
  const maya = {id: row!.owner, service: {id: row!.id}};
  const free = await ana.slots(maya);
  await ana.bookAndPay(
    maya,
    free.find(start => start > '2027-01-13T13')!,
  );
  return {ana, maya};
}

test('a newcomer', async ({open}) => {
  const page = await open();
  await button(page, 'E-mail me a sign-in link').waitFor();
  await inspect(page, 'patient-sign-in');
  await tab(page, 'I am new').click();
  await press(page, 'Create account');
  await inspect(page, 'patient-sign-up');
  await page.getByRole('radio', {name: /Patient/}).click();
  await page
    .getByLabel('Full name')
    .fill('Wilhelmina Featherstonehaugh-Cholmondeley');
  await page.getByRole('textbox', {name: 'E-mail'}).fill('new@example.test');
  await page.getByLabel(/^Password/).fill(PASSWORD);
  await press(page, 'Create account');
  await visit(page, 'Confirm your e-mail', 'code');
  await enterCode(page);
  await page.getByLabel('Year of birth').fill('1951');
  await inspect(page, 'patient-onboarding');
  await press(page, 'Continue');
  await visit(page, 'Home', 'home-empty');
  for (const name of ['Calendar', 'Workouts', 'Chat']) {
    await tab(page, name).click();
    await visit(page, name, `${name.toLowerCase()}-empty`);
  }
});

test('a sign-in link', async ({open, people, world}) => {
  const {email} = await people.patient();
  const page = await open();
  const link = await mailedLink(page, world, email);
  await inspect(page, 'patient-link-sent');
  await page.goto(link);
  await button(page, 'Open in the phone app').waitFor();
  await inspect(page, 'patient-link');
  await press(page, 'Sign in');
  await button(page, 'Save password').waitFor();
  await inspect(page, 'patient-new-password');
});

test('finding and booking', async ({open, world, people}) => {
  const {ana, maya} = await demoPatient(world);
  const page = await open(ana);
  await tab(page, 'Search').click();
  await button(page, /^Maya Okafor/).waitFor();
  await visit(page, 'Search', 'search');
  await button(page, /^Filters/).click();
  await visitSheet(page, 'filters');
  await button(page, /^Sort by/).click();
  await visitSheet(page, 'sort');

  await openProfile(page);
  await button(page, /^Change/).click();
  await inspect(page, 'patient-services');
  await page.getByRole('radio', {name: /^Follow-up visit/}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Next week').click();
  await times(page).first().click();
  await visit(page, 'Specialist', 'picker');
  await button(page, /^Times that suit me/).click();
  await visitSheet(page, 'suitable-times');
  await visitBelow(page, 'Reviews', 'reviews');

  await press(page, 'Continue');
  await press(page, 'Book and pay');
  await visit(page, 'Booking', 'booking');
  await fillSurvey(page);
  await visitBelow(page, 'Payment and cancelling', 'booking-terms');

  // A rival takes the time just as the request leaves.
  const rival = await people.patient({name: 'Tom Reyes'});
  await page.route(
    '**/appointments',
    async route => {
      const {start} = route.request().postDataJSON();
      await rival.book(maya, start);
      await route.continue();
    },
    {times: 1},
  );
  await press(page, 'Book and pay');
  await visit(page, 'Slot just taken', 'slot-taken');
  await sheet(page, 'Slot just taken')
    .getByRole('button', {name: /^Book/})
    .click();
  await visit(page, /^Payment$/, 'payment');
  await payWith(page, '4242 4242 4242 4242');
  await visit(page, 'You are booked', 'confirmation');
});

test('visits', async ({open, world}) => {
  const {ana} = await demoPatient(world);
  await world.query(`delete from reviews where patient_id = '${ana.id}'`);
  const page = await open(ana);
  await button(page, /^Start workout/).waitFor();
  await visit(page, 'Home', 'home');
  await button(page, 'Details').first().click();
  await button(page, 'Cancel visit').waitFor();
  await inspect(page, 'patient-appointment');
  await press(page, 'Cancel visit');
  await inspect(page, 'patient-cancel');
  await page.keyboard.press('Escape');
  await press(page, 'Reschedule');
  await times(page).first().click();
  await inspect(page, 'patient-reschedule');
  await press(page, 'Back');
  await press(page, 'Back');

  await tab(page, 'Calendar').click();
  await visit(page, 'Calendar', 'calendar-day');
  await tab(page, 'Month').click();
  await visit(page, 'Calendar', 'calendar-month');

  await tab(page, 'Home').click();
  await button(page, 'Book again').click();
  await page.getByText('Filled in from the last booking').waitFor();
  await visit(page, 'When suits you?', 'book-again');
  await press(page, 'Back');
  await button(page, 'Details').last().click();
  await press(page, 'Leave a review');
  await inspect(page, 'patient-review');
  await page.getByRole('textbox', {name: /^How was it/}).fill('Thorough.');
  await press(page, 'Close');
  await button(page, 'Keep editing').waitFor();
  await inspect(page, 'patient-discard');
});

test('workouts and chat', async ({open, world}) => {
  const page = await open((await demoPatient(world)).ana);
  await page.getByRole('tab', {name: /^Chat/}).click();
  await visit(page, 'Chat', 'chats');
  await button(page, /^Maya Okafor/).click();
  await page.getByRole('textbox', {name: 'Message'}).fill('See you then.');
  await inspect(page, 'patient-thread');
  await press(page, 'Send');
  await press(page, 'Back');

  await tab(page, 'Workouts').click();
  await visit(page, 'Workouts', 'workouts');
  await button(page, /^Details/)
    .first()
    .click();
  await button(page, 'Download videos').waitFor();
  await inspect(page, 'patient-plan');
  await button(page, /^Bridge/).click();
  await visitBelow(page, 'Exercises', 'exercise');
  await button(page, /^Start workout/).click();
  await button(page, 'Leave workout').waitFor();
  await inspect(page, 'patient-player');
  await button(page, /^(Set done|Start hold)$/).click();
  await button(page, 'Skip rest').waitFor({timeout: 60_000});
  await inspect(page, 'patient-player-rest');
  await expect.poll(() => stored(page)).toContain('[1,0,0');
  await page.goto(`${world.url}/app/home`);
  await button(page, /^Continue workout/).waitFor();
  await visit(page, 'Home', 'home-continue');
  await button(page, /^Continue workout/).click();
  await button(page, 'Leave workout').waitFor();
  const skip = button(page, /^(Next|Skip) exercise$/).first();
  while (await skip.isVisible()) await skip.click();
  await visit(page, 'How did it go?', 'player-rating');
});

test('inbox and settings', async ({open, world}) => {
  const page = await open((await demoPatient(world)).ana);
  await button(page, /^Inbox/).click();
  await visit(page, 'Inbox', 'inbox');
  await press(page, 'Back');
  await press(page, 'Settings');
  await visit(page, 'Settings', 'settings');
  for (const row of [
    'Personal details',
    'Password',
    'Notifications',
    'Appearance',
    'Delete account',
  ]) {
    await press(page, row);
    await inspect(page, `patient-${row.toLowerCase().replace(' ', '-')}`);
    await press(page, 'Back');
  }
  await press(page, 'Back');
  await page.context().setOffline(true);
  await tab(page, 'Search').click();
  await visit(page, 'Search', 'search-offline');
});
