import {expect, type Page} from '@playwright/test';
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

/** The click returns before the section is drawn, and the old one has fields of the same kind. */
export async function openSection(office: Page, name: string) {
  const link = office.getByRole('link', {name, exact: true});
  await link.click();
  await expect(link).toHaveAttribute('aria-current', 'true');
}
