import {
  calendarHost,
  calendarOf,
  meeting,
} from '../server/test/support/calendars';
import {
  button,
  card,
  expectToast,
  field,
  mentioned,
  press,
  sheet,
} from './steps/controls';
import {stored} from './steps/device';
import {expect, test} from './support/fixtures';

test('a specialist adds a calendar, sees it fail, and removes it', async ({
  open,
  world,
  people,
  travelTo,
}) => {
  const site = await calendarHost();
  world.ctx.config.calendarHosts = [site.host];
  const maya = await people.specialist();
  await maya.enter(await maya.addRecord(), '2027-01-11T10:00:00Z');
  const page = await open(maya);
  await page.goto(`${world.url}/app/settings/calendars`);

  await press(page, 'Add a calendar');
  const url = site.publish('secret.ics', '<!doctype html>');
  await field(page, 'Calendar address').fill(url);
  await field(page, 'Name (optional)').fill('Family');
  await press(page, 'Add calendar');
  await expect(sheet(page)).toContainText('This is a web page, not a calendar');
  site.publish('secret.ics', calendarOf(meeting('11 1000', '1100')));
  await press(page, 'Add calendar');
  const family = card(page, 'Family');
  await expect(family).toContainText('1 busy time ahead');

  delete site.pages['secret.ics'];
  await travelTo('2027-01-06T09:10:00Z');
  await expect(family).toContainText(/since Wed 6 Jan, 09:10.*not found/);
  site.publish('secret.ics', calendarOf());
  await press(family, 'Read now: Family');
  await expect(family).toContainText('No busy times ahead • Read at 09:10');
  await expect(family).not.toContainText('since');
  site.close();
  expect(await stored(page)).not.toContain('secret.ics');

  await press(family, 'Remove Family');
  await press(page, 'Remove');
  await expect(family).toBeHidden();

  await page.goto(`${world.url}/app/inbox`);
  await button(page, 'Your own calendar is busy during a visit').click();
  await expect(button(page, /Doris Pratt/)).toBeVisible();
});

test('a patient makes a private link, copies it, and turns it off', async ({
  open,
  people,
}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  const visit = await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  const page = await open(ana, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(page, 'Settings');
  await press(page, 'Calendars');
  await press(page, 'Make a private link');
  await expect(mentioned(page, 'Busy times')).toBeHidden();
  await expectToast(page, 'Link copied', () =>
    press(page, 'Copy or share link'),
  );
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(url)).text()).toContain(`UID:${visit.id}`);

  await page.context().setOffline(true);
  await expect(button(page, 'Turn off link')).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, 'Turn off link');
  await press(page, 'Turn off');
  await expect(button(page, 'Make a private link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
