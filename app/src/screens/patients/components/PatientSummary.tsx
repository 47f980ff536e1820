import type {LinkedPatient} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Card, Text} from '@/components/kit';
import {MessageButton} from '@/components/chat/MessageButton';
import {AdherenceFlag, AdherenceRing} from './Adherence';

interface Props {
  patient: LinkedPatient & {birthYear?: number | null};
}

export function PatientSummary({patient}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const {id, displayName, birthYear, adherence} = patient;
  return (
    <Card role="region" aria-label={displayName} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {displayName}
          </Text>
          {birthYear ? (
            <Text variant="detail">{t('patient.born', {birthYear})}</Text>
          ) : null}
        </View>
      </View>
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
      <MessageButton otherUserId={id} />
    </Card>
  );
}
