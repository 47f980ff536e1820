import type {ReactElement} from 'react';
import {Backdrop} from '@/components';
import {useObservable} from '@/hooks/useObservable';
import {WelcomeScreen} from '@/screens/account/WelcomeScreen';
import {viewer} from '@/store/session';
import {SignedIn} from './SignedIn';

export function Root(): ReactElement {
  const identity = useObservable(viewer);
  switch (identity.status) {
    case 'unknown':
      return <Backdrop />;
    case 'signedOut':
      return <WelcomeScreen expired={identity.expired} />;
    case 'signedIn':
      return (
        <SignedIn
          key={identity.userId}
          role={identity.role === 'specialist' ? 'specialist' : 'patient'}
        />
      );
  }
}
