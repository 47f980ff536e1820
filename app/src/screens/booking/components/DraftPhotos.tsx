import {limits} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '@/components/kit';
import {
  addDraftPhoto,
  removeDraftPhoto,
  useDraftPhotos,
} from '@/hooks/booking/surveyDraft';
import {usePhotoSources} from '@/lib/photos/sources';
import {PhotoButtons} from '@/components/appointment/PhotoButtons';
import {PhotoRow} from '@/components/appointment/PhotoRow';
import {PhotoTile} from '@/components/appointment/PhotoTile';

interface Props {
  specialistId: string;
  hint?: string;
}

/** Photos that stay on the device until the slot is held. */
export function DraftPhotos({specialistId, hint}: Props): ReactElement | null {
  const {t} = useTranslation('booking');
  const photos = useDraftPhotos(specialistId);
  const sources = usePhotoSources();
  if (photos.length === 0 && !sources.camera && !sources.gallery) return null;
  return (
    <Field label={t('survey.photos', {max: limits.surveyPhotos})} hint={hint}>
      <PhotoRow>
        {photos.map((uri, index) => (
          <PhotoTile
            key={uri}
            number={index + 1}
            uri={uri}
            onRemove={() => removeDraftPhoto(specialistId, uri)}
          />
        ))}
      </PhotoRow>
      {photos.length < limits.surveyPhotos && (
        <PhotoButtons
          sources={sources}
          onPhoto={uri => addDraftPhoto(specialistId, uri)}
        />
      )}
    </Field>
  );
}
