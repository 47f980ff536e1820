import type {Locator, Page} from '@playwright/test';

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', {name, exact: true});

export const sheet = (page: Page, name: string) =>
  page.getByRole('dialog', {name});

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', {name, exact: true});

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true}).click();

/** Text on the screen in front. Screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp, {exact = true} = {}) =>
  page
    .getByText(text, {exact})
    .and(page.locator(':not([aria-hidden="true"] *):visible'));
