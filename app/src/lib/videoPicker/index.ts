import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {read, stat} from '@dr.pogodin/react-native-fs';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {withPicked} from '../photos/picker';
import {formatOf} from './format';
import type {PickedVideo} from './types';
import {keepFile, localPath} from '../photos/folder';
import {discardPhoto} from '../photos/store';
import {THUMBNAIL_EDGE_PX, type VideoPicker} from './types';

async function thumbnailOf(uri: string): Promise<string> {
  const {path} = await createThumbnail({
    // iOS reads a file:// address as a path, and Android a path as a web address.
    url: Platform.OS === 'ios' ? localPath(uri) : uri,
    format: 'jpeg',
    maxWidth: THUMBNAIL_EDGE_PX,
    maxHeight: THUMBNAIL_EDGE_PX,
  });
  return keepFile(path);
}

async function keep({
  assets,
  errorCode,
  errorMessage,
}: ImagePickerResponse): Promise<PickedVideo | null> {
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  const asset = assets?.[0];
  if (!asset?.uri) return null;

  const extension = asset.type === 'video/quicktime' ? 'mov' : 'mp4';
  const uri = await keepFile(asset.uri, extension);
  const path = localPath(uri);
  const {size: bytes} = await stat(path);
  const format = await formatOf(
    (position, length) => read(path, length, position, 'ascii'),
    bytes,
  );
  const thumbnailUri = await thumbnailOf(uri).catch(() => undefined);
  return {uri, bytes, format, thumbnailUri};
}

export const {pickVideo, discardVideo}: VideoPicker = {
  pickVideo: () => withPicked({mediaType: 'video'}, keep),

  async discardVideo({uri, thumbnailUri}) {
    await discardPhoto(uri);
    if (thumbnailUri) await discardPhoto(thumbnailUri);
  },
};
