export interface Upload {
  url: string;
  headers: Record<string, string>;
  /** A file:// address on phones, and a data: URL in a browser. */
  file: string;
}

export interface UploadReply {
  status: number;
  text: string;
}

export const UPLOAD_FIELD = 'file';
export const UPLOAD_NAME = 'photo.jpg';
export const UPLOAD_TIMEOUT_MS = 90_000;
