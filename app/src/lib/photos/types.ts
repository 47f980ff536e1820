import type {ComponentType, Ref} from 'react';

/** A JPEG within the upload limit, under a URI that survives a restart. */
export type PhotoUri = string;

export interface PhotoStore {
  /** Where a kept photo can be read now. */
  locatePhoto: (uri: PhotoUri) => string;
  discardPhoto: (uri: PhotoUri) => Promise<void>;
  discardAllPhotos: () => Promise<void>;
}

export interface Shutter {
  capture: () => Promise<PhotoUri>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onError: () => void;
}

export interface Camera {
  /** Asks the user if they have not been asked yet. */
  requestAccess: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Gallery {
  /** Null if nothing was chosen. Rejects if the choice cannot be read. */
  pick: () => Promise<PhotoUri | null>;
}

/** A source is null where the device lacks it or access is denied. */
export interface PhotoSources {
  camera: Camera | null;
  gallery: Gallery | null;
}
