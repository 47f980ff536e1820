import {ERROR_STATUS, type ApiError} from '@physio/contract';
import {i18n} from '@/i18n';
import {Observable} from '../observable';
import type {Result, Unreachable} from './types';

/** Whether the last request got an answer from our server. */
export const serverReachable = new Observable(true);

export function unreachable(): {error: Unreachable} {
  serverReachable.set(false);
  return {error: {code: 'unreachable', message: i18n.t('sync:unreachable')}};
}

function answered<Data>(result: Result<Data>): Result<Data> {
  serverReachable.set(true);
  return result;
}

function parseJson(body: unknown): object | undefined {
  try {
    const value: unknown = typeof body === 'string' ? JSON.parse(body) : body;
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

// Looser than the contract's schema, so that a newer server's codes still show.
function isApiError(body: object | undefined): body is ApiError {
  return body !== undefined && 'code' in body && 'message' in body;
}

/** A page from a proxy or a Wi-Fi sign-in is not our server's answer. */
export function readReply<Data>(
  status: number,
  body: unknown,
  expectJson: boolean,
): Result<Data> {
  const succeeded = status >= 200 && status < 300;
  if (succeeded && !expectJson) return answered({data: body as Data});
  const json = parseJson(body);
  if (succeeded) return json ? answered({data: json as Data}) : unreachable();
  if (isApiError(json))
    return json.code === 'unavailable'
      ? unreachable()
      : answered({error: json});
  if (status === ERROR_STATUS.too_large)
    return answered({
      error: {code: 'too_large', message: i18n.t('sync:tooLarge')},
    });
  return unreachable();
}

/** The server says that this is not, or no longer, the user's to see. */
export function isGone(error: {code?: string} | undefined): boolean {
  return error?.code === 'not_found' || error?.code === 'forbidden';
}
