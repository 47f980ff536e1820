import {z} from 'zod';
import {limits, MINUTE_MS} from './limits';

// With the u flag, a surrogate matches only when it stands alone.
// oxlint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/u;

/** Free text. Length counts characters as people do, so an emoji is one. */
export function text(maxChars: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .normalize('NFC')
    .refine(value => !UNSTORABLE.test(value), 'Remove the control characters')
    .refine(
      value => [...value].length <= maxChars,
      `Use at most ${maxChars} characters`,
    )
    .meta({maxLength: maxChars});
}

/** One line of text, with runs of white space folded. */
export function line(maxChars: number): z.ZodString {
  return text(maxChars).overwrite(value => value.replace(/\s+/g, ' '));
}

/** A value that may be left out, cleared with null, or typed as blank. */
export function clearable(
  schema: z.ZodString,
): z.ZodType<string | null | undefined, string | null | undefined> {
  return schema
    .transform(value => value || null)
    .nullable()
    .optional();
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** A number in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, unknown> {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() !== ''
        ? Number(value.replace(',', '.'))
        : value,
    schema,
  );
}

/** A list, which a query string writes with commas. */
export function commaList<Item>(
  item: z.ZodType<Item, unknown>,
  maxItems: number = limits.diaryEntries,
): z.ZodType<Item[], unknown> {
  return z.preprocess(
    value =>
      typeof value === 'string' ? value.split(',').filter(Boolean) : value,
    z.array(item).max(maxItems),
  );
}

const hasPlausibleYear = (value: string): boolean => /^(19|20)/.test(value);
const YEAR_MESSAGE = 'Use a year from 1900 to 2099';

export const id = z.guid('Use a UUID').toLowerCase();
export const byId = z.object({id});

/** Chosen by the app for a write, so that sending it again changes nothing. */
export const clientId = id;

const INSTANT_MESSAGE = 'Use a time such as 2027-01-13T14:30:00Z';

/** Comes out in UTC, so that one instant has one spelling in a receipt. */
export const instant = z
  .string(INSTANT_MESSAGE)
  // ISO 8601 lets the seconds be left out, and Java does when they are zero.
  .overwrite(value => value.replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2'))
  .check(z.iso.datetime({offset: true, error: INSTANT_MESSAGE, abort: true}))
  .refine(hasPlausibleYear, {error: YEAR_MESSAGE, abort: true})
  .overwrite(value => new Date(value).toISOString());

export const wholeMinute = instant.refine(
  value => Date.parse(value) % MINUTE_MS === 0,
  'Use a whole minute',
);

export const calendarDate = z.iso
  .date('Choose a date, such as 2027-01-13')
  .refine(hasPlausibleYear, YEAR_MESSAGE);

export const clockTime = z
  .string('Choose a time')
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use a time such as 09:30');

/** 0 is Sunday. */
export const weekday = wholeNumber(0, 6);

export const timeZone = z
  .string('Choose a time zone')
  .trim()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, 'Use a time zone such as Europe/Berlin');

export const currency = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a currency code such as EUR');

const PHONE_MESSAGE = 'Enter a phone number, such as 0113 496 0123';

/** Kept as it was typed, since people know a number by its spacing. It may be blank. */
export const phone = line(30)
  .normalize('NFKC')
  // Numbers that are pasted from a phone's contacts carry marks of direction.
  .overwrite(value => value.replace(/\p{Cf}/gu, '').replace(/\p{Pd}/gu, '-'))
  .regex(/^(\(?\+?([ ()./-]*\d){5,15}\)?)?$/, PHONE_MESSAGE);

const LATITUDE = 'Enter a latitude from -90 to 90';
const LONGITUDE = 'Enter a longitude from -180 to 180';
/** About 10 cm. Far smaller numbers would underflow in the distance formula. */
const toMicrodegrees = (degrees: number): number => Number(degrees.toFixed(6));
export const latitude = z
  .number(LATITUDE)
  .min(-90, LATITUDE)
  .max(90, LATITUDE)
  .overwrite(toMicrodegrees);
export const longitude = z
  .number(LONGITUDE)
  .min(-180, LONGITUDE)
  .max(180, LONGITUDE)
  .overwrite(toMicrodegrees);

/** For fields of replies, which the server need not check again. */
export const instantOut = z.string().meta({format: 'date-time'});
export const dateOut = z.string().meta({format: 'date'});
export const idOut = z.string().meta({format: 'uuid'});

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: queryNumber(wholeNumber(1, limits.maxPageSize)).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
