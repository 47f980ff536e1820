import type {Page} from '@playwright/test';
import {picture} from '../server/test/support/files';
import {field} from './steps/controls';
import {mailedLink} from './steps/link';
import {expect, test} from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name, exact: true});
const photos = (page: Page) =>
  page.locator('[style*="data:image/jpeg"]').filter({visible: true});

test('a forgotten password is replaced through a link, which works once', async ({
  open,
  people,
  world,
}) => {
  const ana = await people.patient();
  const page = await open();
  await button(page, 'E-mail me a sign-in link').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  const link = await mailedLink(page, world, ana.email);

  await page.goto(link);
  await expect(button(page, 'Open in the phone app')).toBeVisible();
  expect(page.url()).not.toContain('token');
  await button(page, 'Sign in').click();
  await expect(
    page.getByText('Your old password no longer works'),
  ).toBeVisible();
  await field(page, 'New password').fill('my new password');
  await button(page, 'Save password').click();
  await expect(heading(page, 'Home')).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Settings').click();
  await button(page, 'Password').click();
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('my newest password');
  await button(page, 'Save password').click();
  await expect(
    page.getByText('This is not your current password'),
  ).toBeVisible();
  await field(page, 'Current password').fill('my new password');
  await button(page, 'Save password').click();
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
  await button(page, 'Create account').click();
  await expect(page.getByText('Choose patient or specialist')).toBeVisible();
  await page.getByRole('radio', {name: /Specialist/}).click();
  await field(page, 'Full name').fill('Maya Okafor');
  await button(page, 'Create account').click();

  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose/).click();
  const buffer = await picture(900, 600).jpeg().toBuffer();
  await (
    await chooser
  ).setFiles({name: 'me.jpg', mimeType: 'image/jpeg', buffer});
  await expect(photos(page)).toHaveCount(1);
  await button(page, /^Specialty/).click();
  await page.getByRole('radio', {name: 'Osteopath'}).click();
  await field(page, 'Practice address').fill('12 Park Row');
  await field(page, 'City').fill('Leeds');
  await button(page, 'Continue').click();
  await button(page, 'Check my profile').click();
  await expect(photos(page)).toHaveCount(1);

  const [{userId}] = await world.query(
    'select user_id from specialist_profiles',
  );
  await people.judge(
    {id: userId},
    {status: 'verified', subscription: 'active'},
  );
  const patient = await open(ana);
  await patient.getByRole('tab', {name: 'Search'}).click();
  await expect(photos(patient)).toHaveCount(1);

  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => world.query('select photo_url from specialist_profiles'))
    .toEqual([{photoUrl: null}]);
});

test('the colour and brightness outlive a restart and a sign-out', async ({
  open,
  people,
}) => {
  const page = await open(await people.patient());
  await button(page, 'Settings').click();
  await button(page, 'Appearance').click();
  await page.getByRole('radio', {name: 'Green'}).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.reload();
  await expect(button(page, 'E-mail me a sign-in link')).toHaveCSS(
    'background-color',
    'rgb(46, 64, 52)',
  );
});

test('a server with no mail offers no link', async ({open, world}) => {
  const {sendMail} = world.ctx;
  world.ctx.sendMail = null;
  try {
    const page = await open();
    const features = page.waitForResponse('**/features');
    await page.reload();
    await features;
    await page.getByRole('tab', {name: 'I am new'}).click();
    await expect(button(page, 'Create account')).toBeVisible();
    await expect(button(page, 'E-mail me a sign-in link')).toBeHidden();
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
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await button(page, /Maya Okafor/).click();
  await button(page, 'Leave a review').click();
  await page.context().setOffline(true);
  await page.getByRole('radio', {name: '5 stars'}).click();
  await button(page, 'Send review').click();
  await expect(page.getByRole('group', {name: /Maya Okafor/})).toContainText(
    'Not sent yet',
  );
  await expect(button(page, 'Leave a review')).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(() => maya.ok('listReviews', {params: {id: maya.id}}))
    .toMatchObject({items: [{author: 'Ana', stars: 5}]});
});
