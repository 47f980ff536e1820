import {useEffect, type ReactElement} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {discardLeftovers} from '@/lib/leftovers';
import {readOpeningLink} from '@/lib/links';
import {deviceTimeZone} from '@/lib/locale';
import {followScreenLinks} from '@/navigation/linkSource';
import {Root} from '@/navigation/Root';
import {tieScreenLinkTo} from '@/navigation/tieScreenLinkTo';
import {tieNewsTo} from '@/store/news';
import {tieRemindersTo} from '@/store/reminders';
import {restoreSession, viewer} from '@/store/session';
import {followSignInLinks} from '@/store/signInLink';
import {store} from '@/store/store';

let hasStarted = false;

/**
 * This waits for the first window. A background refresh loads the bundle too,
 * and on a locked Android phone the tokens would then read as signed out.
 */
function start(): void {
  hasStarted = true;
  // After a flight, Date must know the new zone before anything else asks it.
  AppState.addEventListener('change', deviceTimeZone);
  tieRemindersTo(viewer);
  tieNewsTo(viewer);
  followSignInLinks();
  followScreenLinks();
  tieScreenLinkTo(viewer);
  void discardLeftovers().then(restoreSession);
}

interface Props {
  /** From the scene delegate on iOS. */
  openingLink?: string;
}

export function App({openingLink}: Props): ReactElement {
  useEffect(() => {
    if (!hasStarted) start();
    void readOpeningLink(openingLink);
  }, [openingLink]);

  return (
    <Provider store={store}>
      <Root />
    </Provider>
  );
}
