import {Observable} from '@physio/client';
import {reminderSources} from '@physio/contract';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {call} from '@/api';
import {transmit} from '@/api/http/transmit';
import {readItems} from '@/api/outbox/storage';
import type {Identity} from '@/api/session/TokenKeeper';
import {notificationOf} from '@/domain/inbox/notificationOf';
import {withUnsentChanges} from '@/domain/inbox/unsentChanges';
import {wantedReminders} from '@/domain/inbox/wantedReminders';
import {isInFront} from '@/lib/foreground';
import {deviceTimeZone} from '@/lib/locale';
import {
  clearNotifications,
  reconcileReminders,
  showNotifications,
} from './reminders';
import {takingTurns} from './takingTurns';

const storedWatch = z.object({
  userId: z.string(),
  ticket: z.string(),
  /** The user has been shown the inbox entries until then, on the server's clock. */
  since: z.string(),
  heard: z.object({at: z.number(), sources: reminderSources}).optional(),
});
type Watch = z.output<typeof storedWatch>;

// Not with the tokens, because a locked Android phone cannot read those.
const storage = createAsyncStorage('news');
const KEY = 'watch';
const inTurn = takingTurns('The news could not be checked');

/** What the last background refresh learnt, and when by the device's clock. */
export const lastHeard = new Observable<Watch['heard']>(undefined);

/** A ticket ends with its session, so each launch and sign-in takes a new one. */
let needsTicket = true;

async function readWatch(): Promise<Watch | undefined> {
  const text = await storage.getItem(KEY);
  return text ? storedWatch.safeParse(JSON.parse(text)).data : undefined;
}

async function writeWatch(watch: Watch | undefined): Promise<void> {
  await (watch
    ? storage.setItem(KEY, JSON.stringify(watch))
    : storage.removeItem(KEY));
  lastHeard.set(watch?.heard);
}

/** The app has shown the inbox's count as it was at `seenAt`, so only later entries are news. */
export function watchNewsAfter(userId: string, seenAt: number): Promise<void> {
  return inTurn(async () => {
    const watch = await readWatch();
    const issued = needsTicket
      ? (await call('createNewsTicket', {body: {}})).data
      : undefined;
    const ticket = issued?.ticket ?? watch?.ticket;
    if (ticket === undefined) return;
    if (issued) needsTicket = false;
    const since = new Date(seenAt).toISOString();
    await writeWatch({...watch, userId, ticket, since});
  });
}

/**
 * Brings the reminders up to date and shows new inbox entries, while the app is
 * closed or behind another. It needs neither the session nor the cache.
 */
export function hearNews(): Promise<void> {
  return inTurn(async () => {
    const watch = await readWatch();
    if (!watch || isInFront()) return;
    const {userId, ticket, since} = watch;
    const at = Date.now();
    const {data, error} = await transmit('getNews', {query: {since}}, ticket);
    if (error?.code === 'forbidden') {
      await clearNotifications(userId);
      return writeWatch(undefined);
    }
    if (!data) return;

    const {entries, ...sources} = data;
    const wanted = withUnsentChanges(sources, await readItems(userId));
    // This also lets Date know of a new zone.
    deviceTimeZone();
    await reconcileReminders(userId, now => wantedReminders(wanted, now));
    if (wanted.toggles.pushEnabled)
      await showNotifications(userId, entries.map(notificationOf).reverse());

    const times = [since, ...entries.map(entry => entry.sentAt)];
    await writeWatch({
      ...watch,
      since: times.sort().at(-1)!,
      heard: {at, sources},
    });
  });
}

/** No ticket outlives its user's session. */
export function tieNewsTo(viewer: Observable<Identity>): void {
  viewer.subscribe(who => {
    if (who.status === 'unknown') return;
    lastHeard.set(undefined);
    void inTurn(async () => {
      needsTicket = true;
      const watch = await readWatch();
      const isOwn = who.status === 'signedIn' && watch?.userId === who.userId;
      await writeWatch(isOwn ? watch : undefined);
    });
  });
}
