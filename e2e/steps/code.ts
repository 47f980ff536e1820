import type {Page} from '@playwright/test';
import {field} from './controls';

/** Types the code that the demo shows. The sixth digit sends it. */
export async function enterCode(page: Page) {
  const shown = await page.getByText('here is your code').innerText();
  await field(page, 'Code').fill(/\d{6}/.exec(shown)[0]);
}
