import {
  button,
  card,
  expectToast,
  heading,
  press,
  region,
  sheet,
  tab,
} from './steps/controls';
import {expectCached} from './steps/device';
import {agenda, offered} from './steps/diary';
import {day, times} from './steps/finding';
import {EVERY_DAY, expect, hours, test} from './support/fixtures';

const THURSDAY = 'Thursday 7 January';

test('part of a free stretch is blocked with a private label, and freed again', async ({
  open,
  people,
}) => {
  const ana = await people.patient();
  const maya = await people.specialist({
    rules: hours(EVERY_DAY, '09:00', '13:00'),
  });
  const page = await open(maya);
  await day(page, THURSDAY).click();
  await expect(agenda(page)).toContainText('Free until 13:00');
  await ana.bookAndPay(maya, '2027-01-07T09:00:00Z');
  await expect(agenda(page)).toContainText(/Ana Silva.*Knee • pain 6/);

  await day(page, 'Wednesday 6 January').click();
  await press(page, 'Next visit: Thu 7 Jan');
  await press(page, 'Free until 13:00, from 10:00. Block this time');
  const block = sheet(page, 'Block time');
  await block.getByRole('radio', {name: '45 min'}).click();
  await block.getByRole('textbox', {name: /^Label/}).fill('Mr Dale, by phone');
  await press(block, 'Block this time');
  await expect(agenda(page)).toContainText(
    /Ana Silva.*Mr Dale, by phone.*10:45Free until 13:00/,
  );
  expect(await offered(ana, maya, '2027-01-07')).toEqual(['10:45', '11:45']);

  await press(page, 'Remove the block on Thu 7 Jan, 10:00–10:45');
  await press(sheet(page, 'Remove this block?'), 'Remove');
  await expect(button(page, 'Free until 13:00, from 10:00')).toBeVisible();
});

test('a sick day cancels and refunds its visits, and leads the patient back to the picker', async ({
  open,
  people,
}) => {
  const maya = await people.specialist();
  const [ana, tom] = [
    await people.patient(),
    await people.patient({name: 'Tom Reyes'}),
  ];
  const first = await ana.bookAndPay(maya, '2027-01-07T09:00:00Z');
  const [page, patient] = [await open(maya), await open(ana)];
  await day(page, THURSDAY).click();
  await press(page, 'Take day off');
  await expect(sheet(page, 'This affects 1 visit')).toContainText('Ana Silva');

  const late = await tom.bookAndPay(maya, '2027-01-07T14:00:00Z');
  await press(page, 'Cancel and refund the visit');
  await expect(sheet(page, 'This affects 2 visits')).toContainText(
    /nothing was cancelled.*Tom Reyes/,
  );
  expect(await ana.appointment(first)).toMatchObject({status: 'confirmed'});
  await press(page, 'Cancel and refund 2 visits');

  await expect(agenda(page)).toHaveText('Time offThu 7 Jan');
  await press(page, '2 cancelled visits');
  await expect(button(page, /^Tom Reyes/)).toContainText('Cancelled');
  for (const visit of [first, late]) {
    await expect
      .poll(() => maya.appointment(visit))
      .toMatchObject({status: 'cancelled', paymentStatus: 'refunded'});
  }
  await press(patient, 'Pick another time');
  await expect(times(patient).first()).toBeVisible();
});

test('time off over a visit can be called off, or saved with the visit kept', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, '2027-01-12T09:00:00Z');
  const page = await open(maya);
  await tab(page, 'Time off').click();
  await press(page, 'Add time off');
  await page.getByLabel('First day').fill('2027-01-11');
  await page.getByLabel('Last day').fill('2027-01-13');
  await press(page, 'Save time off');
  const question = sheet(page, 'This affects 1 visit');
  await press(question, 'Close');
  await expect(question).toBeHidden();
  expect((await maya.ok('listTimeOff')).items).toEqual([]);

  await press(page, 'Save time off');
  await expect(question).toBeVisible();
  await ana.bookAndPay(maya, '2027-01-11T09:00:00Z');
  await expectToast(page, '1 more visit was booked meanwhile', () =>
    press(question, 'Save and keep the visit'),
  );
  const remove = button(page, 'Remove the time off on Mon 11 Jan – Wed 13 Jan');
  await expect(remove).toBeVisible();
  expect(await ana.appointment(visit)).toMatchObject({status: 'confirmed'});
  expect(await offered(ana, maya, '2027-01-13')).toEqual([]);

  await remove.click();
  await press(sheet(page, 'Remove this time off?'), 'Remove');
  await expect(page.getByText('No time off planned')).toBeVisible();
});

