export interface Upload {
  url: string;
  headers: Record<string, string>;
  /** A file:// address on phones, and a data: or blob: URL in a browser. */
  file: string;
  /** Stops the upload, which then rejects. */
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadReply {
  status: number;
  text: string;
}

export const UPLOAD_FIELD = 'file';
/** The server reads the type from the content, and keeps no name. */
export const UPLOAD_NAME = 'upload';
