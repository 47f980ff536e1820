import {
  Observable,
  readAnswer,
  type Result,
  type Unreachable,
} from '@physio/client';
import {i18n} from '@/i18n';

/** Whether the last request got an answer from our server. */
export const serverReachable = new Observable(true);

export function unreachable(): {error: Unreachable} {
  serverReachable.set(false);
  return {error: {code: 'unreachable', message: i18n.t('sync:unreachable')}};
}

export function noteReachability<Data>(
  result: Result<Data> | null,
): Result<Data> {
  if (!result) return unreachable();
  serverReachable.set(true);
  return result;
}

/** For the answer to a file transfer, which does not go through `transmit`. */
export function readReply<Data>(
  status: number,
  body: unknown,
  expectJson: boolean,
): Result<Data> {
  return noteReachability(readAnswer(status, body, expectJson));
}

/** The server says that this is not, or no longer, the user's to see. */
export function isGone(error: {code?: string} | undefined): boolean {
  return error?.code === 'not_found' || error?.code === 'forbidden';
}
