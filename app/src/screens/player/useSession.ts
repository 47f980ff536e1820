import type {Plan} from '@physio/contract';
import {useEffect, useReducer, useState} from 'react';
import {serverNow} from '@/api';
import {dayOf} from '@/components/kit';
import {changeDrafts, drafts} from '@/store/drafts';
import {unfinishedWorkout} from '@/hooks/workouts/unfinishedWorkout';
import {advance, startSession, type Session, type Step} from './session';

interface Running {
  date: string;
  session: Session;
  onStep: (step: Step) => void;
}

/** The plan's session. It carries on from the last set done if the app was closed. */
export function useSession(plan: Plan): Running {
  const planId = plan.id;
  // A session that runs past midnight belongs to the day on which it began.
  const [date] = useState(() => dayOf(serverNow()));
  const [session, onStep] = useReducer(advance, plan.items, items =>
    startSession(items, unfinishedWorkout(drafts.get(), planId, date)),
  );
  const {index, setsDone} = session;

  useEffect(() => {
    if (!setsDone.some(Boolean)) return;
    changeDrafts({workout: {planId, date, index, setsDone}});
    // Saving and leaving both end here. A closed app does not.
    return () => changeDrafts({workout: undefined});
  }, [planId, date, index, setsDone]);

  return {date, session, onStep};
}
