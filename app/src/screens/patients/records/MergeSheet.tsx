import type {LinkedPatient} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField, Sheet, Text} from '@/components/kit';
import {PatientOptions} from '@/components/patients/PatientOptions';
import {QueryState} from '@/components/sync/QueryState';
import {surnameOf} from '@/domain/patients/describePatient';
import {useOneAtATime} from '@/hooks';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {usePatientSearch} from '@/hooks/patients/usePatientSearch';
import {useMerge} from './useMerge';

const MOST_SHOWN = 8;

export function MergeSheet({
  subject: record,
  ...sheet
}: SheetProps<LinkedPatient>): ReactElement {
  const {t} = useTranslation('patients');
  const name = record.displayName;
  // A duplicate most often shares the surname.
  const [search, setSearch] = useState(surnameOf(name));
  const {source, rows} = usePatientSearch(search);
  const {merge, refusal} = useMerge(record);
  const [, start] = useOneAtATime<true>();
  const others = rows.data.filter(
    ({id, kind}) => kind === 'record' && id !== record.id,
  );

  async function mergeInto(other: LinkedPatient): Promise<void> {
    const merged = await merge(other, {
      title: t('merge.question'),
      message: t('merge.effect', {name, into: other.displayName}),
      confirmLabel: t('merge.confirm'),
      danger: true,
    });
    if (merged) sheet.onClose();
  }

  return (
    <Sheet
      tall
      {...sheet}
      title={t('merge.title', {name})}
      message={t('merge.message')}>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      {refusal}
      <QueryState query={source}>
        {() =>
          others.length === 0 && <Text variant="detail">{t('merge.none')}</Text>
        }
      </QueryState>
      <PatientOptions
        label={t('title')}
        patients={others.slice(0, MOST_SHOWN)}
        onChoose={other => void start(true, () => mergeInto(other))}
      />
      {others.length > MOST_SHOWN && (
        <Text variant="label">{t('moreMatches')}</Text>
      )}
    </Sheet>
  );
}
