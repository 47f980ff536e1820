import {limits} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '@/components/kit';
import {
  addDraftPhoto,
  removeDraftPhoto,
  useDraftPhotos,
} from '@/hooks/useSurveyDraft';
import {usePhotoSources} from '@/lib/photos/sources';
import {PhotoButtons} from '@/components/appointment/PhotoButtons';
import {PhotoRow} from '@/components/appointment/PhotoRow';
import {PhotoTile} from '@/components/appointment/PhotoTile';

interface Props {
  hint?: string;
}

/** Photos that stay on the device until the slot is held. */
export function DraftPhotos({hint}: Props): ReactElement | null {
  const {t} = useTranslation('booking');
  const photos = useDraftPhotos();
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
            onRemove={() => removeDraftPhoto(uri)}
          />
        ))}
      </PhotoRow>
      {photos.length < limits.surveyPhotos && (
        <PhotoButtons sources={sources} onPhoto={addDraftPhoto} />
      )}
    </Field>
  );
}
