import type {PhotoStore} from './types';

// A data: URL is the photo itself, so it is gone once nothing refers to it.
export const {locatePhoto, discardPhoto, discardAllPhotos}: PhotoStore = {
  locatePhoto: uri => uri,
  discardPhoto: () => Promise.resolve(),
  discardAllPhotos: () => Promise.resolve(),
};
