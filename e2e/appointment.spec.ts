import {MONDAY_AT_TEN} from './steps/booking';
import {
  button,
  expectToast,
  heading,
  region,
  sheet,
  shown,
} from './steps/controls';
import {stored} from './steps/device';
import {expect, SURVEY, test} from './support/fixtures';

const answer = (page, name) => button(sheet(page), name).click();
const history = page => region(page, 'History').getByRole('article');

/** A paid visit on Monday at ten, open on its patient's phone at the given time. */
async function paidVisitAt(time: string, {people, open, travelTo}) {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  await travelTo(time);
  const page = await open(ana);
  await button(page, 'Details').first().click();
  return {ana, maya, visit, page};
}

test('check 5: cancelling 30 hours ahead refunds the payment and frees the slot', async ({
  people,
  open,
  travelTo,
}) => {
  const {ana, maya, visit, page} = await paidVisitAt('2027-01-10T04:00:00Z', {
    people,
    open,
    travelTo,
  });
  await button(page, 'Cancel visit').click();
  await expect(sheet(page)).toContainText('You get £48 back in full');
  await answer(page, 'Cancel visit');

  await expect(shown(page, 'Cancelled')).toBeVisible();
  await expect(shown(page, 'Refunded • £48')).toBeVisible();
  expect(await ana.appointment(visit)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
  });
  expect(await ana.slots(maya)).toContain(MONDAY_AT_TEN);
});

test('check 6: cancelling 10 hours ahead refunds nothing, and says so first', async ({
  people,
  open,
  travelTo,
}) => {
  const {ana, visit, page} = await paidVisitAt('2027-01-11T00:00:00Z', {
    people,
    open,
    travelTo,
  });
  await button(page, 'Cancel visit').click();
  await expect(sheet(page)).toContainText('£48 will not be refunded');
  await answer(page, 'Cancel without refund');

  await expect(shown(page, 'Not refunded • £48')).toBeVisible();
  expect(await ana.appointment(visit)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'paid',
    refundPending: false,
  });
});

test('a refund deadline that passes during the question is asked about again', async ({
  people,
  open,
  travelTo,
}) => {
  const {ana, visit, page} = await paidVisitAt('2027-01-10T09:58:00Z', {
    people,
    open,
    travelTo,
  });
  await button(page, 'Cancel visit').click();
  await expect(sheet(page)).toContainText('back in full');
  await travelTo('2027-01-10T10:01:00Z');
  await answer(page, 'Cancel visit');

  await expect(sheet(page)).toContainText('deadline has just passed');
  await answer(page, 'Keep visit');
  await expect(button(page, 'Reschedule')).toBeHidden();
  expect((await ana.appointment(visit)).status).toBe('confirmed');
});

test("a cancellation with no network can be withdrawn, and the specialist's leads back to the picker", async ({
  people,
  open,
  travelTo,
}) => {
  const {ana, maya, visit, page} = await paidVisitAt('2027-01-07T09:00:00Z', {
    people,
    open,
    travelTo,
  });
  await page.context().setOffline(true);
  await button(page, 'Cancel visit').click();
  await answer(page, 'Cancel visit');
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await button(page, /^Withdraw/).click();
  await answer(page, 'Withdraw');
  await expect.poll(() => stored(page)).not.toContain('changeAppointment');
  await page.context().setOffline(false);

  await maya.change(visit, {status: 'cancelled'});
  await expect(
    shown(page, 'Maya Okafor had to cancel this visit.'),
  ).toBeVisible();
  expect((await ana.appointment(visit)).cancelReason).toBe('by_specialist');
  await button(page, 'Pick another time').click();
  await expect(heading(page, 'Specialist')).toBeVisible();
});

