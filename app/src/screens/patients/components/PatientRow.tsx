import type {LinkedPatient} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, Card, RowText, Text} from '@/components/kit';
import {describeKind, describeVisits} from '@/domain/patients/describePatient';
import {joinParts} from '@/i18n/format';
import {AdherenceFlag, AdherenceRing} from './Adherence';

interface Props {
  patient: LinkedPatient;
  onPress: () => void;
}

/** Whether there is a plan, or a last week of one, to tell of. */
export function hasProgress({activePlans, adherence}: LinkedPatient): boolean {
  return activePlans > 0 || adherence.percent !== null;
}

export function PatientRow({patient, onPress}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const {displayName, activePlans, adherence, phone, kind} = patient;
  const about = joinParts(
    describeKind(patient),
    kind === 'record' && (phone ?? undefined),
  );
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      <Avatar name={displayName} size="small" />
      <RowText>
        <Text variant="strong">{displayName}</Text>
        <Text variant="detail">
          {activePlans > 0
            ? t('patients.activePlans', {count: activePlans})
            : describeVisits(patient)}
        </Text>
        {about !== '' && <Text variant="label">{about}</Text>}
        <AdherenceFlag adherence={adherence} />
      </RowText>
      {hasProgress(patient) && <AdherenceRing adherence={adherence} />}
    </Card>
  );
}
