import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListExercisesQuery} from '@/api/workouts/queries';
import {
  Card,
  EmptyState,
  Page,
  PageList,
  SearchField,
  Text,
} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {PLAN_WRITES} from './components/PatientPlans';
import {PatientRow} from './components/PatientRow';
import {usePatientSearch} from './usePatientSearch';

export function PatientsScreen({
  navigation,
}: ScreenProps<'Patients'>): ReactElement {
  const {t} = useTranslation('plans');
  // Read ahead, so that a plan can be built if the connection then goes.
  useListExercisesQuery();
  const [words, setWords] = useState('');
  const {list, hasPatients, source, rows} = usePatientSearch(words);

  const search = (
    <>
      <Card className="gap-2">
        <SearchField
          label={t('patients.search')}
          value={words}
          onChange={setWords}
        />
        <Text variant="label">{t('patients.legend')}</Text>
      </Card>
      {source !== list && <QueryState query={source} />}
      {source.currentData !== undefined && rows.data.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('patients.noMatches')}
          action={{label: t('showAll'), onPress: () => setWords('')}}
        />
      )}
    </>
  );
  const nobody = (
    <EmptyState
      icon={Users}
      title={t('patients.empty.title')}
      message={t('patients.empty.message')}
    />
  );

  return (
    <Page scroll={false} title={t('patients.title')} banner={<OfflineBanner />}>
      <PageList
        {...rows}
        onRefresh={source.refetch}
        ListHeaderComponent={
          <View className="gap-2">
            <WaitingWrites names={PLAN_WRITES} />
            <QueryState query={list}>
              {() => (hasPatients ? search : nobody)}
            </QueryState>
          </View>
        }
        renderItem={({item}) => (
          <PatientRow
            patient={item}
            onPress={() => navigation.navigate('Patient', {patientId: item.id})}
          />
        )}
      />
    </Page>
  );
}
