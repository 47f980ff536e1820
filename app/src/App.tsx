import type {ReactElement} from 'react';
import {Provider} from 'react-redux';
import {Root} from '@/navigation/Root';
import {restoreSession} from '@/store/session';
import {store} from '@/store/store';

void restoreSession();

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <Root />
    </Provider>
  );
}
