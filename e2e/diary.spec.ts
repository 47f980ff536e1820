import {randomUUID} from 'node:crypto';
import {
  button,
  card,
  field,
  mentioned,
  press,
  region,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {expectCached} from './steps/device';
import {
  agenda,
  catchShares,
  entry,
  offered,
  radio,
  searchPatients,
  tapGap,
} from './steps/diary';
import {day} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

const at = (date: string, time: string) => `2027-01-${date}T${time}:00.000Z`;
const visitsOf = async specialist =>
  (await specialist.ok('listAppointments', {query: {view: 'upcoming'}})).items;

test('phone bookings take a few taps, and lead on to a confirmation, a move and the next visit', async ({
  open,
  people,
}) => {
  const maya = await people.specialist({
    service: {audience: 'returning'},
    profile: {phone: '0113 496 0999'},
  });
  await maya.addService({
    name: 'First assessment',
    audience: 'new',
    durationMin: 75,
  });
  const nikos = await maya.addRecord({
    displayName: 'Νίκος Παππάς',
    phone: '0113 496 0123',
  });
  await maya.enter(nikos, at('06', '14:00'));
  await maya.enter(
    await maya.addRecord({displayName: 'Tom Reyes'}),
    at('13', '14:00'),
  );
  const page = await open(maya);
  const shares = await catchShares(page);
  await expect(shown(page, 'Next: Νίκος Παππάς at 14:00')).toBeInViewport();

  // A known patient in four taps.
  await tapGap(page, '15:00');
  await searchPatients(page, 'ΝΙΚΟΣ');
  await radio(page, /^Νίκος/).click();
  await press(page, 'Book Νίκος Παππάς');
  await expect(
    entry(page, 'Νίκος Παππάς, £48 to pay, 15:00–16:00, Follow-up visit'),
  ).toBeVisible();
  await press(page, 'Send confirmation');
  expect((await shares())[0].text).toMatch(
    /^Your visit with Maya Okafor is on Wednesday,? 6 January, 15:00–16:00.\n12 Park Row, Leeds\nTo change it, call 0113 496 0999.$/,
  );

  // A new one, with a number that is already known, and then past closing time.
  await tapGap(page, '16:00');
  await searchPatients(page, 'Doris Pratt');
  await press(page, 'Add “Doris Pratt” as a new patient');
  const phone = field(page, 'Phone (optional)');
  await phone.fill('+44 113 4960123');
  await expect(radio(page, /^Νίκος/)).toBeVisible();
  await phone.fill('call me');
  await press(page, 'Add and book');
  await expect(page.getByText('Enter a phone number, such as')).toBeVisible();
  await phone.fill('0113 496 0456');
  await press(page, 'Add and book');
  await press(sheet(page, 'Book it anyway?'), 'Book anyway');
  await expect(
    entry(page, 'Doris Pratt, .*16:00–17:15, First assessment'),
  ).toBeVisible();

  await entry(page, 'Νίκος Παππάς, .* 14:00').click();
  await press(page, 'Reschedule');
  await page.getByLabel('Start').fill('14:15');
  await press(page, 'Move');
  await expect(page.getByText('Another visit has this time')).toBeVisible();
  await field(page, 'Length in minutes').fill('45');
  await press(page, 'Move');
  await expect(shown(page, 'Wed 6 Jan, 14:15–15:00')).toBeVisible();

  await press(page, 'Book next');
  await expect(radio(page, /1 week later/)).toContainText(
    'Nearest to Wed 13 Jan, 14:15',
  );
  await radio(page, /2 weeks later/).click();
  await press(page, 'Book Wed 20 Jan, 14:15');
  await expect(shown(page, /is booked for Wed 20 Jan/)).toBeVisible();
  expect((await visitsOf(maya)).at(-1)).toMatchObject({
    patientId: nikos.id,
    start: at('20', '14:15'),
    durationMin: 45,
  });
});

test('bookings made offline show in the diary, and a lost one is mended', async ({
  open,
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const page = await open(maya);
  await day(page, 'Thursday 7 January').click();
  await expectCached(page, 'listPatients');
  await expectCached(page, 'listMyServices');
  // A diary that was restored from the device must go on following the server.
  await expectCached(page, 'getDiary');
  await expect(page).toHaveURL(/date=2027-01-07/);
  await page.reload();
  await expect(entry(page, '8 h free')).toBeVisible();
  await page.context().setOffline(true);

  await tapGap(page, '09:00');
  await searchPatients(page, 'Doris Pratt');
  await press(page, /^Add “/);
  await press(page, 'Add and book');
  await expect(
    entry(page, 'Doris Pratt, Not sent yet, 09:00–10:00'),
  ).toBeVisible();
  await tapGap(page, '10:00');
  await radio(page, /^Doris Pratt/).click();
  await press(page, 'Book Doris Pratt');
  await expect(shown(page, '3 changes not sent yet')).toBeVisible();

  await ana.bookAndPay(maya, at('07', '10:00'));
  await page.context().setOffline(false);
  const refused = card(page, 'Book Doris Pratt');
  await expect(refused).toContainText(/Not accepted.*Thu 7 Jan, 10:00/);
  await expect(refused).toBeInViewport();
  await press(refused, 'Pick another time');
  await radio(page, '11:00').click();
  await press(page, 'Book Doris Pratt');
  await expect(refused).toBeHidden();
  await expect(entry(page, 'Doris Pratt, £48 to pay')).toHaveCount(2);
  expect((await visitsOf(maya)).map(visit => visit.patientName)).toEqual([
    'Doris Pratt',
    'Ana Silva',
    'Doris Pratt',
  ]);
  expect((await maya.ok('listPatients')).items).toHaveLength(2);
});

test('a cancelled time goes on offer, and the specialist takes it back to book a course', async ({
  open,
  people,
  world,
}) => {
  const maya = await people.specialist({rules: hours([4], '09:00', '11:00')});
  const [ana, tom] = [
    await people.patient(),
    await people.patient({name: 'Tom Reyes'}),
  ];
  const doris = await maya.addRecord();
  const cancelled = await ana.bookAndPay(maya, at('07', '09:00'));
  const course = await maya.ok('bookCourse', {
    body: {
      clientId: randomUUID(),
      serviceId: maya.service.id,
      patientId: doris.id,
      starts: [at('07', '10:00'), at('14', '10:00')],
    },
  });
  await tom.ok('joinWaitlist', {
    body: {
      clientId: randomUUID(),
      serviceId: maya.service.id,
      to: at('08', '00:00'),
    },
  });
  await ana.change(cancelled, {status: 'cancelled'});
  await world.runDueWork();

  const page = await open(maya);
  await press(page, 'More');
  await press(page, 'Waitlist');
  await expect(card(page, 'Tom Reyes')).toContainText(
    /Thu 7 Jan, 09:00–10:00On offer/,
  );
  await press(page, 'Back');
  await day(page, 'Thursday 7 January').click();
  await expect(button(page, '1 cancelled visit • 1 on offer')).toBeVisible();
  await entry(
    page,
    'Tom Reyes, On offer, 09:00–10:00, Held for them until 11:00',
  ).click();
  await radio(page, /^Doris Pratt/).click();
  await press(page, 'Book Doris Pratt');
  await press(sheet(page, 'Withdraw the offer?'), 'Withdraw offer');
  await expect(button(page, '1 cancelled visit • 1 refilled')).toBeVisible();
  expect((await tom.ok('listWaitlist')).items).toMatchObject([{offer: null}]);

  await maya.change(course.appointments[0], {status: 'cancelled'});
  await press(page, /^Add it at the end/);
  await press(page, /^Book/);
  await expect(region(page, /dates/i)).toContainText('Thu 21 Jan, 10:00');
  await press(page, 'Back');
  await expect(button(page, 'Tell the patient')).toBeVisible();
  await expect(button(page, /^Add it at the end/)).toBeHidden();

  await day(page, 'Thursday 7 January').click();
  await tapGap(page, '10:00');
  await radio(page, /^Ana Silva/).click();
  await press(page, 'Repeat…');
  await expect(mentioned(page, 'Follow-up visit with Ana Silva')).toBeVisible();
});

test("a record's notes are on its page, and it is merged, invited and approved", async ({
  open,
  people,
  world,
  travelTo,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const twin = await maya.addRecord({displayName: 'A. Silva'});
  const {body: visit} = await maya.enter(twin, at('06', '10:00'));
  await maya.change(visit, {notes: 'Add bridges next time.'});
  await maya.enter(
    await maya.addRecord({displayName: 'Ana Silva', phone: '0113 496 0123'}),
    at('13', '10:00'),
  );
  await maya.addRecord({displayName: 'Mistake'});
  await travelTo(at('06', '12:00'));
  const page = await open(maya);
  await tab(page, 'Patients').click();
  await expect(button(page, /^Ana Silva/)).toContainText(
    'Next visit Wed 13 Jan, 10:00',
  );

  await press(page, /^Mistake/);
  await press(page, 'Erase this record');
  await press(sheet(page, 'Erase Mistake?'), 'Erase');
  await press(page, /^A\. Silva/);
  await press(page, 'Merge into another record');
  await radio(page, /^Ana Silva/).click();
  await press(sheet(page, 'Merge these records?'), 'Merge');
  await expect(button(page, /^0113 496 0123/)).toBeVisible();
  await expect(region(page, 'Past visits')).toContainText(
    'Add bridges next time.',
  );

  const shares = await catchShares(page);
  await press(page, 'Invite to the app');
  await expect(
    page.getByRole('img', {name: 'QR code of the invitation'}),
  ).toBeVisible();
  await press(page, 'Send the link');
  const [{url}] = await shares();
  expect(url).toContain(`${world.url}/app/invitation/`);
  await ana.ok('claimInvitation', {body: {token: url.split('/').at(-1)}});
  await expect(region(page, 'Is this your patient?')).toContainText(ana.email);
  expect(await visitsOf(ana)).toEqual([]);
  await press(page, 'Approve');
  await press(sheet(page, 'Link this record to Ana Silva?'), 'Approve');
  await expect(button(page, 'New plan')).toBeVisible();
  expect(await visitsOf(ana)).toHaveLength(1);
  expect((await maya.ok('listPatients')).items).toMatchObject([{id: ana.id}]);
});

test('the week and month follow the locale, and a day off abroad closes the hours shown', async ({
  open,
  people,
}) => {
  const maya = await people.specialist({
    rules: hours([1, 2, 3, 4, 5], '09:00', '17:00'),
  });
  const ana = await people.patient();
  // In Tokyo these hours run from 18:00 to 02:00.
  const page = await open(maya, {
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    viewport: {width: 1200, height: 800},
  });
  await tab(page, 'Week').click();
  await expect(shown(page, 'Jan 3 – Jan 9')).toBeVisible();
  expect((await agenda(page).first().boundingBox()).width).toBeGreaterThan(150);
  await press(page, /^Thu 7/);
  await press(page, 'Take day off');
  await expect(entry(page, 'Day off')).toBeVisible();
  expect((await offered(ana, maya, '2027-01-06')).at(-1)).toBe('14:00');
  expect(await offered(ana, maya, '2027-01-07')).toEqual(['15:00', '16:00']);

  const persian = await open(maya, {locale: 'fa-IR'});
  const days = persian.getByRole('radio');
  await expect(days.first()).toHaveAccessibleName(/^شنبه ۲ ژانویه/);
  await expect(days.first()).toContainText('۲');
});
