import type {Page} from '@playwright/test';
import {linkedPair} from '../server/test/support/linkedPair';
import {
  button,
  card,
  expectToast,
  mentioned,
  press,
  tab,
} from './steps/controls';
import {stored} from './steps/device';
import {expect, PASSWORD, test} from './support/fixtures';

async function deleteWith(page: Page, password: string) {
  await page.getByLabel('Your password').fill(password);
  await button(page, 'Delete my account').click();
  await press(page, 'Delete');
}

test("a patient deletes the account, and the specialist's open screens follow", async ({
  open,
  world,
}) => {
  const {ana, maya} = await linkedPair(world);
  const [phone, practice] = [await open(ana), await open(maya)];
  await tab(practice, /^Chat/).click();
  await button(practice, /^Ana Silva/).click();
  await expect(mentioned(practice, 'anasecret message')).toBeVisible();

  await button(phone, 'Settings').click();
  await button(phone, 'Delete account').click();
  await expect(
    mentioned(phone, 'cancelled and refunded in full'),
  ).toBeVisible();
  await phone.context().setOffline(true);
  await expect(button(phone, 'Delete my account')).toBeDisabled();
  await phone.context().setOffline(false);
  await deleteWith(phone, 'a wrong guess');
  await expect(
    mentioned(phone, 'This is not your current password'),
  ).toBeVisible();
  await expectToast(phone, 'Your account is deleted', () =>
    deleteWith(phone, PASSWORD),
  );
  await expect(phone.getByLabel('E-mail')).toBeVisible();
  await expect
    .poll(() => stored(phone))
    .not.toMatch(/Silva|secret|refreshToken/);

  await expect(mentioned(practice, 'anasecret message')).toBeHidden();
  await expect(mentioned(practice, 'mayasecret message')).toBeVisible();
  await practice.goBack();
  await tab(practice, 'Calendar').click();
  await button(practice, /^Deleted account/).click();
  await expect(
    mentioned(practice, 'Erased when the patient deleted'),
  ).toBeVisible();
  await expect(mentioned(practice, 'mayasecret notes')).toBeVisible();
});

test("a specialist's deletion shows on the patient's Home", async ({
  open,
  world,
}) => {
  const {ana, maya, hold} = await linkedPair(world);
  await ana.change(hold, {status: 'cancelled'});
  const phone = await open(ana);
  await expect(mentioned(phone, 'mayasecret plan')).toBeVisible();

  await maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  const notice = card(phone, 'Your visit will not take place').first();
  await expect(notice).toContainText('The specialist has closed their account');
  await expect(notice).toContainText('Refunded • £48');
  await expect(mentioned(phone, 'mayasecret plan')).toBeHidden();
  await expect(button(phone, /Book again|Pick another time/)).toBeHidden();
  await expect(button(notice, 'Find another specialist')).toBeVisible();
});
