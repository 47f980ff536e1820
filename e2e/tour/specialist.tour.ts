import type {Page} from '@playwright/test';
import {DEMO_EMAILS, DEMO_PASSWORD, seedDemo} from '../../server/src/demo/seed';
import {Client} from '../../server/test/support/client';
import {uploadVideo} from '../../server/test/support/linkedPair';
import {enterCode} from '../steps/code';
import {button, field, press, sheet, tab} from '../steps/controls';
import {agenda, entry} from '../steps/diary';
import {day} from '../steps/finding';
import {openSection} from '../steps/office';
import {withFakeCamera} from '../support/chromium';
import {expect, PASSWORD, test} from '../support/fixtures';
import {inspect, settle} from './inspect';

test.use({launchOptions: withFakeCamera(1)});

const look = async (page: Page, name: string) => {
  await expect(page.getByRole('progressbar', {name: /^Loading/})).toHaveCount(
    0,
  );
  await inspect(page, `specialist-${name}`);
};

async function lookAtSheet(page: Page, title: string, name: string) {
  await expect(sheet(page, title)).toBeVisible();
  await look(page, name);
  await press(sheet(page, title), 'Close');
  await expect(sheet(page, title)).toBeHidden();
}

async function seed(world) {
  await world.query(`delete from settings where name = 'demo_seeded_at'`);
  await seedDemo(world.ctx);
}

async function openDemo(open, world): Promise<Page> {
  await seed(world);
  const body = {email: DEMO_EMAILS.specialist, password: DEMO_PASSWORD};
  return open({signIn: () => new Client(world.url).ok('login', {body})});
}

test('the diary', async ({open, world, travelTo}) => {
  const page = await openDemo(open, world);
  await expect(agenda(page)).toBeVisible();
  await look(page, 'day');
  await agenda(page).getByRole('button').last().scrollIntoViewIfNeeded();
  await look(page, 'day-end');
  await day(page, 'Friday 8 January').click();
  await entry(page, '.* free').first().click();
  await look(page, 'book');
  await tab(page, 'Block time').click();
  await lookAtSheet(page, 'Block time', 'block');
  await press(page, 'Take day off');
  await lookAtSheet(page, 'This affects', 'affected');
  await tab(page, 'Week').click();
  await look(page, 'week');
  await tab(page, 'Month').click();
  await look(page, 'month');

  await tab(page, 'Hours').click();
  await look(page, 'hours');
  await press(page, /^Monday/);
  await lookAtSheet(page, 'Monday hours', 'weekday');
  await press(page, 'Add extra hours');
  await lookAtSheet(page, 'Extra hours', 'extra-hours');
  await press(page, 'Add time off');
  await settle(page);
  await page.getByLabel('First day').fill('2027-02-15');
  await page.getByLabel('Last day').fill('2027-02-19');
  await look(page, 'time-off-form');
  await press(page, 'Save time off');
  await expect(button(page, /^Remove the time off/)).toBeVisible();
  await look(page, 'time-off');
  await press(page, 'More');
  await press(page, 'Preview as a patient');
  await look(page, 'preview');
  await press(page, 'Back');

  await travelTo('2027-01-06T20:00:00Z');
  await tab(page, 'Day').click();
  await day(page, 'Wednesday 6 January').click();
  await button(page, /To mark/)
    .first()
    .click();
  await expect(button(page, 'Mark no-show')).toBeVisible();
  await look(page, 'appointment');
  await press(page, 'Add notes');
  await lookAtSheet(page, 'Private notes', 'notes');
  await press(page, 'Cancel visit');
  await look(page, 'cancel');
});

test('patients, plans and the library', async ({open, world}) => {
  const page = await openDemo(open, world);
  await tab(page, 'Patients').click();
  await expect(button(page, /^Ana Silva.*Adherence/)).toBeVisible();
  await look(page, 'patients');
  await press(page, /^Ana Silva.*Adherence/);
  await look(page, 'patient');
  await page
    .getByRole('region', {name: 'Session logs'})
    .scrollIntoViewIfNeeded();
  await look(page, 'patient-logs');
  await press(page, 'New plan');
  await press(page, 'Add an exercise');
  await look(page, 'choose-exercise');
  await press(sheet(page, 'Add an exercise'), /^Bridge/);
  await expect(sheet(page, 'Add an exercise')).toBeHidden();
  await look(page, 'plan-builder');
  await field(page, 'Title').fill('Hip strength');
  await press(page, 'Assign plan');
  await press(page, /^Hip strength/);
  await look(page, 'plan');
  await press(page, 'Back');
  await press(page, 'Back');

  await tab(page, 'Library').click();
  await look(page, 'library');
  await press(page, /^Bridge/);
  await look(page, 'exercise');
  await press(page, 'Back');
  await press(page, 'Add your own exercise');
  await look(page, 'exercise-form');
});

