import type {ReactElement} from 'react';
import type {Identity} from '@/api/session/TokenKeeper';
import {Backdrop, KitProvider} from '@/components/kit';
import {useObservable} from '@/hooks/useObservable';
import {look} from '@/store/appearance';
import {viewer} from '@/store/session';
import {linkStep} from '@/store/signInLink';
import {LinkScreen, NewPasswordScreen, SignedIn} from './lateScreens';
import {SignedOut} from './SignedOut';

function Screens({who}: {who: Identity}): ReactElement {
  const step = useObservable(linkStep);
  if (who.status === 'unknown' || step?.name === 'entering')
    return <Backdrop />;
  if (step?.name === 'opened')
    return <LinkScreen key={step.token} token={step.token} />;
  if (who.status === 'signedOut') return <SignedOut expired={who.expired} />;
  if (step?.userId === who.userId)
    return <NewPasswordScreen dropped={step.dropped} />;
  return (
    <SignedIn role={who.role === 'specialist' ? 'specialist' : 'patient'} />
  );
}

export function Root(): ReactElement {
  const who = useObservable(viewer);
  const {accent, mode} = useObservable(look);
  return (
    // The key keeps one user's screens, toasts and dialogs from the next user.
    <KitProvider
      key={who.status === 'signedIn' ? who.userId : 'nobody'}
      accent={accent}
      mode={mode}>
      <Screens who={who} />
    </KitProvider>
  );
}
