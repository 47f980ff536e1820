import type {Plan} from '@physio/contract';
import {useEffect, useReducer, useRef, useState} from 'react';
import {serverNow} from '@/api';
import {dayOf} from '@/components/kit';
import {doneEarlier} from '@/domain/workouts/workoutDays';
import {unfinishedWorkout} from '@/hooks/workouts/unfinishedWorkout';
import {drafts, setDraft} from '@/store/drafts';
import {
  advance,
  startAfter,
  startSession,
  type Session,
  type Step,
} from './session';

interface Beginning {
  /** A session that runs past midnight belongs to the day on which it began. */
  date: string;
  /** It is an earlier session, which can only be rated. */
  isOver: boolean;
  session: Session;
}

interface Running extends Beginning {
  onStep: (step: Step) => void;
  /** Call it once the session is saved or given up. Until then it outlasts anything. */
  end: () => void;
}

function begin(plan: Plan): Beginning {
  const {items} = plan;
  const unfinished = unfinishedWorkout(drafts.get(), plan, serverNow());
  if (!unfinished) {
    const date = dayOf(serverNow());
    const session = startAfter(items, doneEarlier(plan, date));
    return {date, isOver: false, session};
  }
  const {date, isOver, setsDone} = unfinished;
  const index = isOver ? items.length : unfinished.index;
  return {date, isOver, session: startSession(items, {index, setsDone})};
}

/** The plan's session. It carries on from where an interrupted one had got. */
export function useSession(plan: Plan): Running {
  const [first] = useState(() => begin(plan));
  const [session, onStep] = useReducer(advance, first.session);
  const hasEnded = useRef(false);
  const {index, setsDone} = session;

  useEffect(() => {
    const isUntouched =
      index === first.session.index && setsDone === first.session.setsDone;
    if (isUntouched || hasEnded.current) return;
    const draft = {date: first.date, at: serverNow(), index, setsDone};
    setDraft('workouts', plan.id, draft);
  }, [plan.id, first, index, setsDone]);

  function end(): void {
    hasEnded.current = true;
    setDraft('workouts', plan.id, undefined);
  }

  return {...first, session, onStep, end};
}
