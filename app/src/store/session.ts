import {Observable, type Failure, type Result} from '@physio/client';
import type {
  Credentials,
  EmailChange,
  Registration,
  Session,
  User,
} from '@physio/contract';
import {call} from '@/api/call';
import {tokenKeeper, type Identity} from '@/api/session/TokenKeeper';
import {downloads} from '@/api/videos/Downloads';
import {i18n} from '@/i18n';
import {discardLeftovers} from '@/lib/leftovers';
import {discardAllPhotos} from '@/lib/photos/store';
import {onTokensErasedElsewhere} from '@/lib/tokens';
import {restoreLook} from './appearance';
import {cacheUser, giveCacheTo} from './cache';
import {adoptVisitorDrafts, giveDraftsTo} from './drafts';
import {cacheRestored} from './store';
import {lateOutcome, outbox, startSync} from './sync';

/** Who the screens are for. It names a user only once the cache is theirs. */
export const viewer = new Observable<Identity>({status: 'unknown'});

let stopSync: (() => void) | undefined;
let following: Promise<void> | undefined;

async function follow(identity: Identity): Promise<void> {
  stopSync?.();
  stopSync = undefined;
  // Unsent writes outlive an expired session, in case the same user returns.
  outbox.close();
  lateOutcome.set(null);
  void downloads.giveTo(
    identity.status === 'signedIn' ? identity.userId : null,
  );
  if (identity.status !== 'signedIn') {
    const draftsRestored = giveDraftsTo(null);
    // At a start, a visitor's form must find its draft. At a sign-out, the screens go at once.
    if (viewer.get().status === 'unknown') await draftsRestored;
    viewer.set(identity);
    await Promise.all([giveCacheTo(null), draftsRestored]);
    return;
  }
  const wasVisitor =
    identity.role === 'patient' && adoptVisitorDrafts(identity.userId);
  await Promise.all([
    giveCacheTo(identity.userId),
    wasVisitor || giveDraftsTo(identity.userId),
  ]);
  await outbox.open(identity.userId);
  if (tokenKeeper.identity.get() !== identity) return;
  stopSync = startSync();
  viewer.set(identity);
}

/** Call it once, when the app starts. It needs no connection. */
export async function restoreSession(): Promise<void> {
  await Promise.all([cacheRestored, restoreLook()]);
  tokenKeeper.identity.subscribe(identity => {
    following = follow(identity);
  });
  onTokensErasedElsewhere(() => tokenKeeper.forget({expired: false}));
  await tokenKeeper.restore();
}

/** Resolves once the screens are the new user's. */
export async function enter({
  data,
  error,
}: Result<Session>): Promise<Failure | null> {
  if (error) return error;
  if (data.user.role === 'admin') {
    void call('logout', {body: {refreshToken: data.refreshToken}});
    return {code: 'forbidden', message: i18n.t('account:welcome.admin')};
  }
  await giveCacheTo(data.user.id);
  cacheUser(data.user);
  await tokenKeeper.begin(data);
  await following;
  return null;
}

export async function signIn(body: Credentials): Promise<Failure | null> {
  return enter(await call('login', {body}));
}

export async function signUp(body: Registration): Promise<Failure | null> {
  return enter(await call('register', {body}));
}

function keepUser({data, error}: Result<User>): Failure | null {
  if (data) cacheUser(data);
  return error ?? null;
}

export async function confirmEmail(body: {
  code: string;
}): Promise<Failure | null> {
  return keepUser(await call('confirmEmail', {body}));
}

export async function changeEmail(body: EmailChange): Promise<Failure | null> {
  return keepUser(await call('changeEmail', {body}));
}

export async function signOut(): Promise<void> {
  await outbox.wipe();
  await tokenKeeper.end();
  await discardAllPhotos().catch(() => undefined);
  await discardLeftovers();
}
