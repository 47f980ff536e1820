import {
  button,
  expectToast,
  field,
  press,
  region,
  sheet,
  tab,
} from './steps/controls';
import {expect, test} from './support/fixtures';

test('a service is priced with a decimal comma, edited, archived and restored', async ({
  open,
  people,
}) => {
  const maya = await people.specialist({
    service: {currency: 'EUR'},
    profile: {modes: ['in_person']},
  });
  const saved = async () =>
    (await maya.ok('listMyServices')).items.find(
      ({name}) => name === 'Sports massage',
    );
  const page = await open(maya);
  const price = page.getByRole('textbox', {name: 'Price'});
  await tab(page, 'Services').click();
  await press(page, 'Add a service');
  await expect(button(page, 'Currency: EUR')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'In person'})).toBeChecked();
  await expect(page.getByRole('radio', {name: 'Online'})).toBeHidden();

  await page.getByRole('textbox', {name: 'Name'}).fill(' Sports  massage ');
  await price.fill('1.234');
  await press(page, 'Save service');
  await expect(page.getByText('“1.234” can be read in two ways')).toBeVisible();
  await price.fill('45,50');
  await page.getByRole('radio', {name: 'New patients'}).click();
  await press(page, 'Save service');
  const row = button(page, /^Sports massage/);
  await expect(row).toContainText('45 min • In person • €45.50');
  expect(await saved()).toMatchObject({
    priceMinor: 4550,
    currency: 'EUR',
    audience: 'new',
  });

  await row.click();
  await expect(price).toHaveValue('45.50');
  await price.fill('€ 50');
  await press(page, 'Back');
  await press(sheet(page, 'Discard your changes?'), 'Keep editing');
  await press(page, 'Save service');
  await expect(row).toContainText('€50');

  await row.click();
  await press(page, 'Archive service');
  await press(sheet(page, 'Archive this service?'), 'Archive');
  await press(page, '1 archived service');
  await expect(row).toBeHidden();
  expect(await saved()).toMatchObject({archived: true});
  await press(page, 'Restore Sports massage');
  await expect(row).toBeVisible();
  expect(await saved()).toMatchObject({archived: false, priceMinor: 5000});
});

test('a new specialist is led through each step to being bookable', async ({
  open,
  people,
}) => {
  const maya = await people.specialist({
    rules: [],
    verified: false,
    subscribed: false,
  });
  const page = await open(maya);
  await tab(page, 'Services').click();
  await expect(page.getByText('Your profile is not verified')).toBeVisible();

  await press(page, 'See my subscription');
  await expect(page.getByText('Not subscribed')).toBeVisible();
  await expectToast(page, 'No active subscription was found.', () =>
    press(page, 'Restore purchase'),
  );
  await press(page, 'Subscribe');
  await expect(page.getByText('Active', {exact: true})).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('You have no active subscription')).toBeHidden();

  await press(page, 'Set my hours');
  await press(page, /^Monday/);
  await press(page, 'Save hours');
  await expect(button(page, /^Monday/)).toContainText('09:00–17:00');

  await tab(page, 'Services').click();
  await people.judge(maya, {status: 'verified'});
  await expect(page.getByText('Patients can book you.')).toBeVisible();
});

test('where an admin sets subscriptions, none is sold', async ({
  open,
  people,
}) => {
  const maya = await people.specialist({subscribed: false});
  const page = await open(maya);
  await page.route('**/features', route =>
    route.fulfill({json: {payments: 'at_visit', subscriptions: 'by_admin'}}),
  );
  await people.judge(maya, {subscription: 'past_due'});
  await press(page, 'Settings');
  await press(page, 'Subscription');
  await expect(page.getByText('Past due')).toBeVisible();
  await expect(
    page.getByText('An administrator sets your subscription'),
  ).toBeVisible();
  await expect(button(page, /^(Subscribe|Renew)/)).toBeHidden();

  await people.judge(maya, {subscription: 'active'});
  await expect(page.getByText('Active', {exact: true})).toBeVisible();
});

test('a price in doubt is asked for again, and a new address asks about coming visits', async ({
  open,
  people,
  world,
}) => {
  const maya = await people.specialist({
    service: {currency: 'IDR', priceMinor: 350_000},
  });
  const {body: visit} = await maya.enter(
    await maya.addRecord(),
    '2027-01-08T10:00:00Z',
  );
  await world.query(
    'update services set price_unclear = true, archived = true',
  );
  const page = await open(maya);
  await tab(page, 'Services').click();
  await press(region(page, 'Enter this price again'), /No price$/);
  await expect(field(page, 'Price')).toHaveValue('');
  await field(page, 'Price').fill('350000');
  await press(page, 'Save and offer again');
  await expect(region(page, 'On offer')).toContainText('350,000');
  expect((await maya.ok('listMyServices')).items).toMatchObject([
    {priceMinor: 35_000_000, priceUnclear: false},
  ]);

  await page.goto(`${world.url}/app/settings/practice`);
  await expect(page.getByRole('textbox', {name: /address/i})).toHaveValue(
    '12 Park Row, Leeds',
  );
  await page.getByRole('textbox', {name: /address/i}).fill('99 New Road');
  await field(page, 'Practice phone (optional)').fill('0113 496 0999');
  await press(page, 'Save');
  await press(sheet(page, 'Do coming visits move too?'), /^No, they stay/);
  await expect
    .poll(() => maya.ok('getMyProfile'))
    .toMatchObject({address: '99 New Road', phone: '0113 496 0999'});
  expect(await maya.appointment(visit)).toMatchObject({
    address: '12 Park Row, Leeds',
  });
});
