import fs from 'node:fs/promises';
import sharp from 'sharp';
import {
  bookingAt,
  description,
  fillSurvey,
  MONDAY_AT_TEN,
  openMondayVisit,
  payWith,
  pickMonday,
} from './steps/booking';
import {
  button,
  card,
  chooseFile,
  expectToast,
  mentioned,
  press,
  region,
  sheet,
  shown,
  tab,
} from './steps/controls';
import {expectCached, stored} from './steps/device';
import {day, openProfile, time, times} from './steps/finding';
import {expect, hours, SURVEY, test} from './support/fixtures';

const rules = hours([1], '09:00', '13:00');
const FREE = {priceMinor: 0};
const APPROVED = '4242 4242 4242 4242';

const visitsOf = async person => (await person.ok('listAppointments')).items;

async function readyToBook(open, patient, specialist) {
  const page = await open(patient, {at: bookingAt(specialist)});
  await fillSurvey(page);
  return page;
}

const choosePhoto = (page, buffer: Buffer) =>
  chooseFile(page, 'Choose a photo', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer,
  });

const picture = (background: string) =>
  sharp({create: {width: 2400, height: 1800, channels: 3, background}})
    .png()
    .toBuffer();

test('check 3: of two patients who book at the same moment, one is confirmed and the other takes the next time with one tap', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules});
  const pages = [
    await readyToBook(open, await people.patient(), maya),
    await readyToBook(open, await people.patient({name: 'Tom Reyes'}), maya),
  ];
  const bothSent = Promise.all(
    pages.map(page => page.waitForRequest(sent => sent.method() === 'POST')),
  );
  const statuses = await Promise.all(
    pages.map(async page => {
      await page.route('**/appointments', route =>
        bothSent.then(() => route.continue()),
      );
      const reply = page.waitForResponse('**/appointments');
      await button(page, 'Book and pay').click();
      return (await reply).status();
    }),
  );
  expect(statuses.toSorted()).toEqual([201, 409]);
  const [winner, loser] = statuses[0] === 201 ? pages : pages.toReversed();

  await payWith(winner, APPROVED);
  await expect(shown(winner, 'Confirmed')).toBeVisible();
  const offer = sheet(loser, 'Slot just taken');
  await expect(offer.getByRole('radio')).toHaveCount(3);
  await button(offer, /^Book/).click();
  await expect(loser.getByRole('timer')).toBeVisible();

  const visits = await visitsOf(maya);
  expect(visits.filter(({start}) => start === MONDAY_AT_TEN)).toMatchObject([
    {status: 'confirmed'},
  ]);
  expect(visits.map(({survey}) => survey.description)).toEqual([
    'Fell off my bike.',
    'Fell off my bike.',
  ]);
});

test('check 4: a visit paid with a test card is confirmed, and stands in both calendars', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules});
  const page = await open(await people.patient());
  const sent: string[] = [];
  page.on('request', request => sent.push(request.postData() ?? ''));
  await pickMonday(page);
  await button(page, 'Book and pay').click();
  await expect(shown(page, 'Choose a body area').first()).toBeInViewport();
  await expect(shown(page, /^Choose your pain/)).toBeVisible();
  await fillSurvey(page);
  await button(page, 'Book and pay').dblclick();

  await payWith(page, '4111 1111 1111 1111');
  await expect(shown(page, 'Use one of the test cards below')).toBeVisible();
  await payWith(page, '42424242 42424242');
  await expect(shown(page, 'You are booked')).toBeVisible();
  await expect(shown(page, 'Paid • £48')).toBeVisible();
  expect(sent.join()).not.toMatch(/4242 ?4242|4111 ?1111/);
  expect(await visitsOf(maya)).toMatchObject([
    {
      status: 'confirmed',
      paymentStatus: 'paid',
      survey: {bodyArea: 'shoulder', onsetDate: '2026-12-30', pain: 7},
    },
  ]);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const ics = await fs.readFile(await (await download).path(), 'utf8');
  expect(ics).toContain('DTSTART:20270111T100000Z');
  expect(ics).not.toMatch(/bike|shoulder/i);

  await button(page, 'Open calendar').click();
  await expect(button(page, /^Maya Okafor/)).toContainText('Confirmed');
  const diary = await open(maya);
  await openMondayVisit(diary, 'Ana Silva');
  await expect(shown(diary, 'Paid • £48')).toBeVisible();
  await expect(shown(diary, 'Fell off my bike.')).toBeVisible();
});

