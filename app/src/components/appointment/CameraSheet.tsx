import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Sheet} from '@/components/kit';
import type {Camera, PhotoUri, Shutter} from '@/lib/photos/types';

interface Props {
  camera: Camera;
  open: boolean;
  onPhoto: (uri: PhotoUri) => void;
  onClose: () => void;
}

export function CameraSheet({
  camera: {Viewfinder},
  open,
  onPhoto,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<'ready' | 'busy' | 'failed'>('ready');

  async function capture(): Promise<void> {
    if (!shutter.current) return;
    setState('busy');
    try {
      onPhoto(await shutter.current.capture());
      setState('ready');
      onClose();
    } catch {
      setState('failed');
    }
  }

  return (
    <Sheet open={open} title={t('photos.take')} onClose={onClose}>
      <View className="aspect-[3/4] overflow-hidden rounded-2xl bg-well">
        <Viewfinder ref={shutter} onError={() => setState('failed')} />
      </View>
      {state === 'failed' && (
        <Banner tone="danger" message={t('photos.cameraFailed')} />
      )}
      <Button
        label={t('photos.capture')}
        busy={state === 'busy'}
        onPress={() => void capture()}
      />
    </Sheet>
  );
}
