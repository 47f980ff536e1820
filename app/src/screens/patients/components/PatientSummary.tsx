import type {LinkedPatient} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhoneRow} from '@/components/appointment/PhoneRow';
import {MessageButton} from '@/components/chat/MessageButton';
import {Avatar, Card, RowText, Text} from '@/components/kit';
import {describeKind} from '@/domain/patients/describePatient';
import {joinParts} from '@/i18n/format';
import {AdherenceFlag, AdherenceRing} from './Adherence';
import {hasProgress} from './PatientRow';

interface Props {
  patient: LinkedPatient;
  /** Buttons beside the one that opens the chat. */
  children: ReactNode;
}

export function PatientSummary({patient, children}: Props): ReactElement {
  const {t} = useTranslation(['plans', 'patients']);
  const {displayName, birthYear, adherence, phone, accountId} = patient;
  const about = joinParts(
    birthYear !== null && t('patients:born', {birthYear}),
    describeKind(patient),
  );
  return (
    <Card role="region" aria-label={displayName} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <RowText>
          <Text role="heading" aria-level={2} variant="heading">
            {displayName}
          </Text>
          {about !== '' && <Text variant="detail">{about}</Text>}
        </RowText>
      </View>
      <PhoneRow phone={phone} />
      {hasProgress(patient) && (
        <View className="flex-row items-center gap-3">
          <AdherenceRing adherence={adherence} />
          <View className="flex-1">
            <Text variant="label">{t('adherence.title')}</Text>
            <Text>
              {adherence.percent === null
                ? t('adherence.none')
                : t('adherence.count', {
                    completed: adherence.completedItems,
                    count: adherence.scheduledItems,
                  })}
            </Text>
            <AdherenceFlag adherence={adherence} />
          </View>
        </View>
      )}
      {children}
      {accountId && <MessageButton otherUserId={accountId} />}
    </Card>
  );
}
