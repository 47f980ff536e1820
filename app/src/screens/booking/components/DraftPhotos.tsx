import {limits} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  addDraftPhoto,
  removeDraftPhoto,
  useSurveyDraft,
} from '@/hooks/useSurveyDraft';
import {PhotoButtons} from '../../appointment/components/PhotoButtons';
import {PhotoRow} from '../../appointment/components/PhotoRow';
import {PhotoTile} from '../../appointment/components/PhotoTile';

/** Photos that stay on the device until the slot is held. */
export function DraftPhotos(): ReactElement {
  const {t} = useTranslation('booking');
  const {photos} = useSurveyDraft();
  return (
    <>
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
        <PhotoButtons
          label={t('survey.photos', {max: limits.surveyPhotos})}
          onPhoto={addDraftPhoto}
        />
      )}
    </>
  );
}
