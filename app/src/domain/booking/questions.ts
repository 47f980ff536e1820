import {limits, type Appointment, type ServiceTerms} from '@physio/contract';
import type {Question} from '@/components/kit';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {describeService} from '@/domain/specialist/describeService';
import {i18n} from '@/i18n';
import {formatPrice} from '@/i18n/format';
import type {SeenTerms} from './order';

const t = i18n.getFixedT(null, 'booking');

/** `lateTerms` says what booking within the deadline means. */
export function lateQuestion(lateTerms: string): Question {
  return {
    title: t('book.late', {hours: limits.freeCancellationHours}),
    message: lateTerms,
    confirmLabel: t('book.anyway'),
    cancelLabel: t('book.back'),
  };
}

export function sameTimeQuestion(other: Appointment): Question {
  return {
    title: t('book.sameTime'),
    message: t(
      other.patientKind === 'holder' ? 'book.sameTimeAsYou' : 'book.sameTimeAs',
      {
        patient: other.patientName,
        name: other.specialistName,
        when: formatSpan(other.start, other.end),
      },
    ),
    confirmLabel: t('book.anyway'),
    cancelLabel: t('book.back'),
  };
}

export function newTermsQuestion(
  seen: SeenTerms,
  terms: ServiceTerms,
  lateTerms: string | undefined,
): Question {
  const before = {
    ...seen,
    mode: seen.mode ?? terms.mode,
    durationMin: seen.durationMin ?? terms.durationMin,
  };
  const price = formatPrice(terms.priceMinor, terms.currency);
  const isPriceAlone =
    before.mode === terms.mode && before.durationMin === terms.durationMin;
  const change = isPriceAlone
    ? t('book.newPrice', {
        price,
        before: formatPrice(before.priceMinor, before.currency),
      })
    : t('book.newTerms', {
        terms: describeService(terms),
        before: describeService(before),
      });
  return {
    title: t(isPriceAlone ? 'book.priceChanged' : 'book.termsChanged'),
    message: [change, lateTerms].join(' ').trim(),
    confirmLabel: t(isPriceAlone ? 'book.atPrice' : 'book.onTerms', {price}),
    cancelLabel: t('book.back'),
  };
}
