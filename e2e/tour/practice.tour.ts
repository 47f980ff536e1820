import {randomUUID} from 'node:crypto';
import {button, card, field, press, sheet, shown} from '../steps/controls';
import {entry, radio, searchPatients, tapGap} from '../steps/diary';
import {expect, test} from '../support/fixtures';
import {inspect} from './inspect';

test('bookings by phone', async ({open, people, world, travelTo}) => {
  const maya = await people.specialist();
  const doris = await maya.addRecord({phone: '0113 496 0123'});
  await maya.addRecord({displayName: 'D. Pratt'});
  await maya.enter(doris, '2027-01-06T10:00:00Z');
  const page = await open(maya);
  await tapGap(page, '11:00');
  await searchPatients(page, 'Tom Reyes');
  await press(page, /^Add “/);
  await field(page, 'Phone (optional)').fill('0113 496 0456');
  await inspect(page, 'practice-new-patient');
  await press(page, 'Add and book');
  await button(page, 'Send confirmation').waitFor();
  await inspect(page, 'practice-booked');

  await entry(page, 'Doris Pratt').click();
  await press(page, 'Book next');
  await radio(page, /1 week later/).waitFor();
  await inspect(page, 'practice-book-next');
  await press(sheet(page), 'Close');
  await press(page, 'Reschedule');
  await page.getByLabel('Start').fill('10:15');
  await inspect(page, 'practice-move');

  await page.goto(`${world.url}/app/patients/${doris.id}`);
  await button(page, 'Invite to the app').waitFor();
  await inspect(page, 'practice-record');
  await press(page, 'Invite to the app');
  await button(page, 'Send the link').waitFor();
  await inspect(page, 'practice-invite');
  await press(sheet(page), 'Close');
  await press(page, /^Merge/);
  await radio(page, /^D\. Pratt/).waitFor();
  await inspect(page, 'practice-merge');

  await travelTo('2027-01-06T11:30:00Z');
  await page.goto(`${world.url}/app/visits?view=owed`);
  await shown(page, 'Still owed').waitFor();
  await inspect(page, 'practice-owed');
  await page.goto(`${world.url}/app/calendar`);
  await press(page, 'More');
  await page.getByRole('switch').click();
  await inspect(page, 'practice-menu');
  await press(sheet(page), 'Close');
  await expect(sheet(page)).toBeHidden();
  await inspect(page, 'practice-day-list');
});

test("the practice's lists", async ({open, people, world}) => {
  const [maya, ana] = [await people.specialist(), await people.patient()];
  await ana.ok('joinWaitlist', {
    body: {clientId: randomUUID(), serviceId: maya.service.id},
  });
  const page = await open(maya, {at: 'waitlist'});
  await card(page, 'Ana Silva').waitFor();
  await inspect(page, 'practice-waitlist');
  for (const path of ['reviews', 'settings/blocked']) {
    await page.goto(`${world.url}/app/${path}`);
    await button(page, 'Back').waitFor();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await inspect(page, `practice-${path.replace('settings/', '')}`);
  }
});
