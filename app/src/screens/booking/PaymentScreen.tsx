import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {useAppointment} from '@/hooks';
import {formatPrice} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/routes';
import {AppointmentPage} from '@/components/appointment/AppointmentPage';
import {HoldCountdown} from '@/components/appointment/HoldCountdown';
import {PaymentProblem} from './components/PaymentProblem';
import {UnsentPhotos} from './components/UnsentPhotos';
import {VisitSummary} from './components/VisitSummary';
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

  // Paid, expired or cancelled, here or on another device: the outcome says which.
  const over = visit !== undefined && !visit.actions.includes('pay') && !busy;
  useEffect(() => {
    if (over) navigation.replace('Confirmation', {appointmentId});
  }, [over, navigation, appointmentId]);

  return (
    <AppointmentPage
      title={t('pay.title')}
      query={query}
      offlineMessage={t('pay.problem.offline.title')}
      notice={failure && <PaymentProblem failure={failure} />}
      action={
        visit &&
        getToken && {
          label: t('pay.action', {
            price: formatPrice(visit.priceMinor, visit.currency),
          }),
          busy: busy || over,
          onPress: () =>
            pay(() =>
              getToken({
                priceMinor: visit.priceMinor,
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
          <VisitSummary {...appointment} terms={appointment} />
          {cardEntry}
          <UnsentPhotos appointment={appointment} />
          {getToken && <Banner message={t('pay.later')} />}
        </>
      )}
    </AppointmentPage>
  );
}
