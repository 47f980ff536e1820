import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {storeConversation} from '../server/src/demo/chat';
import {picture} from '../server/test/support/files';
import {button, card, chooseFile, press, sheet, tab} from './steps/controls';
import {cutOffServer, expectCached, showWindow, stored} from './steps/device';
import {expect, test} from './support/fixtures';

async function linkedPair(people) {
  const [ana, maya] = [await people.patient(), await people.specialist()];
  await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  const params = {id: (await ana.ok('listThreads')).items[0].id};
  const say = (person, text: string) =>
    person.ok('sendMessage', {params, body: {clientId: randomUUID(), text}});
  return {ana, maya, params, say};
}

/** Newest first. */
const bubbles = (page: Page) => card(page, /^(Your message|Message from)/);
const bubble = (page: Page, hasText: string) => bubbles(page).filter({hasText});

async function openThread(page: Page, name: RegExp) {
  await tab(page, /^Chat/).click();
  await press(page, name);
}

async function write(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await press(page, 'Send');
}

test('check 10: a message arrives live, and is marked read once it is opened', async ({
  open,
  people,
}) => {
  const {ana, maya, params} = await linkedPair(people);
  const [patient, specialist] = [await open(ana), await open(maya)];
  await tab(specialist, 'Chat').click();
  await expect(
    button(specialist, 'Ana Silva No messages yet', {exact: true}),
  ).toBeVisible();
  await openThread(patient, /^Maya Okafor/);

  await write(patient, 'My <b>knee</b> is swollen');
  await expect(tab(specialist, 'Chat, 1 unread')).toBeVisible();
  await expect(bubble(patient, 'swollen')).toContainText('• Sent');
  await press(specialist, /^Ana Silva.*My <b>knee.*1 unread/);
  await expect(bubbles(specialist)).toContainText([
    'My <b>knee</b> is swollen',
  ]);
  await expect(bubble(patient, 'swollen')).toContainText('• Read');

  // An open thread in a window that is hidden has not been read.
  await showWindow(specialist, 'hidden');
  await patient.getByRole('textbox', {name: 'Message'}).fill('Like this');
  await press(patient, 'Add a photo');
  const buffer = await picture(2400, 1800).png().toBuffer();
  await chooseFile(patient, 'Choose a photo', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(patient.getByText('Photo to send')).toBeVisible();
  await press(patient, 'Send');
  await expect(bubble(specialist, 'Like this').locator('img')).toBeAttached();
  const {unreadCount, lastMessage} = await maya.ok('getThread', {params});
  expect(unreadCount).toBe(1);
  await showWindow(specialist, 'visible');
  await expect(bubble(patient, 'Like this')).toContainText('• Read');

  await press(specialist, 'View the photo');
  await expect(sheet(specialist, 'Photo')).toBeVisible();
  const id = lastMessage.imageUrl.split('/').at(-1);
  const photo = await maya.ok('downloadMedia', {params: {id}});
  expect((await sharp(photo).metadata()).width).toBe(1600);
});

test('messages written offline arrive once and in order, and history catches up', async ({
  open,
  people,
  world,
}) => {
  const {ana, maya, params, say} = await linkedPair(people);
  const notes = Array.from({length: 45}, (_, index) => `Note ${index + 1}.`);
  const pair = {patientId: ana.id, specialistId: maya.id};
  await storeConversation(world.ctx.db, pair, world.clock.now(), notes);
  const page = await open(ana);
  const unread = card(page, 'Unread chats');
  await button(unread, 'Maya Okafor Note 45. 1 unread').click();
  await expect(bubbles(page).first()).toContainText('Note 45.');
  await expect.poll(async () => (await ana.ok('getUnreadChats')).count).toBe(0);
  await expectCached(page, 'getConversation', 'Note 45.');
  await expectCached(page, 'listThreads', 'Note 45.');

  await page.context().setOffline(true);
  world.ctx.live.disconnectSockets(true);
  await say(maya, 'Missed one');
  await say(maya, 'Missed two');
  await write(page, 'Offline one');
  await write(page, 'Offline two');
  await expect(button(page, 'Send again', {exact: true})).toHaveCount(2);
  await button(page, 'Send again', {exact: true}).first().click();

  // History and the queue outlive a restart with no server in reach.
  await cutOffServer(page);
  let hasServer = false;
  await page.routeWebSocket(/socket\.io/, socket =>
    hasServer ? void socket.connectToServer() : socket.close(),
  );
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`${world.url}/app/`);
  await openThread(page, /^Maya Okafor.*Not sent: Offline two/);
  await expect(bubbles(page)).toContainText([
    'Offline two',
    'Offline one',
    'Note 45.',
  ]);
  await expect(bubble(page, 'Missed')).toHaveCount(0);

  hasServer = true;
  await page.unrouteAll();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  const latest = [
    'Offline two',
    'Offline one',
    'Missed two',
    'Missed one',
    'Note 45.',
  ];
  await expect(bubbles(page)).toContainText(latest);
  await expect(bubble(page, 'Offline')).toHaveText([/• Sent/, /• Sent/]);
  const {items} = await maya.ok('listMessages', {params, query: {after: 44}});
  expect(items.map(({text}) => text)).toEqual(latest);

  // Scrolling up pages back to the first message.
  await expect(async () => {
    await bubbles(page).last().scrollIntoViewIfNeeded();
    await expect(bubbles(page).last()).toContainText('Note 1.', {timeout: 300});
  }).toPass();
  await press(page, 'Go to the latest message');
  await expect(bubble(page, 'Offline two')).toBeInViewport();
});

