import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '@/components/kit';
import {SurveyPhotos} from '@/components/appointment/SurveyPhotos';
import {useQueuedPhotos} from '@/hooks/appointment/useQueuedPhotos';

interface Props {
  appointment: Appointment;
}

/** Shows the survey's photos for as long as one has not arrived. */
export function UnsentPhotos({appointment}: Props): ReactElement | null {
  const {t} = useTranslation('appointment');
  if (useQueuedPhotos(appointment.id).length === 0) return null;
  return (
    <Section title={t('photos.label')} note={t('photos.unsent')}>
      <SurveyPhotos appointment={appointment} />
    </Section>
  );
}
