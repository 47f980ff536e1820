import {useImperativeHandle, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {keepImage} from './keep';
import type {PhotoUri, ViewfinderProps} from './types';

/** Fills its parent with what the back camera sees. */
export function Viewfinder({ref, onError}: ViewfinderProps): ReactElement {
  const output = usePhotoOutput({containerFormat: 'jpeg'});

  async function capture(): Promise<PhotoUri> {
    const photo = await output.capturePhoto({}, {});
    try {
      return await keepImage(await photo.toImageAsync());
    } finally {
      photo.dispose();
    }
  }

  useImperativeHandle(ref, () => ({capture}));

  return (
    <Camera
      isActive
      enableNativeTapToFocusGesture
      device="back"
      outputs={[output]}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
