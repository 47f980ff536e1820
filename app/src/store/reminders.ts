import {Observable} from '@physio/client';
import type {Identity} from '@/api/session/TokenKeeper';
import {push} from '@/lib/push';
import {
  LATE_REMINDER_MS,
  type DeviceNotification,
  type PushAccess,
  type Reminder,
} from '@/lib/push/types';
import {takingTurns} from './takingTurns';

/** Null until the system has been asked. */
export const pushAccess = new Observable<PushAccess | null>(null);

/**
 * What this run has scheduled. It starts empty on purpose: Android still lists
 * the alarms that a force stop has wiped, so a launch sets them all again.
 */
const scheduled = new Map<string, string>();
/** Null once signed out, and undefined in a launch for a background refresh. */
let owner: string | null | undefined;
/** One at a time, so that sign-out cannot be overtaken by a slow reconcile. */
const inTurn = takingTurns('Reminders were not set');

function isOwner(userId: string): boolean {
  return owner === undefined || owner === userId;
}

function allowsShowing(access: PushAccess): boolean {
  return access === 'allowed' || access === 'inexact';
}

export async function refreshPushAccess(): Promise<void> {
  pushAccess.set(await push.readAccess().catch(() => 'unavailable' as const));
}

export async function askForPushAccess(): Promise<void> {
  pushAccess.set(
    await push.registerDevice().catch(() => 'unavailable' as const),
  );
}

/** Makes the device's reminders those that `wantedAfter` gives. */
export function reconcileReminders(
  userId: string,
  wantedAfter: (now: number) => Reminder[],
): Promise<void> {
  return inTurn(async () => {
    if (!isOwner(userId)) return;
    const wanted = wantedAfter(Date.now());
    // One that has only just come due may still be about to show.
    const justDue = wantedAfter(Date.now() - LATE_REMINDER_MS);
    const kept = new Set([...wanted, ...justDue].map(({id}) => id));
    const pending = await push.scheduledIds();
    for (const id of pending) if (!kept.has(id)) await push.cancel(id);

    const access = await push.readAccess();
    if (!allowsShowing(access)) return;
    for (const reminder of wanted) {
      const {id, at} = reminder;
      const version = JSON.stringify([reminder, access]);
      const isSet = pending.includes(id) && scheduled.get(id) === version;
      if (isSet || at <= Date.now()) continue;
      await push.schedule(reminder);
      scheduled.set(id, version);
    }
  });
}

export function showNotifications(
  userId: string,
  notifications: readonly DeviceNotification[],
): Promise<void> {
  return inTurn(async () => {
    if (!isOwner(userId) || !allowsShowing(await push.readAccess())) return;
    for (const notification of notifications) await push.show(notification);
  });
}

/** For a session that the server has ended while the app was closed. */
export function clearNotifications(userId: string): Promise<void> {
  return inTurn(async () => {
    if (isOwner(userId)) await push.cancelAll();
  });
}

/** No reminder outlives its user's session, however that ends. */
export function tieRemindersTo(viewer: Observable<Identity>): void {
  viewer.subscribe(who => {
    const previous = owner;
    owner = who.status === 'signedIn' ? who.userId : null;
    const isNewUser = typeof previous === 'string' && previous !== owner;
    if (who.status === 'signedOut' || isNewUser)
      void inTurn(() => push.cancelAll());
  });
}
