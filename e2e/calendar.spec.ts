import {
  button,
  card,
  expectToast,
  field,
  heading,
  press,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {expectCached} from './steps/device';
import {agenda, entry, offered, radio} from './steps/diary';
import {day, times} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

const THURSDAY = 'Thursday 7 January';

test('a block repeats, one date of it is edited, and another becomes a visit', async ({
  open,
  people,
}) => {
  const ana = await people.patient();
  const maya = await people.specialist({rules: hours([4], '09:00', '13:00')});
  const page = await open(maya);
  await day(page, THURSDAY).click();
  // The middle of the gap.
  await entry(page, '4 h free').click({position: {x: 100, y: 200}});
  await tab(page, 'Block time').click();
  await field(page, 'Label (only you see it)').fill('Mr Dale');
  await press(page, 'Repeat: Does not repeat');
  await radio(page, 'Every week').click();
  await press(page, 'Block this time');
  await entry(page, 'Mr Dale, 11:00–12:00, Every week').click();
  await radio(page, '30 min').first().click();
  await press(page, 'Save changes');
  await expect(entry(page, 'Mr Dale, 11:00–11:30$')).toBeVisible();

  await press(page, 'Next week');
  await entry(page, 'Mr Dale').click();
  await press(page, 'Turn into a visit');
  await press(page, 'Add “Mr Dale” as a new patient');
  await press(page, 'Add and book');
  // Blocks and visits reload apart, so both may show for a moment.
  await expect(page.getByLabel(/^Mr\sDale.*Every week/)).toBeHidden();
  await expect(entry(page, 'Mr Dale')).toHaveAccessibleName(
    /11:00–12:00, Follow-up visit/,
  );

  await press(page, 'Next week');
  await entry(page, 'Mr Dale, 11:00–12:00, Every week').click();
  await radio(page, 'This and later dates').click();
  await press(page, 'Remove block');
  await press(sheet(page, 'Remove this block?'), 'Remove');
  await expect(entry(page, '4 h free')).toBeVisible();
  expect(await offered(ana, maya, '2027-01-07')).toEqual([
    '09:00',
    '10:00',
    '11:30',
  ]);
  const later = {from: '2027-01-28T00:00:00Z', to: '2027-01-29T00:00:00Z'};
  expect(await ana.slots(maya, later)).toHaveLength(4);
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
  const {body: kept} = await maya.enter(
    await maya.addRecord(),
    '2027-01-07T11:00:00Z',
  );
  const [page, patient] = [await open(maya), await open(ana)];
  await day(page, THURSDAY).click();
  await press(page, 'Take day off');
  await page.getByRole('checkbox', {name: /^Doris Pratt/}).click();

  const late = await tom.bookAndPay(maya, '2027-01-07T14:00:00Z');
  await press(page, 'Cancel and refund the visit');
  await expect(sheet(page, 'This affects 3 visits')).toContainText(
    /nothing was cancelled.*Tom Reyes/,
  );
  expect(await ana.appointment(first)).toMatchObject({status: 'confirmed'});
  await press(page, 'Cancel and refund 2 visits');

  await expect(button(page, 'Remove the time off on Thu 7 Jan')).toBeVisible();
  expect(await maya.appointment(kept)).toMatchObject({status: 'confirmed'});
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
  await tab(page, 'Hours').click();
  await press(page, 'Add time off');
  await page.getByLabel('First day').fill('2027-02-11');
  await page.getByLabel('First day').fill('2027-01-11');
  await expect(page.getByLabel('Last day')).toHaveValue('2027-01-11');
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

  await maya.ok('addTimeOff', {
    body: {startDate: '2027-01-13', endDate: '2027-01-14'},
  });
  await expect(button(page, 'Remove the time off')).toHaveCount(2);
  await remove.click();
  const removal = sheet(page, 'Remove this time off?');
  await expect(removal).toContainText('your other time off covers stay closed');
  await press(removal, 'Remove');
  await expect(remove).toBeHidden();
});

test('requests, marks and money are dealt with in lists, and each can be undone', async ({
  open,
  people,
  travelTo,
}) => {
  const [ana, tom, maya] = [
    await people.patient(),
    await people.patient({name: 'Tom Reyes'}),
    await people.specialist(),
  ];
  const free = {serviceId: (await maya.addService({priceMinor: 0})).id};
  const {body: past} = await maya.enter(
    await maya.addRecord(),
    '2027-01-06T12:00:00Z',
  );
  await ana.bookCourse(
    maya,
    ['2027-01-08T10:00:00Z', '2027-01-15T10:00:00Z'],
    free,
  );
  const unwanted = await tom.book(maya, '2027-01-11T10:00:00Z', free);
  await tom.book(maya, '2027-01-11T11:00:00Z', free);
  await travelTo('2027-01-06T14:00:00Z');
  const page = await open(maya);
  await press(page, '3 requests to answer • 1 visit to mark');

  await expect(
    shown(page, 'A course of 2 visits, from Fri 8 Jan, 10:00'),
  ).toBeVisible();
  await press(page, /^Confirm the course/);
  await expect(button(page, /^Ana Silva/)).toContainText('Confirmed');
  expect((await ana.ok('listAppointments')).items).toMatchObject([
    {status: 'confirmed'},
    {status: 'confirmed'},
  ]);
  await press(page, 'Decline all and block: Tom Reyes, Mon 11 Jan, 11:00');
  await press(sheet(page, 'Block Tom Reyes?'), 'Decline all and block');
  await expect(button(page, /^Confirm/)).toHaveCount(0);
  expect(await tom.appointment(unwanted)).toMatchObject({
    cancelReason: 'declined',
  });
  await press(page, /^Mark completed/);
  await press(page, /^Undo completed/);
  await expect(button(page, /^Mark completed/)).toBeVisible();

  await tab(page, 'Owed').click();
  await expect(shown(page, '£48')).toBeVisible();
  await press(page, /^Mark as paid/);
  await expect(button(page, /^Undo paid/)).toBeVisible();
  await expect(shown(page, 'Still owed')).toBeHidden();
  expect(await maya.appointment(past)).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'paid',
  });

  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, 'Blocked accounts');
  await press(page, 'Unblock Tom Reyes');
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
});

test('a specialist whose subscription lapses is told so on the day', async ({
  open,
  people,
}) => {
  const maya = await people.specialist();
  const page = await open(maya);
  await expect(entry(page, '.* free')).toBeVisible();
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
  await expect(entry(page, '.* free')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Take day off');
  const queued = card(page, 'Time off, Thu 7 Jan');
  await expect(shown(page, '1 change not sent yet')).toBeVisible();
  await expect(button(page, 'Take day off')).toBeDisabled();

  const visit = await ana.bookAndPay(maya, '2027-01-07T10:00:00Z');
  await page.context().setOffline(false);
  await press(queued, 'Keep or cancel visits');
  await press(
    sheet(page, 'This affects 1 visit'),
    'Cancel and refund the visit',
  );
  await expect(button(page, 'Remove the time off on Thu 7 Jan')).toBeVisible();
  await expect(queued).toBeHidden();
  expect(await ana.appointment(visit)).toMatchObject({status: 'cancelled'});
});
