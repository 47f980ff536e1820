import type {LinkedPatient} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Card, Text} from '@/components/kit';
import {AdherenceFlag, AdherenceRing} from './Adherence';

interface Props {
  patient: LinkedPatient;
  onPress: () => void;
}

export function PatientRow({patient, onPress}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const {displayName, activePlans, adherence} = patient;
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      <Avatar name={displayName} size="small" />
      <View className="flex-1">
        <Text variant="strong">{displayName}</Text>
        <Text variant="detail">
          {activePlans > 0
            ? t('patients.activePlans', {count: activePlans})
            : t('patients.noPlan')}
        </Text>
        <AdherenceFlag adherence={adherence} />
      </View>
      <AdherenceRing adherence={adherence} />
    </Card>
  );
}