test('threads that were never opened work offline, a draft and a receipt outlast a restart, and a stalled photo is cancelled', async ({
  open,
  people,
}) => {
  const {ana, maya, params, say} = await linkedPair(people);
  const tom = await people.specialist({name: 'Tom Reyes'});
  await ana.bookAndPay(tom, '2027-01-12T10:00:00Z');
  for (const text of ['Ice it', 'And rest']) await say(maya, text);
  const page = await open(ana);
  await expectCached(page, 'getConversation', 'Ice it');

  await cutOffServer(page);
  let hasServer = false;
  await page.routeWebSocket(/socket\.io/, socket =>
    hasServer ? void socket.connectToServer() : socket.close(),
  );
  await page.reload();
  await openThread(page, /^Tom Reyes/);
  await write(page, 'Hello Tom');
  await press(page, 'Back');
  await press(page, /^Maya Okafor/);
  await expect(bubbles(page)).toContainText(['And rest', 'Ice it']);
  const composer = page.getByRole('textbox', {name: 'Message'});
  await composer.fill('Half a thou');
  await press(page, 'Back');
  await expect.poll(() => stored(page)).toContain('Half a thou');

  hasServer = true;
  await page.unrouteAll();
  await page.route('**/media?*', () => undefined);
  await page.reload();
  await expect
    .poll(async () => (await maya.ok('getThread', {params})).otherReadSeq)
    .toBe(2);
  await expect(button(page, /Draft: Half a thou/)).toBeVisible();
  await press(page, /^Maya Okafor.*Draft: Half a thou/);
  await expect(composer).toHaveValue('Half a thou');

  await press(page, 'Add a photo');
  const buffer = await picture(40, 30).png().toBuffer();
  await chooseFile(page, 'Choose a photo', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(page.getByText('Photo to send')).toBeVisible();
  await press(page, 'Send');
  await expect(bubble(page, 'Half a thou')).toContainText('Uploading');
  await write(page, 'Never mind');
  await press(bubble(page, 'Half a thou'), 'Delete this unsent message');
  await press(sheet(page, 'Delete this message?'), 'Delete');
  await expect(bubbles(page).first()).toContainText(/Never mind.*• Sent/);
  expect((await maya.ok('getThread', {params})).lastSeq).toBe(3);
  expect((await tom.ok('listThreads')).items[0].lastMessage.text).toBe(
    'Hello Tom',
  );
});
