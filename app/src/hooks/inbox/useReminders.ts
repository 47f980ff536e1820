import {useEffect, useRef} from 'react';
import {useListAppointmentsQuery} from '@/api';
import {useMe} from '@/hooks';
import {useForegroundCount} from '@/hooks/useForegroundCount';
import {askForPushAccess, reconcileReminders} from '@/store/reminders';
import {useMyPlans} from '@/hooks/workouts/usePlans';
import {usePushAccess} from './usePushAccess';
import {useToggles} from './useToggles';
import {
  MAX_REMINDERS,
  wantedReminders,
  type ReminderSources,
} from '@/domain/inbox/wantedReminders';

/** Undefined until everything is known, so that a slow read cancels nothing. */
function useReminderSources(): ReminderSources | undefined {
  const isPatient = useMe().role === 'patient';
  const toggles = useToggles().currentData;
  // A patient's list is the one that Home reads anyway.
  const visits = useListAppointmentsQuery({
    view: 'upcoming',
    first: isPatient ? undefined : MAX_REMINDERS,
  }).currentData;
  const {currentData: plans, error} = useMyPlans();
  if (!toggles || !visits || (isPatient && !plans && !error)) return undefined;
  return {toggles, visits, plans: plans ?? []};
}

/**
 * Keeps the device's reminders right. Live events reach it through the cache.
 * The system's question waits until there is something to remind of.
 */
export function useReminders(): void {
  const userId = useMe().id;
  const sources = useReminderSources();
  const access = usePushAccess();
  const foregrounds = useForegroundCount();
  const reconciled = useRef('');
  const hasAsked = useRef(false);

  useEffect(() => {
    // The sources are new objects on each render, so their content is compared.
    const state = JSON.stringify([sources, access, foregrounds]);
    if (!sources || !access || state === reconciled.current) return;
    reconciled.current = state;
    void reconcileReminders(userId, now => wantedReminders(sources, now));
    if (access !== 'unasked' || hasAsked.current) return;
    hasAsked.current = wantedReminders(sources, Date.now()).length > 0;
    if (hasAsked.current) void askForPushAccess();
  }, [userId, sources, access, foregrounds]);
}
