import {looksLikePhone, type LinkedPatient} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, SearchField, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import type {PatientChoice} from '@/hooks/patients/usePatientChoice';
import {usePatientSearch} from '@/hooks/patients/usePatientSearch';
import {PatientOptions} from './PatientOptions';
import {RecordFields} from './RecordFields';
import {SimilarPatients} from './SimilarPatients';

/** More would push the service and the button off the screen. */
const MOST_SHOWN = 3;

const lastSeenFirst = (a: LinkedPatient, b: LinkedPatient): number =>
  (b.lastVisitAt ?? '').localeCompare(a.lastVisitAt ?? '');

/** Finds a patient by name or number, or takes a new one. Before anything is typed it offers those last seen. */
export function PatientChooser({
  choice,
}: {
  choice: PatientChoice;
}): ReactElement {
  const {t} = useTranslation(['patients', 'common']);
  const {search, chosen, newRecord} = choice;
  const {source, rows, isPartial} = usePatientSearch(search);
  const typed = search.trim();

  if (newRecord)
    return (
      <>
        <View className="-my-2 -mr-3 flex-row flex-wrap items-center justify-between">
          <Text variant="strong">{t('record.new')}</Text>
          <Button
            variant="ghost"
            label={t('backToSearch')}
            onPress={() => choice.setSearch(search)}
          />
        </View>
        <RecordFields {...newRecord} />
        <SimilarPatients form={newRecord.form} onChoose={choice.choose} />
      </>
    );

  const matches = [...rows.data].sort(lastSeenFirst);
  const addLabel = !typed
    ? 'add'
    : looksLikePhone(typed)
      ? 'addWithPhone'
      : 'addNamed';
  return (
    <View className="gap-2">
      <SearchField
        label={t('search')}
        value={search}
        onChange={choice.setSearch}
      />
      <PatientOptions
        label={t('title')}
        patients={chosen ? [chosen] : matches.slice(0, MOST_SHOWN)}
        chosenId={chosen?.id}
        onChoose={choice.choose}
      />
      {!chosen && (
        <>
          {typed !== '' && matches.length > MOST_SHOWN && (
            <Text variant="label">{t('moreMatches')}</Text>
          )}
          {isPartial && <Text variant="label">{t('partial')}</Text>}
          <QueryState query={source} />
          <Button
            variant="tinted"
            icon={Plus}
            label={t(addLabel, {typed})}
            onPress={choice.startNew}
          />
        </>
      )}
    </View>
  );
}
