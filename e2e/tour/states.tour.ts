import type {Page} from '@playwright/test';
import {assignEarlier, logFor} from '../../server/test/support/workouts';
import {fillSurvey} from '../steps/booking';
import {button, press, region, sheet, tab} from '../steps/controls';
import {day, openProfile} from '../steps/finding';
import {EVERY_DAY, expect, hours, test} from '../support/fixtures';
import {inspect} from './inspect';

const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley';

async function visitList(page: Page, opener: string | RegExp, name: string) {
  await press(page, opener);
  await expect(sheet(page).last()).toBeVisible();
  await inspect(page, `list-${name}`);
  await press(sheet(page).last(), 'Close');
}

test('two clocks in America', async ({open, people}) => {
  await people.specialist({
    rules: hours(EVERY_DAY, '05:45', '19:00'),
    service: {priceMinor: 0},
  });
  const page = await open(await people.patient(), {
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  await openProfile(page);
  await press(page, 'Next week');
  await page.getByRole('radio', {name: /^12:45\sAM/}).click();
  await inspect(page, 'clocks-picker');
  await press(page, 'Continue');
  await fillSurvey(page);
  await press(page, 'Book visit');
  await button(page, 'View visit').waitFor();
  await inspect(page, 'clocks-confirmation');
  await press(page, 'View visit');
  await button(page, 'Cancel visit').waitFor();
  await inspect(page, 'clocks-appointment');
});

test('long lists', async ({open, people, world}) => {
  const maya = await people.specialist({service: {priceMinor: 0}});
  const patient = await people.patient({name: LONG_NAME});
  const visit = await patient.book(maya, '2027-01-08T09:00:00Z');
  for (const hour of [10, 11, 12, 13, 14]) {
    const other = hour < 13 ? patient : await people.patient();
    await other.book(maya, `2027-01-08T${hour}:00:00Z`);
  }
  for (let date = 11; date <= 21; date++) {
    await maya.change(visit, {start: `2027-01-${date}T09:00:00Z`});
  }
  await maya.change(visit, {status: 'confirmed'});
  const plan = await assignEarlier(world, maya, patient, {
    startDate: '2027-01-01',
  });
  for (const date of [1, 2, 3, 4, 5, 6, 6, 6]) {
    const body = logFor(plan, {date: `2027-01-0${date}`});
    await patient.ok('logSession', {body});
  }
  const page = await open(maya);
  await press(page, /requests to answer/);
  await button(page, new RegExp(`^${LONG_NAME}`))
    .first()
    .waitFor();
  await inspect(page, 'list-waiting');
  await press(page, 'Back');

  await day(page, 'Friday 8 January').click();
  await press(page, 'Take day off');
  await button(sheet(page, 'This affects'), 'Show all').waitFor();
  await inspect(page, 'list-affected-start');
  await visitList(page, 'Show all', 'affected');
  await press(sheet(page).filter({hasText: 'Nothing is saved yet'}), 'Close');

  await tab(page, 'Patients').click();
  await press(page, new RegExp(`^${LONG_NAME}`));
  await visitList(page, 'Show earlier logs', 'logs');
  await visitList(page, 'Show earlier surveys', 'surveys');
  await button(region(page, 'Injury surveys'), '21 Jan').click();
  await visitList(page, 'Show all', 'history');
});
