import type {ReactElement} from 'react';
import {Provider} from 'react-redux';
import {followScreenLinks} from '@/navigation/linkSource';
import {Root} from '@/navigation/Root';
import {tieScreenLinkTo} from '@/navigation/tieScreenLinkTo';
import {tieRemindersTo} from '@/store/reminders';
import {restoreSession, viewer} from '@/store/session';
import {followSignInLinks} from '@/store/signInLink';
import {store} from '@/store/store';

tieRemindersTo(viewer);
followSignInLinks();
followScreenLinks();
tieScreenLinkTo(viewer);
void restoreSession();

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <Root />
    </Provider>
  );
}
