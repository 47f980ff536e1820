import {data} from 'currency-codes';
import type {Option} from '@/components/kit';

/** ISO 4217 also lists funds, metals and test codes, which nobody pays in. */
const NOT_MONEY = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|OF|PF)..)$/;

/** The currencies to choose from. `current` is among them even if ISO's list lacks it. */
export function currencyOptions(current?: string): Option<string>[] {
  const options = data
    .filter(({code}) => !NOT_MONEY.test(code))
    .map(({code, currency}) => ({
      value: code,
      label: code,
      detail: currency.trim(),
    }));
  return current && !options.some(({value}) => value === current)
    ? [{value: current, label: current}, ...options]
    : options;
}
