import {fillSurvey} from './steps/booking';
import {button, expectScrollsTo, mentioned, tab} from './steps/controls';
import {expectLive} from './steps/device';
import {
  day,
  openProfile,
  saveSuitableTimes,
  time,
  times,
} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

const MONDAY_MORNINGS = hours([1], '09:00', '12:00');

function countSlotRequests(page) {
  const seen = {count: 0};
  page.on('request', request => {
    if (request.url().includes('/slots?')) seen.count++;
  });
  return seen;
}

test('check 2: Monday 09:00–12:00 offers 09:00, 10:00 and 11:00 on the next Monday', async ({
  people,
  open,
}) => {
  await people.specialist({rules: MONDAY_MORNINGS});
  const page = await open(await people.patient());
  await openProfile(page);
  await expect(day(page, 'Monday 11 January')).toBeChecked();
  await expect(times(page)).toHaveText(['09:00', '10:00', '11:00']);

  await time(page, '10:00').click();
  await expect(page.getByText('Free to cancel until Sun 10:00')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Mon 11 Jan, 10:00–11:00').first()).toBeVisible();
});

test('days switch with no request, and the weeks page on to day 60', async ({
  people,
  open,
  world,
}) => {
  await people.specialist({rules: hours([0, 3, 5], '09:00', '14:00')});
  const page = await open(await people.patient());
  await expectLive(world);
  const requests = countSlotRequests(page);
  await openProfile(page);
  await expect(times(page)).toHaveText(['12:00', '13:00']);
  await time(page, '12:00').click();
  await expect(page.getByText('no refund if you cancel')).toBeVisible();

  await day(page, 'Thursday 7 January, no free times').click();
  await button(page, 'Next free: Fri 8 Jan').click();
  await expect(times(page)).toHaveCount(5);
  await button(page, 'Next week').click();
  await expect(day(page, 'Friday 15 January')).toBeChecked();
  expect(requests.count).toBe(1);

  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/slots?*', route => held.then(() => route.continue()));
  await button(page, 'Next week').click();
  await expect(day(page, 'Friday 22 January, times not loaded')).toBeChecked();
  await expect(page.getByText('No free times')).toBeHidden();
  release();
  await expect(day(page, 'Friday 22 January, 5 free times')).toBeVisible();

  for (let week = 0; week < 6; week++) await button(page, 'Next week').click();
  await expect(button(page, 'Next week')).toBeDisabled();
  await day(page, 'Sunday 7 March').click();
  await expect(times(page)).toHaveText(['09:00']);
  expect(requests.count).toBe(2);
});

test('the picker opens past a long absence, and says when suitable times hide others', async ({
  people,
  open,
}) => {
  const maya = await people.specialist();
  const away = {startDate: '2027-01-06', endDate: '2027-01-31'};
  await maya.ok('addTimeOff', {body: away});
  const patient = await people.patient();
  const page = await open(patient);
  await openProfile(page);
  await expect(day(page, 'Monday 1 February')).toBeChecked();
  await expect(times(page)).toHaveCount(8);

  await page.context().setOffline(true);
  await saveSuitableTimes(page, ['Thursday', 'Morning']);
  await expect(day(page, 'Thursday 4 February')).toBeChecked();
  await expect(times(page)).toHaveText(['09:00', '10:00', '11:00']);
  await expect(
    page.getByText('5 other times on this day are hidden'),
  ).toBeVisible();
  await button(page, 'Show all').click();
  await expect(times(page)).toHaveCount(8);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await patient.ok('getMe')).suitableTimes)
    .toEqual({weekdays: [4], dayParts: ['morning']});
});

test('an open picker follows the diary, and says when the chosen time goes', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules: MONDAY_MORNINGS});
  const rival = await people.patient({name: 'Tom Reyes'});
  const page = await open(await people.patient());
  await openProfile(page);
  await time(page, '10:00').click();

  const visit = await rival.book(maya, '2027-01-11T10:00:00Z');
  await expect(times(page)).toHaveText(['09:00', '11:00']);
  await expect(page.getByRole('status')).toContainText(
    'Mon 11 Jan, 10:00 is no longer free',
  );
  await expect(button(page, 'Continue')).toBeHidden();

  await rival.change(visit, {status: 'cancelled'});
  await expect(times(page)).toHaveText(['09:00', '10:00', '11:00']);
  await time(page, '10:00').click();
  await expect(page.getByRole('status')).toBeHidden();

  await people.judge(maya, {subscription: 'past_due'});
  await expect(page.getByText('Not taking bookings')).toBeVisible();
});

