import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Text} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {formatDuration} from '@/i18n/format';

interface Props {
  visit: Appointment;
}

type Sequel =
  | 'keepsPayment'
  | 'keepsHold'
  | 'staysConfirmed'
  | 'needsConfirming';

function sequelOf(visit: Appointment): Sequel {
  const isPaid = visit.paymentStatus === 'paid';
  if (visit.paymentMethod === 'online') {
    return isPaid ? 'keepsPayment' : 'keepsHold';
  }
  return visit.status === 'confirmed' ? 'staysConfirmed' : 'needsConfirming';
}

/** The visit as it stands, and what moving it will bring. */
export function MovingVisit({visit}: Props): ReactElement {
  const {t} = useTranslation('search');
  const name = visit.specialistName;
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
          {t(`reschedule.sequel.${sequelOf(visit)}`, {name})}
        </Text>
      )}
    </Card>
  );
}
