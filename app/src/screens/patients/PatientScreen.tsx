import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow, useListDiaryVisitsInfiniteQuery} from '@/api';
import {uniqueItems} from '@/api/uniqueItems';
import {useBookingSheets} from '@/components/calendar/booking/useBookingSheets';
import {ActionBar, Button, Page, type ButtonProps} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {nextMark} from '@/domain/calendar/stretches';
import {usePatient} from '@/hooks/patients/usePatient';
import type {ScreenProps} from '@/navigation/routes';
import {refetch} from '@/store/cache';
import {PainTrend} from './components/PainTrend';
import {PatientPlans} from './components/PatientPlans';
import {PatientSummary} from './components/PatientSummary';
import {PatientVisits} from './components/PatientVisits';
import {PatientWrites} from './components/PatientWrites';
import {SessionLogs} from './components/SessionLogs';
import {Surveys} from './components/Surveys';
import {ClaimCard} from './records/ClaimCard';
import {RecordCard} from './records/RecordCard';

export function PatientScreen({
  route,
  navigation,
}: ScreenProps<'Patient'>): ReactElement {
  const {t} = useTranslation(['plans', 'patients', 'calendar']);
  const {patientId} = route.params;
  const {query, patient, today} = usePatient(patientId);
  const coming = useListDiaryVisitsInfiniteQuery({view: 'upcoming', patientId});
  const past = useListDiaryVisitsInfiniteQuery({view: 'past', patientId});
  const {book, bookNext, notice, sheets} = useBookingSheets();
  const isRecord = patient?.kind === 'record';
  // The next visit follows the last one that is booked, not the last one that took place.
  const latest = [
    ...uniqueItems(coming.currentData?.pages).reverse(),
    ...uniqueItems(past.currentData?.pages),
  ].find(visit => visit.actions.includes('book_next'));
  const booking: ButtonProps = latest
    ? {
        icon: CalendarPlus,
        label: t('calendar:next.action'),
        onPress: () => bookNext(latest),
      }
    : {
        icon: CalendarPlus,
        label: t('patients:visits.book'),
        onPress: () =>
          book({
            patient,
            asksTime: true,
            findsTime: true,
            start: nextMark(serverNow(), 60),
          }),
      };
  const newPlan = {
    icon: Plus,
    label: t('builder.title'),
    onPress: () => navigation.navigate('PlanBuilder', {patientId}),
  };

  return (
    <Page
      title={t('patient.title')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner />
          {notice}
        </>
      }
      onRefresh={() => {
        refetch(['Plans', 'Patients', 'AppointmentList']);
        return query.refetch();
      }}
      footer={patient && <ActionBar action={isRecord ? booking : newPlan} />}>
      {patient && (
        <>
          <PatientWrites patientId={patientId} />
          {patient.invitation?.claimant && (
            <ClaimCard
              record={patient}
              claimant={patient.invitation.claimant}
            />
          )}
          <PatientSummary patient={patient}>
            {!isRecord && <Button variant="tinted" {...booking} />}
          </PatientSummary>
          <PatientVisits coming={coming} past={past} />
          {isRecord ? (
            <RecordCard record={patient} />
          ) : (
            <PatientPlans patientId={patientId} today={today} />
          )}
        </>
      )}
      {!isRecord && (
        <QueryState query={query}>
          {({painTrend}) => (
            <>
              <PainTrend points={painTrend} />
              <SessionLogs patientId={patientId} />
              <Surveys patientId={patientId} />
            </>
          )}
        </QueryState>
      )}
      {sheets}
    </Page>
  );
}
