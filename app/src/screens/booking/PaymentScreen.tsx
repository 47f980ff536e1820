import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {HoldCountdown} from '@/components/appointment/HoldCountdown';
import {Banner} from '@/components/kit';
import {formatVisitPrice} from '@/domain/appointment/money';
import {dependantNote} from '@/domain/appointment/parties';
import {useAppointment} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {BookingSummary} from './components/BookingSummary';
import {PaymentProblem, paymentProblemOf} from './components/PaymentProblem';
import {UnsentPhotos} from './components/UnsentPhotos';
import {useBookedStarts} from './useBookedStarts';
import {useCardEntry} from './useCardEntry';
import {usePayment} from './usePayment';

export function PaymentScreen({
  route,
  navigation,
}: ScreenProps<'Payment'>): ReactElement {
  const {t} = useTranslation('booking');
  const {appointmentId} = route.params;
  const query = useAppointment(appointmentId);
  const {pay, busy, failure} = usePayment(appointmentId);
  const {view: cardEntry, getToken} = useCardEntry();
  const visit = query.currentData;
  const starts = useBookedStarts(visit);

  // Paid, expired or cancelled, here or on another device: the outcome says which.
  const over = visit !== undefined && !visit.actions.includes('pay') && !busy;
  useEffect(() => {
    if (over) navigation.replace('Confirmation', {appointmentId});
  }, [over, navigation, appointmentId]);

  const problem = paymentProblemOf(failure, visit?.chargeState);

  return (
    <AppointmentPage
      title={t('pay.title')}
      query={query}
      offlineMessage={t('pay.problem.offline.title')}
      notice={
        problem && !busy ? <PaymentProblem problem={problem} /> : undefined
      }
      action={
        visit &&
        starts &&
        getToken && {
          label: t('pay.action', {
            price: formatVisitPrice(visit, starts.length),
          }),
          busy: busy || over,
          onPress: () =>
            pay(() =>
              getToken({
                priceMinor: visit.priceMinor * starts.length,
                currency: visit.currency,
              }),
            ),
        }
      }>
      {appointment => (
        <>
          {appointment.holdExpiresAt !== null && (
            <HoldCountdown
              expiresAt={appointment.holdExpiresAt}
              viewer="patient"
            />
          )}
          <BookingSummary
            {...appointment}
            terms={appointment}
            patientNote={dependantNote(appointment, 'patient')}
            starts={starts ?? [appointment.start]}
          />
          {cardEntry}
          <UnsentPhotos appointment={appointment} />
          {getToken && <Banner message={t('pay.later')} />}
        </>
      )}
    </AppointmentPage>
  );
}