test('the survey outlives a trip back to all times and a restart, and new terms are asked about', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules});
  const ana = await people.patient();
  const page = await readyToBook(open, ana, maya);
  await (await people.patient()).book(maya, MONDAY_AT_TEN);
  await expect(
    mentioned(page, 'Mon 11 Jan, 10:00 is no longer free'),
  ).toBeVisible();
  await button(page, 'See all times').click();
  await expect(times(page)).toHaveText(['09:00', '11:00', '12:00']);
  await time(page, '12:00').click();
  await button(page, 'Continue').click();
  await expect(description(page)).toHaveValue('Fell off my bike.');

  await expect.poll(() => stored(page)).toContain('Fell off my bike.');
  await page.reload();
  await expect(
    mentioned(page, 'Your answers from earlier today'),
  ).toBeVisible();
  await expect(description(page)).toHaveValue('Fell off my bike.');

  await maya.ok('updateService', {
    params: {id: maya.service.id},
    body: {priceMinor: 5500},
  });
  await button(page, 'Book and pay').click();
  await expect(sheet(page, 'The price has changed')).toContainText(
    'now costs £55, not £48',
  );
  expect(await visitsOf(ana)).toEqual([]);
  await maya.ok('updateService', {
    params: {id: maya.service.id},
    body: {durationMin: 30, mode: 'online'},
  });
  await button(page, 'Book for £55').click();
  await expect(sheet(page, 'This service has changed')).toContainText(
    'It is now 30 min • Online • £55. You chose 1 h • In person • £55.',
  );
  await button(page, 'Book it as it is now').click();
  await expect(button(page, 'Pay £55')).toBeVisible();
});

test('a declined card keeps the hold, which is resumed from Home', async ({
  people,
  open,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.book(maya, MONDAY_AT_TEN);
  const underTenMinutesLeft = Date.parse(visit.holdExpiresAt) - 599_000;
  await travelTo(new Date(underTenMinutesLeft).toISOString());
  const page = await open(ana);
  await button(page, 'Pay now').click();
  // The phone's own clock is an hour slow.
  await page.clock.setSystemTime(underTenMinutesLeft - 3_600_000);
  await button(page, /^Test card that is declined/).click();
  await button(page, 'Pay £48').click();
  await expect(page.getByRole('alert')).toContainText('Card declined');
  await expect(page.getByRole('timer')).toHaveText(/^9:\d\d left to pay/);

  await button(page, 'Back').click();
  await button(page, 'Pay now').click();
  await page.context().setOffline(true);
  await payWith(page, APPROVED);
  await expect(page.getByText('you cannot be charged twice')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Pay £48').click();
  await expect(shown(page, 'Paid • £48')).toBeVisible();
});

test('a hold that runs out leads back to the picker with the answers kept', async ({
  people,
  open,
  travelTo,
}) => {
  const ana = await people.patient();
  const visit = await ana.book(await people.specialist(), MONDAY_AT_TEN);
  const page = await open(ana);
  await button(page, 'Pay now').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await travelTo(visit.holdExpiresAt);

  await expect(shown(page, 'The hold has ended')).toBeVisible();
  await expect(shown(page, 'Not charged • £48')).toBeVisible();
  await button(page, 'Pick another time').click();
  await expect(day(page, 'Monday 11 January')).toBeChecked();
  await time(page, '10:00').click();
  await button(page, 'Continue').click();
  await expect(description(page)).toHaveValue(SURVEY.description);
});

test('a charge with no answer is not called paid, and is refunded if it lands late', async ({
  people,
  open,
  world,
  travelTo,
}) => {
  const ana = await people.patient();
  await ana.book(await people.specialist(), MONDAY_AT_TEN);
  const {gateway} = world.ctx;
  const silence = () => Promise.reject(new Error('No answer'));
  world.ctx.gateway = {
    charge: request => gateway.charge(request).then(silence),
    lookUp: silence,
    refund: silence,
  };
  const page = await open(ana);
  await button(page, 'Pay now').click();
  await payWith(page, APPROVED);
  await expect(shown(page, 'The payment is still being checked')).toBeVisible();

  world.ctx.gateway = gateway;
  await travelTo('2027-01-06T09:20:00Z');
  await expect(shown(page, 'The payment came too late')).toBeVisible();
  await expect(shown(page, 'Refunded • £48')).toBeVisible();
});

test('with no gateway, a visit within 24 hours is warned about and never reads paid', async ({
  people,
  open,
  world,
  travelTo,
}) => {
  world.ctx.gateway = null;
  await travelTo('2027-01-10T20:00:00Z');
  const maya = await people.specialist({rules});
  const page = await open(await people.patient());
  // A demo server always names its test cards.
  const json = {payments: 'at_visit', subscriptions: 'by_admin'};
  await page.route('**/features', route => route.fulfill({json}));
  await pickMonday(page);
  await fillSurvey(page);
  await button(page, 'Book visit').click();
  await expect(sheet(page, 'Book within 24 hours?')).toBeVisible();
  await button(page, 'Book anyway').click();
  await expect(shown(page, 'Request sent')).toBeVisible();

  await maya.change((await visitsOf(maya))[0], {status: 'confirmed'});
  await expect(shown(page, 'You are booked')).toBeVisible();
  await expect(shown(page, 'Pay at the visit • £48')).toBeVisible();
  await expect(shown(page, /paid/i)).toHaveCount(0);
});

test('a booking sent with the network cut waits, and arrives exactly once', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules});
  const page = await readyToBook(open, await people.patient(), maya);
  await expectCached(page, 'listAppointments({"from":"2026-12-28');
  await page.context().setOffline(true);
  await button(page, 'Book and pay').click();
  const queued = card(page, /^Follow-up visit with Maya/);
  await expect(queued).toContainText('Not sent yet');
  await expect(
    shown(page, /^(No appointments|Next appointment)$/),
  ).toBeHidden();
  await tab(page, 'Calendar').click();
  await expect(shown(page, 'No visits on this day')).toBeVisible();
  await tab(page, 'Home').click();
  expect(await visitsOf(maya)).toEqual([]);

  // The first delivery is made, but its reply is lost.
  await page.route(
    '**/appointments',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await expectToast(page, 'Pay by 09:1', () =>
    page.context().setOffline(false),
  );
  await expect(queued).toContainText(/Awaiting payment.*Pay by 09:1\d/);
  await button(page, 'Go to payment').click();
  await payWith(page, APPROVED);
  await expect(shown(page, 'You are booked')).toBeVisible();
  expect(await visitsOf(maya)).toHaveLength(1);
});

