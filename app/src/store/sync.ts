import {Observable} from '@physio/client';
import {AppState} from 'react-native';
import {TAG_TYPES} from '@/api/baseApi';
import {call} from '@/api/call';
import {serverReachable} from '@/api/http/replies';
import {LiveLink} from '@/api/live/LiveLink';
import {deliver} from '@/api/outbox/deliver';
import {Outbox} from '@/api/outbox/Outbox';
import type {OutboxItem} from '@/api/outbox/types';
import {onNetworkChange} from '@/lib/network';
import {refetch} from './cache';
import {cacheMessage, cacheReceipt} from './chat';
import {persistor} from './store';
import {cacheOutcome, endsQuietly} from './writes';

const PROBE_MS = 5000;

/** The latest write that the server answered after its screen had moved on. */
export const lateOutcome = new Observable<OutboxItem | null>(null);

/** Rises each time that someone begins to wait for the user in a video call. */
export const callWaits = new Observable(0);

export const outbox = new Outbox({
  deliver: (item, withdrawn) => deliver(item, liveLink, withdrawn),
  endsQuietly,
  onSettled(item, late) {
    cacheOutcome(item);
    if (late) lateOutcome.set(item);
  },
});

export const liveLink = new LiveLink({
  onStale: refetch,
  onConnect: catchUp,
  onMessage: cacheMessage,
  onReceipt: cacheReceipt,
  onCallWait: () => callWaits.set(callWaits.get() + 1),
});

function catchUp(): void {
  outbox.flush();
  refetch(TAG_TYPES);
}

function reconnect(): void {
  liveLink.hurry();
  catchUp();
}

/** While the server is out of reach, asks now and then whether it is back. */
function probeWhileUnreachable(): () => void {
  let missed = !serverReachable.get();
  const unsubscribe = serverReachable.subscribe(reachable => {
    missed ||= !reachable;
  });
  const timer = setInterval(() => {
    if (!missed) return;
    void call('health', {}).then(({error}) => {
      if (error || !missed) return;
      missed = false;
      reconnect();
    });
  }, PROBE_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Keeps the cache and the outbox in step with the server, until told to stop. */
export function startSync(): () => void {
  liveLink.open();
  const stopProbing = probeWhileUnreachable();
  const stopNetwork = onNetworkChange(connected =>
    connected ? reconnect() : serverReachable.set(false),
  );
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') reconnect();
    // Timers stop in the background, where the app may be closed.
    else void persistor.flush();
  });
  return () => {
    liveLink.close();
    stopProbing();
    stopNetwork();
    foreground.remove();
  };
}