test("an own exercise's text", async ({open, people, world}) => {
  const maya = await people.specialist();
  await maya.ok('createExercise', {
    body: {
      title: 'Wall slide',
      bodyArea: 'knee',
      instructions: 'Slide down slowly.',
      videoId: (await uploadVideo(world, maya)).id,
    },
  });
  const page = await open(maya);
  await tab(page, 'Library').click();
  await field(page, 'Search exercises').fill('wall slide');
  await press(page, /^Wall slide.*Your own/);
  await press(page, 'Edit the text');
  await expect(field(page, 'Instructions')).toHaveValue('Slide down slowly.');
  await look(page, 'exercise-editor');
});

test('services, chat and settings', async ({open, world}) => {
  const page = await openDemo(open, world);
  await tab(page, 'Services').click();
  await look(page, 'services');
  await press(page, /^Follow-up visit/);
  await look(page, 'service-form');
  await press(page, 'Back');
  await tab(page, 'Chat').click();
  await look(page, 'chats');
  await tab(page, 'Calendar').click();
  await press(page, /^Inbox/);
  await look(page, 'inbox');
  await press(page, 'Back');
  await press(page, 'Settings');
  await look(page, 'settings');
  await press(page, 'Subscription');
  await look(page, 'subscription');
  await press(page, 'Back');
  await press(page, 'Practice profile');
  await look(page, 'practice');
  await press(page, 'Back');
  await press(page, 'Delete account');
  await look(page, 'delete');
});

test('a new specialist', async ({open}) => {
  const page = await open();
  await tab(page, 'I am new').click();
  await page.getByRole('radio', {name: /Specialist/}).click();
  await field(page, 'Full name').fill('Maya Okafor');
  await field(page, 'E-mail').fill('maya@example.test');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await enterCode(page);
  await press(page, /^Specialty/);
  await page.getByRole('radio', {name: 'Pediatric physiotherapist'}).click();
  await look(page, 'onboarding');
  await field(page, 'Practice address').fill('12 Park Row');
  await field(page, 'City').fill('Leeds');
  await field(page, 'Longitude').scrollIntoViewIfNeeded();
  await look(page, 'onboarding-end');
  await press(page, 'Continue');
  await expect(page.getByText('No services yet')).toBeVisible();
  await look(page, 'new-services');
  await tab(page, 'Calendar').click();
  await look(page, 'new-day');
  await press(page, 'More');
  await press(page, 'Preview as a patient');
  await look(page, 'new-preview');
});

test('the back office', async ({open, world}) => {
  await seed(world);
  const page = await open();
  await page.goto(`${world.url}/backoffice`);
  await page.getByLabel('E-mail address').fill(DEMO_EMAILS.admin);
  await inspect(page, 'office-sign-in');
  await page.getByLabel('Password').fill(DEMO_PASSWORD);
  await press(page, 'Sign in');
  await expect(button(page, 'Verify')).toBeVisible();
  await inspect(page, 'office-specialists');
  await button(page, 'Verify').scrollIntoViewIfNeeded();
  await inspect(page, 'office-decisions');
  await press(page, 'Reject');
  await inspect(page, 'office-reject');
  await page.getByLabel('Reason').fill('The NPI is not in the registry.');
  await press(page.getByRole('dialog'), 'Reject');
  for (const name of ['Reviews', 'Record']) {
    await openSection(page, name);
    await expect(page.getByRole('article').first()).toBeVisible();
    await inspect(page, `office-${name.toLowerCase()}`);
  }
});

test('the call page', async ({open, people, travelTo}) => {
  const start = '2027-01-06T12:00:00Z';
  const maya = await people.specialist({service: {mode: 'online'}});
  const {id} = await (await people.patient()).bookAndPay(maya, start);
  await travelTo(start);
  maya.session = await maya.signIn();
  const {joinUrl} = await maya.ok('joinRoom', {params: {id}});
  const page = await open();
  await page.goto(joinUrl);
  await expect(page.getByRole('alert')).toContainText('Allow your camera');
  await inspect(page, 'call-denied');
  await page.context().grantPermissions(['camera', 'microphone']);
  await press(page, 'Try again');
  await expect(page.getByText('Waiting for Ana Silva')).toBeVisible();
  await inspect(page, 'call-waiting');
});
