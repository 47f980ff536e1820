import type {ReactElement} from 'react';
import {Backdrop, KitProvider} from '@/components';
import {useObservable} from '@/hooks/useObservable';
import {WelcomeScreen} from '@/screens/account/WelcomeScreen';
import {viewer} from '@/store/session';
import {SignedIn} from './SignedIn';

export function Root(): ReactElement {
  const who = useObservable(viewer);
  return (
    // The key keeps one user's screens, toasts and dialogs from the next user.
    <KitProvider key={who.status === 'signedIn' ? who.userId : 'nobody'}>
      {who.status === 'unknown' && <Backdrop />}
      {who.status === 'signedOut' && <WelcomeScreen expired={who.expired} />}
      {who.status === 'signedIn' && (
        <SignedIn role={who.role === 'specialist' ? 'specialist' : 'patient'} />
      )}
    </KitProvider>
  );
}