test('a patient in New York sees both clocks in the picker, the confirmation and the detail', async ({
  people,
  open,
}) => {
  await people.specialist({rules: MONDAY_MORNINGS, service: {priceMinor: 0}});
  const page = await open(await people.patient(), {
    timezoneId: 'America/New_York',
  });
  await openProfile(page);
  await expect(times(page)).toHaveText([
    '04:0009:00at the practice',
    '05:0010:00at the practice',
    '06:0011:00at the practice',
  ]);
  await time(page, '06:00 11:00 at the practice').click();
  await button(page, 'Continue').click();
  await fillSurvey(page);
  await button(page, 'Book visit').click();

  await expect(mentioned(page, 'Request sent')).toBeVisible();
  await expect(mentioned(page, 'Mon 11 Jan, 06:00')).toBeVisible();
  await expect(mentioned(page, '11:00 at the practice')).toBeVisible();
  await button(page, 'View visit').click();
  await expect(button(page, 'Cancel visit')).toBeVisible();
  await expect(mentioned(page, '06:00–07:00')).toBeVisible();
  await expect(mentioned(page, '11:00 at the practice')).toBeVisible();
});

test('the two runs of a repeated hour are told apart', async ({
  people,
  open,
  travelTo,
}) => {
  await travelTo('2027-10-29T09:00:00Z');
  await people.specialist({rules: hours([0], '00:00', '03:00')});
  const page = await open(await people.patient());
  await openProfile(page);
  await expect(times(page)).toHaveText([
    '00:00',
    '01:00 BST',
    '01:00 GMT',
    '02:00',
  ]);
});

test('the preview says why patients see no times, and follows each fix', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({
    rules: [],
    verified: false,
    subscribed: false,
  });
  const page = await open(maya);
  await button(page, 'More').click();
  await button(page, /^Preview/).click();
  await expect(mentioned(page, 'Your profile is not verified')).toBeVisible();
  await expect(
    mentioned(page, 'You have no active subscription'),
  ).toBeVisible();
  await button(page, 'Set my hours').click();
  await expect(tab(page, 'Hours')).toHaveAttribute('aria-selected', 'true');

  await button(page, 'More').click();
  await button(page, /^Preview/).click();
  await maya.ok('putAvailability', {
    body: {rules: hours([1], '09:00', '09:45')},
  });
  await expect(
    mentioned(page, 'This service is longer than your hours'),
  ).toBeVisible();
  await maya.ok('putAvailability', {body: {rules: MONDAY_MORNINGS}});
  await expect(
    mentioned(page, 'Patients cannot see these times yet'),
  ).toBeVisible();
  await people.judge(maya, {status: 'verified', subscription: 'active'});
  await expect(
    mentioned(page, 'These are the times that patients see'),
  ).toBeVisible();
  await expect(times(page)).toHaveText(['09:00', '10:00', '11:00']);
});

test('a profile offers each service its own times, and pages its reviews', async ({
  people,
  open,
  travelTo,
}) => {
  const maya = await people.specialist({
    rules: hours([4, 5, 6], '09:00', '16:00'),
  });
  await maya.addService({
    name: 'Assessment',
    durationMin: 180,
    priceMinor: 9000,
  });
  const patient = await people.patient();
  const visits = [];
  for (const start of (await patient.slots(maya)).slice(0, 21)) {
    visits.push(await patient.bookAndPay(maya, start));
  }
  await travelTo('2027-01-10T09:00:00Z');
  for (const visit of visits) {
    await maya.change(visit, {status: 'completed'});
    await patient.ok('createReview', {
      body: {appointmentId: visit.id, stars: 4},
    });
  }
  const page = await open(patient);
  await openProfile(page);
  await time(page, '09:00').click();
  await button(page, 'Change service').click();
  await page.getByRole('radio', {name: 'Assessment'}).click();
  await expect(times(page)).toHaveText(['09:00', '12:00']);
  await expect(button(page, 'Continue')).toBeHidden();

  await expectScrollsTo(page.getByRole('article'), 21);
});
