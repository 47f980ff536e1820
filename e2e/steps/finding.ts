import type {Page} from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name});

export const day = (page: Page, name: string) =>
  page.getByRole('radio', {name: new RegExp(`^${name}`)});

/** The picker's times, in order. */
export const times = (page: Page) =>
  page.getByRole('radio', {name: /^\d\d:\d\d/});

export const time = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

export async function openSearch(page: Page) {
  await page.getByRole('tab', {name: 'Search'}).click();
}

export async function openProfile(page: Page, name = 'Maya Okafor') {
  await openSearch(page);
  await button(page, new RegExp(`^${name}`)).click();
}

export async function saveSuitableTimes(page: Page, choices: string[]) {
  await button(page, /^Times that suit me/).click();
  const sheet = page.getByRole('dialog', {name: 'Times that suit me'});
  for (const name of choices) await sheet.getByRole('checkbox', {name}).click();
  await sheet.getByRole('button', {name: 'Save'}).click();
  await sheet.waitFor({state: 'hidden'});
}
