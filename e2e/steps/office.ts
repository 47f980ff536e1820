import type {Page} from '@playwright/test';
import {PASSWORD} from '../../server/test/support/people';
import {press} from './controls';

/** Takes a page of the app to the back office, and signs in there. */
export async function openBackOffice(page: Page, {email}) {
  await page.goto(new URL('/backoffice', page.url()).href);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, 'Sign in');
  return page;
}
