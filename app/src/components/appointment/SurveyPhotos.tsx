import {limits, type Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, showToast} from '@/components/kit';
import {queuePhoto} from '@/hooks';
import {usePhotoSources} from '@/lib/photos/sources';
import {useQueuedPhotos} from '@/hooks/appointment/useQueuedPhotos';
import {PhotoButtons} from './PhotoButtons';
import {PhotoRow} from './PhotoRow';
import {QueuedPhoto} from './QueuedPhoto';
import {StoredPhoto} from './StoredPhoto';

interface Props {
  appointment: Appointment;
  /** Offers adding and removing, as far as the server allows them. */
  editing?: boolean;
}

/** The survey's photos, then those still on their way. */
export function SurveyPhotos({
  appointment,
  editing = false,
}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const {id: appointmentId, survey, actions} = appointment;
  const queued = useQueuedPhotos(appointmentId);
  const sources = usePhotoSources();
  const editable = editing && actions.includes('edit_photos');
  const photoUrls = survey?.photoUrls ?? [];
  const stored = photoUrls.length;
  const refusal = queued.find(item => item.error)?.error;

  async function add(uri: string): Promise<void> {
    if (!(await queuePhoto(uri, appointmentId)))
      showToast(t('photos.notStored'), 'danger');
  }

  return (
    <>
      <PhotoRow>
        {photoUrls.map((url, index) => (
          <StoredPhoto
            key={url}
            appointment={appointment}
            url={url}
            number={index + 1}
            removable={editable}
          />
        ))}
        {queued.map((item, index) => (
          <QueuedPhoto
            key={item.clientId}
            item={item}
            number={stored + index + 1}
          />
        ))}
      </PhotoRow>
      {refusal && <Banner tone="danger" message={refusal.message} />}
      {editable && stored + queued.length < limits.surveyPhotos && (
        <PhotoButtons sources={sources} onPhoto={uri => void add(uri)} />
      )}
    </>
  );
}
