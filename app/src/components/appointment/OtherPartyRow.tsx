import type {Appointment, AppRole} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useGetPatientQuery} from '@/api/workouts/queries';
import {ListRow} from '@/components/kit';
import {dependantNote, otherPartyName} from '@/domain/appointment/parties';
import {formatDuration, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
}

/** For a specialist it opens the patient's page, which a request alone does not give them. */
export function OtherPartyRow({appointment, viewer}: Props): ReactElement {
  const {patientId, serviceName, durationMin} = appointment;
  const navigation = useAppNavigation();
  const isLinked =
    useGetPatientQuery(viewer === 'specialist' ? patientId : skipToken)
      .currentData !== undefined;
  return (
    <ListRow
      icon={UserRound}
      label={otherPartyName(appointment, viewer)}
      detail={joinParts(
        serviceName,
        formatDuration(durationMin),
        dependantNote(appointment, viewer),
      )}
      onPress={
        isLinked ? () => navigation.navigate('Patient', {patientId}) : undefined
      }
    />
  );
}
