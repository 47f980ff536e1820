import type {Appointment, AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/kit';
import {standingOf, toneOf} from '@/domain/appointment/standing';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
}

export function StatusBadge({appointment, viewer}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const standing = standingOf(appointment, viewer);
  return <Badge label={t(`standing.${standing}`)} tone={toneOf(standing)} />;
}
