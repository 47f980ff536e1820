import type {Service} from '@physio/contract';
import {i18n} from '@/i18n';
import {formatDuration, formatPrice} from '@/i18n/format';

type Terms = Pick<Service, 'durationMin' | 'mode' | 'priceMinor' | 'currency'>;

/** "45 min • In person • £48" */
export function describeService(service: Terms): string {
  const {durationMin, mode, priceMinor, currency} = service;
  return i18n.t('search:service.terms', {
    duration: formatDuration(durationMin),
    mode: i18n.t(`mode.${mode}`),
    price: priceMinor > 0 ? formatPrice(priceMinor, currency) : i18n.t('free'),
  });
}
