import {description, fillSurvey, payWith} from './steps/booking';
import {
  button,
  card,
  mentioned,
  press,
  region,
  sheet,
  shown,
} from './steps/controls';
import {day, time} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

const rules = hours([1, 5], '16:00', '20:00');

test('twelve visits with one clash take under 20 taps from the profile to paid, and a time lost meanwhile costs only that date', async ({
  people,
  open,
  travelTo,
}) => {
  const maya = await people.specialist({rules});
  const [ana, tom] = [
    await people.patient(),
    await people.patient({name: 'Tom Reyes'}),
  ];
  await tom.bookAndPay(maya, '2027-01-18T17:00:00Z');
  const page = await open(ana, {at: `specialists/${maya.id}`});
  await page.evaluate(() => {
    window['taps'] = 0;
    addEventListener('click', () => window['taps']++, true);
  });

  await time(page, '17:00').click();
  await button(page, 'Repeat').click();
  await button(page, 'Add a day').click();
  await expect(day(sheet(page), 'Monday 11 January')).toBeChecked();
  await time(sheet(page), '17:00').click();
  await expect(shown(page, '11 are free. 1 needs another time.')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page
    .getByRole('radiogroup', {name: 'Mon 18 Jan, 17:00 is not free'})
    .getByRole('radio', {name: '18:00'})
    .click();
  await expect(shown(page, '12 visits • £576')).toBeVisible();
  await button(page, 'Continue').click();
  await fillSurvey(page);
  const clicks = await page.evaluate(() => window['taps']);
  // Two fields were filled. Book, the card and Pay are to come.
  expect(clicks + 2 + 3).toBeLessThanOrEqual(20);

  await tom.bookAndPay(maya, '2027-02-05T17:00:00Z');
  await button(page, 'Book and pay').click();
  await expect(mentioned(page, 'Your answers are kept')).toBeVisible();
  await expect(shown(page, 'Choose a time for Fri 5 Feb')).toBeVisible();
  await page
    .getByRole('radiogroup', {name: 'Fri 5 Feb, 17:00 is not free'})
    .getByRole('radio', {name: 'Skip'})
    .click();
  await button(page, 'Continue').click();
  await expect(description(page)).toHaveValue('Fell off my bike.');
  await button(page, 'Book and pay').click();
  await expect(button(page, 'Pay £528')).toBeVisible();
  await payWith(page, '4242 4242 4242 4242');
  await expect(
    shown(page, 'Your 11 visits are confirmed and paid.'),
  ).toBeVisible();
  expect(await maya.news()).toEqual(['booked', 'booked', 'booked']);

  await travelTo('2027-01-15T09:00:00Z');
  await button(page, 'Back').click();
  await page.reload();
  const next = card(page, 'Next appointment');
  await expect(next).toContainText('visit 3 of 11');
  await button(next, 'All visits').click();
  await expect(region(page, 'Dates').getByRole('button')).toHaveCount(11);
  await button(page, 'Cancel the rest').click();
  await expect(sheet(page)).toContainText(
    'This cancels 9 visits, from Fri 15 Jan. You get £384 back. One is less than 24 hours away, so its £48 is not refunded.',
  );
  await press(sheet(page), 'Cancel 9 visits');
  await expect(shown(page, 'Cancelled')).toHaveCount(9);
});

test('a suggested pattern is booked offline, confirmed in one step, and a sick day is added at the end', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules, service: {priceMinor: 0}});
  const ana = await people.patient({
    suitableTimes: {
      weekdays: [],
      dayParts: [],
      windows: [{weekdays: [1, 5], from: '17:30', to: '24:00'}],
    },
  });
  const page = await open(ana, {at: `specialists/${maya.id}`});
  await button(page, /^Need several visits/).click();
  for (let taps = 0; taps < 8; taps++)
    await button(page, 'Visits in all: one fewer').click();
  const pattern = button(page, /^Fri 18:00 • Mon 18:00.*every date is free/);
  await expect(pattern).toBeEnabled();
  await pattern.click();
  await button(page, 'Continue').click();
  await fillSurvey(page);
  await page.context().setOffline(true);
  await button(page, 'Book visits').click();
  await expect(card(page, /^Follow-up visit with Maya/)).toContainText(
    /Not sent yet.*and 3 more visits/,
  );
  await page.context().setOffline(false);
  await expect(card(page, 'Next appointment')).toContainText('visit 1 of 4');

  const visits = (await maya.ok('listAppointments')).items;
  const diary = await open(maya, {at: `courses/${visits[0].course.id}`});
  await button(diary, 'Confirm the course').click();
  await expect(shown(diary, 'Confirmed')).toHaveCount(4);

  await maya.change(visits[1], {status: 'cancelled'});
  await button(page, 'Add it at the end').click();
  await expect(region(page, 'Dates')).toContainText('Fri 22 Jan');
  await button(page, 'Continue').click();
  await button(page, 'Book visit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Your visit will not take place')).toBeHidden();

  await button(diary, 'Add more weeks').click();
  await expect(shown(diary, /^All 4 are free/)).toBeVisible();
  await press(diary, 'Book');
  await expect(mentioned(diary, '8 visits • 8 to come')).toBeVisible();
});
