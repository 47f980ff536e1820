import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Text} from '@/components/kit';
import {useMe} from '@/hooks';
import {formatDuration} from '@/i18n/format';
import {formatStart} from '@/domain/picker/practiceClock';

interface Props {
  visit: Appointment;
}

type Sequel =
  | 'patientMayCancel'
  | 'patientSees'
  | 'keepsPayment'
  | 'keepsHold'
  | 'staysConfirmed'
  | 'needsConfirming';

function sequelOf(visit: Appointment, isPatient: boolean): Sequel {
  const isPaid = visit.paymentStatus === 'paid';
  if (!isPatient) return isPaid ? 'patientMayCancel' : 'patientSees';
  if (visit.paymentMethod === 'online') {
    return isPaid ? 'keepsPayment' : 'keepsHold';
  }
  return visit.status === 'confirmed' ? 'staysConfirmed' : 'needsConfirming';
}

/** The visit as it stands, and what moving it will bring. */
export function MovingVisit({visit}: Props): ReactElement {
  const {t} = useTranslation('search');
  const isPatient = useMe().role === 'patient';
  const name = isPatient ? visit.specialistName : visit.patientName;
  return (
    <Card>
      <Text variant="strong">
        {t('reschedule.visit', {service: visit.serviceName, name})}
      </Text>
      <Text variant="detail">
        {t('pair', {
          first: t('reschedule.current', {time: formatStart(visit.start)}),
          second: formatDuration(visit.durationMin),
        })}
      </Text>
      {visit.actions.includes('reschedule') && (
        <Text variant="detail" color="ink" className="mt-2">
          {t(`reschedule.sequel.${sequelOf(visit, isPatient)}`, {name})}
        </Text>
      )}
    </Card>
  );
}
