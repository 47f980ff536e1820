import {currencyDigits, limits} from '@physio/contract';
import {formatNumber, formatPrice} from './format';
import {i18n} from './index';

export type PriceProblem =
  | 'unreadable'
  | 'otherCurrency'
  | 'ambiguous'
  | 'tooPrecise'
  | 'tooLarge';

export type ParsedPrice =
  | {ok: true; minor: number}
  | {ok: false; problem: PriceProblem; message: string};

interface Amount {
  whole: string;
  fraction: string;
}

/** A number between optional currency signs. "45,-" is a common way to say 45. */
const PRICE = /^([^\d.,]+\. |[^\d.,]*)([\d.,' ]*\d)(?:[.,][-–]?)?(\D*)$/;
/** Thousands as in 1,234,567, or as India writes them: 12,34,567. */
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])\d{2,3}(?=\1))*[.,' ]\d{3}$/;

/** Arabic keypads type their own digits and separators. */
function toLatin(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function bareSign(text: string): string {
  return toLatin(text)
    .replace(/[\d\s.,\u200e\u200f]/g, '')
    .toUpperCase();
}

function signsOf(currency: string): string[] {
  const narrow = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return ['', currency, formatPrice(0, currency), narrow.format(0)].map(
    bareSign,
  );
}

function deviceDecimalMark(): string {
  return toLatin(formatNumber(0, 1)).charAt(1);
}

function ungroup(text: string): string | undefined {
  const valid = /^\d*$/.test(text) || GROUPED.test(text);
  return valid ? text.replace(/\D/g, '') : undefined;
}

/** The number read with its last mark as the decimal point, if it can be. */
function withDecimals(number: string): Amount | undefined {
  const [, head = '', mark, fraction = ''] =
    /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  const whole = mark && !head.includes(mark) ? ungroup(head) : undefined;
  return whole === undefined ? undefined : {whole, fraction};
}

function readAmount(number: string, digits: number): Amount | PriceProblem {
  const decimal = withDecimals(number);
  const whole = ungroup(number);
  if (whole === undefined) return decimal ?? 'unreadable';
  if (decimal === undefined || digits === 0) return {whole, fraction: ''};
  // "1.234" fits both readings. Only a currency with three decimals settles it.
  const isUsualForm = digits === 3 && number.includes(deviceDecimalMark());
  return isUsualForm ? decimal : 'ambiguous';
}

function toMinor(text: string, currency: string): number | PriceProblem {
  const [, before = '', number, after = ''] = PRICE.exec(toLatin(text)) ?? [];
  if (number === undefined) return 'unreadable';

  const ownSigns = signsOf(currency);
  const foreign = [before, after]
    .map(bareSign)
    .find(sign => !ownSigns.includes(sign));
  if (foreign !== undefined) {
    return /^[A-Z]*\p{Sc}$/u.test(foreign) ? 'otherCurrency' : 'unreadable';
  }

  const digits = currencyDigits(currency);
  const amount = readAmount(number.trim(), digits);
  if (typeof amount === 'string') return amount;
  const fraction = amount.fraction.replace(/0+$/, '');
  if (fraction.length > digits) return 'tooPrecise';
  const minor = Number(amount.whole + fraction.padEnd(digits, '0'));
  return minor > limits.maxPriceMinor ? 'tooLarge' : minor;
}

/** A price as its owner would type it: "48" or "45.50", with no sign or grouping. */
export function priceToText(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  const amount = minor / 10 ** digits;
  return amount
    .toFixed(Number.isInteger(amount) ? 0 : digits)
    .replace('.', deviceDecimalMark());
}

/**
 * Reads a typed price into minor units. "45,50", "45.50" and "£ 45.5" are the
 * same price. Text that could mean two prices is refused, with a message.
 */
export function parsePrice(text: string, currency: string): ParsedPrice {
  const result = toMinor(text, currency);
  if (typeof result === 'number') return {ok: true, minor: result};
  const message = i18n.t(`services:price.${result}`, {
    currency,
    example: priceToText(4550, currency),
    typed: text.trim(),
    count: currencyDigits(currency),
    max: formatPrice(limits.maxPriceMinor, currency),
  });
  return {ok: false, problem: result, message};
}
