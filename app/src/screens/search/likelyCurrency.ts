import type {SearchResult} from '@physio/contract';
import {deviceCurrency} from '@/lib/locale';

/** The device's currency, unless nobody in the results charges in it. */
export function likelyCurrency(results: readonly SearchResult[]): string {
  const charged = results.flatMap(result => result.fromPrice?.currency ?? []);
  const own = deviceCurrency();
  return charged.includes(own) ? own : (charged[0] ?? own);
}
