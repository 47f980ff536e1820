import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Button, Section} from '@/components/kit';
import {useMe} from '@/hooks';
import {usePhotoSources} from '@/lib/photos/sources';
import {discardPhoto, locatePhoto} from '@/lib/photos/store';
import {PhotoButtons} from '@/components/appointment/PhotoButtons';
import {SpecialistAvatar} from '@/components/specialist/SpecialistAvatar';
import {PHOTO_UNCHANGED, type PracticeValues} from '../forms';
import type {PracticeForm} from '../usePracticeForm';

interface Props {
  form: PracticeForm;
  /** The photo that the server has. */
  photoUrl?: string | null;
}

export function PhotoField({form, photoUrl}: Props): ReactElement | null {
  const {t} = useTranslation('account');
  const {displayName} = useMe();
  const sources = usePhotoSources();
  const {field} = useController({control: form.control, name: 'photo'});
  const storedUrl = field.value === PHOTO_UNCHANGED ? photoUrl : null;
  const hasPhoto = Boolean(field.value || storedUrl);
  if (!hasPhoto && !sources.camera && !sources.gallery) return null;

  function replace(photo: PracticeValues['photo']): void {
    if (field.value) discardPhoto(field.value).catch(() => undefined);
    field.onChange(photo);
  }

  return (
    <Section title={t('photo.title')} note={t('photo.why')}>
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        {field.value ? (
          <Avatar
            size="large"
            name={displayName}
            uri={locatePhoto(field.value)}
          />
        ) : (
          <SpecialistAvatar
            size="large"
            name={displayName}
            photoUrl={storedUrl}
          />
        )}
        <View className="min-w-40 flex-1 gap-1">
          <PhotoButtons sources={sources} onPhoto={replace} />
          {hasPhoto && (
            <Button
              variant="ghost"
              label={t('photo.remove')}
              onPress={() => replace(photoUrl ? null : PHOTO_UNCHANGED)}
            />
          )}
        </View>
      </View>
    </Section>
  );
}
