import type {Locator, Page} from '@playwright/test';
import {region} from './controls';

export const agenda = (page: Page) => region(page, /^Agenda for/);

export async function fillTimes(within: Locator, from: string, until: string) {
  await within.getByLabel('From').fill(from);
  await within.getByLabel('Until').fill(until);
}

/** The times of day, in UTC, that a patient is offered on a date. */
export async function offered(patient, specialist, date: string) {
  const slots: string[] = await patient.slots(specialist);
  return slots
    .filter(slot => slot.startsWith(date))
    .map(slot => slot.slice(11, 16));
}