test('requests and unmarked visits are answered from the top of the day', async ({
  open,
  people,
  travelTo,
}) => {
  const [ana, maya] = [
    await people.patient(),
    await people.specialist({service: {priceMinor: 0}}),
  ];
  const past = await ana.book(maya, '2027-01-06T12:00:00Z');
  await maya.change(past, {status: 'confirmed'});
  const request = await ana.book(maya, '2027-01-08T10:00:00Z');
  await ana.book(maya, '2027-01-11T10:00:00Z');
  await travelTo('2027-01-06T14:00:00Z');
  const page = await open(maya);
  const waiting = region(page, 'Waiting for you');
  await expect(waiting).toContainText('2 requests • 1 to mark');
  await expect(button(page, /^Mark completed/)).toBeHidden();

  await press(waiting, 'Show all 3');
  const all = sheet(page, 'Waiting for you');
  await expectToast(page, 'Marked as completed', () =>
    press(all, 'Mark completed: Ana Silva, Wed 6 Jan, 12:00'),
  );
  await expect(button(all, /^Ana Silva/)).toHaveText([/8 Jan/, /11 Jan/]);
  await press(all, 'Close');
  await expect(all).toBeHidden();
  await expect(agenda(page)).toContainText('Completed');
  await press(waiting, 'Confirm: Ana Silva, Fri 8 Jan, 10:00');
  await expect(waiting.getByText('1 request', {exact: true})).toBeVisible();
  expect(await ana.appointment(request)).toMatchObject({status: 'confirmed'});

  await press(agenda(page), /^Ana Silva/);
  await press(page, /^Ana Silva.*Follow-up visit • 1/);
  await expect(button(page, 'New plan')).toBeVisible();
});

test('a specialist whose subscription lapses is told so on the day', async ({
  open,
  people,
}) => {
  const maya = await people.specialist();
  const page = await open(maya);
  await expect(agenda(page)).toContainText('Free until 17:00');
  await expectCached(page, 'getBookability');
  await expect(button(page, 'See why')).toBeHidden();
  await people.judge(maya, {subscription: 'past_due'});
  await press(page, 'See why');
  await expect(page.getByText('You have no active subscription')).toBeVisible();
});

for (const role of ['patient', 'specialist']) {
  test(`the ${role}'s month marks visits, finds the next one and reads offline`, async ({
    open,
    people,
  }) => {
    const ana = await people.patient();
    const maya = await people.specialist({rules: hours([2], '09:00', '17:00')});
    await ana.bookAndPay(maya, '2027-01-19T10:00:00Z');
    await ana.bookAndPay(maya, '2027-02-16T11:00:00Z');
    const [viewer, other] =
      role === 'patient' ? [ana, /^Maya Okafor/] : [maya, /^Ana Silva/];
    const page = await open(viewer);
    await tab(page, 'Calendar').click();
    await tab(page, 'Month').click();
    await expect(day(page, 'Tuesday 19 January, 1 visit')).toBeVisible();
    await day(page, 'Wednesday 20 January').click();
    await expect(button(page, 'Next visit: Tue 16 Feb')).toBeVisible();

    await page.context().setOffline(true);
    await press(page, 'Next visit: Tue 16 Feb');
    await expect(day(page, 'Tuesday 16 February, 1 visit')).toBeChecked();
    await press(agenda(page), other);
    await expect(heading(page, 'Appointment')).toBeVisible();
    await expect(page.getByText('Twisted it on the stairs.')).toBeVisible();
  });
}

test('a day off taken offline asks about a visit that was booked meanwhile', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const page = await open(maya);
  await day(page, THURSDAY).click();
  await expect(agenda(page)).toContainText('Free until 17:00');
  await page.context().setOffline(true);
  await press(page, 'Take day off');
  const queued = card(page, 'Time off, Thu 7 Jan');
  await expect(queued).toContainText('Not sent yet');
  await expect(agenda(page)).not.toContainText('Time off');

  const visit = await ana.bookAndPay(maya, '2027-01-07T10:00:00Z');
  await page.context().setOffline(false);
  await press(queued, 'Keep or cancel visits');
  await press(
    sheet(page, 'This affects 1 visit'),
    'Cancel and refund the visit',
  );
  await expect(agenda(page)).toHaveText('Time offThu 7 Jan');
  await expect(queued).toBeHidden();
  expect(await ana.appointment(visit)).toMatchObject({status: 'cancelled'});
});
