import {
  Observable,
  type Reply,
  type RequestOf,
  type Result,
} from '@physio/client';
import type {Credentials, EndpointName, Session} from '@physio/contract';
import {t} from 'i18next';
import {send} from './send';

// An admin's tokens go with the tab, and the browser app's tabs never see them.
const STORAGE_KEY = 'physio-booking.admin';

export const session = new Observable<Session | null>(
  JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null'),
);
session.subscribe(current =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(current)),
);

function endOnServer({refreshToken}: Session): void {
  void send('logout', {body: {refreshToken}});
}

/** Returns why it was refused, if it was. */
export async function signIn(body: Credentials): Promise<string | undefined> {
  const {data, error} = await send('login', {body});
  if (error) return error.message;
  if (data.user.role !== 'admin') {
    endOnServer(data);
    return t('signIn.notAdmin');
  }
  session.set(data);
}

export function signOut(): void {
  const current = session.get();
  if (current) endOnServer(current);
  session.set(null);
}

/** A refresh token works once, so calls that need a new one share the request. */
const renewals = new WeakMap<Session, Promise<Result<Session>>>();

async function renew(stale: Session): Promise<Result<Session>> {
  const {refreshToken} = stale;
  const renewal =
    renewals.get(stale) ?? send('refresh', {body: {refreshToken}});
  renewals.set(stale, renewal);
  const renewed = await renewal;
  if (renewed.error && renewed.error.code !== 'unauthenticated') {
    renewals.delete(stale);
  } else if (session.get() === stale) {
    session.set(renewed.data ?? null);
  }
  return renewed;
}

/** Calls as the admin, and once more with new tokens after a 401. */
export async function call<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
): Promise<Result<Reply<Name>>> {
  const current = session.get();
  const result = await send(name, request, current?.accessToken);
  if (!current || result.error?.code !== 'unauthenticated') return result;
  const {data, error} = await renew(current);
  return error ? {error} : send(name, request, data.accessToken);
}
