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
  const bytes = Uint8Array.from(atob(base64), char => char.charCodeAt(0));
  return new Blob([bytes], {type: head.slice('data:'.length).split(';')[0]});
}

export async function uploadFile({
  url,
  headers,
  file,
}: Upload): Promise<UploadReply> {
  const body = new FormData();
  body.append(UPLOAD_FIELD, blobOf(file), UPLOAD_NAME);
  const reply = await fetch(url, {
    method: 'POST',
    headers,
    body,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  });
  return {status: reply.status, text: await reply.text()};
}
