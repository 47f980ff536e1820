import {code} from 'currency-codes';

/**
 * The decimal places of a currency's minor unit by ISO 4217: 2 for GBP and COP,
 * 0 for JPY. A device's own Intl data differs from it, and from other devices.
 * The few codes that the list lacks, such as XCG, all have two.
 */
export function currencyDigits(currency: string): number {
  return code(currency)?.digits ?? 2;
}
