import {
  limits,
  type Appointment,
  type Course,
  type PaymentMethod,
} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {serverNow} from '@/api';
import {useConfirm} from '@/components/kit';
import {moneyStateOf, type MoneyState} from '@/domain/appointment/money';
import {otherPartyName} from '@/domain/appointment/parties';
import {phaseOf} from '@/domain/appointment/visitState';
import {announce, useWrite} from '@/hooks';
import {useViewer} from '@/hooks/appointment/useViewer';
import {formatDate, formatPrice} from '@/i18n/format';

const sumOf = (visits: Appointment[]): number =>
  visits.reduce((sum, visit) => sum + visit.priceMinor, 0);

/** The visits that "Cancel the rest" would cancel. */
export function restOf({appointments}: Course): Appointment[] {
  return appointments.filter(
    visit =>
      ['held', 'booked'].includes(phaseOf(visit)) &&
      Date.parse(visit.start) > serverNow(),
  );
}

/** Says what comes back, and then cancels the visits that have not started. */
export function useCancelRest(): (course: Course) => Promise<void> {
  const {t} = useTranslation(['course', 'appointment']);
  const viewer = useViewer();
  const confirm = useConfirm();
  const write = useWrite();

  return async course => {
    const rest = restOf(course);
    const [first] = rest;
    if (!first) return;
    const inState = (state: MoneyState, method: PaymentMethod): Appointment[] =>
      rest.filter(
        visit =>
          moneyStateOf(visit) === state && visit.paymentMethod === method,
      );
    const refunded = rest.filter(visit => visit.refundOnCancel);
    const forfeited = inState('paid', 'online').filter(
      visit => !visit.refundOnCancel,
    );
    const toReturn = inState('paid', 'at_visit');
    const priceOf = (visits: Appointment[]): string =>
      formatPrice(sumOf(visits), first.currency);
    const sentences = [
      t('cancel.extent', {count: rest.length, date: formatDate(first.start)}),
      refunded.length > 0 &&
        t(`cancel.refund.${viewer}`, {price: priceOf(refunded)}),
      forfeited.length > 0 &&
        t('cancel.forfeit', {
          count: forfeited.length,
          price: priceOf(forfeited),
          hours: limits.freeCancellationHours,
        }),
      toReturn.length > 0 &&
        t(`appointment:ask.toReturn.${viewer}`, {price: priceOf(toReturn)}),
    ];
    const confirmed = await confirm({
      title: t('cancel.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('cancel.confirm', {count: rest.length}),
      cancelLabel: t('cancel.keep'),
      danger: true,
    });
    if (!confirmed) return;
    const outcome = await write(
      'cancelCourse',
      {params: {id: course.id}, body: {expectedRefundMinor: sumOf(refunded)}},
      {summary: t('cancel.summary', {name: otherPartyName(first, viewer)})},
    );
    announce(outcome, {done: t('cancel.done')});
  };
}
