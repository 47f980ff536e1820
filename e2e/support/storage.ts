import {randomUUID} from 'node:crypto';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** A browser's storage with empty caches, signed in if tokens are given. */
export function storageWith(origin: string, tokens?: Tokens) {
  const {accessToken, refreshToken} = tokens ?? {};
  const stored = {
    name: 'physio-booking.tokens',
    value: JSON.stringify({accessToken, refreshToken, clientId: randomUUID()}),
  };
  return {
    cookies: [],
    origins: [{origin, localStorage: tokens ? [stored] : []}],
  };
}
