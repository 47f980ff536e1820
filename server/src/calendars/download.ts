import type {Readable} from 'node:stream';
import {calendarLimits, type ReadFailureCause} from '@physio/contract';
import axios, {type AxiosResponse} from 'axios';
import {ReadFailure} from './failures';
import {guardFor, isListed} from './hostGuard';
import {webAddress} from './webAddress';

const MAX_BYTES = calendarLimits.megabytes * 1024 * 1024;
const MAX_REDIRECTS = 5;

const STATUS_CAUSES: Record<number, ReadFailureCause> = {
  401: 'needs_sign_in',
  403: 'needs_sign_in',
  404: 'not_found',
  410: 'not_found',
};

const http = axios.create({
  headers: {accept: 'text/calendar, */*;q=0.5', 'user-agent': 'PhysioBooking'},
  responseType: 'stream',
  validateStatus: null,
  // Each redirect passes the guard by itself, and a proxy would go around it.
  maxRedirects: 0,
  proxy: false,
});

/** It is counted after decompression, into memory that a thread can take over whole. */
async function readBody(body: Readable): Promise<Uint8Array<ArrayBuffer>> {
  // The system gives memory only to the pages that are written.
  const bytes = new Uint8Array(MAX_BYTES);
  let length = 0;
  for await (const chunk of body as AsyncIterable<Buffer>) {
    if (length + chunk.length > MAX_BYTES) throw new ReadFailure('too_large');
    bytes.set(chunk, length);
    length += chunk.length;
  }
  return bytes.subarray(0, length);
}

async function follow(
  first: URL,
  calendarHosts: string[],
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  let url: URL | null = first;
  for (let redirects = 0; url && redirects <= MAX_REDIRECTS; redirects++) {
    const {status, headers, data}: AxiosResponse<Readable> = await http.get(
      url.href,
      {
        httpsAgent: guardFor(url, calendarHosts),
        signal,
      },
    );
    if (status === 200 && !(Number(headers['content-length']) > MAX_BYTES))
      return readBody(data);
    data.destroy();
    if (status === 200) throw new ReadFailure('too_large');
    if (status < 300 || status >= 400)
      throw new ReadFailure(STATUS_CAUSES[status] ?? 'host_error');
    url =
      typeof headers.location === 'string'
        ? webAddress(headers.location, url)
        : null;
  }
  throw new ReadFailure('bad_redirect');
}

/** The library's own errors hold the address, so none of them may reach a log. */
function causeOf(error: unknown): ReadFailureCause {
  const {code = '', cause} = error as NodeJS.ErrnoException;
  const own = [error, cause].find(each => each instanceof ReadFailure);
  if (own) return own.cause;
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return 'unknown_host';
  return /CERT|LEAF_SIGNATURE/.test(code) ? 'bad_certificate' : 'no_connection';
}

/** Throws nothing but a `ReadFailure`. */
export async function download(
  address: string,
  calendarHosts: string[],
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return await follow(webAddress(address)!, calendarHosts, signal);
  } catch (error) {
    const cause = signal.aborted ? 'too_slow' : causeOf(error);
    // A webcal: address does not say which of the two a clinic's own server speaks.
    const plain = address.replace(/^webcal:/i, 'http:');
    if (
      cause === 'no_connection' &&
      plain !== address &&
      isListed(new URL(plain), calendarHosts)
    )
      return download(plain, calendarHosts, signal);
    throw new ReadFailure(cause);
  }
}
