import type {Page} from '@playwright/test';
import {button} from './controls';
import {day, openProfile, time} from './finding';

export const MONDAY_AT_TEN = '2027-01-11T10:00:00.000Z';

export const description = (page: Page) =>
  page.getByRole('textbox', {name: 'What happened?'});

/** From Home to the Booking screen, for a specialist who works on Mondays only. */
export async function pickMonday(page: Page, at = '10:00') {
  await openProfile(page);
  await time(page, at).click();
  await button(page, 'Continue').click();
}

/** The path of the Booking screen for a specialist's first service. */
export const bookingAt = ({id, service}, start = MONDAY_AT_TEN) =>
  `specialists/${id}/book/${service.id}?start=${start}`;

export async function fillSurvey(page: Page) {
  await button(page, /^Body area/).click();
  await page.getByRole('radio', {name: 'Shoulder'}).click();
  await page.getByRole('radio', {name: 'A week ago'}).click();
  await page.getByRole('slider', {name: 'Pain today'}).fill('7');
  await description(page).fill('Fell off my bike.');
}

export async function payWith(page: Page, card: string) {
  await page.getByRole('textbox', {name: 'Card number'}).fill(card);
  await button(page, /^Pay [£C]/).click();
}

/** From the calendar's first week, which is the one before that Monday. */
export async function openMondayVisit(page: Page, name: string) {
  await button(page, 'Next week').click();
  await day(page, 'Monday 11 January').click();
  await button(page, new RegExp(`^${name}`)).click();
}
