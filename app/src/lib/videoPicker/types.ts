import type {VideoFormat} from './format';

export const THUMBNAIL_EDGE_PX = 480;

/** Local files for the outbox. */
export interface PickedVideo {
  uri: string;
  bytes: number;
  format: VideoFormat;
  /** Undefined if the device could not draw a frame. */
  thumbnailUri: string | undefined;
}

export interface VideoPicker {
  /** Null if nothing was chosen. Rejects if the choice cannot be read. */
  pickVideo: () => Promise<PickedVideo | null>;
  discardVideo: (video: PickedVideo) => Promise<void>;
}
