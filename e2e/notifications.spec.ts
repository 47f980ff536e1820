import type {Page} from '@playwright/test';
import {MONDAY_AT_TEN} from './steps/booking';
import {button, card, heading, sheet, shown} from './steps/controls';
import {showWindow, stored} from './steps/device';
import {expect, test} from './support/fixtures';

/**
 * Notes each notification that the page makes. A test cannot press the
 * browser's own prompt, so that gives `answer`.
 */
async function answerPrompt(page: Page, answer: NotificationPermission) {
  await page.addInitScript(given => {
    const made = [];
    window.Notification = class extends Notification {
      static made = made;
      static get permission() {
        return (sessionStorage.permission ?? 'default') as typeof given;
      }
      static async requestPermission() {
        return (sessionStorage.permission = given);
      }
      constructor(title: string, options: NotificationOptions) {
        super(title, options);
        made.push(this);
      }
    };
  }, answer);
  await page.reload();
  await expect(button(page, /^Inbox/)).toBeVisible();
}

const permission = (page: Page) => page.evaluate(() => Notification.permission);

const made = (page: Page) =>
  page.evaluate(() =>
    Notification['made'].map(({title, body}) => `${title}: ${body}`),
  );

/** What has popped up once the page's timers have had their turn. */
async function popUps(page: Page) {
  await page.clock.fastForward(30_000);
  return made(page);
}

test('check 11: a reminder pops up 24 hours before the visit and is in the inbox; a move and a sign-out leave none behind', async ({
  open,
  people,
  travelTo,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const page = await open(ana, {permissions: ['notifications']});
  await answerPrompt(page, 'granted');
  await expect(shown(page, 'No appointments')).toBeVisible();
  expect(await permission(page), 'with nothing to remind of').toBe('default');
  const visit = await ana.bookAndPay(maya, MONDAY_AT_TEN);
  await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
  await expect.poll(() => permission(page)).toBe('granted');

  await travelTo('2027-01-10T09:58:00Z');
  expect(await popUps(page)).toEqual([]);
  await travelTo('2027-01-10T10:00:00Z');
  const first = 'Appointment in 24 hours: Mon 11 Jan, 10:00';
  expect(await popUps(page)).toEqual([first]);

  await button(page, 'Inbox, 2 unread').click();
  await expect(button(page, /^Appointment reminder/)).toContainText(
    'Maya Okafor • Mon 11 Jan, 10:00',
  );
  await page.evaluate(() =>
    Notification['made'][0].dispatchEvent(new Event('click')),
  );
  await expect(heading(page, 'Appointment')).toBeVisible();

  await maya.change(visit, {start: '2027-01-12T14:00:00Z'});
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Next appointment')).toContainText(
    'Tue 12 Jan, 14:00',
  );
  await travelTo('2027-01-11T09:00:00Z');
  expect(await popUps(page)).toEqual([first]);
  await travelTo('2027-01-11T14:00:00Z');
  const both = [first, 'Appointment in 24 hours: Tue 12 Jan, 14:00'];
  expect(await popUps(page)).toEqual(both);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('textbox', {name: /E-mail/})).toBeVisible();
  await travelTo('2027-01-12T13:00:00Z');
  expect(await popUps(page)).toEqual(both);
});

test('check 11: a request that is confirmed unseen still reminds, news reaches a hidden app, and a visit cancelled offline stays silent', async ({
  open,
  people,
  world,
  travelTo,
}) => {
  const ana = await people.patient();
  const maya = await people.specialist({service: {priceMinor: 0}});
  const visit = await ana.book(maya, MONDAY_AT_TEN);
  const page = await open(ana, {permissions: ['notifications']});
  await answerPrompt(page, 'granted');
  await expect.poll(() => permission(page)).toBe('granted');

  await page.context().setOffline(true);
  world.ctx.live.disconnectSockets(true);
  await maya.change(visit, {status: 'confirmed'});
  await travelTo('2027-01-10T10:00:00Z');
  const reminder =
    'The time you asked for is in 24 hours: Mon 11 Jan, 10:00. Open the app to see if it is confirmed.';
  expect(await popUps(page)).toEqual([reminder]);

  await page.context().setOffline(false);
  await expect(button(page, 'Inbox, 2 unread')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('since\\":\\"2027-01-10');
  await showWindow(page, 'hidden');
  await travelTo('2027-01-10T10:05:00Z');
  await maya.change(visit, {start: '2027-01-12T14:00:00Z'});
  const both = [reminder, 'Appointment moved: Tue 12 Jan, 14:00'];
  await expect.poll(() => made(page)).toEqual(both);
  await page.evaluate(() =>
    Notification['made'][1].dispatchEvent(new Event('click')),
  );
  await showWindow(page, 'visible');
  await expect(button(page, /^Cancel/)).toBeVisible();

  await page.context().setOffline(true);
  await button(page, /^Cancel/).click();
  await button(sheet(page), /^Cancel/).click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await travelTo('2027-01-11T14:00:00Z');
  expect(await popUps(page)).toEqual(both);
});

test('with notifications denied the inbox still works, Settings says so, and the switches are kept', async ({
  open,
  people,
}) => {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  const page = await open(maya, {timezoneId: 'Europe/Berlin'});
  await answerPrompt(page, 'denied');
  await button(page, 'Inbox').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await ana.bookAndPay(maya, MONDAY_AT_TEN);
  await ana.bookAndPay(maya, '2027-01-12T10:00:00Z');

  const monday = button(page, /^New appointment.*Mon 11 Jan, 11:00/);
  await expect(monday).toContainText('Unread');
  await monday.click();
  await expect(heading(page, 'Appointment')).toBeVisible();
  await button(page, 'Back').click();
  await expect(monday).not.toContainText('Unread');
  await button(page, 'Mark all as read').click();
  await expect(page.getByText('You are up to date')).toBeVisible();

  await button(page, 'Notification settings').click();
  const toggle = (name: string) => page.getByRole('switch', {name});
  await toggle('E-mail').click();
  await page.context().setOffline(true);
  await toggle('Device notifications').click();
  await expect(toggle('Device notifications')).not.toBeChecked();
  await page.context().setOffline(false);
  await expect
    .poll(() => maya.ok('getMe'))
    .toMatchObject({pushEnabled: false, timeZone: 'Europe/Berlin'});
  await expect
    .poll(() => maya.ok('getNotificationSettings'))
    .toMatchObject({email: false, visitReminders: true});
  await expect(toggle('E-mail')).not.toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(
    page.getByRole('status').filter({hasText: 'Notifications are blocked'}),
  ).toBeVisible();
});
