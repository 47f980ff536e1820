import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Page} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {refetch} from '@/store/cache';
import {PainTrend} from './components/PainTrend';
import {PatientPlans} from './components/PatientPlans';
import {PatientSummary} from './components/PatientSummary';
import {SessionLogs} from './components/SessionLogs';
import {Surveys} from './components/Surveys';
import {usePatient} from '@/hooks/patients/usePatient';

export function PatientScreen({
  route,
  navigation,
}: ScreenProps<'Patient'>): ReactElement {
  const {t} = useTranslation('plans');
  const {patientId} = route.params;
  const {query, patient, today} = usePatient(patientId);
  return (
    <Page
      title={t('patient.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      onRefresh={() => {
        refetch(['Plans', 'Patients']);
        return query.refetch();
      }}
      footer={
        patient && (
          <ActionBar
            action={{
              icon: Plus,
              label: t('builder.title'),
              onPress: () => navigation.navigate('PlanBuilder', {patientId}),
            }}
          />
        )
      }>
      {patient && (
        <>
          <PatientSummary patient={patient} />
          <PatientPlans patientId={patientId} today={today} />
        </>
      )}
      <QueryState query={query}>
        {({painTrend}) => (
          <>
            <PainTrend points={painTrend} />
            <SessionLogs patientId={patientId} />
            <Surveys patientId={patientId} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