test('check 7: a completed visit is reviewed once, and the rating follows', async ({
  people,
  open,
  travelTo,
}) => {
  const {ana, maya, visit, page} = await paidVisitAt('2027-01-11T10:30:00Z', {
    people,
    open,
    travelTo,
  });
  await maya.change(visit, {status: 'completed'});
  await button(page, 'Leave a review').click();
  await button(page, 'Send review').click();
  await expect(shown(page, 'Choose from 1 to 5 stars')).toBeVisible();
  await page.getByRole('radio', {name: '4 stars'}).click();
  await page.getByRole('textbox', {name: /^How was it/}).fill('Very thorough.');
  await expectToast(page, 'Thank you for your review', () =>
    button(page, 'Send review').click(),
  );

  await expect(sheet(page)).toBeHidden();
  await expect(button(page, 'Book again')).toBeVisible();
  await expect(button(page, 'Leave a review')).toBeHidden();
  const second = await ana.call('createReview', {
    body: {appointmentId: visit.id, stars: 1},
  });
  expect(second.body.code).toBe('already_reviewed');
  expect(await maya.ok('getMyProfile')).toMatchObject({
    ratingAvg: 4,
    reviewCount: 1,
  });
});

test("the specialist confirms, marks and takes notes, and the patient's screen follows", async ({
  people,
  open,
  travelTo,
}) => {
  const ana = await people.patient();
  const maya = await people.specialist({service: {priceMinor: 0}});
  const visit = await ana.book(maya, MONDAY_AT_TEN);
  const [patient, specialist] = [await open(ana), await open(maya)];
  await button(patient, 'Details').click();
  await expect(shown(patient, 'Requested')).toBeVisible();
  await button(specialist, '1 request to answer').click();
  await button(specialist, /^Ana Silva/).click();
  await expect(shown(specialist, SURVEY.description)).toBeVisible();
  await button(specialist, 'Confirm').click();
  await expect(shown(patient, 'Confirmed')).toBeVisible();

  await travelTo('2027-01-11T10:20:00Z');
  await button(specialist, 'Add notes').click();
  await specialist.getByRole('textbox', {name: 'Notes'}).fill('Meniscus?');
  await button(specialist, 'Close').click();
  await button(specialist, 'Keep editing').click();
  await button(specialist, 'Save notes').click();
  await expect(region(specialist, 'Private notes')).toContainText('Meniscus?');

  await button(specialist, 'Mark no-show').click();
  await answer(specialist, 'Mark no-show');
  await expect(shown(patient, 'No-show')).toBeVisible();
  await button(specialist, 'Correct to completed').click();
  await expect(history(patient)).toHaveText([
    /^BookedYou • Wed 6 Jan, 09:0/,
    /^Visit confirmedMaya Okafor/,
    /^Marked as a no-showMaya Okafor • Mon 11 Jan, 10:2/,
    /^Marked as completedMaya Okafor/,
  ]);
  await expect(patient.getByText(/Meniscus|notes/i)).toHaveCount(0);
  expect((await maya.appointment(visit)).notes).toBe('Meniscus?');
});

test('notes saved on two devices are both kept, and a completed visit can be undone', async ({
  people,
  open,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, '2027-01-06T12:00:00Z');
  await maya.change(visit, {notes: 'Left knee.'});
  await travelTo('2027-01-06T13:00:00Z');
  const page = await open(maya, {at: `visits/${visit.id}`});
  await button(page, 'Edit notes').click();
  const notes = page.getByRole('textbox', {name: 'Notes'});
  await notes.fill('Left knee. Swollen.');
  await maya.change(visit, {notes: 'Left knee. Uses a stick.'});
  await button(page, 'Save notes').click();
  await expect(notes).toHaveValue('Left knee. Uses a stick.\n\nSwollen.');
  await button(page, 'Save notes').click();
  await expect(notes).toBeHidden();

  await button(page, 'Mark completed').dblclick();
  await button(page, 'Undo completed').click();
  await expect(button(page, 'Mark completed')).toBeVisible();
  expect(await maya.appointment(visit)).toMatchObject({
    status: 'confirmed',
    notes: 'Left knee. Uses a stick.\n\nSwollen.',
  });
});
