import type {Page} from '@playwright/test';
import {button, sheet, tab} from './controls';

export const day = (page: Page, name: string) =>
  page.getByRole('radio', {name: new RegExp(`^${name}`)});

/** The picker's times, in order. */
export const times = (page: Page) =>
  page.getByRole('radio', {name: /^\d\d:\d\d/});

export const time = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

export async function openSearch(page: Page) {
  await tab(page, 'Search').click();
}

export async function openProfile(page: Page, name = 'Maya Okafor') {
  await openSearch(page);
  await button(page, new RegExp(`^${name}`)).click();
}

export async function saveSuitableTimes(page: Page, choices: string[]) {
  await button(page, /^Times that suit me/).click();
  const editor = sheet(page, 'Times that suit me');
  for (const name of choices)
    await editor.getByRole('checkbox', {name}).click();
  await button(editor, 'Save').click();
  await editor.waitFor({state: 'hidden'});
}
