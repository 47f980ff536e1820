import type {AppRole} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useGetMeQuery} from '@/api/account/queries';
import {useMonthsAhead} from '@/hooks/calendar/useMonth';
import {useDeviceZone} from '@/hooks/inbox/useDeviceZone';
import {useNews} from '@/hooks/inbox/useNews';
import {useReminders} from '@/hooks/inbox/useReminders';
import {useLateOutcomeToasts} from '@/hooks/sync/useLateOutcomeToasts';
import {MeContext} from '@/hooks/useMe';
import {useToday} from '@/hooks/workouts/useToday';
import {useWorkoutUpkeep} from '@/hooks/workouts/useWorkoutUpkeep';
import {AccountLoadingScreen} from '@/screens/account/AccountLoadingScreen';
import {EmailPrompt} from '@/screens/account/components/EmailPrompt';
import {ConfirmEmailScreen} from '@/screens/account/ConfirmEmailScreen';
import {OnboardingScreen} from '@/screens/account/OnboardingScreen';
import {awaitedBooking} from '@/store/drafts';
import {Shell} from './Shell';

/** Apart from the shell, so that what it reads redraws no screen. */
function DeviceUpkeep(): null {
  useDeviceZone();
  useReminders();
  useNews();
  useWorkoutUpkeep();
  useMonthsAhead(useToday());
  return null;
}

export function SignedIn({role}: {role: AppRole}): ReactElement {
  const query = useGetMeQuery();
  const me = query.currentData;
  const [isNew, setIsNew] = useState(false);
  // A visitor's booking asks for the code itself.
  const [codePutOff, setCodePutOff] = useState(awaitedBooking.get() !== null);
  if (me?.onboarded === false && !isNew) setIsNew(true);
  useLateOutcomeToasts();

  if (!me) return <AccountLoadingScreen query={query} />;
  return (
    <MeContext value={me}>
      {me.onboarded ? (
        <>
          <Shell role={role} isNew={isNew} />
          <DeviceUpkeep />
          {!codePutOff && <EmailPrompt />}
        </>
      ) : me.needsCode && !codePutOff ? (
        <ConfirmEmailScreen onPutOff={() => setCodePutOff(true)} />
      ) : (
        <OnboardingScreen role={role} />
      )}
    </MeContext>
  );
}
