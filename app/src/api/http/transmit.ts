import {
  endpoints,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointName,
} from '@physio/contract';
import axios from 'axios';
import {serverAddress} from '@/lib/serverAddress';
import {readReply, unreachable} from './replies';
import {noteServerTime} from './serverClock';
import type {Reply, RequestParts, Result} from './types';

const client = axios.create({timeout: 15_000, validateStatus: null});

export function urlOf(
  name: EndpointName,
  {params = {}, query = {}}: RequestParts,
): string {
  const path = endpoints[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  // String() joins a list with commas, as the contract asks.
  const search = Object.entries(query)
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return serverAddress() + path + (search && `?${search}`);
}

export function bearer(token: string): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

/** One HTTP exchange, with no thought for the session. */
export async function transmit<Name extends EndpointName>(
  name: Name,
  request: RequestParts,
  token?: string,
): Promise<Result<Reply<Name>>> {
  const {method, reply}: Endpoint = endpoints[name];
  const binary = name === 'downloadMedia';
  const response = await client
    .request<unknown>({
      method,
      url: urlOf(name, request),
      data: request.body,
      headers: token ? bearer(token) : {},
      responseType: binary ? 'blob' : 'text',
    })
    .catch(() => null);
  if (!response) return unreachable();
  const {status, data, headers} = response;
  // A file may come from the HTTP cache, with the time of its first download.
  if (!binary) noteServerTime(headers[SERVER_TIME_HEADER]);
  const body =
    binary && status >= 400 ? await readBlob(data as Blob, 'readAsText') : data;
  return readReply(status, body, reply !== undefined);
}

/** React Native's Blob has no `text()`. */
export function readBlob(
  blob: Blob,
  how: 'readAsText' | 'readAsDataURL',
): Promise<string> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onloadend = () =>
      resolve(typeof reader.result === 'string' ? reader.result : '');
    reader[how](blob);
  });
}
