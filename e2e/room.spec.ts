import type {Page} from '@playwright/test';
import {button, expectToast, press} from './steps/controls';
import {withFakeCamera} from './support/chromium';
import {expect, test} from './support/fixtures';

test.use({launchOptions: withFakeCamera(10)});

const START = '2027-01-11T10:00:00.000Z';
const DEVICES = {permissions: ['camera', 'microphone']};

async function onlineVisit(people) {
  const maya = await people.specialist({service: {mode: 'online'}});
  const ana = await people.patient();
  return {maya, ana, visit: await ana.bookAndPay(maya, START)};
}

/** The call page, in a browser where no one is signed in. */
async function openRoom(open, person, {id}, options): Promise<Page> {
  person.session = await person.signIn();
  const {joinUrl} = await person.ok('joinRoom', {params: {id}});
  const page = await open(null, options);
  await page.goto(joinUrl);
  return page;
}

async function expectFrames(page: Page, name: string) {
  await expect(page.getByRole('status')).toHaveText(`In a call with ${name}`);
  const frames = () =>
    page
      .getByLabel(`${name}'s picture`)
      .evaluate(
        (video: HTMLVideoElement) =>
          video.getVideoPlaybackQuality().totalVideoFrames,
      );
  const before = await frames();
  await expect.poll(frames).toBeGreaterThan(before + 2);
}

const enabledTracks = (page: Page) =>
  page.getByLabel('Your picture').evaluate((video: HTMLVideoElement) =>
    (video.srcObject as MediaStream)
      .getTracks()
      .filter(track => track.enabled)
      .map(track => track.kind),
  );

test('the join button opens on time, and frames flow both ways through a rejoin and a second tab', async ({
  people,
  open,
  world,
  travelTo,
}) => {
  const {maya, ana, visit} = await onlineVisit(people);
  await travelTo('2027-01-11T09:45:00Z');
  const app = await open(ana, DEVICES);
  await press(app, 'Details');
  await expectToast(app, 'from 10 minutes before its start', () =>
    press(app, 'Video call opens Mon 11 Jan, 09:50'),
  );
  world.clock.set('2027-01-11T09:50:00Z');
  await app.clock.fastForward('05:01');

  const opened = app.context().waitForEvent('page');
  await press(app, 'Join video call');
  const patient = await opened;
  await expect(patient.getByText('Waiting for Maya Okafor')).toBeVisible();
  const specialist = await open(maya, DEVICES);
  await expect(
    specialist.getByRole('heading', {name: 'Calendar'}),
  ).toBeVisible();
  await press(patient, 'Mute');
  await press(patient, 'Camera off');
  await expectToast(specialist, 'Someone is waiting in your video call', () =>
    patient.reload(),
  );
  await expect(button(patient, 'Unmute')).toBeVisible();
  await press(patient, 'Camera on');
  expect(await enabledTracks(patient)).toEqual(['video']);
  await press(patient, 'Unmute');

  await patient.setViewportSize({width: 568, height: 260});
  await expect(async () => {
    const status = await patient.getByRole('status').boundingBox();
    const leave = await button(patient, 'Leave').boundingBox();
    expect(status.x + status.width).toBeLessThan(leave.x);
  }).toPass();
  await expect(patient.getByRole('status')).toBeInViewport({ratio: 1});
  await expect(button(patient, 'Leave')).toBeInViewport({ratio: 1});

  await specialist.goto(
    (await maya.ok('joinRoom', {params: {id: visit.id}})).joinUrl,
  );
  await expectFrames(patient, 'Maya Okafor');
  await expectFrames(specialist, 'Ana Silva');

  await press(patient, 'Mute');
  await expect(specialist.getByText('Ana Silva is muted')).toBeVisible();
  expect(await enabledTracks(patient)).toEqual(['video']);
  await press(patient, 'Camera off');
  await expect(specialist.getByText("Ana Silva's camera is off")).toBeVisible();
  await press(patient, 'Camera on');
  await press(patient, 'Unmute');

  await press(specialist, 'Leave');
  await expect(patient.getByText('Waiting for Maya Okafor')).toBeVisible();
  await press(specialist, 'Rejoin');
  await expectFrames(patient, 'Maya Okafor');
  await expectFrames(specialist, 'Ana Silva');

  const secondTab = await app.context().newPage();
  await secondTab.goto(patient.url());
  await expect(patient.getByText('open somewhere else')).toBeVisible();
  await expectFrames(secondTab, 'Maya Okafor');
  await expectFrames(specialist, 'Ana Silva');
});

test('the call page says what to do about a denied camera, no route and a closed room', async ({
  people,
  open,
  travelTo,
}) => {
  const {maya, ana, visit} = await onlineVisit(people);
  await travelTo(START);
  const patient = await openRoom(open, ana, visit, {});
  await expect(patient.getByRole('alert')).toContainText('Allow your camera');

  // A network that lets nothing through but a relay, of which there is none.
  await patient.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor() {
        super({iceTransportPolicy: 'relay'});
      }
    };
  });
  await patient.context().grantPermissions(['microphone']);
  await press(patient, 'Join without camera');
  const specialist = await openRoom(open, maya, visit, DEVICES);
  await expect(patient.getByText('Connecting to Maya Okafor')).toBeVisible();
  await expect(specialist.getByText('Connecting to Ana Silva')).toBeVisible();
  await specialist.clock.fastForward('00:09');
  await patient.clock.fastForward('00:20');
  for (const page of [patient, specialist])
    await expect(page.getByRole('alert')).toContainText('no STUN or TURN');

  await maya.change(visit, {status: 'cancelled'});
  await press(patient, 'Try again');
  await expect(patient.getByRole('alert')).toContainText('room is closed');
});
