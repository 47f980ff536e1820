import {Observable, type Failure} from '@physio/client';
import type {LinkSignIn} from '@physio/contract';
import {call} from '@/api/call';
import {watchSignInLinks} from '@/lib/signInLink';
import {enter, signOut, viewer} from './session';

export type LinkStep =
  | {name: 'opened'; token: string}
  | {name: 'entering'}
  | {name: 'password'; userId: string; dropped: boolean};

/** How far a sign-in by link has come. Its screens replace all others. */
export const linkStep = new Observable<LinkStep | null>(null);

export function followSignInLinks(): void {
  watchSignInLinks(token => linkStep.set({name: 'opened', token}));
}

export function leaveLink(): void {
  linkStep.set(null);
}

export async function signInByLink(body: LinkSignIn): Promise<Failure | null> {
  const result = await call('signInByLink', {body});
  if (result.error) return result.error;
  const {user, password} = result.data;
  linkStep.set({name: 'entering'});
  try {
    const earlier = viewer.get();
    if (earlier.status === 'signedIn' && earlier.userId !== user.id)
      await signOut();
    return await enter(result);
  } finally {
    linkStep.set(
      password === 'none'
        ? null
        : {name: 'password', userId: user.id, dropped: password === 'dropped'},
    );
  }
}
