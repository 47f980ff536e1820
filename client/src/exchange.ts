import {
  endpoints,
  ERROR_STATUS,
  SERVER_TIME_HEADER,
  type ApiError,
  type Endpoint,
  type EndpointName,
} from '@physio/contract';
import axios from 'axios';
import commonTexts from './common.en.json';
import type {Reply, RequestParts, Result} from './types';

const http = axios.create({timeout: 15_000, validateStatus: null});

/** The path and query of a call, to follow the server's address. */
export function pathOf(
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
  return path + (search && `?${search}`);
}

export function bearer(token: string): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

function parseJson(body: unknown): object | undefined {
  try {
    const value: unknown = typeof body === 'string' ? JSON.parse(body) : body;
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

// This is looser than the contract's schema, so that a newer server's codes still show.
function isApiError(body: object | undefined): body is ApiError {
  return body !== undefined && 'code' in body && 'message' in body;
}

/** Null unless our server answered. A page from a proxy or a Wi-Fi sign-in is no answer. */
export function readAnswer<Data>(
  status: number,
  body: unknown,
  expectJson: boolean,
): Result<Data> | null {
  const succeeded = status >= 200 && status < 300;
  if (succeeded && !expectJson) return {data: body as Data};
  const json = parseJson(body);
  if (succeeded) return json ? {data: json as Data} : null;
  if (isApiError(json))
    return json.code === 'unavailable' ? null : {error: json};
  return status === ERROR_STATUS.too_large
    ? {error: {code: 'too_large', message: commonTexts.tooLarge}}
    : null;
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

interface Exchanged<Data> {
  /** Null if no answer came from our server. */
  result: Result<Data> | null;
  serverTime?: unknown;
}

/** One HTTP exchange, with no thought for the session. It never throws. */
export async function exchange<Name extends EndpointName>(
  serverAddress: string,
  name: Name,
  request: RequestParts,
  token?: string,
): Promise<Exchanged<Reply<Name>>> {
  const {method, reply}: Endpoint = endpoints[name];
  const binary = name === 'downloadMedia';
  const response = await http
    .request<unknown>({
      method,
      url: serverAddress + pathOf(name, request),
      data: request.body,
      headers: token ? bearer(token) : {},
      responseType: binary ? 'blob' : 'text',
    })
    .catch(() => null);
  if (!response) return {result: null};
  const {status, data, headers} = response;
  const body =
    binary && status >= 400 ? await readBlob(data as Blob, 'readAsText') : data;
  return {
    result: readAnswer(status, body, reply !== undefined),
    // A file may come from the HTTP cache, with the time of its first download.
    serverTime: binary ? undefined : headers[SERVER_TIME_HEADER],
  };
}
