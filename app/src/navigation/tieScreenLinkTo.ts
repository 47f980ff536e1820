import type {Observable} from '@physio/client';
import type {Identity} from '@/api/session/TokenKeeper';
import {changeDrafts, drafts} from '@/store/drafts';
import {setWaitingPath, waitingPath} from './linkSource';
import {visitorRouteAt} from './visitorRoutes';

/** A sign-in link names no screen, and on a phone the booking link names only the first. */
function returnToVisitedScreen(): void {
  const {visited} = drafts.get();
  if (!visited) return;
  changeDrafts({visited: undefined});
  const path = waitingPath();
  if (path === '' || visitorRouteAt(path)) setWaitingPath(visited.path);
}

/**
 * Keeps the last user's screen from opening for the next. After a session that
 * merely expired its user comes back to the same screen, as a visitor does.
 */
export function tieScreenLinkTo(viewer: Observable<Identity>): void {
  let wasSignedIn = false;
  viewer.subscribe(who => {
    if (wasSignedIn && who.status === 'signedOut' && !who.expired)
      setWaitingPath('');
    wasSignedIn = who.status === 'signedIn';
    if (wasSignedIn) returnToVisitedScreen();
  });
}
