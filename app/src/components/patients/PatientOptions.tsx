import type {LinkedPatient} from '@physio/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChoiceRow} from '@/components/kit';
import {identifyPatient} from '@/domain/patients/describePatient';

interface Props {
  label: string;
  patients: readonly LinkedPatient[];
  chosenId?: string;
  onChoose: (patient: LinkedPatient) => void;
}

export function PatientOptions({
  label,
  patients,
  chosenId,
  onChoose,
}: Props): ReactElement | null {
  if (patients.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {patients.map(patient => (
        <ChoiceRow
          key={patient.id}
          label={patient.displayName}
          detail={identifyPatient(patient)}
          selected={patient.id === chosenId}
          onPress={() => onChoose(patient)}
        />
      ))}
    </View>
  );
}