test('a waiting booking that loses its time moves to another with its survey and photo', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules, service: FREE});
  const ana = await people.patient();
  const page = await readyToBook(open, ana, maya);
  await choosePhoto(page, await picture('teal'));
  await expect(button(page, 'View photo 1')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Book visit').click();
  await expect(shown(page, 'With 1 photo')).toBeVisible();
  await (await people.patient()).book(maya, MONDAY_AT_TEN);
  await page.context().setOffline(false);

  await button(page, 'Choose another time').click();
  await page.getByRole('radio', {name: /12:00/}).click();
  await button(page, 'Book 12:00').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await expect
    .poll(() => visitsOf(ana))
    .toMatchObject([{survey: {pain: 7, photoUrls: [expect.any(String)]}}]);
});

test('a failed upload costs no slot, and the specialist sees the photos after a retry', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules, service: FREE});
  const page = await readyToBook(open, await people.patient(), maya);
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be read');
  for (const [index, colour] of ['teal', 'gold', 'plum'].entries()) {
    await choosePhoto(page, await picture(colour));
    await expect(button(page, `View photo ${index + 1}`)).toBeVisible();
  }
  await expect(button(page, 'Choose a photo')).toBeHidden();
  await button(page, 'Remove photo 3').click();

  const json = {code: 'too_large', message: 'That is too large to send.'};
  await page.route('**/media?*', route => route.fulfill({status: 413, json}), {
    times: 1,
  });
  await button(page, 'Book visit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await button(page, 'Retry photo 2').click();
  await expect(region(page, 'Photos')).toBeHidden();

  const [visit] = await visitsOf(maya);
  const diary = await open(maya, {at: `visits/${visit.id}`});
  await expect(button(diary, /^View photo/)).toHaveCount(2);
  await button(diary, 'View photo 2').click();
  await expect(sheet(diary, 'Photo 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await button(diary, 'Close').click();

  await button(page, 'View visit').click();
  await button(page, 'Remove photo 1').click();
  await sheet(page, 'Remove this photo?')
    .getByRole('button', {name: 'Remove'})
    .click();
  await expect(button(diary, /^View photo/)).toHaveCount(1);
  await choosePhoto(page, await picture('navy'));
  await expect(button(diary, /^View photo/)).toHaveCount(2);
});

test('booking again holds the usual time in three taps from Home, one of them for today’s pain', async ({
  people,
  open,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  await ana.bookAndPay(maya, MONDAY_AT_TEN);
  await travelTo('2027-01-12T09:00:00Z');
  const page = await open(ana);

  await button(page, 'Book again').click();
  await expect(
    page.getByRole('radio', {name: /Your usual time/}).first(),
  ).toBeChecked();
  await expect(shown(page, 'Pain today: slide to choose')).toBeInViewport();
  await page.getByRole('slider', {name: 'Pain today'}).click();
  await button(page, 'Book and pay').click();

  await expect(page.getByRole('timer')).toBeVisible();
  expect((await visitsOf(ana)).at(-1)).toMatchObject({
    start: '2027-01-18T10:00:00.000Z',
    paymentStatus: 'pending',
    survey: {...SURVEY, pain: 5},
  });
});

test('a double tap on Continue books nothing, and a photo never follows its answers to another specialist', async ({
  people,
  open,
}) => {
  const maya = await people.specialist({rules, service: FREE});
  const tom = await people.specialist({
    name: 'Tom Reyes',
    rules,
    service: FREE,
  });
  const ana = await people.patient();
  const page = await readyToBook(open, ana, maya);
  await choosePhoto(page, await picture('teal'));
  await expect(button(page, 'View photo 1')).toBeVisible();
  await button(page, 'Back').click();
  await openProfile(page, 'Tom Reyes');
  await time(page, '11:00').click();
  await button(page, 'Continue').dblclick({delay: 60});

  await expect(
    mentioned(page, 'You wrote these answers for another specialist'),
  ).toBeVisible();
  await expect(description(page)).toHaveValue('Fell off my bike.');
  await expect(button(page, 'View photo 1')).toBeHidden();
  expect(await visitsOf(ana)).toEqual([]);
  await button(page, 'Book visit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await expect(region(page, 'Photos')).toBeHidden();
  expect(await visitsOf(tom)).toMatchObject([{survey: {photoUrls: []}}]);
});

test('offline, one time is queued once, and withdrawing it keeps the answers', async ({
  people,
  open,
}) => {
  await people.specialist({rules});
  const page = await open(await people.patient());
  await pickMonday(page);
  await fillSurvey(page);
  await page.context().setOffline(true);
  await button(page, 'Book and pay').click();
  await pickMonday(page);
  await fillSurvey(page);
  await expectToast(page, 'You have already booked that time', () =>
    button(page, 'Book and pay').click(),
  );
  await expect(card(page, /^Follow-up visit with Maya/)).toHaveCount(1);

  await button(page, /^Withdraw/).click();
  await press(sheet(page, 'Withdraw this?'), 'Withdraw');
  await pickMonday(page, '11:00');
  await expect(description(page)).toHaveValue('Fell off my bike.');
});

test('Payment and Home follow a charge whose answer comes late, and an expired hold offers no Pay offline', async ({
  people,
  open,
  world,
  travelTo,
}) => {
  const ana = await people.patient();
  const maya = await people.specialist({
    service: {priceMinor: 8_000_000, currency: 'COP'},
  });
  const visit = await ana.book(maya, MONDAY_AT_TEN);
  const {gateway} = world.ctx;
  const silence = () => Promise.reject(new Error('No answer'));
  world.ctx.gateway = {charge: silence, lookUp: silence, refund: silence};
  const page = await open(ana, {at: `visits/${visit.id}/pay`});
  await button(page, /^Test card that is declined/).click();
  await button(page, /^Pay COP\s80,000$/).click();
  await expect(shown(page, 'The payment is still being checked')).toBeVisible();
  const home = await open(ana);
  await expect(button(home, 'See payment')).toBeVisible();

  world.ctx.gateway = gateway;
  await travelTo('2027-01-06T09:05:00Z');
  await expect(page.getByRole('alert')).toContainText('Card declined');
  await expect(button(home, 'Pay now')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward('11:00');
  await expect(shown(page, 'The hold has ended')).toBeVisible();
});
