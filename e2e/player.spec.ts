import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {BUILT_IN_EXERCISES} from '../server/src/workouts/catalogue';
import {formWith} from '../server/test/support/files';
import type {People} from '../server/test/support/people';
import {assignPlan} from '../server/test/support/workouts';
import {MONDAY_AT_TEN} from './steps/booking';
import {
  button,
  card,
  heading,
  press,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {expectCached, stored} from './steps/device';
import {day} from './steps/finding';
import {
  doWorkout,
  expectClipPlaying,
  finishExercises,
  rateWorkout,
} from './steps/workout';
import {expect, PASSWORD, test} from './support/fixtures';

const [CHIN_TUCK, SIDE_BEND, PENDULUM] = BUILT_IN_EXERCISES;

const todaysWorkout = (page: Page) => card(page, "Today's workout");
const savedVideos = (page: Page) =>
  page.evaluate(
    async () =>
      (await (await caches.open('physio-booking.videos')).keys()).length,
  );

async function linkedPair(people: People) {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const logs = async () => (await maya.ok('listSessionLogs')).items;
  return {ana, maya, logs};
}

/** No request leaves the page. The app itself still starts, as it does on a phone. */
async function airplaneMode(page: Page) {
  await page.route('**/app/**', async route =>
    route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}

test('check 9: a downloaded workout is done offline, and its log arrives once', async ({
  world,
  open,
  people,
}) => {
  const {ana, maya, logs} = await linkedPair(people);
  const video = await maya.ok('uploadMedia', {
    body: formWith(fs.readFileSync('assets/clips/bridge.mp4')),
  });
  const own = await maya.ok('createExercise', {
    body: {
      title: 'Slow bridge',
      bodyArea: 'hip',
      instructions: 'Count to five.',
      videoId: video.id,
    },
  });
  const plan = await assignPlan(maya, ana, {
    items: [own, CHIN_TUCK].map(({id}) => ({
      exerciseId: id,
      sets: 1,
      reps: 10,
      restSec: 0,
    })),
  });
  const page = await open(ana);
  await button(page, /Knee strength.*2 exercises/).click();
  await button(page, /^Slow bridge/).click();
  await expectClipPlaying(page);

  await page.route('**/clips/*.mp4', route =>
    route.fulfill({contentType: 'text/html', body: 'Sign in to the Wi-Fi'}),
  );
  await button(page, 'Download videos').click();
  await expect(page.getByRole('alert')).toContainText('did not finish');
  expect(await savedVideos(page)).toBe(1);
  await page.unrouteAll();
  await button(page, 'Download videos').click();
  await expect(shown(page, 'The videos are on this device.')).toBeVisible();
  await expectCached(page, 'listMyPlans', plan.items[0].id);

  await airplaneMode(page);
  await page.reload();
  await button(page, 'Back').click();
  await tab(page, 'Calendar').click();
  await expect(day(page, 'Thursday 7 January, 1 workout')).toBeVisible();
  await button(page, /^Knee strength.*To do/).click();
  await button(page, /^Start workout/).click();
  await expectClipPlaying(page);
  await button(page, 'Set done').click();
  await expect(heading(page, 'Chin tuck')).toBeVisible();
  await expectClipPlaying(page);
  await finishExercises(page);
  await rateWorkout(page, {pain: 4, difficulty: 5});
  await expect(
    page.getByRole('img', {name: /Today, Done, Not sent yet/}),
  ).toBeVisible();

  await page.goto(`${world.url}/app/home`);
  await expect(todaysWorkout(page)).toContainText('DoneNot sent yet');
  await expect(page.getByText('Not sent yet')).toHaveCount(1);
  expect(await logs()).toEqual([]);
  await page.unrouteAll({behavior: 'wait'});
  await page.context().setOffline(false);
  await expect(todaysWorkout(page)).toContainText(/Done$/);
  expect(await logs()).toMatchObject([
    {
      date: '2027-01-06',
      completedItems: 2,
      totalItems: 2,
      pain: 4,
      difficulty: 5,
    },
  ]);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => savedVideos(page)).toBe(0);
});

test('check 9: a log whose reply was lost is not saved twice', async ({
  open,
  people,
}) => {
  const {ana, maya, logs} = await linkedPair(people);
  await assignPlan(maya, ana);
  const page = await open(ana);
  let attempts = 0;
  let losesReplies = true;
  await page.route('**/session-logs', async route => {
    const response = await route.fetch();
    attempts++;
    await (losesReplies ? route.abort() : route.fulfill({response}));
  });

  await doWorkout(page);
  await expect(todaysWorkout(page)).toContainText('Not sent yet');
  await expect.poll(logs).toHaveLength(1);
  losesReplies = false;
  await page.reload();
  await expect.poll(() => attempts).toBeGreaterThan(1);
  await expect(todaysWorkout(page)).toContainText(/Done$/);
  expect(await logs()).toMatchObject([{completedItems: 3, pain: 3}]);
});

test('timers follow the clock, leaving asks first, a restart loses no set, and a skipped exercise counts once it is done later', async ({
  open,
  people,
  travelTo,
}) => {
  const {ana, maya, logs} = await linkedPair(people);
  await assignPlan(maya, ana, {
    items: [
      {exerciseId: CHIN_TUCK.id, sets: 2, holdSec: 120, restSec: 300},
      {exerciseId: SIDE_BEND.id, sets: 2, reps: 8, restSec: 0},
      {exerciseId: PENDULUM.id, sets: 1, reps: 8, restSec: 0},
    ],
  });
  const page = await open(ana);
  await tab(page, 'Workouts').click();
  await button(page, /^Start workout/).click();

  await travelTo('2027-01-06T09:02:00Z');
  await button(page, 'Start hold').click();
  await expect(page.getByRole('timer', {name: 'Hold'})).toBeVisible();
  // As after the background: the hold ended unseen, and 90 s of the rest with it.
  await travelTo('2027-01-06T09:05:30Z');
  await expect(page.getByRole('timer', {name: 'Rest'})).toHaveText(/^3:/);
  await button(page, 'Leave workout').click();
  await button(page, 'Keep going').click();
  await button(page, 'Skip rest').click();
  await button(page, 'Start hold').click();
  await expect(page.getByRole('timer', {name: 'Hold'})).toBeVisible();
  await travelTo('2027-01-06T09:14:00Z');

  await expect(heading(page, 'Neck side bend')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('[2,0,0]');
  await page.reload();
  await expect(heading(page, 'Neck side bend')).toBeVisible();
  await button(page, 'Previous exercise').click();
  await expect(shown(page, 'Exercise done')).toBeVisible();
  await button(page, 'Next exercise').click();
  await button(page, 'Set done').click();
  await button(page, 'Skip exercise').click();
  await button(page, 'Set done').click();
  await expect(shown(page, 'Not finished: Neck side bend')).toBeVisible();
  await button(page, 'Save workout').click();
  await expect(shown(page, 'Rate both pain and difficulty.')).toBeVisible();
  await rateWorkout(page, {pain: 0});

  await expect(shown(page, '2 of 3 done')).toBeVisible();
  await expect(page.getByRole('progressbar', {name: /^Progress/})).toHaveText(
    '4%',
  );
  await expect
    .poll(logs)
    .toMatchObject([{completedItems: 2, totalItems: 3, pain: 0}]);

  const practice = await open(maya);
  await button(practice, '1 patient workout • 0 done').click();
  await button(practice, /Knee strength.*2 of 3 done/).click();
  await expect(
    practice.getByRole('img', {name: /6 January, Today, 2 of 3 done/}),
  ).toBeVisible();
  await expect(button(practice, /^(Start workout|Do the)/)).toBeHidden();

  await button(page, /^Do the 1 that is left/).click();
  await expect(heading(page, 'Neck side bend')).toBeVisible();
  await finishExercises(page);
  await rateWorkout(page);
  await expect(
    practice.getByRole('img', {name: /6 January, Today, Done/}),
  ).toBeVisible();
});

test("a child's workout outlasts another plan and midnight, and its videos go with its specialist", async ({
  open,
  people,
  world,
  travelTo,
}) => {
  const {ana, maya, logs} = await linkedPair(people);
  const noah = await ana.addDependant({displayName: 'Noah Silva'});
  await ana.bookAndPay(maya, '2027-01-12T10:00:00Z', {patientId: noah.id});
  const own = await assignPlan(maya, ana);
  const child = await assignPlan(maya, noah, {title: 'Balance', weekdays: [3]});
  const page = await open(ana);
  const goTo = (path: string) => page.goto(`${world.url}/app/${path}`);

  await expect(card(page, "Today's workout • For Noah Silva")).toBeVisible();
  await button(page, 'Start workout: Balance • For Noah Silva').click();
  await expect(shown(page, 'For Noah Silva')).toBeVisible();
  await finishExercises(page);
  await expect.poll(() => stored(page)).toContain('[1,1,1]');
  await goTo(`plans/${own.id}/play`);
  await button(page, 'Set done').click();
  await button(page, 'Leave workout').click();
  await press(sheet(page, 'Leave the workout?'), 'Leave');

  await travelTo('2027-01-07T08:00:00Z');
  await goTo('home');
  await expect(button(page, 'Start workout: Knee strength')).toBeVisible();
  await button(page, /^Rate the workout of Wed 6 Jan: Balance/).click();
  await rateWorkout(page);
  await expect
    .poll(logs)
    .toMatchObject([{planId: child.id, date: '2027-01-06', completedItems: 3}]);

  for (const {id} of [own, child]) {
    await goTo(`plans/${id}`);
    await press(page, 'Download videos');
    await expect(button(page, 'Remove download')).toBeVisible();
  }
  await maya.ok('archivePlan', {
    params: {id: child.id},
    body: {status: 'archived'},
  });
  await expect(page.getByText('Please do not go on')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Progress of Balance'}),
  ).toHaveText('50%');
  await press(page, 'Remove download');
  await expect(button(page, 'Remove download')).toBeHidden();
  expect(await savedVideos(page)).toBe(3);

  await maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  await expect.poll(() => savedVideos(page)).toBe(0);
});
