import type {ApiError, Appointment, Course} from '@physio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  firstVisitOf,
  serverNow,
  useGetFeaturesQuery,
  useListAppointmentsQuery,
  type Outcome,
} from '@/api';
import {showToast, useConfirm} from '@/components/kit';
import {
  expecting,
  isQueued,
  relativesVisitAt,
  type Order,
  type SeenTerms,
} from '@/domain/booking/order';
import {
  lateQuestion,
  newTermsQuestion,
  sameTimeQuestion,
} from '@/domain/booking/questions';
import {cancellationTerms, expectedPayment} from '@/domain/booking/terms';
import {isWithinCancelDeadline} from '@/domain/picker/cancelDeadline';
import {lostTimeOf, type LostTime} from '@/domain/picker/lostTime';
import {useOneAtATime} from '@/hooks/useOneAtATime';
import {useWrite} from '@/hooks/useWrite';
import {retryWrite} from '@/hooks/writeActions';
import {useOpenTab} from '@/navigation/routes';
import {outbox} from '@/store/sync';
import {endSurveyDraft, handOverDraftPhotos} from './surveyDraft';
import {useShowBooked} from './useShowBooked';

export interface Booking {
  /** Resolves with a refusal that the caller must show. Every other end is dealt with here. */
  book: (order: Order) => Promise<ApiError | undefined>;
  busy: boolean;
  /** A single time that was refused, with its alternatives. */
  lost: LostTime | null;
  setLost: (lost: LostTime | null) => void;
}

/** A patient's booking, from its questions to the next screen. Terms other than those first seen are asked about. */
export function useBooking(
  seen: SeenTerms,
  confirmAddress = async (): Promise<boolean> => true,
): Booking {
  const {t} = useTranslation(['booking', 'sync']);
  const confirm = useConfirm();
  const write = useWrite();
  const openTab = useOpenTab();
  const showBooked = useShowBooked();
  const features = useGetFeaturesQuery().currentData;
  const upcoming =
    useListAppointmentsQuery(
      {view: 'upcoming'},
      {refetchOnMountOrArgChange: false},
    ).currentData ?? [];
  const [busy = false, begin] = useOneAtATime<boolean>();
  const [agreed, setAgreed] = useState(seen);
  const [lost, setLost] = useState<LostTime | null>(null);

  function lateTerms(
    {starts}: Order,
    {priceMinor}: SeenTerms,
  ): string | undefined {
    const now = serverNow();
    return isWithinCancelDeadline(starts[0] ?? '', now)
      ? cancellationTerms(starts, expectedPayment(priceMinor, features), now)
      : undefined;
  }

  async function goesAhead(order: Order): Promise<boolean> {
    const late = lateTerms(order, agreed);
    const sameTime = relativesVisitAt(order, agreed.durationMin ?? 0, upcoming);
    return (
      (late === undefined || (await confirm(lateQuestion(late)))) &&
      (!sameTime || (await confirm(sameTimeQuestion(sameTime)))) &&
      confirmAddress()
    );
  }

  function send(
    order: Order,
    terms: SeenTerms,
  ): Promise<Outcome<Appointment | Course>> {
    const {starts, specialistId, summary, photos, resends} = order;
    const fields = {...order.details, ...expecting(terms)};
    const one = {...fields, start: starts[0]!};
    const several = {...fields, starts};
    if (resends) return retryWrite(resends, order.isCourse ? several : one);
    const note = {specialistId, summary, surveyPhotos: photos};
    return order.isCourse
      ? write('bookCourse', {body: several}, note)
      : write('book', {body: one}, note);
  }

  function showQueued(message: string): void {
    showToast(message, 'warning');
    // Home shows the waiting booking, and later its outcome.
    openTab('Home');
  }

  async function attempt(
    order: Order,
    terms: SeenTerms,
  ): Promise<ApiError | undefined> {
    const outcome = await send(order, terms);
    if (outcome.status !== 'refused') {
      setLost(null);
      if (!order.resends) endSurveyDraft(order.specialistId);
      if (outcome.status === 'done') showBooked(firstVisitOf(outcome.reply)!);
      else showQueued(t('sync:queued'));
      return undefined;
    }
    const {error} = outcome;
    if (outcome.kept && !order.resends) handOverDraftPhotos(order.specialistId);
    if (error.terms) {
      if (
        !(await confirm(
          newTermsQuestion(terms, error.terms, lateTerms(order, error.terms)),
        ))
      )
        return undefined;
      setAgreed(error.terms);
      return attempt(order, error.terms);
    }
    const lostTime = order.isCourse
      ? null
      : lostTimeOf(error, order.starts[0]!);
    setLost(lostTime);
    return lostTime ? undefined : error;
  }

  async function book(order: Order): Promise<ApiError | undefined> {
    if (isQueued(order, outbox.items.get())) showQueued(t('queued.already'));
    else if (await goesAhead(order)) return attempt(order, agreed);
    return undefined;
  }

  return {
    book: order => begin(true, () => book(order)),
    busy,
    lost,
    setLost,
  };
}
