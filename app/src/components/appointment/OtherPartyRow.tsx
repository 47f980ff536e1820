import type {Appointment, AppRole} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useFindThreadQuery} from '@/api';
import {ListRow} from '@/components/kit';
import {formatDuration, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {otherPartyName} from '@/domain/appointment/standing';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
}

/** For a specialist it opens the patient's record, once the pair is linked and so has a chat. */
export function OtherPartyRow({appointment, viewer}: Props): ReactElement {
  const {patientId, serviceName, durationMin} = appointment;
  const navigation = useAppNavigation();
  const thread = useFindThreadQuery(
    viewer === 'specialist' ? patientId : skipToken,
  ).currentData?.items[0];
  return (
    <ListRow
      icon={UserRound}
      label={otherPartyName(appointment, viewer)}
      detail={joinParts(serviceName, formatDuration(durationMin))}
      onPress={thread && (() => navigation.navigate('Patient', {patientId}))}
    />
  );
}
