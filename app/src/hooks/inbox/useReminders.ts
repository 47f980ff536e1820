import {MAX_REMINDERS, type ReminderSources} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useRef} from 'react';
import {useListAppointmentsQuery, useListWaitlistInfiniteQuery} from '@/api';
import {withUnsentChanges} from '@/domain/inbox/unsentChanges';
import {wantedReminders} from '@/domain/inbox/wantedReminders';
import {useMe} from '@/hooks';
import {useForegroundCount} from '@/hooks/useForegroundCount';
import {useObservable} from '@/hooks/useObservable';
import {useMyPlans} from '@/hooks/workouts/usePlans';
import {lastHeard} from '@/store/news';
import {askForPushAccess, reconcileReminders} from '@/store/reminders';
import {outbox} from '@/store/sync';
import {usePushAccess} from './usePushAccess';
import {useToggles} from './useToggles';

/** Undefined until everything is known, so that a slow read cancels nothing. */
function useReminderSources(): ReminderSources | undefined {
  const isPatient = useMe().role === 'patient';
  const toggles = useToggles().currentData;
  // A patient's list is the one that Home reads anyway.
  const {currentData: visits, fulfilledTimeStamp: readAt = 0} =
    useListAppointmentsQuery({
      view: 'upcoming',
      first: isPatient ? undefined : MAX_REMINDERS,
    });
  const {currentData: plans, error} = useMyPlans();
  const heard = useObservable(lastHeard);
  const unsent = useObservable(outbox.items);

  // Opened offline, the cache can be older than the last background refresh.
  if (heard && heard.at > readAt)
    return withUnsentChanges(heard.sources, unsent);
  if (!toggles || !visits || (isPatient && !plans && !error)) return undefined;
  const role = isPatient ? 'patient' : 'specialist';
  return withUnsentChanges({role, toggles, visits, plans: plans ?? []}, unsent);
}

function useIsWaitlisted(): boolean {
  const isPatient = useMe().role === 'patient';
  const query = useListWaitlistInfiniteQuery(isPatient ? undefined : skipToken);
  return Boolean(query.currentData?.pages[0]?.items.length);
}

/**
 * Keeps the device's reminders right. Live events reach it through the cache.
 * The system's question waits until there is a reminder or an offer to expect.
 */
export function useReminders(): void {
  const userId = useMe().id;
  const sources = useReminderSources();
  const isWaitlisted = useIsWaitlisted();
  const access = usePushAccess();
  const foregrounds = useForegroundCount();
  const reconciled = useRef('');
  const hasAsked = useRef(false);

  useEffect(() => {
    // The sources are new objects on each render, so their content is compared.
    const state = JSON.stringify([sources, isWaitlisted, access, foregrounds]);
    if (!sources || !access || state === reconciled.current) return;
    reconciled.current = state;
    void reconcileReminders(userId, now => wantedReminders(sources, now));
    if (access !== 'unasked' || hasAsked.current) return;
    hasAsked.current =
      isWaitlisted || wantedReminders(sources, Date.now()).length > 0;
    if (hasAsked.current) void askForPushAccess();
  }, [userId, sources, isWaitlisted, access, foregrounds]);
}
