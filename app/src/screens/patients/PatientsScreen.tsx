import {looksLikePhone, type LinkedPatient} from '@physio/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListExercisesQuery} from '@/api/workouts/queries';
import {
  Card,
  EmptyState,
  IconButton,
  Page,
  PageList,
  SearchField,
  Text,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {usePatientSearch} from '@/hooks/patients/usePatientSearch';
import type {ScreenProps} from '@/navigation/routes';
import {PLAN_WRITES} from './components/PatientPlans';
import {hasProgress, PatientRow} from './components/PatientRow';
import {RecordSheet} from './records/RecordSheet';

const LIST_WRITES = [
  ...PLAN_WRITES,
  'createRecord',
  'mergeRecord',
  'eraseRecord',
] as const;

export function PatientsScreen({
  navigation,
}: ScreenProps<'Patients'>): ReactElement {
  const {t} = useTranslation(['patients', 'plans']);
  // Read ahead, so that a plan can be built if the connection then goes.
  useListExercisesQuery();
  const [words, setWords] = useState('');
  const {list, hasPatients, source, rows, isPartial} = usePatientSearch(words);
  const adding = useSheetFor<string>();
  const open = ({id}: LinkedPatient): void =>
    navigation.navigate('Patient', {patientId: id});
  const add = {
    icon: UserPlus,
    label: t('add'),
    onPress: () => adding.show(words),
  };

  const search = (
    <>
      <Card className="gap-2">
        <SearchField label={t('search')} value={words} onChange={setWords} />
        {isPartial && <Text variant="label">{t('partial')}</Text>}
        {rows.data.some(hasProgress) && (
          <Text variant="label">{t('plans:patients.legend')}</Text>
        )}
      </Card>
      {source !== list && <QueryState query={source} />}
      {source.currentData !== undefined && rows.data.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('noMatches')}
          action={{
            ...add,
            label: t(looksLikePhone(words) ? 'addWithPhone' : 'addNamed', {
              typed: words.trim(),
            }),
          }}
        />
      )}
    </>
  );
  const nobody = (
    <EmptyState
      icon={Users}
      title={t('empty.title')}
      message={t('empty.message')}
      action={add}
    />
  );

  return (
    <Page
      scroll={false}
      title={t('title')}
      banner={<OfflineBanner />}
      actions={hasPatients && <IconButton {...add} />}>
      <PageList
        {...rows}
        onRefresh={source.refetch}
        ListHeaderComponent={
          <View className="gap-2">
            <WaitingWrites names={LIST_WRITES} />
            <QueryState query={list}>
              {() => (hasPatients ? search : nobody)}
            </QueryState>
          </View>
        }
        renderItem={({item}) => (
          <PatientRow patient={item} onPress={() => open(item)} />
        )}
      />
      {adding.props && (
        <RecordSheet key={adding.key} {...adding.props} onOpen={open} />
      )}
    </Page>
  );
}
