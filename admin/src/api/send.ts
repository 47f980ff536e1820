import {endpoints, type ApiError, type EndpointName} from '@physio/contract';
import {t} from 'i18next';
import type {
  Reply,
  RequestOf,
  RequestParts,
  Result,
} from '../../../app/src/api/http/types';

const TIMEOUT_MS = 30_000;

function urlOf(
  name: EndpointName,
  {params = {}, query = {}}: RequestParts,
): string {
  const path = endpoints[name].path.replace(':id', params.id ?? '');
  const given = Object.entries(query).filter(([, value]) => value);
  return `${path}?${new URLSearchParams(given)}`;
}

/** One HTTP exchange. A failure is a result, never thrown. */
export async function send<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  token?: string,
): Promise<Result<Reply<Name>>> {
  const parts = request as RequestParts;
  try {
    const response = await fetch(urlOf(name, parts), {
      method: endpoints[name].method,
      headers: {
        ...(parts.body && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(parts.body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) return {error: (await response.json()) as ApiError};
    const isJson = 'reply' in endpoints[name];
    return {data: await (isJson ? response.json() : response.blob())};
  } catch {
    return {error: {code: 'unreachable', message: t('unreachable')}};
  }
}
