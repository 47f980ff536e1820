export interface RemoteVideo {
  url: string;
  headers: Record<string, string>;
}

export interface PlayableVideo {
  source: {uri: string; headers?: Record<string, string>};
  /** Frees what the source holds, once it is off the screen. */
  close?: () => void;
}

/** `body` is the server's refusal, or else the result. */
export interface Transfer<Data> {
  status: number;
  body: Data | string;
}

export interface VideoStore {
  /** Whole videos only. */
  listSavedVideos: () => Promise<string[]>;
  /** Keeps the video only if all of it arrived, and rejects if it broke off. */
  saveVideo: (
    name: string,
    video: RemoteVideo,
    onProgress: (fraction: number) => void,
  ) => Promise<Transfer<null>>;
  openSavedVideo: (name: string) => Promise<PlayableVideo>;
  openProtectedVideo: (video: RemoteVideo) => Promise<Transfer<PlayableVideo>>;
  discardVideo: (name: string) => Promise<void>;
  /** Also drops what an interrupted download left behind. */
  keepOnlyVideos: (keep: (name: string) => boolean) => Promise<void>;
}

export const OK = 200;

/** A Wi-Fi sign-in page is a 200 too, and a cut connection can look like an end. */
export function assertWholeVideo(
  header: (name: string) => string | null | undefined,
  bytes: number,
): void {
  const promised = Number(header('content-length') ?? bytes);
  const isVideo = header('content-type')?.startsWith('video/');
  if (!isVideo || bytes === 0 || bytes !== promised)
    throw new Error('The download is not a whole video');
}
