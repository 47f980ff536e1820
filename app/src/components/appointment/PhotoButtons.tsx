import CameraIcon from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Field} from '@/components/kit';
import type {Gallery, PhotoSources, PhotoUri} from '@/lib/photos/types';
import {CameraSheet} from './CameraSheet';

interface Props {
  sources: PhotoSources;
  onPhoto: (uri: PhotoUri) => void;
}

/** A button for each source of photos that the device allows. */
export function PhotoButtons({
  sources: {camera, gallery},
  onPhoto,
}: Props): ReactElement | null {
  const {t} = useTranslation('appointment');
  const [aiming, setAiming] = useState(false);
  const [error, setError] = useState<string>();
  if (!camera && !gallery) return null;

  async function pickFrom(source: Gallery): Promise<void> {
    setError(undefined);
    try {
      const uri = await source.pick();
      if (uri) onPhoto(uri);
    } catch {
      setError(t('photos.unreadable'));
    }
  }

  return (
    <Field hideLabel label={t('photos.label')} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {camera && (
          <Button
            variant="tinted"
            className="grow"
            icon={CameraIcon}
            label={t('photos.take')}
            onPress={() => void camera.requestAccess().then(setAiming)}
          />
        )}
        {gallery && (
          <Button
            variant="tinted"
            className="grow"
            icon={ImagePlus}
            label={t('photos.choose')}
            onPress={() => void pickFrom(gallery)}
          />
        )}
      </View>
      {camera && (
        <CameraSheet
          camera={camera}
          open={aiming}
          onPhoto={onPhoto}
          onClose={() => setAiming(false)}
        />
      )}
    </Field>
  );
}
