export interface Upload {
  url: string;
  headers: Record<string, string>;
  /** What `keepFile` returned. */
  file: string;
}

export interface UploadReply {
  status: number;
  text: string;
}

export const UPLOAD_FIELD = 'file';
export const UPLOAD_NAME = 'photo.jpg';
export const UPLOAD_TIMEOUT_MS = 90_000;
