import {STALL_MS} from '../transfers';
import {
  UPLOAD_FIELD,
  UPLOAD_NAME,
  type Upload,
  type UploadReply,
} from './types';

/** A blob: URL ends with the page that made it. */
export function hasFile(uri: string): Promise<boolean> {
  return fetch(uri).then(
    () => true,
    () => false,
  );
}

/** With XMLHttpRequest, because fetch reports no progress. */
export async function uploadFile({
  url,
  headers,
  file,
  signal,
  onProgress,
}: Upload): Promise<UploadReply> {
  const body = new FormData();
  body.append(UPLOAD_FIELD, await (await fetch(file)).blob(), UPLOAD_NAME);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const giveUpLater = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => request.abort(), STALL_MS);
    let timer = giveUpLater();
    request.upload.onprogress = ({loaded, total}) => {
      clearTimeout(timer);
      timer = giveUpLater();
      if (total > 0) onProgress(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(timer);
      const {status, responseText: text} = request;
      if (status === 0) reject(new Error('No reply came'));
      else resolve({status, text});
    };
    signal.addEventListener('abort', () => request.abort());
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);
    request.send(body);
  });
}
