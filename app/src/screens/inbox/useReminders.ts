import {useEffect, useMemo, useRef} from 'react';
import {useListAppointmentsQuery} from '@/api';
import {useListMyPlansQuery} from '@/api/workouts/queries';
import {useMe} from '@/hooks';
import {useForegroundCount} from '@/hooks/useForegroundCount';
import {askForPushAccess, reconcileReminders} from '@/store/reminders';
import {usePushAccess} from './usePushAccess';
import {useToggles} from './useToggles';
import {
  MAX_REMINDERS,
  wantedReminders,
  type ReminderSources,
} from './wantedReminders';

/** Undefined until everything is known, so that a slow read cancels nothing. */
function useReminderSources(): ReminderSources | undefined {
  const isPatient = useMe().role === 'patient';
  const {pushEnabled, visitReminders, workoutReminders} =
    useToggles().currentData ?? {};
  // A patient's list is the one that Home reads anyway.
  const visits = useListAppointmentsQuery({
    view: 'upcoming',
    first: isPatient ? undefined : MAX_REMINDERS,
  }).currentData;
  const plans = useListMyPlansQuery(undefined, {skip: !isPatient});
  const myPlans = plans.currentData;
  const awaitsPlans = isPatient && !myPlans && !plans.isError;

  return useMemo(() => {
    if (!visits || awaitsPlans || pushEnabled === undefined) return undefined;
    return {
      toggles: {
        pushEnabled,
        visitReminders: Boolean(visitReminders),
        workoutReminders: Boolean(workoutReminders),
      },
      visits,
      plans: myPlans ?? [],
    };
  }, [
    visits,
    myPlans,
    awaitsPlans,
    pushEnabled,
    visitReminders,
    workoutReminders,
  ]);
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
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!sources || !access) return;
    void reconcileReminders(userId, now => wantedReminders(sources, now));
    if (access !== 'unasked' || hasAsked.current) return;
    hasAsked.current = wantedReminders(sources, Date.now()).length > 0;
    if (hasAsked.current) void askForPushAccess();
  }, [userId, sources, access, foregrounds]);
}
