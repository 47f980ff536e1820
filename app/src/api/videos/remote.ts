import {bearer, type Result} from '@physio/client';
import {serverAddress} from '@/lib/serverAddress';
import {OK, type RemoteVideo, type Transfer} from '@/lib/videos/types';
import {readReply} from '../http/replies';
import {tokenKeeper} from '../session/TokenKeeper';

/** The address of a built-in clip or poster. An uploaded file has no public one. */
export function publicAddress(path: string): string | undefined {
  return path.startsWith('/clips/') ? serverAddress() + path : undefined;
}

/** Runs a transfer, with the token where the video needs it. Undefined if it failed. */
export async function transferVideo<Data>(
  path: string,
  transfer: (video: RemoteVideo) => Promise<Transfer<Data>>,
): Promise<Data | undefined> {
  async function attempt(token?: string): Promise<Result<Data>> {
    const headers = token ? bearer(token) : {};
    const {status, body} = await transfer({
      url: serverAddress() + path,
      headers,
    });
    return status === OK ? {data: body as Data} : readReply(status, body, true);
  }
  try {
    const result = publicAddress(path)
      ? attempt()
      : tokenKeeper.authorised(attempt);
    return (await result).data;
  } catch {
    return undefined;
  }
}
