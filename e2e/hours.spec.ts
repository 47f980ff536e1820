import {button, card, press, sheet, tab} from './steps/controls';
import {fillTimes, offered, radio} from './steps/diary';
import {day, openProfile, times} from './steps/finding';
import {expect, hours, test} from './support/fixtures';

test("hours copied to other days become the patients' slots", async ({
  open,
  people,
}) => {
  const [ana, maya] = [
    await people.patient(),
    await people.specialist({rules: []}),
  ];
  const page = await open(maya);
  await press(page, 'Set your hours');
  await press(page, /^Monday/);
  const monday = sheet(page, 'Monday hours');
  await fillTimes(monday, '11:00', '09:00');
  await press(monday, 'Save hours');
  await expect(monday.getByText('End after the start')).toBeVisible();

  await fillTimes(monday, '09:00', '11:00');
  await press(monday, 'Add hours');
  await fillTimes(card(monday, 'Hours 2'), '22:00', '00:00');
  await press(monday, 'Add hours');
  await fillTimes(card(monday, 'Hours 3'), '11:00', '12:00');
  await radio(card(monday, 'Hours 3'), 'Online').click();
  await monday.getByRole('checkbox', {name: 'Thursday'}).click();
  await monday.getByRole('checkbox', {name: 'Friday'}).click();
  await press(monday, 'Close');
  await press(sheet(page, 'Discard your changes?'), 'Keep editing');
  await press(monday, 'Save hours');
  await expect(button(page, /^Friday/)).toContainText(
    /11:00–12:00 • Online.*22:00–midnight/,
  );
  await expect(button(page, /^Tuesday/)).toContainText('Closed');

  const patient = await open(ana);
  await openProfile(patient);
  await day(patient, 'Friday 8 January').click();
  await expect(times(patient)).toHaveText(['09:00', '10:00', '22:00', '23:00']);
});

test("extra hours and the buffer are set on the practice's clock from abroad", async ({
  open,
  people,
}) => {
  const maya = await people.specialist({rules: hours([1], '09:00', '13:00')});
  const [ana, tom] = [await people.patient(), await people.patient()];
  await tom.bookAndPay(maya, '2027-01-11T09:00:00Z');
  const page = await open(maya, {timezoneId: 'America/New_York'});
  await tab(page, 'Hours').click();
  await expect(
    page.getByText('on the practice’s clock (Europe/London)'),
  ).toBeVisible();

  await press(page, 'Buffer between visits: None');
  await page.getByRole('radio', {name: '15 min'}).click();
  await expect(button(page, 'Buffer between visits: 15 min')).toBeVisible();
  await expect
    .poll(() => offered(ana, maya, '2027-01-11'))
    .toEqual(['10:15', '11:15']);

  await radio(page, 'From returning patients').click();
  await page.getByRole('switch', {name: /compact/}).click();
  await expect
    .poll(() => maya.ok('getMyProfile'))
    .toMatchObject({autoAccept: 'returning', marksBestTimes: false});

  await press(page, 'Add extra hours');
  const extra = sheet(page, 'Extra hours');
  await extra.getByLabel('Date').fill('2027-01-09');
  await fillTimes(extra, '10:00', '12:00');
  await press(extra, 'Save extra hours');
  const remove = button(
    page,
    'Remove the extra hours on Sat 9 Jan, 10:00–12:00',
  );
  await expect(remove).toBeVisible();
  expect(await offered(ana, maya, '2027-01-09')).toEqual(['10:00', '11:00']);

  const visit = await ana.bookAndPay(maya, '2027-01-09T10:00:00Z');
  await remove.click();
  await press(
    sheet(page, 'This affects 1 visit'),
    'Cancel and refund the visit',
  );
  await expect(remove).toBeHidden();
  expect(await ana.appointment(visit)).toMatchObject({status: 'cancelled'});
});

test('hours edited offline build on each other and are sent later', async ({
  open,
  people,
}) => {
  const maya = await people.specialist({
    rules: hours([1, 2], '09:00', '17:00'),
  });
  const page = await open(maya);
  await tab(page, 'Hours').click();
  await expect(button(page, /^Monday/)).toBeVisible();
  await page.context().setOffline(true);

  for (const name of ['Monday', 'Tuesday']) {
    await press(page, new RegExp(`^${name}`));
    const editor = sheet(page, `${name} hours`);
    await fillTimes(editor, '10:00', '12:00');
    await press(editor, 'Save hours');
    await expect(button(page, new RegExp(`^${name}`))).toContainText(
      'Not saved yet',
    );
  }
  await page.context().setOffline(false);
  await expect(page.getByText('Not saved yet')).toHaveCount(0);
  expect(await maya.ok('getAvailability')).toMatchObject({
    rules: hours([1, 2], '10:00', '12:00'),
  });
});
