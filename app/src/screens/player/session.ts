import type {PlanItem} from '@physio/contract';

type Dose = Pick<PlanItem, 'sets' | 'holdSec' | 'restSec'>;

/** Two instants and no counter, so time passes while the app is in the background. */
export interface Timer {
  kind: 'hold' | 'rest';
  startsAt: number;
  endsAt: number;
}

export interface Session {
  items: readonly Dose[];
  /** The exercise on screen. One past the last is the rating. */
  index: number;
  setsDone: readonly number[];
  timer?: Timer;
}

export type Step =
  | {type: 'finishSet' | 'startHold' | 'tick'; now: number}
  | {type: 'stopTimer'}
  | {type: 'goTo'; index: number};

export function startSession(
  items: readonly Dose[],
  from?: Pick<Session, 'index' | 'setsDone'>,
): Session {
  return {
    items,
    index: from?.index ?? 0,
    setsDone: items.map((_, index) => from?.setsDone[index] ?? 0),
  };
}

/** Starts at the first exercise that is left, with the others counted as done. */
export function startAfter(
  items: readonly Dose[],
  doneItems: readonly number[],
): Session {
  const isLeft = (index: number): boolean => !doneItems.includes(index);
  return startSession(items, {
    index: items.findIndex((_, index) => isLeft(index)),
    setsDone: items.map((item, index) => (isLeft(index) ? 0 : item.sets)),
  });
}

/** Only with all of its sets, so a skipped exercise never counts. */
export function isDone({items, setsDone}: Session, index: number): boolean {
  return setsDone[index] === items[index]?.sets;
}

function timer(kind: Timer['kind'], startsAt: number, seconds: number): Timer {
  return {kind, startsAt, endsAt: startsAt + seconds * 1000};
}

function finishSet(session: Session, at: number): Session {
  const {items, index} = session;
  const item = items[index];
  if (!item || isDone(session, index)) return session;
  const setsDone = session.setsDone.map((count, each) =>
    each === index ? count + 1 : count,
  );
  const counted = {...session, setsDone};
  // After going back for a skipped exercise, those already done are passed over.
  let next = index;
  while (next < items.length && isDone(counted, next)) next++;
  const rests = item.restSec > 0 && next < items.length;
  return {
    ...counted,
    index: next,
    timer: rests ? timer('rest', at, item.restSec) : undefined,
  };
}

function tick(session: Session, now: number): Session {
  const running = session.timer;
  if (!running || now < running.endsAt) return session;
  return running.kind === 'rest'
    ? {...session, timer: undefined}
    : tick(finishSet(session, running.endsAt), now);
}

export function advance(session: Session, step: Step): Session {
  switch (step.type) {
    case 'finishSet':
      return finishSet(session, step.now);
    case 'startHold': {
      const seconds = session.items[session.index]?.holdSec;
      if (!seconds || isDone(session, session.index)) return session;
      return {...session, timer: timer('hold', step.now, seconds)};
    }
    case 'tick':
      return tick(session, step.now);
    case 'stopTimer':
      return {...session, timer: undefined};
    case 'goTo':
      return {...session, index: step.index, timer: undefined};
  }
}
