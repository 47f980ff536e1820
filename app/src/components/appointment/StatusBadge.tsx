import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/kit';
import {stateOf, toneOf} from '@/domain/appointment/visitState';
import {useCurrentVisit} from '@/hooks/useCurrentVisit';

export function StatusBadge({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const {t} = useTranslation('appointment');
  const visit = useCurrentVisit(appointment);
  return <Badge label={t(`state.${stateOf(visit)}`)} tone={toneOf(visit)} />;
}
