import {MONDAY_AT_TEN} from './steps/booking';
import {button, field, heading, press, shown} from './steps/controls';
import {expect, PASSWORD, test} from './support/fixtures';

test("a visit's address opens it after sign-in, survives a reload, and is forgotten at sign-out", async ({
  people,
  open,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(null, {at: `visits/${visit.id}`});
  await field(page, 'E-mail').fill(ana.email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(shown(page, 'Paid • £48')).toBeVisible();

  await button(page, 'Reschedule').click();
  await expect(page).toHaveURL(new RegExp(`/app/visits/${visit.id}/move$`));
  await page.goBack();
  await expect(heading(page, 'Appointment')).toBeVisible();
  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/home$/);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL(/\/app\/$/);
});

test("another user's address shows nothing, and a mangled one opens what it can", async ({
  people,
  open,
  world,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  const page = await open(await people.patient({name: 'Tom Reyes'}), {
    at: `visits/${visit.id}`,
  });
  await expect(shown(page, 'This is not available')).toBeVisible();
  await page.goto(`${world.url}/app/calendar?date=2027-13-4&view=hours`);
  await expect(shown(page, 'No visits on this day')).toBeVisible();
  await page.goto(`${world.url}/app/patients`);
  await expect(shown(page, 'No appointments')).toBeVisible();
});
