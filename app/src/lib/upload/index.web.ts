import {
  UPLOAD_FIELD,
  UPLOAD_NAME,
  UPLOAD_TIMEOUT_MS,
  type Upload,
  type UploadReply,
} from './types';

export async function hasFile(uri: string): Promise<boolean> {
  return uri.startsWith('data:');
}

// Decoded by hand, as the page's content policy forbids fetching a data: URL.
function blobOf(dataUrl: string): Blob {
  const [head = '', base64 = ''] = dataUrl.split(',');
  const text = atob(base64);
  const bytes = new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));
  return new Blob([bytes], {type: head.slice('data:'.length).split(';')[0]});
}

/** With XMLHttpRequest, because fetch reports no progress. */
export function uploadFile({
  url,
  headers,
  file,
  onProgress,
}: Upload): Promise<UploadReply> {
  const body = new FormData();
  body.append(UPLOAD_FIELD, blobOf(file), UPLOAD_NAME);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const giveUpLater = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => request.abort(), UPLOAD_TIMEOUT_MS);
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
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);
    request.send(body);
  });
}
