import type {Page} from '@playwright/test';
import {linkedPair} from '../server/test/support/linkedPair';
import {shown} from './steps/controls';
import {button} from './steps/finding';
import {expect, PASSWORD, test} from './support/fixtures';

async function deleteWith(page: Page, password: string) {
  await page.getByLabel('Your password').fill(password);
  await button(page, 'Delete my account').click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
}

const tab = (page: Page, name: string) => page.getByRole('tab', {name});

test("a patient deletes the account, and the specialist's open screens follow", async ({
  open,
  world,
}) => {
  const {ana, maya} = await linkedPair(world);
  const [phone, practice] = [await open(ana), await open(maya)];
  await tab(practice, 'Chat').click();
  await button(practice, /^Ana Silva/).click();
  await expect(
    shown(practice, 'anasecret message', {exact: false}),
  ).toBeVisible();

  await button(phone, 'Settings').click();
  await button(phone, 'Delete account').click();
  await expect(
    shown(phone, 'cancelled and refunded in full', {exact: false}),
  ).toBeVisible();
  await phone.context().setOffline(true);
  await expect(button(phone, 'Delete my account')).toBeDisabled();
  await phone.context().setOffline(false);
  await deleteWith(phone, 'a wrong guess');
  await expect(
    shown(phone, 'This is not your current password', {exact: false}),
  ).toBeVisible();
  await deleteWith(phone, PASSWORD);
  await expect(
    shown(phone, 'Your account is deleted', {exact: false}),
  ).toBeVisible();
  await expect(phone.getByLabel('E-mail')).toBeVisible();
  await expect
    .poll(async () =>
      JSON.stringify(await phone.context().storageState({indexedDB: true})),
    )
    .not.toMatch(/Silva|secret|refreshToken/);

  await expect(
    shown(practice, 'anasecret message', {exact: false}),
  ).toBeHidden();
  await expect(
    shown(practice, 'mayasecret message', {exact: false}),
  ).toBeVisible();
  await practice.goBack();
  await tab(practice, 'Calendar').click();
  await button(practice, /^Deleted account/).click();
  await expect(
    shown(practice, 'Erased when the patient deleted', {exact: false}),
  ).toBeVisible();
  await expect(
    shown(practice, 'mayasecret notes', {exact: false}),
  ).toBeVisible();
});

test("a specialist's deletion shows on the patient's Home", async ({
  open,
  world,
}) => {
  const {ana, maya, hold} = await linkedPair(world);
  await ana.change(hold, {status: 'cancelled'});
  const phone = await open(ana);
  await expect(shown(phone, 'mayasecret plan', {exact: false})).toBeVisible();

  await maya.ok('deleteAccount', {body: {currentPassword: PASSWORD}});
  const notice = phone.getByRole('group', {
    name: 'Your visit will not take place',
  });
  await expect(notice).toContainText('The specialist has closed their account');
  await expect(notice).toContainText('Refunded • £48');
  await expect(shown(phone, 'mayasecret plan', {exact: false})).toBeHidden();
  await expect(button(phone, /Book again|Pick another time/)).toBeHidden();
});
