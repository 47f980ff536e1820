import {createThumbnail} from 'react-native-create-thumbnail';
import {launchImageLibrary} from 'react-native-image-picker';
import {keepFile} from '../photos/folder';
import {discardPhoto} from '../photos/store';
import {THUMBNAIL_EDGE_PX, type VideoPicker} from './types';

async function thumbnailOf(url: string): Promise<string> {
  const {path} = await createThumbnail({
    url,
    format: 'jpeg',
    maxWidth: THUMBNAIL_EDGE_PX,
    maxHeight: THUMBNAIL_EDGE_PX,
  });
  return keepFile(path);
}

export const {pickVideo, discardVideo}: VideoPicker = {
  async pickVideo() {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'video',
      // H.264 in place of HEVC, which many Android phones cannot play.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(errorMessage ?? errorCode);
    const asset = assets?.[0];
    if (!asset?.uri) return null;
    const extension = asset.type === 'video/quicktime' ? 'mov' : 'mp4';
    const uri = await keepFile(asset.uri, extension);
    const thumbnailUri = await thumbnailOf(uri).catch(() => undefined);
    return {uri, bytes: asset.fileSize ?? 0, thumbnailUri};
  },

  async discardVideo({uri, thumbnailUri}) {
    await discardPhoto(uri);
    if (thumbnailUri) await discardPhoto(thumbnailUri);
  },
};
