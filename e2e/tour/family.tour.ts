import {randomUUID} from 'node:crypto';
import {bookingAt, fillSurvey, MONDAY_AT_TEN} from '../steps/booking';
import {button, card, field, press, sheet, shown} from '../steps/controls';
import {time} from '../steps/finding';
import {expect, hours, test} from '../support/fixtures';
import {inspect} from './inspect';

const rules = hours([1, 5], '09:00', '19:00');
const LONG_NAME = 'Maximilian Featherstonehaugh-Silva';

test('a family', async ({open, people, world}) => {
  const [ana, maya] = [
    await people.patient(),
    await people.specialist({
      rules,
      service: {priceMinor: 0},
      profile: {phone: '0113 496 0123'},
    }),
  ];
  const page = await open(ana, {at: bookingAt(maya)});
  await button(page, 'Someone else').click();
  await field(page, 'Their name').fill(LONG_NAME);
  await field(page, 'Their year of birth').fill('2019');
  await inspect(page, 'family-add');
  await press(sheet(page), 'Add');
  await expect(sheet(page)).toBeHidden();
  await inspect(page, 'family-who');
  await fillSurvey(page);
  await button(page, 'Book visit').click();
  await button(page, 'Book Mon').waitFor();
  await inspect(page, 'family-next');
  await page.goto(`${world.url}/app/settings/family`);
  await shown(page, 'Born 2019').waitFor();
  await inspect(page, 'family-list');

  const record = await maya.addRecord();
  await maya.enter(record, '2027-01-08T10:00:00Z');
  await page.goto(
    (await maya.ok('inviteRecord', {params: {id: record.id}})).url,
  );
  await page.getByRole('radio', {name: LONG_NAME}).click();
  await inspect(page, 'family-invitation');
  await button(page, 'Accept the invitation').click();
  await button(page, 'Go to Home').click();
  const [child] = (await ana.ok('listDependants')).items;
  await maya.ok('mergeRecord', {
    params: {id: record.id},
    body: {intoId: child.id},
  });
  await button(page, /^Describe the injury/).waitFor();
  await inspect(page, 'family-home');
  await button(page, /^Describe the injury/).click();
  await inspect(page, 'family-survey');
  await page.goto(`${world.url}/app/calendar?view=coming`);
  await button(page, /^Maya Okafor/)
    .first()
    .waitFor();
  await inspect(page, 'family-coming');
});

test('a course', async ({open, people}) => {
  const [ana, maya] = [
    await people.patient(),
    await people.specialist({rules}),
  ];
  await maya.enter(await maya.addRecord(), '2027-01-18T17:00:00Z');
  const starts = '2027-01-11T17:00:00.000Z,2027-01-15T17:00:00.000Z';
  const page = await open(ana, {
    at: `specialists/${maya.id}/course/${maya.service.id}?starts=${starts}`,
  });
  await page.getByRole('radio', {name: '18:00'}).click();
  await inspect(page, 'course-planner');
  await button(page, 'Find times for me').click();
  await button(page, /every date is free/)
    .first()
    .waitFor();
  await inspect(page, 'course-find');
  await page.keyboard.press('Escape');
  await button(page, 'Add a day').click();
  await time(sheet(page), '10:00').waitFor();
  await inspect(page, 'course-weekday');
  await page.keyboard.press('Escape');
  await button(page, 'Continue').click();
  await fillSurvey(page);
  await button(page, 'Book and pay').click();
  await button(page, /^Test card that pays/).click();
  await inspect(page, 'course-payment');
  await button(page, /^Pay £/).click();
  await button(page, 'Add to calendar').waitFor();
  await maya.change((await ana.ok('listAppointments')).items[1], {
    status: 'cancelled',
  });
  await press(page, 'All visits');
  await shown(page, 'Cancelled').waitFor();
  await inspect(page, 'course-page');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Add it at the end').waitFor();
  await inspect(page, 'course-home');
});

test('the waitlist', async ({open, people, world}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const {body: early} = await maya.enter(
    await maya.addRecord(),
    '2027-01-06T16:00:00Z',
  );
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(ana, {at: `specialists/${maya.id}`});
  await time(page, '15:00').click();
  await inspect(page, 'waitlist-best-times');
  await button(page, /^Times that suit me/).click();
  await button(page, 'Set exact times').click();
  await button(page, 'Add other days').click();
  await inspect(page, 'waitlist-exact-times');

  await page.goto(`${world.url}/app/visits/${visit.id}`);
  await page.getByRole('switch').click();
  await inspect(page, 'waitlist-free-now');
  await button(page, 'Keep it').click();
  await expect(page.getByRole('switch')).toBeChecked();
  const other = await people.specialist({name: 'Tom Reyes'});
  await ana.ok('joinWaitlist', {
    body: {clientId: randomUUID(), serviceId: other.service.id},
  });
  await maya.change(early, {status: 'cancelled'});
  await world.runDueWork();
  await page.goto(`${world.url}/app/home`);
  await card(page, 'An earlier time').waitFor();
  await inspect(page, 'waitlist-offer');
});
