import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {launchImageLibrary} from 'react-native-image-picker';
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
