import {
  exchange,
  type Reply,
  type RequestOf,
  type RequestParts,
  type Result,
} from '@physio/client';
import type {EndpointName} from '@physio/contract';
import {t} from 'i18next';

/** One HTTP exchange with the server that served this page. */
export async function send<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  token?: string,
): Promise<Result<Reply<Name>>> {
  const {result} = await exchange('', name, request as RequestParts, token);
  return result ?? {error: {code: 'unreachable', message: t('unreachable')}};
}
