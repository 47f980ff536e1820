import {uploadPicture} from '../server/test/support/files';
import {completedVisit} from '../server/test/support/linkedPair';
import {EVERY_DAY, hours, PROFILE} from '../server/test/support/people';
import {button, mentioned, sheet} from './steps/controls';
import {openSearch} from './steps/finding';
import {openBackOffice, openSection} from './steps/office';
import {expect, test} from './support/fixtures';

const DESK = {viewport: {width: 1100, height: 800}};

test('an admin verifies a specialist into Search, and hides a review from the rating', async ({
  open,
  people,
  world,
}) => {
  const [admin, ana] = [await people.admin(), await people.patient()];
  const bio = '<b>Knees</b> & <img src=x onerror=alert(1)>';
  const maya = await people.specialist({
    verified: false,
    subscribed: false,
    rules: [],
  });
  const profile = {...PROFILE, bio, photoId: (await uploadPicture(maya)).id};
  await maya.ok('putMyProfile', {body: profile});
  const office = await open(null, DESK);
  await openBackOffice(office, ana);
  await expect(office.getByRole('alert')).toContainText(
    "not an admin's account",
  );
  await openBackOffice(office, admin);

  const dossier = office.getByRole('article', {
    name: 'Maya Okafor',
    exact: true,
  });
  await expect(dossier).toContainText(bio);
  await expect(dossier.getByRole('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await dossier.getByLabel('Subscription').press('ArrowDown');
  await expect(dossier).toContainText('Not saved');
  expect((await maya.ok('getMyProfile')).subscription).toBe('none');
  await button(dossier, 'Save').click();
  await expect(dossier).not.toContainText('no active subscription');
  expect((await ana.ok('searchSpecialists')).items).toEqual([]);

  await maya.ok('putMyProfile', {body: {...PROFILE, npi: '1234567893'}});
  await button(office, 'Verify').click();
  await expect(office.getByRole('alert')).toContainText(
    'has changed since you looked',
  );
  await expect(dossier).toContainText('1234567893');
  await button(office, 'Verify').click();
  await expect(office.getByText('No one is waiting')).toBeVisible();
  await expect(office.getByRole('status')).toContainText(
    'Patients cannot book them: no working hours.',
  );
  await maya.ok('putAvailability', {
    body: {rules: hours(EVERY_DAY, '09:00', '17:00')},
  });

  // The hours that pass also end the admin's access token.
  for (const [start, stars, text] of [
    ['12:00', 5, 'Kind'],
    ['16:00', 1, 'Rude words'],
  ]) {
    const {id} = await completedVisit(world, ana, maya, {}, start);
    await ana.ok('createReview', {body: {appointmentId: id, stars, text}});
  }
  const phone = await open(ana);
  await openSearch(phone);
  await expect(button(phone, /^Maya Okafor/)).toContainText('3.0 • 2 reviews');

  await office.getByRole('radio', {name: 'Verified'}).check();
  await dossier.getByRole('link', {name: '3.0 • 2 reviews'}).click();
  const rude = office.getByRole('article').filter({hasText: 'Rude words'});
  await button(rude, 'Hide').click();
  await expect(button(rude, 'Restore')).toBeVisible();
  await button(phone, /^Maya Okafor/).click();
  await expect(mentioned(phone, '5.0 • 1 review')).toBeVisible();

  const visit = await ana.bookAndPay(maya, '2027-01-11T10:00:00Z');
  await openSection(office, 'Specialists');
  await office.getByRole('radio', {name: 'All'}).check();
  await office.getByRole('searchbox').fill('okafor');
  await button(office, 'Reject').click();
  const question = sheet(office, 'Reject Maya Okafor?');
  await expect(question).toContainText('cancelled and refunded');
  await button(question, 'Reject').click();
  await expect(question).toContainText('Say what is wrong');
  await question.getByLabel('Reason').fill('Not in the register');
  await button(question, 'Reject').click();
  await expect(dossier).toContainText('Not in the register');
  await expect(dossier).toContainText('Rejected');
  await expect
    .poll(() => ana.appointment(visit))
    .toMatchObject({paymentStatus: 'refunded'});

  await openSection(office, 'Record');
  await office.reload();
  await expect(office.getByRole('article').getByRole('heading')).toHaveText([
    'Rejected Maya Okafor',
    'Hid a review of Maya Okafor',
    'Verified Maya Okafor',
    'Activated the subscription of Maya Okafor',
  ]);
  await button(office, 'Sign out').click();
  await expect(button(office, 'Sign in')).toBeVisible();
});
