import {limits} from '@physio/contract';
import {useState} from 'react';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {withPicked} from './picker';
import {useCameraDevice, useCameraPermission} from 'react-native-vision-camera';
import {keepPickedFile} from './keep';
import {JPEG_QUALITY} from './size';
import type {Camera, Gallery, PhotoSources, PhotoUri} from './types';
import {Viewfinder} from './Viewfinder';

const SHRUNK_PHOTO = {
  mediaType: 'photo',
  maxWidth: limits.imageEdgePx,
  maxHeight: limits.imageEdgePx,
  quality: JPEG_QUALITY,
} as const;

function useCamera(): Camera | null {
  const device = useCameraDevice('back');
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  if (!device || !(hasPermission || canRequestPermission)) return null;
  return {
    requestAccess: async () => hasPermission || requestPermission(),
    Viewfinder,
  };
}

/** The system's picker asks for no permission, so a refusal shows only in its answer. */
function useGallery(): Gallery | null {
  const [denied, setDenied] = useState(false);

  async function keep({
    assets,
    errorCode,
    errorMessage,
  }: ImagePickerResponse): Promise<PhotoUri | null> {
    if (errorCode === 'permission') setDenied(true);
    else if (errorCode) throw new Error(errorMessage ?? errorCode);
    const asset = assets?.[0];
    return asset?.uri ? keepPickedFile(asset.uri, asset.type) : null;
  }

  return denied ? null : {pick: () => withPicked(SHRUNK_PHOTO, keep)};
}

export function usePhotoSources(): PhotoSources {
  return {camera: useCamera(), gallery: useGallery()};
}
