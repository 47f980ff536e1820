import type {Page} from '@playwright/test';
import {picture} from '../server/test/support/files';
import {enterCode} from './steps/code';
import {
  button,
  card,
  chooseFile,
  field,
  heading,
  press,
  tab,
} from './steps/controls';
import {expectCached, stored} from './steps/device';
import {mailedLink} from './steps/link';
import {openBackOffice, openSection} from './steps/office';
import {expect, test} from './support/fixtures';

const photos = (page: Page) =>
  page.locator('[style*="data:image/jpeg"]').filter({visible: true});

test("a mailed link does not open an unconfirmed account with a visit, and an admin's link does, once", async ({
  open,
  people,
  world,
}) => {
  const [ana, maya] = [
    await people.patient({confirmed: false}),
    await people.specialist(),
  ];
  await ana.book(maya, '2027-01-11T10:00:00.000Z');
  const page = await open();
  await press(page, 'E-mail me a sign-in link');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await page.goto(await mailedLink(page, world, ana.email));
  await expect(page.getByText('A link cannot open this account')).toBeVisible();
  await press(page, 'Continue');
  await expect(page.getByText('Locked out? Ask admin@demo.test')).toBeVisible();

  const office = await openBackOffice(await open(), await people.admin());
  await openSection(office, 'Accounts');
  await office.getByRole('searchbox').fill('silva');
  await press(office, 'Issue a sign-in link');
  await press(office, 'Issue link');
  const link = await field(office, 'Link').inputValue();

  await page.goto(link);
  await expect(
    button(page, 'Open in the phone app', {exact: true}),
  ).toBeVisible();
  expect(page.url()).not.toContain('token');
  await press(page, 'Sign in');
  await field(page, 'New password').fill('my new password');
  await press(page, 'Save password');
  await enterCode(page);
  await expect(field(page, 'Code')).toBeHidden();
  await expect(heading(page, 'Home')).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'Settings');
  await press(page, 'Password');
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('my newest password');
  await press(page, 'Save password');
  await expect(
    page.getByText('This is not your current password'),
  ).toBeVisible();
  await field(page, 'Current password').fill('my new password');
  await press(page, 'Save password');
  await expect(heading(page, 'Settings')).toBeVisible();
  await ana.ok('login', {
    body: {email: ana.email, password: 'my newest password'},
  });
});

test('a new specialist joins by link where someone else was signed in, and adds a photo that patients see', async ({
  open,
  people,
  world,
}) => {
  const ana = await people.patient();
  const link = await mailedLink(await open(), world, 'maya@example.test');
  const page = await open(ana);
  await expect(heading(page, 'Home')).toBeVisible();
  await page.goto(link);
  await expect(page.getByText(`This signs out ${ana.email}`)).toBeVisible();
  await press(page, 'Create account');
  await expect(page.getByText('Choose patient or specialist')).toBeVisible();
  await page.getByRole('radio', {name: /Specialist/}).click();
  await field(page, 'Full name').fill('Maya Okafor');
  await press(page, 'Create account');

  const buffer = await picture(900, 600).jpeg().toBuffer();
  await chooseFile(page, /^Choose/, {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(photos(page)).toHaveCount(1);
  await press(page, /^Specialty/);
  await page.getByRole('radio', {name: 'Osteopath'}).click();
  await field(page, 'Practice address').fill('12 Park Row');
  await field(page, 'City').fill('Leeds');
  await press(page, 'Continue');
  await press(page, 'Check my profile');
  await expect(photos(page)).toHaveCount(1);

  const [{userId}] = await world.query(
    'select user_id from specialist_profiles',
  );
  await people.judge(
    {id: userId},
    {status: 'verified', subscription: 'active'},
  );
  const patient = await open(ana);
  await tab(patient, 'Search').click();
  await expect(photos(patient)).toHaveCount(1);

  await press(page, 'Remove photo');
  await press(page, 'Save');
  await expect
    .poll(() => world.query('select photo_url from specialist_profiles'))
    .toEqual([{photoUrl: null}]);
});

test('the colour and brightness outlive a restart and a sign-out', async ({
  open,
  people,
}) => {
  const page = await open(await people.patient());
  await press(page, 'Settings');
  await press(page, 'Appearance');
  await page.getByRole('radio', {name: 'Green'}).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect.poll(() => stored(page)).toMatch(/green.*dark/);
  await press(page, 'Back');
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in', {exact: true})).toBeVisible();

  await page.reload();
  await expect(
    button(page, 'E-mail me a sign-in link', {exact: true}),
  ).toHaveCSS('background-color', 'rgb(46, 64, 52)');
});

test('a server with no mail offers no link', async ({open, world}) => {
  const {sendMail} = world.ctx;
  world.ctx.sendMail = null;
  try {
    const page = await open();
    await expectCached(page, 'getFeatures');
    await tab(page, 'I am new').click();
    await expect(button(page, 'Create account', {exact: true})).toBeVisible();
    await expect(
      button(page, 'E-mail me a sign-in link', {exact: true}),
    ).toBeHidden();
  } finally {
    world.ctx.sendMail = sendMail;
  }
});

test('a review written offline is sent once the connection is back', async ({
  open,
  people,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, '2027-01-11T10:00:00.000Z');
  await travelTo('2027-01-11T12:00:00Z');
  await maya.change(visit, {status: 'completed'});
  const page = await open(ana);
  await tab(page, 'Calendar').click();
  await press(page, /Maya Okafor/);
  await press(page, 'Leave a review');
  await page.context().setOffline(true);
  await page.getByRole('radio', {name: '5 stars'}).click();
  await press(page, 'Send review');
  await expect(card(page, /Maya Okafor/)).toContainText('Not sent yet');
  await expect(button(page, 'Leave a review', {exact: true})).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(() => maya.ok('listReviews', {params: {id: maya.id}}))
    .toMatchObject({items: [{author: 'Ana', stars: 5}]});
});
