import {useEffect, useState, type ReactElement} from 'react';
import {WelcomeScreen} from './lateScreens';
import {waitingPath, watchWaitingPath} from './linkSource';
import {visitorRouteAt} from './visitorRoutes';
import {VisitorStack} from './VisitorStack';

/** A booking link opens at once. Any other address waits behind Welcome. */
export function SignedOut({expired}: {expired: boolean}): ReactElement {
  const [path, setPath] = useState(waitingPath);
  useEffect(() => watchWaitingPath(setPath), []);
  const route = expired ? undefined : visitorRouteAt(path);
  return route ? (
    <VisitorStack key={path} first={route} />
  ) : (
    <WelcomeScreen expired={expired} />
  );
}
