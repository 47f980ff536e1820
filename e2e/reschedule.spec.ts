import {MONDAY_AT_TEN} from './steps/booking';
import {button, card, expectToast, press, sheet} from './steps/controls';
import {day, time, times} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

const rules = hours([1], '09:00', '13:00');

test('a patient who loses the race keeps the old time, then takes a near one', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules, service: {priceMinor: 0}});
  const patient = await people.patient();
  const rival = await people.patient({name: 'Tom Reyes'});
  const visit = await patient.book(maya, MONDAY_AT_TEN);
  await maya.change(visit, {status: 'confirmed'});
  await maya.ok('updateService', {
    params: {id: maya.service.id},
    body: {durationMin: 30},
  });
  const page = await open(patient);
  await button(page, 'Reschedule').click();
  await expect(page.getByText('The visit stays confirmed')).toBeVisible();
  await expect(times(page)).toHaveText(['09:00', '11:00', '12:00']);

  await time(page, '12:00').click();
  await page.route(`**/appointments/${visit.id}`, async route => {
    if (route.request().method() === 'PATCH') {
      await rival.tryToBook(maya, '2027-01-11T12:00:00Z');
    }
    await route.continue();
  });
  await press(page, 'Move');
  const offer = sheet(page, 'Slot just taken');
  await expect(offer).toContainText('The visit keeps its current time');
  await expect(offer.getByRole('radio').first()).toContainText('1 h earlier');
  await expect(offer).not.toContainText('Mon 11 Jan, 10:00');
  expect(await patient.appointment(visit)).toMatchObject({
    start: MONDAY_AT_TEN,
    status: 'confirmed',
  });

  await expectToast(page, 'Moved to Mon 11 Jan, 11:00', () =>
    press(offer, 'Move to 11:00'),
  );
  expect(await patient.appointment(visit)).toMatchObject({
    start: '2027-01-11T11:00:00.000Z',
    durationMin: 60,
    status: 'confirmed',
  });
});

test('a move to within 24 hours warns first, and offline it reads "Not sent yet"', async ({
  people,
  open,
}) => {
  const maya = await people.specialist();
  const patient = await people.patient();
  const visit = await patient.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(patient);
  await button(page, 'Reschedule').click();
  await expect(day(page, 'Monday 11 January')).toBeChecked();
  await button(page, 'Previous week').click();
  await day(page, 'Wednesday 6 January').click();
  await time(page, '15:00').click();
  await page.context().setOffline(true);
  await press(page, 'Move');
  const question = sheet(page, 'Move to within 24 hours?');
  await expect(question).toContainText('cancelling it is not refunded');
  await button(question, 'Move the visit').click();

  await expect(card(page, /^Move the visit/)).toContainText('Not sent yet');
  await expect(page.getByText('Now Mon 11 Jan, 10:00')).toBeVisible();
  expect((await patient.appointment(visit)).start).toBe(MONDAY_AT_TEN);

  await page.context().setOffline(false);
  await expect(page.getByText('Now Wed 6 Jan, 15:00')).toBeVisible();
});

test('a specialist moves a visit, and it stays confirmed', async ({
  people,
  open,
}) => {
  const maya = await people.specialist();
  const patient = await people.patient();
  const visit = await patient.bookAndPay(maya, '2027-01-06T14:00:00Z');
  const page = await open(maya);
  await button(page, /^Ana Silva/).click();
  await button(page, 'Reschedule').click();
  await expect(page.getByText('may cancel it with a refund')).toBeVisible();
  await day(page, 'Thursday 7 January').click();
  await page.getByRole('radio', {name: '09:00'}).click();
  await expectToast(page, 'Moved to Thu 7 Jan, 09:00', () =>
    press(page, 'Move'),
  );
  expect(await patient.appointment(visit)).toMatchObject({
    start: '2027-01-07T09:00:00.000Z',
    status: 'confirmed',
  });
});

test('the picker opens on the day of a visit five weeks ahead', async ({
  people,
  open,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const visit = await ana.bookAndPay(maya, '2027-02-11T10:00:00Z');
  const page = await open(ana, {at: `visits/${visit.id}/move`});
  await expect(time(page, '11:00')).toBeVisible();
  await expect(day(page, 'Thursday 11 February')).toBeChecked();
});
