import {limits, type ApiError, type Appointment} from '@physio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow, useGetFeaturesQuery, type Outcome} from '@/api';
import {useConfirm} from '@/components/kit';
import {cancellationTerms, expectedPayment} from '@/domain/booking/terms';
import {isWithinCancelDeadline} from '@/domain/picker/cancelDeadline';
import {lostTimeOf, type LostTime} from '@/domain/picker/lostTime';
import {useOneAtATime} from '@/hooks';
import {formatPrice} from '@/i18n/format';

type Price = NonNullable<ApiError['price']>;

/** The part of a booking that may change between one try and the next. */
interface Offer {
  start: string;
  expectedPriceMinor: number;
  expectedCurrency: string;
}

interface Options {
  /** What the patient saw first. Any other price is asked about. */
  seenPrice: Price;
  /** Checks the form, if there is one. */
  isReady?: () => Promise<boolean>;
  send: (offer: Offer) => Promise<Outcome<Appointment>>;
  /** Gets every outcome but a lost time or a changed price. */
  onOutcome: (outcome: Outcome<Appointment>) => Promise<void> | void;
}

export interface BookingAttempt {
  book: (start: string) => Promise<void>;
  busy: boolean;
  lost: LostTime | null;
  setLost: (lost: LostTime | null) => void;
}

/** Sends a booking, with the questions that may come before and after it. */
export function useBookingAttempt({
  seenPrice,
  isReady,
  send,
  onOutcome,
}: Options): BookingAttempt {
  const {t} = useTranslation('booking');
  const confirm = useConfirm();
  const features = useGetFeaturesQuery().currentData;
  const [busy = false, begin] = useOneAtATime<boolean>();
  const [agreedPrice, setAgreedPrice] = useState<Price>(seenPrice);
  const [lost, setLost] = useState<LostTime | null>(null);

  function lateTerms(start: string, {priceMinor}: Price): string | undefined {
    const now = serverNow();
    return isWithinCancelDeadline(start, now)
      ? cancellationTerms(start, expectedPayment(priceMinor, features), now)
      : undefined;
  }

  async function acceptsLateness(start: string): Promise<boolean> {
    const message = lateTerms(start, agreedPrice);
    if (message === undefined) return true;
    return confirm({
      title: t('book.late', {hours: limits.freeCancellationHours}),
      message,
      confirmLabel: t('book.anyway'),
      cancelLabel: t('book.back'),
    });
  }

  function acceptsPrice(
    start: string,
    before: Price,
    after: Price,
  ): Promise<boolean> {
    const price = formatPrice(after.priceMinor, after.currency);
    const change = t('book.newPrice', {
      price,
      before: formatPrice(before.priceMinor, before.currency),
    });
    return confirm({
      title: t('book.priceChanged'),
      message: [change, lateTerms(start, after)].join(' ').trim(),
      confirmLabel: t('book.atPrice', {price}),
      cancelLabel: t('book.back'),
    });
  }

  async function offer(start: string, price: Price): Promise<void> {
    const outcome = await send({
      start,
      expectedPriceMinor: price.priceMinor,
      expectedCurrency: price.currency,
    });
    const error = outcome.status === 'refused' ? outcome.error : undefined;
    if (error?.price) {
      if (!(await acceptsPrice(start, price, error.price))) return;
      setAgreedPrice(error.price);
      return offer(start, error.price);
    }
    const lostTime = error ? lostTimeOf(error, start) : null;
    setLost(lostTime);
    if (!lostTime) await onOutcome(outcome);
  }

  return {
    busy,
    lost,
    setLost,
    book: start =>
      begin(true, async () => {
        if (isReady && !(await isReady())) return;
        if (await acceptsLateness(start)) await offer(start, agreedPrice);
      }),
  };
}
