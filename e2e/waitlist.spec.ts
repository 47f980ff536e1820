import {fillSurvey} from './steps/booking';
import {
  button,
  card,
  expectToast,
  mentioned,
  sheet,
  shown,
} from './steps/controls';
import {time, times} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

const rules = hours([1], '09:00', '11:00');

test('a free earlier time is shown first, and a freed one is offered on Home and taken with one tap', async ({
  people,
  open,
  world,
}) => {
  const maya = await people.specialist({rules});
  const [ana, tom] = [
    await people.patient(),
    await people.patient({name: 'Tom Reyes'}),
  ];
  const early = await tom.bookAndPay(maya, '2027-01-11T09:00:00Z');
  const visit = await ana.bookAndPay(maya, '2027-01-18T09:00:00Z');
  const page = await open(ana, {at: `visits/${visit.id}/booked`});
  const toggle = page.getByRole('switch', {
    name: 'Tell me if an earlier time opens',
  });
  await toggle.click();
  await expect(
    button(
      sheet(page, 'An earlier time is free now'),
      /^Move to Mon 11 Jan, 10:00/,
    ),
  ).toBeVisible();
  await button(page, 'Keep it, and wait for another').click();
  await expect(toggle).toBeChecked();
  await button(page, 'Back').click();

  await tom.change(early, {status: 'cancelled'});
  await world.runDueWork();
  const offer = card(page, 'An earlier time is yours if you want it');
  await expect(offer).toContainText(
    /Mon 11 Jan, 09:00In place of Mon 18 Jan, 09:00.*Held for you until 11:0\d/,
  );
  await expectToast(page, 'Moved to Mon 11 Jan, 09:00', () =>
    button(offer, 'Take this time').dblclick(),
  );
  expect(await ana.appointment(visit)).toMatchObject({
    start: early.start,
    paymentStatus: 'paid',
  });
  await expect(offer).toBeHidden();
});

test('with exact times saved and none free, a patient waits, and books the time that opens', async ({
  people,
  open,
  world,
}) => {
  const maya = await people.specialist({rules, service: {priceMinor: 0}});
  const [ana, tom] = [
    await people.patient(),
    await people.patient({name: 'Tom Reyes'}),
  ];
  await tom.book(maya, '2027-01-11T09:00:00Z');
  const page = await open(ana, {at: `specialists/${maya.id}`});
  await expect(times(page)).toHaveText(['10:00']);
  await expect(time(page, '10:00')).toHaveAccessibleDescription(/^Fits neatly/);

  await button(page, /^Times that suit me/).click();
  await button(page, 'Set exact times').click();
  await button(page, 'Add other days').click();
  const second = card(page, 'Choice 2');
  await second.getByRole('checkbox', {name: 'Saturday'}).click();
  await second.getByRole('checkbox', {name: 'Morning'}).click();
  await button(page, 'Save').click();
  await expect(
    mentioned(page, 'Any day • From 17:30, plus Sat • Morning').first(),
  ).toBeVisible();
  await page.getByRole('switch', {name: 'Tell me if a time opens'}).click();
  await button(page, 'Back').click();
  await expect(card(page, 'On the waitlist')).toBeVisible();

  await maya.ok('addExtraHours', {
    body: {date: '2027-01-12', startTime: '17:00', endTime: '19:00'},
  });
  await world.runDueWork();
  await button(page, 'Take this time').click();
  await expect(mentioned(page, 'This time is held for you')).toBeVisible();
  await fillSurvey(page);
  await button(page, 'Book visit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await expect(shown(page, 'Tue 12 Jan, 18:00–19:00')).toBeVisible();
  expect((await ana.ok('listWaitlist')).items).toEqual([]);
});
