import type {Observable} from '@physio/client';
import type {Identity} from '@/api/session/TokenKeeper';
import {forgetScreenLink} from './linkSource';

/** After a session that merely expired, its user comes back to the same screen. */
export function tieScreenLinkTo(viewer: Observable<Identity>): void {
  let wasSignedIn = false;
  viewer.subscribe(who => {
    if (wasSignedIn && who.status === 'signedOut' && !who.expired)
      forgetScreenLink();
    wasSignedIn = who.status === 'signedIn';
  });
}
