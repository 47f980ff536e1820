import fs from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {assignEarlier, logFor, sample} from '../server/test/support/workouts';
import {
  button,
  card,
  chooseFile,
  field,
  press,
  region,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {doWorkout, expectClipPlaying} from './steps/workout';
import {expect, test} from './support/fixtures';

const VISIT = '2027-01-20T10:00:00Z';

async function addExercise(page: Page, area: string, title: string) {
  await press(page, 'Add an exercise');
  const library = sheet(page, 'Add an exercise');
  await library.getByRole('radio', {name: area, exact: true}).click();
  await press(library, new RegExp(`^${title}`));
  await expect(library).toBeHidden();
  const item = page.getByRole('group', {name: title});
  await field(item, 'Sets').fill('1');
  await field(item, 'Rest (s)').fill('0');
  return item;
}

const chooseVideo = (page: Page, file) =>
  chooseFile(page, /^Choose (a|another) video$/, file);

test('check 8: a plan from the builder is played, and the specialist sees 3/3 and pain 3', async ({
  open,
  people,
}) => {
  const [maya, ana] = await Promise.all([
    people.specialist(),
    people.patient(),
  ]);
  await ana.bookAndPay(maya, VISIT);
  const page = await open(maya);
  await tab(page, 'Patients').click();
  const row = button(page, /^Ana Silva/);
  await expect(row).toContainText('Next visit');
  await row.click();
  await expect(region(page, 'Injury surveys')).toContainText('Twisted it');

  await press(page, 'New plan');
  await press(page, 'Assign plan');
  await expect(page.getByText('Add at least one exercise')).toBeVisible();
  await field(page, 'Title').fill('Knee strength');
  await addExercise(page, 'Knee', 'Supported mini squat');
  await addExercise(page, 'Knee', 'Seated knee extension');
  const bridge = await addExercise(page, 'Hip', 'Bridge');
  await bridge.getByRole('radio', {name: 'Hold'}).click();
  await field(bridge, 'Hold (s)').fill('0');
  await expect(bridge.getByRole('alert')).toContainText('from 1 to 600');
  await field(bridge, 'Hold (s)').fill('1');
  await press(page, 'Move Bridge up');
  await press(page, 'Assign plan');
  await expect(region(page, 'Plans')).toContainText('Knee strength');
  expect((await ana.ok('listPlans')).items).toMatchObject([
    {
      startDate: '2027-01-06',
      items: [
        {
          exercise: {title: 'Supported mini squat'},
          sets: 1,
          reps: 10,
          holdSec: null,
        },
        {exercise: {title: 'Bridge'}, reps: null, holdSec: 1, restSec: 0},
        {exercise: {title: 'Seated knee extension'}},
      ],
    },
  ]);

  await doWorkout(await open(ana), {pain: 3, difficulty: 2});
  await expect(region(page, 'Session logs')).toContainText('3/3 done');
  await expect(region(page, 'Session logs')).toContainText('Pain 3 of 10');
  await expect(page.getByRole('img', {name: 'Adherence 100%'})).toBeVisible();
});

test('a patient who falls behind is flagged, and their plan is replaced offline', async ({
  world,
  open,
  people,
}) => {
  const [maya, ana] = await Promise.all([
    people.specialist(),
    people.patient(),
  ]);
  await ana.bookAndPay(maya, VISIT);
  const plan = await assignEarlier(world, maya, ana, {startDate: '2027-01-01'});
  await ana.ok('logSession', {
    body: logFor(plan, {date: '2027-01-02', pain: 4}),
  });
  await ana.ok('logSession', {
    body: logFor(plan, {date: '2027-01-04', pain: 7}),
  });
  const page = await open(maya);
  await tab(page, 'Patients').click();
  await press(page, /^Ana Silva.*Below 50%.*Adherence 40%/);
  await expect(region(page, 'Pain trend')).toContainText(
    'From 4 on Sat 2 Jan to 7 on Mon 4 Jan',
  );
  await press(page, 'Archive Knee strength');
  await press(sheet(page, 'Archive this plan?'), 'Archive');
  await expect(button(page, '1 earlier plan')).toBeVisible();

  await press(page, 'New plan');
  await field(page, 'Title').fill('Gentler');
  await addExercise(page, 'Knee', 'Supported mini squat');
  await page.context().setOffline(true);
  await press(page, 'Assign plan');
  await expect(card(page, 'Assign Gentler to Ana Silva')).toContainText(
    'Not sent yet',
  );
  await page.context().setOffline(false);
  await expect(region(page, 'Plans')).toContainText('Gentler');
  expect((await ana.ok('listPlans')).items).toMatchObject([
    {title: 'Gentler', status: 'active'},
    {status: 'archived'},
  ]);
});

test('an own video is uploaded with progress after a failure, gets a thumbnail and plays', async ({
  open,
  people,
}, testInfo) => {
  const maya = await people.specialist();
  const page = await open(maya);
  await tab(page, 'Library').click();
  await press(page, 'Add your own exercise');
  await field(page, 'Title').fill('Wall slide');
  await field(page, 'Instructions').fill('Slide down slowly.');
  await press(page, /^Body area/);
  await sheet(page, 'Body area').getByRole('radio', {name: 'Knee'}).click();
  await press(page, 'Save exercise');
  await expect(page.getByText('Add a video that shows')).toBeVisible();

  const tooLarge = testInfo.outputPath('long.mp4');
  await fs.writeFile(tooLarge, '');
  await fs.truncate(tooLarge, 201 * 1024 * 1024);
  await chooseVideo(page, tooLarge);
  await expect(
    page.getByText(/201.0 MB, and the limit is 200 MB/),
  ).toBeVisible();
  await fs.rm(tooLarge);
  await chooseVideo(page, {
    name: 'slide.mp4',
    mimeType: 'video/mp4',
    buffer: sample('located.mp4'),
  });
  await expect(page.getByLabel('A frame of the video')).toBeVisible();

  const uploads = '**/media?*';
  await page.route(uploads, route => route.abort());
  await press(page, 'Save exercise');
  const retry = button(page, 'Try again: New exercise: Wall slide');
  await expect(retry).toBeVisible();
  // The first file goes through, and the second waits until progress shows.
  await page.route(uploads, async route => {
    const upload = card(page, 'New exercise: Wall slide');
    await expect(upload).toContainText(/Uploading: \d+%/);
    await route.continue();
  });
  await page.route(uploads, route => route.continue(), {times: 1});
  // The queue also tries again by itself, and may get there first.
  await retry.click({timeout: 2000}).catch(() => undefined);
  await field(page, 'Search exercises').fill('knee wall');
  await press(page, /^Wall slide.*Your own/);
  await expectClipPlaying(page);
  const {items} = await maya.ok('listExercises', {query: {bodyArea: 'knee'}});
  expect(items.filter(({ownerId}) => ownerId)).toMatchObject([
    {title: 'Wall slide', thumbnailUrl: expect.stringMatching(/^\/media\//)},
  ]);

  await press(page, 'Edit the text');
  await field(page, 'Instructions').fill('Slide down halfway.');
  await press(page, 'Save exercise');
  await expect(shown(page, 'Slide down halfway.')).toBeVisible();

  await press(page, 'Remove from library');
  await press(sheet(page, 'Remove this exercise?'), 'Remove');
  await expect(page.getByText('No exercise matches')).toBeVisible();
});

test('a video that may not play is warned of, a refused one keeps the form, and a rejected specialist is told why plans and chat are closed', async ({
  open,
  people,
  world,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  await ana.bookAndPay(maya, VISIT);
  const record = await maya.addRecord();
  const page = await open(maya);
  const goTo = (path: string) => page.goto(`${world.url}/app/${path}`);
  const choose = (name: string) =>
    chooseVideo(page, {
      name,
      mimeType: 'video/quicktime',
      buffer: sample(name),
    });

  await goTo(`patients/${record.id}/new-plan`);
  await expect(shown(page, 'Plans need the app')).toBeVisible();

  await goTo('exercise');
  await field(page, 'Title').fill('Wall slide');
  await field(page, 'Instructions').fill('Slide down slowly.');
  await press(page, /^Body area/);
  await sheet(page, 'Body area').getByRole('radio', {name: 'Knee'}).click();
  await choose('sound.m4a');
  await expect(page.getByText('not a whole MP4 or QuickTime')).toBeVisible();
  await choose('hevc.mov');
  await expect(page.getByText('It is not in the H.264 format')).toBeVisible();

  await people.judge(maya, {status: 'rejected', reason: 'No licence'});
  await press(page, 'Save exercise');
  await press(
    sheet(page, 'This video may not play for everyone'),
    'Save anyway',
  );
  await expect(
    button(card(page, 'New exercise: Wall slide'), 'Edit'),
  ).toBeVisible();
  await press(card(page, 'New exercise: Wall slide'), 'Edit');
  await expect(field(page, 'Instructions')).toHaveValue('Slide down slowly.');
  await expect(button(page, /^Body area/)).toContainText('Knee');

  for (const path of ['chat', `patients/${ana.id}/new-plan`]) {
    await goTo(path);
    await expect(
      shown(page, /^Your profile was not approved, so/),
    ).toBeVisible();
    await expect(button(page, /^(Try again|Assign plan)/)).toBeHidden();
  }
});
