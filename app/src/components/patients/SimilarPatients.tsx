import type {LinkedPatient} from '@physio/contract';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/kit';
import {usePatientSearch} from '@/hooks/patients/usePatientSearch';
import type {RecordForm} from '@/hooks/patients/useRecordForm';
import {PatientOptions} from './PatientOptions';

const MOST_SHOWN = 3;
/** Fewer digits would match half the practice while a number is being typed. */
const TELLING_DIGITS = 7;

interface Props {
  form: RecordForm;
  onChoose: (patient: LinkedPatient) => void;
}

/** Those who already have the name or the number of a record that is being added. */
export function SimilarPatients({
  form: {control},
  onChoose,
}: Props): ReactElement | null {
  const {t} = useTranslation('patients');
  const [name, typedPhone] = useWatch({
    control,
    name: ['displayName', 'phone'],
  });
  const digits = (typedPhone ?? '').replace(/\D/g, '');
  const phone = digits.length >= TELLING_DIGITS ? digits : '';
  const [byPhone, byName] = [usePatientSearch(phone), usePatientSearch(name)];
  const matches = [
    ...(phone ? byPhone.rows.data : []),
    ...(name.trim().length > 2 ? byName.rows.data : []),
  ];
  const similar = [
    ...new Map(matches.map(patient => [patient.id, patient])).values(),
  ];
  if (similar.length === 0) return null;
  return (
    <View aria-live="polite" className="gap-2 rounded-3xl bg-warning-soft p-2">
      <Text variant="detail" color="warning" className="px-2 pt-1">
        {t('record.similar')}
      </Text>
      <PatientOptions
        label={t('record.similar')}
        patients={similar.slice(0, MOST_SHOWN)}
        onChoose={onChoose}
      />
    </View>
  );
}
