import type {Locator, Page} from '@playwright/test';
import {button, field, region} from './controls';

export const agenda = (page: Page) => region(page, /^Agenda for/);

/** An entry of the specialist's day or week, by the start of its spoken name. */
export const entry = (page: Page, name: string) =>
  button(agenda(page), new RegExp(`^${name.replaceAll(' ', '\\s')}`));

/** Taps a gap near its top, which means its own start. */
export const tapGap = (page: Page, from: string) =>
  entry(page, `.* free, ${from}`).click({position: {x: 20, y: 8}});

export const searchPatients = (within: Page | Locator, typed: string) =>
  field(within, 'Search by name or phone').fill(typed);

export const radio = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('radio', {name});

/** Stands in for the device's share sheet. Returns what it was given so far. */
export async function catchShares(page: Page) {
  const shared = await page.evaluateHandle(() => {
    const given: {text?: string; url?: string}[] = [];
    navigator.share = async data => void given.push(data);
    return given;
  });
  return () => shared.jsonValue();
}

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
